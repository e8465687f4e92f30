import DataLoader from 'dataloader';

/**
 * Turns a lookup of many keys into a lookup of one. Keys asked for in the same turn of the event loop share a
 * query, so a busy server makes fewer round trips. Nothing is kept, so no answer is older than its question.
 */
export function batched<Key, Value>(
  lookUp: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  async function lookUpInOrder(keys: readonly Key[]): Promise<(Value | undefined)[]> {
    const found = await lookUp([...new Set(keys)]);
    return keys.map((key) => found.get(key));
  }
  const loader = new DataLoader(lookUpInOrder, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
