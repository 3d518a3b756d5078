import type {
  GenerationType,
  ScreeningSettings,
} from "@acrewatt/domain/screening/screening-settings"
import { SOLAR_DENSITY_MW_PER_HA } from "@acrewatt/geo/screening/capacity"
import { formatArea, formatCapacity, formatDistance, type UnitSystem } from "./units"

/** Returns, for users, when capacity of `type` counts as under lease. */
export function describeLeaseRule(
  type: GenerationType,
  settings: ScreeningSettings,
  unitSystem: UnitSystem,
): string {
  const setback = formatDistance(settings[type].setbacksM.propertyLines, unitSystem)
  if (type === "wind") {
    return `A ${formatCapacity(settings.wind.ratedPowerMw)} turbine counts when its estimated position is on a signed parcel, at least ${setback} from land that is not signed.`
  }
  const areaPerMw = formatArea(1 / SOLAR_DENSITY_MW_PER_HA[settings.solar.arrayType], unitSystem)
  return `Solar counts 1 MW for every ${areaPerMw} of buildable land on signed parcels, at least ${setback} from land that is not signed.`
}
