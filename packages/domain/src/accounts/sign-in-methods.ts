export const ONE_TIME_CODE_LENGTH = 6
export const ONE_TIME_CODE_LIFETIME_MINUTES = 10

export type CodeChannel = "email" | "phone"

export interface CodeRecipient {
  channel: CodeChannel
  /** An email address, or a phone number in E.164. */
  address: string
}

export interface CustomTokenResponse {
  customToken: string
}

/** The WebAuthn options of one ceremony, as JSON. The app passes them on to the platform. */
export interface PasskeyOptions {
  challenge: string
}

/** The result of creating a passkey. Every value is base64url. */
export interface PasskeyAttestation {
  credentialId: string
  clientDataJSON: string
  attestationObject: string
}

/** The result of signing a challenge with a passkey. Every value is base64url. */
export interface PasskeyAssertion {
  credentialId: string
  clientDataJSON: string
  authenticatorData: string
  signature: string
}

export interface PasskeySummary {
  id: string
  deviceName: string
  createdAt: number
}

/** The methods that a user has added to their account. */
export interface SignInMethods {
  phoneNumber: string | null
  passkeys: PasskeySummary[]
}
