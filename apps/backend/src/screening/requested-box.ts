import type { BoundingBox } from "@acrewatt/domain/geometry"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getDiagonalM } from "@acrewatt/geo/measurement"
import Joi from "joi"

const MAX_DIAGONAL_M = 150_000

export const TOO_LARGE_MESSAGE =
  "This project covers too much land to keep its constraints on a phone. Split it into smaller projects."

const longitudeSchema = Joi.number().min(-180).max(180)
const latitudeSchema = Joi.number().min(-90).max(90)

export const boundingBoxSchema = Joi.array()
  .length(4)
  .ordered(longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema)

/** Throws for a box whose region data would take too long to read. */
export function validateBoxSize(box: BoundingBox): void {
  if (!(getDiagonalM(box) <= MAX_DIAGONAL_M)) throw new UserFacingError(TOO_LARGE_MESSAGE)
}
