import type { KeyValueStorage } from '../services';
import type { AppThunk } from '../store';
import { createTaskQueue } from './createTaskQueue';
import { parseRecord, writeRecord, type RecordSchema } from './records';
import { recordReadable, recordUnreadable } from './storageSlice';

export interface SingletonRecord<Value> {
  /** Resolves to the stored value, or to the default. An unreadable value is reported in the state. */
  load(): AppThunk<Promise<Value>>;
  /** Applies `change` to the stored value and resolves after the write. Rejects on a storage error. */
  update(change: (value: Value) => Value): AppThunk<Promise<Value>>;
  remove(): AppThunk<Promise<void>>;
}

/**
 * Defines a value that is stored under one key, such as the settings.
 *
 * An unreadable value stays untouched at `key`, because a later release may be able to read it.
 * Updates then go to a replacement key, so that the feature keeps working.
 */
export function defineSingletonRecord<Value extends { schemaVersion: number }>(
  key: string,
  schema: RecordSchema<Value>,
  defaultValue: Value,
): SingletonRecord<Value> {
  const replacementKey = `${key}.replacement`;
  const enqueue = createTaskQueue();

  async function readValue(storage: KeyValueStorage): Promise<{ value: Value; writeKey: string }> {
    const text = await storage.getItem(key);
    const value = text === null ? defaultValue : parseRecord(text, schema);
    if (value) return { value, writeKey: key };
    const replacement = parseRecord((await storage.getItem(replacementKey)) ?? '', schema);
    return { value: replacement ?? defaultValue, writeKey: replacementKey };
  }

  return {
    load:
      () =>
      async (dispatch, _getState, { services }) => {
        const result = await enqueue(() => readValue(services.storage)).catch(() => undefined);
        dispatch(result?.writeKey === key ? recordReadable(key) : recordUnreadable(key));
        return result?.value ?? defaultValue;
      },
    update:
      (change) =>
      (_dispatch, _getState, { services }) =>
        enqueue(async () => {
          const { value, writeKey } = await readValue(services.storage);
          const changedValue = change(value);
          await writeRecord(services.storage, writeKey, schema, changedValue);
          return changedValue;
        }),
    remove:
      () =>
      (dispatch, _getState, { services }) =>
        enqueue(async () => {
          await services.storage.removeItem(replacementKey);
          await services.storage.removeItem(key);
          dispatch(recordReadable(key));
        }),
  };
}
