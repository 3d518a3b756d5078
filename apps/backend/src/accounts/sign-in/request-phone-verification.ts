import { phoneNumberSchema } from "@acrewatt/domain/accounts/account-fields"
import { milliseconds } from "date-fns"
import Joi from "joi"
import { type Callable, defineCallable } from "../../core/callable"
import { requireRecentSignIn, requireVerifiedUser } from "../auth-users"
import { enforceRateLimit, type RateLimit } from "../rate-limit"
import { buildCodeMessage, type CodeDelivery, getGatewayAddress } from "./code-messages"
import { issueCode } from "./one-time-codes"
import { getVerificationPurpose } from "./phone-numbers"

const USER_LIMIT: RateLimit = {
  name: "phoneVerificationsPerDay",
  maxRequestCount: 5,
  windowMs: milliseconds({ days: 1 }),
  message: "You have asked for too many texts today. Try again tomorrow.",
}

export function defineRequestPhoneVerification(delivery: CodeDelivery): Callable {
  return defineCallable(
    Joi.object<{ phoneNumber: string }>({ phoneNumber: phoneNumberSchema }),
    async ({ phoneNumber }, request) => {
      const user = await requireVerifiedUser(request)
      requireRecentSignIn(request)
      const gatewayAddress = getGatewayAddress(delivery, phoneNumber)
      await enforceRateLimit(USER_LIMIT, user.id)
      const code = await issueCode({
        purpose: getVerificationPurpose(user.id),
        address: phoneNumber,
      })
      await delivery.sendMail(buildCodeMessage(gatewayAddress, code))
    },
  )
}
