import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { RemoteError, type RemoteErrorKind } from "@/services/remote-error"

const REMOTE_ERROR_MESSAGES: Record<RemoteErrorKind, string> = {
  unavailable: "Acrewatt could not be reached. Check your connection and try again.",
  unauthenticated: "Your session has ended. Sign in again to continue.",
  refused: "You do not have permission to do this.",
}

/** Returns what to tell the user about `error`. An unexpected error is also logged. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message
  if (error instanceof RemoteError) return REMOTE_ERROR_MESSAGES[error.kind]
  console.error(error)
  return "Something went wrong. Your saved work is safe. Try again."
}
