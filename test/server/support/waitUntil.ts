import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 60_000;

export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
