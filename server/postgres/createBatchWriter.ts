interface PendingWrite<Item> {
  item: Item;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit. One batch is in progress at a time, and the items that arrive meanwhile form the
 * next. An item that finds the writer idle is written at once. Each promise settles with its batch.
 */
export function createBatchWriter<Item>(
  writeBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue: PendingWrite<Item>[] = [];
  let isWriting = false;

  async function drainQueue(): Promise<void> {
    isWriting = true;
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        await writeBatch(batch.map(({ item }) => item));
        batch.forEach(({ resolve }) => resolve());
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    isWriting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isWriting) {
        void drainQueue();
      }
    });
}
