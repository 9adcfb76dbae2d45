import type { z } from 'zod';
import type { KeyValueStorage } from '../services';

/** Every stored value names the version of its format. */
export type RecordSchema<Value extends { schemaVersion: number }> = z.ZodType<Value>;

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseRecord<Value extends { schemaVersion: number }>(
  text: string,
  schema: RecordSchema<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Validates before writing, so that the app never stores a value that it cannot read back. */
export async function writeRecord<Value extends { schemaVersion: number }>(
  storage: KeyValueStorage,
  key: string,
  schema: RecordSchema<Value>,
  value: Value,
): Promise<void> {
  await storage.setItem(key, JSON.stringify(schema.parse(value)));
}
