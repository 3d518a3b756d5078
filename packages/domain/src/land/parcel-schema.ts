import Joi from "joi"
import { MAX_OWNER_REF_LENGTH, MAX_PARCEL_NUMBER_LENGTH, type Parcel } from "./parcel"

export type ParcelDetails = Pick<Parcel, "parcelNumber" | "ownerRef">

function normalizeParcelNumber(parcelNumber: string): string {
  return parcelNumber.toLowerCase().replace(/\s+/g, " ")
}

export function createParcelSchema(
  otherParcels: readonly Parcel[],
): Joi.ObjectSchema<ParcelDetails> {
  return Joi.object({
    parcelNumber: Joi.string()
      .trim()
      .max(MAX_PARCEL_NUMBER_LENGTH)
      .custom((value: string, helpers) => {
        const parcelNumber = normalizeParcelNumber(value)
        const isDuplicate = otherParcels.some(
          (other) => normalizeParcelNumber(other.parcelNumber) === parcelNumber,
        )
        return isDuplicate ? helpers.error("any.invalid") : value
      })
      .messages({
        "string.empty": "Enter the parcel number",
        "any.invalid": "This project already has a parcel with this number",
      }),
    ownerRef: Joi.string().trim().allow("").max(MAX_OWNER_REF_LENGTH),
  })
}
