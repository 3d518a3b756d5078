import { logger } from "firebase-functions/logger"
import { buildRefusal } from "../core/callable"

const SMTP_TIMEOUT_MS = 15_000

/** Plain text only, so that names typed by users cannot become markup. */
export interface MailMessage {
  to: string
  subject: string
  text: string
}

/** Rejects with a refusal for the user if the message was not accepted for delivery. */
export type SendMail = (message: MailMessage) => Promise<void>

/** The settings are checked on the first message, because a deployment loads this without them. */
export function createSmtpSender(url: string | undefined, from: string | undefined): SendMail {
  return async (message) => {
    try {
      if (!url || !from) throw new Error("SMTP_URL and MAIL_FROM must be set in apps/backend/.env")
      const { createTransport } = await import("nodemailer")
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      })
      await transport.sendMail({ ...message, from })
    } catch (error) {
      logger.error("Cannot send mail", error)
      throw buildRefusal("unavailable", "The message could not be sent. Try again in a moment.")
    }
  }
}
