/** About ten years of dates. */
const MAX_RESULT_COUNT = 4000;

/** Caches the results of the pure function `compute`. A full cache is emptied. */
export function memoize<Key extends string | number, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MAX_RESULT_COUNT) {
        results.clear();
      }
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
