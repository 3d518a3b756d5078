import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { findExclusion } from "@acrewatt/domain/screening/data-gaps"
import type {
  ExclusionCause,
  SiteAnalysis,
  SiteLayout,
} from "@acrewatt/domain/screening/site-analysis"
import { round } from "es-toolkit"
import type { LucideIcon } from "lucide-react-native"
import Ban from "lucide-react-native/icons/ban"
import House from "lucide-react-native/icons/house"
import Route from "lucide-react-native/icons/route"
import Trees from "lucide-react-native/icons/trees"
import UtilityPole from "lucide-react-native/icons/utility-pole"
import { formatArea, type UnitSystem } from "@/lib/units"

export const CONSTRAINT_ICONS: Record<ConstraintKind, LucideIcon> = {
  protectedAreas: Trees,
  dwellings: House,
  roads: Route,
  powerLines: UtilityPole,
  exclusions: Ban,
}

export function describeExclusion(
  cause: ExclusionCause,
  layout: SiteLayout,
  { uncoveredCauses }: SiteAnalysis,
  unitSystem: UnitSystem,
): string {
  const areaHa = round(findExclusion(layout, cause)?.areaHa ?? 0, 2)
  const isUncovered = uncoveredCauses.includes(cause)
  if (areaHa === 0) return isUncovered ? "No data" : "Removes nothing"
  return `Removes ${formatArea(areaHa, unitSystem)}${isUncovered ? " or more" : ""}`
}
