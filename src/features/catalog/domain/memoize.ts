/** Returns a function that calls `compute` at most once. */
export function memoize<Value>(compute: () => Value): () => Value {
  let cached: { readonly value: Value } | undefined;
  return () => (cached ??= { value: compute() }).value;
}

/** Returns a function that keeps each key's result, unless it is undefined. */
export function memoizeByKey<Key, Value>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    if (value !== undefined) values.set(key, value);
    return value;
  };
}
