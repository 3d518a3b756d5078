import type { Role } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { FirebaseError } from "firebase/app"
import {
  type Auth,
  type IdTokenResult,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from "firebase/auth"
import type { AuthService, AuthUser } from "@/services/auth"
import { RemoteError } from "@/services/remote-error"
import { throwConvertedError } from "./convert-error"

const WRONG_CREDENTIALS_MESSAGE = "That email and password do not match. Check them and try again."

const SIGN_IN_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/invalid-email": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-disabled": "This account has been disabled.",
  "auth/too-many-requests": "Too many attempts. Wait a few minutes and try again.",
}

function throwSignInError(error: unknown): never {
  const message = error instanceof FirebaseError ? SIGN_IN_MESSAGES[error.code] : undefined
  if (message) throw new UserFacingError(message, { cause: error })
  throwConvertedError(error)
}

function toAuthUser(user: User, { claims }: IdTokenResult): AuthUser {
  return {
    id: user.uid,
    email: user.email ?? "",
    isEmailVerified: claims.email_verified === true,
    membership:
      typeof claims.orgId === "string" ? { orgId: claims.orgId, role: claims.role as Role } : null,
  }
}

export function createFirebaseAuth(auth: Auth): AuthService {
  return {
    subscribeToSignIn: (listener) =>
      onAuthStateChanged(auth, async (user) => {
        // An expired token cannot be read offline. The saved session stands until `refreshUser`.
        const token = await user?.getIdTokenResult().catch(() => undefined)
        if (user && token && auth.currentUser === user) listener(toAuthUser(user, token))
      }),

    async refreshUser() {
      await auth.authStateReady()
      const user = auth.currentUser
      if (!user) throw new RemoteError("unauthenticated", "auth.currentUser is null")
      const token = await user.getIdTokenResult(true).catch(throwConvertedError)
      return { user: toAuthUser(user, token), serverTimeMs: Number(token.claims.iat) * 1000 }
    },

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwSignInError)
    },

    signOut: () => signOut(auth),
  }
}
