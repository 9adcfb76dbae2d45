interface PendingWrite<Item> {
  item: Item;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** A second batch can execute while the first waits for its commit to reach the disk. */
const MAX_WRITER_COUNT = 2;

/**
 * Group commit. The items that arrive while every writer is busy form the next batch. An item that
 * finds an idle writer is written at once. Each promise settles with its batch.
 */
export function createBatchWriter<Item>(
  writeBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue: PendingWrite<Item>[] = [];
  let writerCount = 0;

  async function drainQueue(): Promise<void> {
    writerCount++;
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        await writeBatch(batch.map(({ item }) => item));
        batch.forEach(({ resolve }) => resolve());
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    writerCount--;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (writerCount < MAX_WRITER_COUNT) {
        void drainQueue();
      }
    });
}
