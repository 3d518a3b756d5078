import type { GeoPoint } from "@acrewatt/domain/geometry"
import {
  type Asset,
  ASSET_TYPES,
  type AssetType,
  isGenerator,
  MAX_ASSET_LABEL_LENGTH,
  MAX_RATED_POWER_KW,
  MIN_RATED_POWER_KW,
} from "@acrewatt/domain/operation/asset"
import Joi from "joi"
import { formatNumber } from "@/lib/format-number"
import { parseNumber } from "@/lib/parse-number"

export interface AssetFormValues {
  type: AssetType
  label: string
  ratedPowerKw: string
  location: GeoPoint | null
}

export type AssetFields = Pick<Asset, keyof AssetFormValues>

function parseRatedPower(
  text: string,
  helpers: Joi.CustomHelpers,
): number | null | Joi.ErrorReport {
  const powerKw = isGenerator(helpers.state.ancestors[0]) ? parseNumber(text) : null
  if (powerKw === null || (powerKw >= MIN_RATED_POWER_KW && powerKw <= MAX_RATED_POWER_KW))
    return powerKw
  return helpers.message({
    custom: `Enter a power from ${formatNumber(MIN_RATED_POWER_KW, 1)} to ${formatNumber(MAX_RATED_POWER_KW)} kW`,
  })
}

/** Labels are unique, because imports of positions and readings match assets by label. */
export function buildAssetSchema(otherAssets: readonly Asset[]): Joi.ObjectSchema<AssetFields> {
  return Joi.object({
    type: Joi.valid(...ASSET_TYPES),
    label: Joi.string()
      .trim()
      .max(MAX_ASSET_LABEL_LENGTH)
      .insensitive()
      .invalid(...otherAssets.map(({ label }) => label))
      .messages({ "string.empty": "Enter a label", "any.invalid": "Another asset has this label" }),
    ratedPowerKw: Joi.any().custom(parseRatedPower),
    location: Joi.object().messages({ "object.base": "Place the asset on the map" }),
  })
}
