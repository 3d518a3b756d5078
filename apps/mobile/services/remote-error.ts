/**
 * - `unavailable`: no answer. A write may or may not have been applied.
 * - `unauthenticated`: the user must sign in again.
 * - `refused`: the server rejected the request.
 */
export type RemoteErrorKind = "unavailable" | "unauthenticated" | "refused"

/** A failed request. A refusal that the server explains is a `UserFacingError` instead. */
export class RemoteError extends Error {
  override name = "RemoteError"
  readonly kind: RemoteErrorKind

  constructor(kind: RemoteErrorKind, message: string, options?: ErrorOptions) {
    super(message, options)
    this.kind = kind
  }
}

export function isRemoteError(error: unknown, kind: RemoteErrorKind): boolean {
  return error instanceof RemoteError && error.kind === kind
}
