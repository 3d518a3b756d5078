// A WebAuthn authenticator with one P-256 credential.
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto"
import { isoCBOR } from "@simplewebauthn/server/helpers"
import { DEV_ACCOUNT_DEPENDENCIES } from "../../../../dev/backend/account-dependencies"

const RELYING_PARTY = DEV_ACCOUNT_DEPENDENCIES.relyingParty!
const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 }

function computeSha256(data: string | Buffer) {
  return createHash("sha256").update(data).digest()
}

function buildAuthenticatorData(flags: number) {
  const signatureCounter = Buffer.alloc(4)
  const flagByte = Buffer.from([FLAGS.userPresent | flags])
  return Buffer.concat([computeSha256(RELYING_PARTY.id), flagByte, signatureCounter])
}

function buildClientData(type: string, challenge?: string, origin = RELYING_PARTY.origins[0]) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }))
}

export function createAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" })
  const { x, y } = publicKey.export({ format: "jwk" })
  // In COSE labels: key type EC2, algorithm ES256, curve P-256, x and y.
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x!, "base64url")],
    [-3, Buffer.from(y!, "base64url")],
  ])

  return {
    credentialId,

    createAttestation(challenge?: string) {
      const aaguid = Buffer.alloc(16)
      const authData = Buffer.concat([
        buildAuthenticatorData(FLAGS.userVerified | FLAGS.hasCredential),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        isoCBOR.encode(coseKey),
      ])
      const attestation = new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData }))
      return {
        credentialId: credentialId.toString("base64url"),
        clientDataJSON: buildClientData("webauthn.create", challenge).toString("base64url"),
        attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString("base64url"),
        deviceName: "Android",
      }
    },

    createAssertion(challenge?: string, options: { origin?: string; flags?: number } = {}) {
      const authenticatorData = buildAuthenticatorData(options.flags ?? FLAGS.userVerified)
      const clientData = buildClientData("webauthn.get", challenge, options.origin)
      const signedData = Buffer.concat([authenticatorData, computeSha256(clientData)])
      return {
        credentialId: credentialId.toString("base64url"),
        clientDataJSON: clientData.toString("base64url"),
        authenticatorData: authenticatorData.toString("base64url"),
        signature: sign("sha256", signedData, privateKey).toString("base64url"),
      }
    },
  }
}
