import type { Role } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"

export interface Membership {
  orgId: string
  role: Role
}

export interface AuthUser {
  id: string
  email: string
  isEmailVerified: boolean
  /** From the ID token's claims. Null before the user joins an organisation, and after removal. */
  membership: Membership | null
}

interface RefreshedUser {
  user: AuthUser
  /** When Auth issued the new ID token. */
  serverTimeMs: number
}

/** Auth or a function has refused a sensitive change, because the last sign-in is not recent. */
export class StaleSignInError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super("Nothing was changed. Confirm that it is you to continue.", options)
  }
}

export interface AuthService {
  /** Calls `listener` with the user restored at start, and after each sign-in. */
  subscribeToSignIn: (listener: (user: AuthUser) => void) => () => void
  /** Fetches a new ID token. Rejects with `RemoteError`. */
  refreshUser: () => Promise<RefreshedUser>
  signInWithPassword: (email: string, password: string) => Promise<void>
  /** Takes an identity provider's token. An address that it has not verified is sent a link. */
  signInWithIdToken: (providerId: string, idToken: string) => Promise<void>
  /** Signs in with the token that a function issued for a code or a passkey. */
  signInWithCustomToken: (customToken: string) => Promise<void>
  /** Creates an unverified account and signs it in. */
  signUp: (email: string, password: string) => Promise<void>
  sendVerificationEmail: () => Promise<void>
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset: (email: string) => Promise<void>
  /** Returns the signed-in user's providers, such as "password" and "google.com". */
  listProviderIds: () => string[]
  reauthenticateWithPassword: (password: string) => Promise<void>
  /** Rejects if `idToken` belongs to another user. */
  reauthenticateWithIdToken: (providerId: string, idToken: string) => Promise<void>
  /** Sends a link to `newEmail`. Opening it changes the address and ends every session. */
  requestEmailChange: (newEmail: string) => Promise<void>
  signOut: () => Promise<void>
}
