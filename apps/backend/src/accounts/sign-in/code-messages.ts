import { ONE_TIME_CODE_LIFETIME_MINUTES } from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { BackendDependencies } from "../../dependencies"
import type { MailMessage } from "../mail"

export type CodeDelivery = Pick<BackendDependencies, "sendMail" | "smsGatewayPattern">

/** Returns the email address that the gateway forwards to `phoneNumber` as a text. */
export function getGatewayAddress(
  { smsGatewayPattern }: CodeDelivery,
  phoneNumber: string,
): string {
  // Without the placeholder, every user's code would go to one address.
  if (!smsGatewayPattern?.includes("{number}")) {
    throw new UserFacingError("Codes by text are not available. Use your email address instead.")
  }
  return smsGatewayPattern.replace("{number}", phoneNumber.replace("+", ""))
}

/** Short enough for one text message. */
export function buildCodeMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: "Your Acrewatt code",
    text: `${code} is your Acrewatt code. It works once, for ${ONE_TIME_CODE_LIFETIME_MINUTES} minutes. Never share it.`,
  }
}
