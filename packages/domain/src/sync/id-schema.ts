import Joi from "joi"

/** A document id. It has no slash, so it cannot address another Firestore path. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/)
