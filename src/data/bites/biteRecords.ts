import type { KeyValueStorage } from '../services';
import { parseRecord, writeRecord } from '../storage/records';
import { biteSchema, type Bite } from './bite';

export const BITE_KEY_PREFIX = 'bite/';

/** Parsing this many bites at a time keeps the interface responsive while a long log loads. */
const BATCH_SIZE = 20;

export interface StoredLog {
  bites: Bite[];
  unreadableBiteIds: string[];
}

export function getBiteKey(biteId: string): string {
  return BITE_KEY_PREFIX + biteId;
}

export function writeBite(storage: KeyValueStorage, bite: Bite): Promise<void> {
  return writeRecord(storage, getBiteKey(bite.id), biteSchema, bite);
}

export async function listBiteIds(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys())
    .filter((key) => key.startsWith(BITE_KEY_PREFIX))
    .map((key) => key.slice(BITE_KEY_PREFIX.length));
}

/** One damaged or oversized value fails a whole batch, so a failed batch is read key by key. */
async function readTexts(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    const texts = await storage.getMany(keys);
    return keys.map((key) => texts[key] ?? null);
  } catch {
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  }
}

/** Rejects only when the keys cannot be listed. */
export async function readBites(storage: KeyValueStorage): Promise<StoredLog> {
  const biteIds = await listBiteIds(storage);
  const bites: Bite[] = [];
  const unreadableBiteIds: string[] = [];
  for (let start = 0; start < biteIds.length; start += BATCH_SIZE) {
    if (start > 0) await new Promise<void>((resolve) => setTimeout(resolve));
    const batchIds = biteIds.slice(start, start + BATCH_SIZE);
    const texts = await readTexts(storage, batchIds.map(getBiteKey));
    batchIds.forEach((biteId, index) => {
      const bite = parseRecord(texts[index] ?? '', biteSchema);
      if (bite?.id === biteId) bites.push(bite);
      else unreadableBiteIds.push(biteId);
    });
  }
  return { bites, unreadableBiteIds };
}
