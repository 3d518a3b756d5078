import type { MetricWeights } from "./candidate-site"
import type { ConstraintKind } from "./constraint-layer"

/** Phones store the constraints up to this distance from a project's boundary. */
export const MAX_SETBACK_M = 2000

/** Distances in metres. `propertyLines` applies only to capacity under lease. */
export type Setbacks = Record<ConstraintKind | "propertyLines", number>

/** A hybrid project has both. */
export type GenerationType = "wind" | "solar"

export type ArrayType = "fixed_tilt" | "tracking"

export const ARRAY_TYPE_LABELS: Record<ArrayType, string> = {
  fixed_tilt: "Fixed tilt",
  tracking: "Single-axis tracking",
}

export interface LandUseLimits {
  setbacksM: Setbacks
  maxSlopePct: number | null
}

export interface WindSettings extends LandUseLimits {
  ratedPowerMw: number
  rotorDiameterM: number
  hubHeightM: number
  spacingRotorDiameters: number
}

export interface SolarSettings extends LandUseLimits {
  arrayType: ArrayType
}

export interface ScreeningSettings {
  weights: MetricWeights
  wind: WindSettings
  solar: SolarSettings
}

export function getTurbineSpacingM({
  rotorDiameterM,
  spacingRotorDiameters,
}: WindSettings): number {
  return rotorDiameterM * spacingRotorDiameters
}
