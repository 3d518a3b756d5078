import type { Role } from "@acrewatt/domain/accounts/user"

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

export interface RefreshedUser {
  user: AuthUser
  /** When Auth issued the new ID token. */
  serverTimeMs: number
}

export interface AuthService {
  /** Calls `listener` with the user restored at start, and after each sign-in. */
  subscribeToSignIn: (listener: (user: AuthUser) => void) => () => void
  /** Fetches a new ID token. Rejects with `RemoteError`. */
  refreshUser: () => Promise<RefreshedUser>
  signInWithPassword: (email: string, password: string) => Promise<void>
  signOut: () => Promise<void>
}
