import type { PasskeyOptions } from "@acrewatt/domain/accounts/sign-in-methods"
import { omit } from "es-toolkit"
import Joi from "joi"
import { type Callable, defineCallable } from "../../core/callable"
import { requireRecentSignIn, requireVerifiedUser } from "../auth-users"
import {
  CHALLENGE_LIFETIME_MS,
  queryPasskeys,
  type RelyingParty,
  requireRelyingParty,
  saveChallenge,
} from "./passkeys"

export function defineBeginPasskeyRegistration(
  relyingParty: RelyingParty | null,
): Callable<PasskeyOptions> {
  return defineCallable(Joi.object({}), async (_, request) => {
    const user = await requireVerifiedUser(request)
    requireRecentSignIn(request)
    const { generateRegistrationOptions } = await import("@simplewebauthn/server")
    const { docs } = await queryPasskeys(user.id).get()
    const options = await generateRegistrationOptions({
      rpName: "Acrewatt",
      rpID: requireRelyingParty(relyingParty).id,
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.email,
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: docs.map((snapshot) => ({ id: snapshot.data().credentialId })),
      // A discoverable credential signs in without an address, so no reply can reveal an account.
      authenticatorSelection: { residentKey: "required", userVerification: "required" },
    })
    await saveChallenge(options.challenge, user.id)
    // No extension is used, and react-native-passkeys shows an alert for one that a browser lacks.
    return omit(options, ["extensions"])
  })
}
