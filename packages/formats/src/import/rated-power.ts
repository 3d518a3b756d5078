import { MAX_RATED_POWER_KW, MIN_RATED_POWER_KW } from "@acrewatt/domain/operation/asset"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { isMissingValue } from "../tables/table"

export type PowerUnit = "kW" | "MW"

const POWER_PATTERN = /^(-?\d[\d .,']*?) ?(?:([km])w(?:p|ac|dc)?)?$/i

/**
 * Returns kilowatts, or null for an empty cell or a register's "unknown" marker such as -9999. A
 * unit within `text` overrides `unit`. Throws `UserFacingError` for text that is not a power.
 */
export function parseRatedPowerKw(text: string, unit: PowerUnit): number | null {
  if (isMissingValue(text)) return null
  const [, digits = "NaN", prefix = unit[0]] = POWER_PATTERN.exec(text.normalize("NFKC")) ?? []
  const isMegawatts = prefix?.toUpperCase() === "M"
  // `unit` disambiguates "2,050": no asset is rated at 2.05 kW or at 2,050 MW.
  const groupSeparators = isMegawatts ? /[ ']/g : /[ ']|(?<=^\d{1,2})[.,](?=\d{3}(\D|$))/g
  const value = Number(digits.replace(groupSeparators, "").replace(",", "."))
  if (Number.isNaN(value)) throw new UserFacingError("Its rated power is not a number.")
  if (value <= 0) return null
  const powerKw = isMegawatts ? Math.round(value * 1e6) / 1e3 : value
  if (powerKw < MIN_RATED_POWER_KW || powerKw > MAX_RATED_POWER_KW) {
    throw new UserFacingError("Its rated power is out of range. Check whether it is in kW or MW.")
  }
  return powerKw
}
