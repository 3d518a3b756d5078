export interface CloudFunctions {
  /** Rejects with `UserFacingError` when the function explains a refusal, else `RemoteError`. */
  call: <Result = void>(name: string, data: object) => Promise<Result>
}
