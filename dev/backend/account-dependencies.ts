import { createSmtpSender } from "../../apps/backend/src/accounts/mail"
import type { AccountDependencies } from "../../apps/backend/src/dependencies"
import { fakeReceiptVerifier } from "../fakes/fake-receipt"
import { APP_PORT, BACKEND_PORTS, DEV_HOST } from "../settings"

const WEB_APP_URL = `http://localhost:${APP_PORT}`

export const DEV_ACCOUNT_DEPENDENCIES: AccountDependencies = {
  sendMail: createSmtpSender(`smtp://${DEV_HOST}:${BACKEND_PORTS.smtp}`, "no-reply@acrewatt.test"),
  smsGatewayPattern: "{number}@sms.acrewatt.test",
  webAppUrl: WEB_APP_URL,
  relyingParty: { id: "localhost", origins: [WEB_APP_URL] },
  receiptVerifier: fakeReceiptVerifier,
}
