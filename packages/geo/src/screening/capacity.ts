import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  type ArrayType,
  type GenerationType,
  getTurbineSpacingM,
  type ScreeningSettings,
} from "@acrewatt/domain/screening/screening-settings"
import type { CapacityEstimate } from "@acrewatt/domain/screening/site-analysis"
import type { Computation } from "../computation"
import { getAreaHa } from "../measurement"
import { computeTurbinePositions } from "./turbine-layout"

/** MWdc per hectare of US utility-scale plants built in 2019 (Lawrence Berkeley National Laboratory). */
export const SOLAR_DENSITY_MW_PER_HA: Record<ArrayType, number> = {
  fixed_tilt: 0.87,
  tracking: 0.59,
}

export function* estimateCapacity(
  buildableLand: AreaGeometry,
  type: GenerationType,
  { wind, solar }: Pick<ScreeningSettings, GenerationType>,
): Computation<CapacityEstimate> {
  if (type === "solar") {
    const capacityMw = getAreaHa(buildableLand) * SOLAR_DENSITY_MW_PER_HA[solar.arrayType]
    return { capacityMw, turbinePositions: [] }
  }
  const spacingM = getTurbineSpacingM(wind)
  const turbinePositions = yield* computeTurbinePositions(buildableLand, spacingM)
  return { capacityMw: turbinePositions.length * wind.ratedPowerMw, turbinePositions }
}
