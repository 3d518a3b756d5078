import type {
  CodeChannel,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyOptions,
} from "@acrewatt/domain/accounts/sign-in-methods"
import type { Billing } from "./billing"

export interface IdentityProvider {
  /** The provider's id in Firebase Authentication: "google.com" or "oidc.<name>". */
  providerId: string
  name: string
  /** Opens the provider's page. Resolves with null if the user closes it. */
  requestIdToken: () => Promise<string | null>
}

/** The platform's passkey prompts. Each resolves with null if the user cancels. */
export interface Passkeys {
  /** Labels a passkey that is created here. */
  deviceName: string
  createCredential: (options: PasskeyOptions) => Promise<PasskeyAttestation | null>
  getAssertion: (options: PasskeyOptions) => Promise<PasskeyAssertion | null>
}

/** Billing and the optional sign-in methods. Screens omit what is null or not listed. */
export interface AccountServices {
  /** Null in a build with no billing vendor: the paywall then shows `salesEmail`. */
  billing: Billing | null
  salesEmail: string
  /** The URL scheme of invitations and other deep links. */
  linkScheme: string
  termsUrl: string | null
  privacyUrl: string | null
  codeChannels: CodeChannel[]
  identityProviders: IdentityProvider[]
  passkeys: Passkeys | null
}
