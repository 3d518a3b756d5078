import type { CodeRecipient } from "@acrewatt/domain/accounts/sign-in-methods"
import { delay } from "es-toolkit"
import Joi from "joi"
import type { Callable } from "../../core/callable"
import { definePublicCallable } from "../public-callable"
import { buildCodeMessage, type CodeDelivery, getGatewayAddress } from "./code-messages"
import { RECIPIENT_SCHEMAS, SIGN_IN_PURPOSE } from "./code-recipient"
import { issueCode } from "./one-time-codes"
import { findUserIdByPhoneNumber } from "./phone-numbers"

/** Longer than an SMTP delivery usually takes. */
const MIN_PHONE_REPLY_DELAY_MS = 2500

/** Any address gets a code, since redeeming it creates the account if there is none. */
async function sendEmailCode(delivery: CodeDelivery, address: string): Promise<void> {
  const code = await issueCode({ purpose: SIGN_IN_PURPOSE, address })
  await delivery.sendMail(buildCodeMessage(address, code))
}

/** Only a verified number gets a text. The reply and its delay are the same for any other. */
async function sendPhoneCode(delivery: CodeDelivery, address: string): Promise<void> {
  const gatewayAddress = getGatewayAddress(delivery, address)
  const code = await issueCode({ purpose: SIGN_IN_PURPOSE, address })
  const isVerified = (await findUserIdByPhoneNumber(address)) !== undefined
  const deliveries = isVerified ? [delivery.sendMail(buildCodeMessage(gatewayAddress, code))] : []
  await Promise.allSettled([...deliveries, delay(MIN_PHONE_REPLY_DELAY_MS)])
}

export function defineRequestSignInCode(delivery: CodeDelivery): Callable {
  return definePublicCallable(
    Joi.object<CodeRecipient>(RECIPIENT_SCHEMAS),
    ({ channel, address }) =>
      channel === "email" ? sendEmailCode(delivery, address) : sendPhoneCode(delivery, address),
  )
}
