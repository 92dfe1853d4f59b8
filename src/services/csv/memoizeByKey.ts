/** Dates, meals, labels and numbers repeat throughout a diary, so each is converted once. */
export function memoizeByKey<Key, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(key);
    results.set(key, result);
    return result;
  };
}
