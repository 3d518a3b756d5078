import { emailSchema, phoneNumberSchema } from "@acrewatt/domain/accounts/account-fields"
import Joi from "joi"

export const SIGN_IN_PURPOSE = "signIn"

/** The keys of a `CodeRecipient`. */
export const RECIPIENT_SCHEMAS = {
  channel: Joi.valid("email", "phone"),
  address: Joi.any()
    .when("channel", { not: "email", otherwise: emailSchema })
    .when("channel", { not: "phone", otherwise: phoneNumberSchema }),
}
