import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { FirebaseError } from "firebase/app"
import { StaleSignInError } from "@/services/auth"
import { RemoteError, type RemoteErrorKind } from "@/services/remote-error"

/** Firestore, Functions and Auth error codes without their prefix. Any other is `unavailable`. */
const ERROR_KINDS: Record<string, RemoteErrorKind> = {
  "permission-denied": "refused",
  "invalid-argument": "refused",
  unauthenticated: "unauthenticated",
  "user-token-expired": "unauthenticated",
  "invalid-user-token": "unauthenticated",
  "invalid-refresh-token": "unauthenticated",
  "user-disabled": "unauthenticated",
  "user-not-found": "unauthenticated",
}

export function convertError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error
  const { details } = error as { details?: { userMessage?: string; code?: string } }
  if (details?.userMessage) return new UserFacingError(details.userMessage, { cause: error })
  const code = details?.code ?? error.code.replace(/^.*\//, "")
  if (code === "requires-recent-login") return new StaleSignInError({ cause: error })
  const kind = ERROR_KINDS[code] ?? "unavailable"
  return new RemoteError(kind, `Firebase request failed with code ${error.code}`, { cause: error })
}

export function throwConvertedError(error: unknown): never {
  throw convertError(error)
}
