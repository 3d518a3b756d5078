import Joi from "joi"

export const MAX_VIEW_NAME_LENGTH = 80

export const mapViewNameSchema = Joi.object<{ name: string }>({
  name: Joi.string()
    .trim()
    .max(MAX_VIEW_NAME_LENGTH)
    .required()
    .messages({ "*": `Enter a name of up to ${MAX_VIEW_NAME_LENGTH} characters` }),
})
