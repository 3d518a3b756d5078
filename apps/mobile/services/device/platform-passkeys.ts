import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { Platform } from "react-native"
import * as NativePasskeys from "react-native-passkeys"
import type { Passkeys } from "@/services/account-services"

type CreationOptions = Parameters<typeof NativePasskeys.create>[0]

/** How iOS ("User cancelled"), Android ("UserCancelled") and browsers report a closed prompt. */
const CANCELLATION_PATTERN = /user ?cancelled|NotAllowedError/i

const KNOWN_ERRORS = [
  { pattern: /InvalidStateError/, message: "This device already has a passkey for your account." },
  {
    pattern: /NoCredentials/,
    message: "This device has no passkey. Sign in another way, then add one in your profile.",
  },
  {
    pattern: /Biometrics must be enabled/,
    message: "Set up Face ID or Touch ID to use a passkey.",
  },
]

function handlePromptError(error: unknown): null {
  if (CANCELLATION_PATTERN.test(String(error))) return null
  const message =
    KNOWN_ERRORS.find(({ pattern }) => pattern.test(String(error)))?.message ??
    "A passkey could not be used on this device. Try again, or use another method."
  throw new UserFacingError(message, { cause: error })
}

/** Returns null where the operating system or browser has no passkeys. */
export function createPlatformPasskeys(): Passkeys | null {
  if (!NativePasskeys.isSupported()) return null
  return {
    deviceName: Platform.select({ ios: "iPhone or iPad", android: "Android", default: "Browser" }),

    async createCredential(options) {
      const credential = await NativePasskeys.create(options as CreationOptions).catch(
        handlePromptError,
      )
      if (!credential) return null
      const { clientDataJSON, attestationObject } = credential.response
      return { credentialId: credential.id, clientDataJSON, attestationObject }
    },

    async getAssertion(options) {
      const credential = await NativePasskeys.get(options).catch(handlePromptError)
      if (!credential) return null
      const { clientDataJSON, authenticatorData, signature } = credential.response
      return { credentialId: credential.id, clientDataJSON, authenticatorData, signature }
    },
  }
}
