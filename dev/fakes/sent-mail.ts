// Reads what the running inbox and the Auth emulator have received. For tests.
import type { MailMessage } from "../../apps/backend/src/accounts/mail"
import { DEV_PROJECT_ID, getDevUrl } from "../settings"

/** `recipient` is an email address or a phone number in E.164. The oldest message is first. */
export async function listMessages(recipient: string): Promise<MailMessage[]> {
  const address = recipient.replace(/^\+(\d+)$/, "$1@sms.acrewatt.test")
  const response = await fetch(`${getDevUrl("inbox")}/?to=${encodeURIComponent(address)}`)
  return response.json()
}

/** Returns the part of the latest message to `recipient` that matches `pattern`. */
export async function readFromLatestMessage(recipient: string, pattern: RegExp): Promise<string> {
  const match = (await listMessages(recipient)).at(-1)?.text.match(pattern)
  if (!match) throw new Error(`The latest message to ${recipient} does not match ${pattern}`)
  return match[0]
}

export function readLatestCode(recipient: string): Promise<string> {
  return readFromLatestMessage(recipient, /\d{6}/)
}

/** Returns the latest verification or password reset link for `email`. */
export async function readLatestAuthLink(email: string): Promise<string> {
  const url = `${getDevUrl("auth")}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`
  const listing: { oobCodes: { email: string; oobLink: string }[] } = await (
    await fetch(url)
  ).json()
  const link = listing.oobCodes.findLast((entry) => entry.email === email)?.oobLink
  if (!link) throw new Error(`The Auth emulator has no link for email ${email}`)
  return link
}
