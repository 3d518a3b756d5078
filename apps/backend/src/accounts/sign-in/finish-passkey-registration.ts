import type { PasskeyAttestation } from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { type Callable, defineCallable } from "../../core/callable"
import { requireVerifiedUser } from "../auth-users"
import { getServerDocument } from "../server-collections"
import {
  base64UrlSchema,
  logVerificationError,
  redeemChallenge,
  type RelyingParty,
  requireRelyingParty,
} from "./passkeys"

const requestSchema = Joi.object<PasskeyAttestation & { deviceName: string }>({
  credentialId: base64UrlSchema,
  clientDataJSON: base64UrlSchema,
  attestationObject: base64UrlSchema,
  deviceName: Joi.string().max(40),
})

export function defineFinishPasskeyRegistration(relyingParty: RelyingParty | null): Callable {
  return defineCallable(requestSchema, async (data, request) => {
    const { credentialId: id, deviceName, ...response } = data
    const user = await requireVerifiedUser(request)
    const { id: expectedRPID, origins } = requireRelyingParty(relyingParty)
    const { verifyRegistrationResponse } = await import("@simplewebauthn/server")
    const verification = await verifyRegistrationResponse({
      response: { id, rawId: id, type: "public-key", clientExtensionResults: {}, response },
      expectedChallenge: (challenge) => redeemChallenge(challenge, user.id),
      expectedOrigin: origins,
      expectedRPID,
    }).catch(logVerificationError)
    if (!verification?.verified) {
      throw new UserFacingError("The passkey could not be added. Try again.")
    }

    const { credential } = verification.registrationInfo
    // `create` fails for a credential id that is taken, so no user can replace another's key.
    await getServerDocument("passkeys", credential.id).create({
      userId: user.id,
      credentialId: credential.id,
      publicKey: credential.publicKey,
      counter: credential.counter,
      deviceName,
      createdAt: Date.now(),
    })
  })
}
