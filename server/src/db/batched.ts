/**
 * Turns a lookup of many keys into a lookup of one. Keys asked for in the same turn of the event loop share a
 * query, so a busy server makes fewer round trips. Nothing is kept, so no answer is older than its question.
 */
export function batched<Key, Value>(
  lookUp: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let waiting: { keys: Set<Key>; found: Promise<Map<Key, Value>> } | undefined;

  async function lookUpNextTurn(keys: Set<Key>): Promise<Map<Key, Value>> {
    await new Promise(setImmediate);
    waiting = undefined;
    return lookUp([...keys]);
  }

  return async (key) => {
    if (!waiting) {
      const keys = new Set<Key>();
      waiting = { keys, found: lookUpNextTurn(keys) };
    }
    waiting.keys.add(key);
    return (await waiting.found).get(key);
  };
}
