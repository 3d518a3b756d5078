import Joi from "joi"
import { type Project, TECHNOLOGIES } from "./project"

export const MAX_PROJECT_NAME_LENGTH = 80
const MIN_CAPACITY_MW = 0.1
const MAX_CAPACITY_MW = 5000

export type ProjectDetails = Pick<
  Project,
  "name" | "technology" | "capacityMw" | "boundary" | "timeZone"
>

/** firestore.rules repeats these limits. `@acrewatt/geo/outline/validation` checks the boundary's shape. */
export const projectDetailsSchema = Joi.object<ProjectDetails>({
  name: Joi.string()
    .trim()
    .max(MAX_PROJECT_NAME_LENGTH)
    .messages({ "*": `Enter a name of up to ${MAX_PROJECT_NAME_LENGTH} characters` }),
  technology: Joi.valid(...TECHNOLOGIES).messages({ "*": "Choose a technology" }),
  capacityMw: Joi.number()
    .min(MIN_CAPACITY_MW)
    .max(MAX_CAPACITY_MW)
    .messages({ "*": `Enter a capacity from ${MIN_CAPACITY_MW} to ${MAX_CAPACITY_MW} MW` }),
  boundary: Joi.object().messages({ "*": "Draw or import the boundary" }),
  timeZone: Joi.string(),
}).prefs({ presence: "required" })
