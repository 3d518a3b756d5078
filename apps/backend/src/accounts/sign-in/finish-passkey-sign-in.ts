import type {
  CustomTokenResponse,
  PasskeyAssertion,
} from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import type { Callable } from "../../core/callable"
import { definePublicCallable } from "../public-callable"
import { getServerDocument } from "../server-collections"
import { issueCustomToken } from "./custom-token"
import {
  base64UrlSchema,
  logVerificationError,
  redeemChallenge,
  type RelyingParty,
  requireRelyingParty,
} from "./passkeys"

const REFUSAL_MESSAGE = "That passkey was not accepted. Sign in another way and add it again."

const requestSchema = Joi.object<PasskeyAssertion>({
  credentialId: base64UrlSchema,
  clientDataJSON: base64UrlSchema,
  authenticatorData: base64UrlSchema,
  signature: base64UrlSchema,
})

export function defineFinishPasskeySignIn(
  relyingParty: RelyingParty | null,
): Callable<CustomTokenResponse> {
  return definePublicCallable(requestSchema, async ({ credentialId: id, ...response }) => {
    const { id: expectedRPID, origins } = requireRelyingParty(relyingParty)
    const reference = getServerDocument("passkeys", id)
    const passkey = (await reference.get()).data()
    if (!passkey) throw new UserFacingError(REFUSAL_MESSAGE)

    const { verifyAuthenticationResponse } = await import("@simplewebauthn/server")
    const verification = await verifyAuthenticationResponse({
      response: { id, rawId: id, type: "public-key", clientExtensionResults: {}, response },
      credential: { id, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter },
      expectedChallenge: (challenge) => redeemChallenge(challenge, null),
      expectedOrigin: origins,
      expectedRPID,
    }).catch(logVerificationError)
    if (!verification?.verified) throw new UserFacingError(REFUSAL_MESSAGE)

    await reference.update({ counter: verification.authenticationInfo.newCounter })
    return issueCustomToken(passkey.userId)
  })
}
