import type { ExclusionCause } from "@acrewatt/domain/screening/site-analysis"
import type { ThemeColors } from "@/hooks/use-theme-colors"

/** The colour in which the map shows the land that each cause removes. */
export const EXCLUSION_COLOR_NAMES: Record<ExclusionCause, keyof ThemeColors> = {
  protectedAreas: "danger",
  dwellings: "warning",
  roads: "mutedForeground",
  powerLines: "mapPower",
  exclusions: "mapExclusion",
  slope: "info",
}
