// The rules of each typed value, for the forms and the functions.
import Joi from "joi"
import { ONE_TIME_CODE_LENGTH } from "./sign-in-methods"
import { ASSIGNABLE_ROLES } from "./user"

export const MIN_PASSWORD_LENGTH = 10
/** firestore.rules repeats this limit for `displayName`. */
const MAX_NAME_LENGTH = 80

/** A trunk prefix, punctuation, and the direction marks that an address book adds on copying. */
const PHONE_NUMBER_FORMATTING = /\(0\)|[\s()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g

function buildNameSchema(missingMessage: string): Joi.StringSchema {
  return Joi.string()
    .trim()
    .replace(/\s+/g, " ")
    .max(MAX_NAME_LENGTH)
    .messages({ "string.max": `Use at most ${MAX_NAME_LENGTH} characters`, "*": missingMessage })
}

export const displayNameSchema = buildNameSchema("Enter your name")

export const organizationNameSchema = buildNameSchema("Enter the name of your organisation")

export const emailSchema = Joi.string()
  .trim()
  .email({ tlds: false, allowUnicode: false })
  // Joi's `lowercase` follows the device locale, and in Turkish "I" does not become "i".
  .custom((email: string) => email.toLowerCase())
  .messages({ "*": "Enter an email address, such as name@company.com" })

export const newPasswordSchema = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .messages({ "*": `Use at least ${MIN_PASSWORD_LENGTH} characters` })

/** Converts to E.164. A number without a country code is ambiguous, so it is refused. */
export const phoneNumberSchema = Joi.string()
  .replace(PHONE_NUMBER_FORMATTING, "")
  .replace(/^00/, "+")
  .pattern(/^\+[1-9]\d{7,14}$/)
  .messages({ "*": "Enter the number with its country code, such as +1 402 555 0142" })

export const oneTimeCodeSchema = Joi.string()
  .replace(/[\s-]/g, "")
  .pattern(/^\d+$/)
  .length(ONE_TIME_CODE_LENGTH)
  .messages({ "*": `Enter the ${ONE_TIME_CODE_LENGTH} digits of the code` })

export const assignableRoleSchema = Joi.string()
  .valid(...ASSIGNABLE_ROLES)
  .messages({ "*": "Choose a role" })
