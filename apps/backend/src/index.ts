import path from "node:path"
import { asyncNoop } from "es-toolkit"
import { createSmtpSender } from "./accounts/mail"
import type { RelyingParty } from "./accounts/sign-in/passkeys"
import { createFunctions } from "./create-functions"

function readRelyingParty(): RelyingParty | null {
  const id = process.env.PASSKEY_RELYING_PARTY_ID
  const extraOrigins = process.env.PASSKEY_EXTRA_ORIGINS?.match(/[^\s,]+/g) ?? []
  return id ? { id, origins: [`https://${id}`, ...extraOrigins] } : null
}

// The functions run with the deployed directory as their working directory.
export default createFunctions({
  regionsDirectory: path.resolve("regions"),
  // With no media vendor, original files exist only on the phones, which remove their own copies.
  removeProjectMedia: asyncNoop,
  removeMediaFile: asyncNoop,
  sendMail: createSmtpSender(process.env.SMTP_URL, process.env.MAIL_FROM),
  smsGatewayPattern: process.env.SMS_GATEWAY_PATTERN || null,
  webAppUrl: process.env.WEB_APP_URL || null,
  relyingParty: readRelyingParty(),
  // With no billing vendor, no receipt is accepted. An operator runs `npm run set-plan`.
  receiptVerifier: null,
})
