import type { Role } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { FirebaseError } from "firebase/app"
import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  type IdTokenResult,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
  verifyBeforeUpdateEmail,
} from "firebase/auth"
import type { AuthService, AuthUser } from "@/services/auth"
import { RemoteError } from "@/services/remote-error"
import { throwConvertedError } from "./convert-error"

const WRONG_CREDENTIALS_MESSAGE = "That email and password do not match. Check them and try again."
const WEAK_PASSWORD_MESSAGE = "That password is too easy to guess. Choose a stronger one."

const SIGN_IN_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS_MESSAGE,
  "auth/invalid-email": WRONG_CREDENTIALS_MESSAGE,
  "auth/user-not-found": WRONG_CREDENTIALS_MESSAGE,
  "auth/wrong-password": WRONG_CREDENTIALS_MESSAGE,
  "auth/weak-password": WEAK_PASSWORD_MESSAGE,
  "auth/password-does-not-meet-requirements": WEAK_PASSWORD_MESSAGE,
  "auth/email-already-in-use": "This email already has an account. Sign in, or reset its password.",
  "auth/account-exists-with-different-credential":
    "This email already has an account. Sign in the way you did before.",
  "auth/operation-not-allowed": "This way of signing in is switched off. Use another one.",
  "auth/user-disabled": "This account has been disabled.",
  "auth/too-many-requests": "Too many attempts. Wait a few minutes and try again.",
}

const PROVIDER_MESSAGES = {
  "auth/invalid-credential": "That sign-in was not accepted. Try again.",
  "auth/user-mismatch": "That is another account. Choose the one that you are signed in with.",
}

const WRONG_PASSWORD_MESSAGE = "That password is wrong. Check it and try again."
const REAUTHENTICATION_MESSAGES = {
  "auth/invalid-credential": WRONG_PASSWORD_MESSAGE,
  "auth/wrong-password": WRONG_PASSWORD_MESSAGE,
}

const EMAIL_CHANGE_MESSAGES = {
  "auth/email-already-in-use": "Another account already uses this email.",
}

/** `specificMessages` take precedence over `SIGN_IN_MESSAGES`. Both are keyed by error code. */
function throwSignInError(error: unknown, specificMessages: Record<string, string> = {}): never {
  const messages = { ...SIGN_IN_MESSAGES, ...specificMessages }
  const message = error instanceof FirebaseError ? messages[error.code] : undefined
  if (message) throw new UserFacingError(message, { cause: error })
  throwConvertedError(error)
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code
}

function toAuthUser(user: User, { claims }: IdTokenResult): AuthUser {
  return {
    id: user.uid,
    // `user.email` is not updated with the token, so it misses a changed address.
    email: typeof claims.email === "string" ? claims.email : "",
    isEmailVerified: claims.email_verified === true,
    membership:
      typeof claims.orgId === "string" ? { orgId: claims.orgId, role: claims.role as Role } : null,
  }
}

export function createFirebaseAuth(auth: Auth): AuthService {
  async function requireCurrentUser(): Promise<User> {
    await auth.authStateReady()
    if (!auth.currentUser) throw new RemoteError("unauthenticated", "auth.currentUser is null")
    return auth.currentUser
  }

  return {
    subscribeToSignIn: (listener) =>
      onAuthStateChanged(auth, async (user) => {
        // An expired token cannot be read offline. The saved session applies until `refreshUser`.
        const token = await user?.getIdTokenResult().catch(() => undefined)
        if (user && token && auth.currentUser === user) listener(toAuthUser(user, token))
      }),

    async refreshUser() {
      const user = await requireCurrentUser()
      const token = await user.getIdTokenResult(true).catch(throwConvertedError)
      return { user: toAuthUser(user, token), serverTimeMs: Number(token.claims.iat) * 1000 }
    },

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwSignInError)
    },

    async signInWithIdToken(providerId, idToken) {
      const credential = new OAuthProvider(providerId).credential({ idToken })
      const { user } = await signInWithCredential(auth, credential).catch((error) =>
        throwSignInError(error, PROVIDER_MESSAGES),
      )
      if (!user.emailVerified) await sendEmailVerification(user).catch(throwSignInError)
    },

    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwSignInError)
    },

    async signUp(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwSignInError)
    },

    async sendVerificationEmail() {
      await sendEmailVerification(await requireCurrentUser()).catch(throwSignInError)
    },

    async sendPasswordReset(email) {
      await sendPasswordResetEmail(auth, email).catch((error) => {
        if (!hasErrorCode(error, "auth/user-not-found")) throwSignInError(error)
      })
    },

    listProviderIds: () => auth.currentUser?.providerData.map(({ providerId }) => providerId) ?? [],

    async reauthenticateWithPassword(password) {
      const user = await requireCurrentUser()
      const credential = EmailAuthProvider.credential(user.email ?? "", password)
      await reauthenticateWithCredential(user, credential).catch((error) =>
        throwSignInError(error, REAUTHENTICATION_MESSAGES),
      )
    },

    async reauthenticateWithIdToken(providerId, idToken) {
      const credential = new OAuthProvider(providerId).credential({ idToken })
      await reauthenticateWithCredential(await requireCurrentUser(), credential).catch((error) =>
        throwSignInError(error, PROVIDER_MESSAGES),
      )
    },

    async requestEmailChange(newEmail) {
      await verifyBeforeUpdateEmail(await requireCurrentUser(), newEmail).catch((error) =>
        throwSignInError(error, EMAIL_CHANGE_MESSAGES),
      )
    },

    signOut: () => signOut(auth),
  }
}
