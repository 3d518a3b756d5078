/** The longest that a function runs. For calls that change many documents, or carry much data. */
export const LONG_CALL_TIMEOUT_MS = 540_000

export interface CloudFunctions {
  /**
   * Rejects with `UserFacingError` when the function explains a refusal, else `RemoteError`.
   * `timeoutMs` is 70 seconds by default.
   */
  call: <Result = void>(name: string, data: object, timeoutMs?: number) => Promise<Result>
}
