/** Memoises `compute` for at most `maxSize` keys; a full cache evicts its oldest key. */
export function memoizeBounded<Key, Value extends object | number>(
  maxSize: number,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = compute(key);
    if (valuesByKey.size >= maxSize) {
      const oldest = valuesByKey.keys().next();
      if (!oldest.done) {
        valuesByKey.delete(oldest.value);
      }
    }
    valuesByKey.set(key, value);
    return value;
  };
}
