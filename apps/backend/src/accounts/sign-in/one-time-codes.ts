import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto"
import { promisify } from "node:util"
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MINUTES,
} from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { addMinutes, milliseconds } from "date-fns"
import { getFirestore, Timestamp } from "firebase-admin/firestore"
import { enforceRateLimit, type RateLimit } from "../rate-limit"
import { getServerDocument } from "../server-collections"

const MAX_FAILED_ATTEMPT_COUNT = 5
const SALT_BYTES = 16
const HASH_BYTES = 32

/** With the attempt limit, these allow 50 guesses a day at one address. */
const ADDRESS_LIMITS: RateLimit[] = [
  {
    name: "codesPerQuarterHour",
    maxRequestCount: 4,
    windowMs: milliseconds({ minutes: 15 }),
    message: "Too many codes have been requested. Try again in 15 minutes.",
  },
  {
    name: "codesPerDay",
    maxRequestCount: 10,
    windowMs: milliseconds({ days: 1 }),
    message: "Too many codes have been requested. Try again tomorrow.",
  },
]

export class InvalidCodeError extends UserFacingError {
  constructor() {
    super("That code is wrong or has expired. Check it, or ask for a new one.")
  }
}

interface CodeKey {
  /** A code works only for the purpose for which it was issued. */
  purpose: string
  address: string
}

/** A slow hash, because a fast one would let a reader of the database try every code in a second. */
const computeHash = promisify<string, Buffer, number, Buffer>(scrypt)

/** Returns a new code, which replaces any earlier one with the same key. */
export async function issueCode({ purpose, address }: CodeKey): Promise<string> {
  for (const limit of ADDRESS_LIMITS) await enforceRateLimit(limit, address)
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, "0")
  const salt = randomBytes(SALT_BYTES)
  await getServerDocument("oneTimeCodes", `${purpose}:${address}`).set({
    salt,
    hash: await computeHash(code, salt, HASH_BYTES),
    failedAttemptCount: 0,
    deleteAt: Timestamp.fromDate(addMinutes(Date.now(), ONE_TIME_CODE_LIFETIME_MINUTES)),
  })
  return code
}

/** Deletes the stored code if `code` matches it. Every failure is the same `InvalidCodeError`. */
export async function redeemCode({ purpose, address }: CodeKey, code: string): Promise<void> {
  const reference = getServerDocument("oneTimeCodes", `${purpose}:${address}`)
  // The transaction returns instead of throwing, so that a failed attempt is committed.
  const isRedeemed = await getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data()
    if (!stored || stored.deleteAt.toMillis() <= Date.now()) return false
    if (stored.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) return false

    const isMatch = timingSafeEqual(stored.hash, await computeHash(code, stored.salt, HASH_BYTES))
    if (isMatch) transaction.delete(reference)
    else transaction.update(reference, { failedAttemptCount: stored.failedAttemptCount + 1 })
    return isMatch
  })
  if (!isRedeemed) throw new InvalidCodeError()
}
