/** Keeps each result for as long as its `input` is in use, so that screens share it. */
export function memoizeByIdentity<Input extends object, Result extends object>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>()
  return function getResult(input) {
    const result = results.get(input) ?? computeResult(input)
    results.set(input, result)
    return result
  }
}
