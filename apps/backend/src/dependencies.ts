import type { SendMail } from "./accounts/mail"
import type { RelyingParty } from "./accounts/sign-in/passkeys"
import type { ReceiptVerifier } from "./accounts/subscription/receipt-verifier"

/** Null turns the feature off: its functions are still deployed, and refuse every call. */
export interface AccountDependencies {
  sendMail: SendMail
  /** The address of an email-to-text gateway, with `{number}` for the phone number. */
  smsGatewayPattern: string | null
  /** The origin of the web build, for the browser link in an invitation. */
  webAppUrl: string | null
  relyingParty: RelyingParty | null
  receiptVerifier: ReceiptVerifier | null
}

/** The dependencies that differ between production and development. An entry point injects them. */
export interface BackendDependencies extends AccountDependencies {
  /** Holds one subdirectory for each region dataset. */
  regionsDirectory: string
  /** Removes a project's original files from the media vendor. It can be called repeatedly. */
  removeProjectMedia: (orgId: string, projectId: string) => Promise<void>
  /** Removes one original file from the media vendor. A missing `storageKey` is not an error. */
  removeMediaFile: (storageKey: string) => Promise<void>
}
