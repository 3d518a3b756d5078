import { milliseconds } from "date-fns"
import type { CallableRequest } from "firebase-functions/v2/https"
import type Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { enforceRateLimit, type RateLimit } from "./rate-limit"

/** Enough for a crew of 30 to open an invitation and sign in by code from one site office. */
const IP_ADDRESS_LIMIT: RateLimit = {
  name: "publicCallsPerQuarterHour",
  maxRequestCount: 100,
  windowMs: milliseconds({ minutes: 15 }),
  message: "There have been too many attempts from this network. Try again in 15 minutes.",
}

/** Cloud Functions lists the client first in `X-Forwarded-For`, and then each proxy. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  const [ipAddress = ""] = String(rawRequest.headers["x-forwarded-for"]).split(",")
  return ipAddress
}

/** Defines a callable that needs no sign-in. All of them share one limit for each IP address. */
export function definePublicCallable<Data, Result>(
  schema: Joi.ObjectSchema<Data>,
  handleCall: (data: Data) => Promise<Result>,
): Callable<Result> {
  return defineCallable(schema, async (data, request) => {
    await enforceRateLimit(IP_ADDRESS_LIMIT, getIpAddress(request))
    return handleCall(data)
  })
}
