import type { RasterKind } from "@acrewatt/domain/screening/constraints"

const DAYS_PER_YEAR = 365.25
const MJ_PER_KWH = 3.6

/** The factor from each accepted unit to the unit in which a dataset stores the kind. */
export const UNIT_FACTORS: Record<RasterKind, Record<string, number>> = {
  elevation: { m: 1, cm: 0.01, ft: 0.3048, "us-ft": 1200 / 3937 },
  windSpeed: { "m/s": 1, "km/h": 1 / 3.6, mph: 0.44704, kn: 1852 / 3600 },
  irradiance: {
    "kWh/m2/year": 1,
    "kWh/m2/day": DAYS_PER_YEAR,
    "Wh/m2/day": DAYS_PER_YEAR / 1000,
    "MJ/m2/year": 1 / MJ_PER_KWH,
    "MJ/m2/day": DAYS_PER_YEAR / MJ_PER_KWH,
    "W/m2": (24 * DAYS_PER_YEAR) / 1000,
  },
}

/** In stored units. A value outside its range is an undeclared nodata marker, such as -9999. */
export const PLAUSIBLE_RANGES: Record<RasterKind, { min: number; max: number }> = {
  elevation: { min: -500, max: 9000 },
  windSpeed: { min: 0.01, max: 50 },
  irradiance: { min: 50, max: 4000 },
}

/** Maps other usual spellings, such as "kWh/m²/yr" and "feet", to the keys of `UNIT_FACTORS`. */
export function normalizeUnit(unit: string): string {
  return unit
    .replaceAll(" ", "")
    .replace(/²|\^2/, "2")
    .replace(/\/(yr|y|a)$/, "/year")
    .replace(/\/d$/, "/day")
    .replace(/^kWh\/m2$/, "kWh/m2/year")
    .replace(/^met(re|er)s?$/, "m")
    .replace(/^f(oo|ee)t$/, "ft")
    .replace(/^(knots?|kt)$/, "kn")
}
