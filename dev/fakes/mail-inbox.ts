import { once } from "node:events"
import { createServer } from "node:http"
import { buffer } from "node:stream/consumers"
import { callbackify } from "node:util"
import PostalMime from "postal-mime"
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server"
import type { MailMessage } from "../../apps/backend/src/accounts/mail"
import { BACKEND_PORTS, DEV_HOST, getDevUrl } from "../settings"

/** Receives mail by SMTP until the process ends. Prints each message, and lists them over HTTP. */
export async function startMailInbox({ isQuiet = false } = {}): Promise<void> {
  const messages: MailMessage[] = []

  async function receiveMail(
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
  ): Promise<undefined> {
    const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream))
    for (const { address } of envelope.rcptTo) {
      messages.push({ to: address, subject, text })
      if (!isQuiet) console.log(`\nMail to ${address}: ${subject}\n${text}`)
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: callbackify(receiveMail),
  })
  smtpServer.on("error", (error) => console.warn("An SMTP connection failed", error))

  const listingServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? "/", getDevUrl("inbox")).searchParams.get("to")
    const matches = messages.filter(({ to }) => recipient === null || to === recipient)
    response.setHeader("Content-Type", "application/json").end(JSON.stringify(matches, null, 2))
  })

  await once(smtpServer.listen(BACKEND_PORTS.smtp, DEV_HOST), "listening")
  await once(listingServer.listen(BACKEND_PORTS.inbox, DEV_HOST), "listening")
}
