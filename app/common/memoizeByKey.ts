/** Caches every result, so `key` must come from a small set. */
export function memoizeByKey<Key, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (!value) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
