import type { PasskeyOptions } from "@acrewatt/domain/accounts/sign-in-methods"
import { omit } from "es-toolkit"
import Joi from "joi"
import type { Callable } from "../../core/callable"
import { definePublicCallable } from "../public-callable"
import {
  CHALLENGE_LIFETIME_MS,
  type RelyingParty,
  requireRelyingParty,
  saveChallenge,
} from "./passkeys"

export function defineBeginPasskeySignIn(
  relyingParty: RelyingParty | null,
): Callable<PasskeyOptions> {
  return definePublicCallable(Joi.object({}), async () => {
    const { generateAuthenticationOptions } = await import("@simplewebauthn/server")
    const options = await generateAuthenticationOptions({
      rpID: requireRelyingParty(relyingParty).id,
      allowCredentials: [],
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: "required",
    })
    await saveChallenge(options.challenge, null)
    // It is undefined, which a callable would send as null.
    return omit(options, ["extensions"])
  })
}
