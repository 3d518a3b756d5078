import type { MetricKey } from "@acrewatt/domain/screening/candidate-site"
import type { LucideIcon } from "lucide-react-native"
import House from "lucide-react-native/icons/house"
import Mountain from "lucide-react-native/icons/mountain"
import Sun from "lucide-react-native/icons/sun"
import Trees from "lucide-react-native/icons/trees"
import UtilityPole from "lucide-react-native/icons/utility-pole"
import Wind from "lucide-react-native/icons/wind"

export const METRIC_ICONS: Record<MetricKey, LucideIcon> = {
  windSpeedMs: Wind,
  irradianceKwhM2: Sun,
  slopePct: Mountain,
  gridDistanceKm: UtilityPole,
  protectedOverlapPct: Trees,
  dwellingsWithin500m: House,
}
