import type { Technology } from "@acrewatt/domain/projects/project"
import type { LucideIcon } from "lucide-react-native"
import Sun from "lucide-react-native/icons/sun"
import Wind from "lucide-react-native/icons/wind"
import Zap from "lucide-react-native/icons/zap"

export const TECHNOLOGY_ICONS: Record<Technology, LucideIcon> = {
  wind: Wind,
  solar: Sun,
  hybrid: Zap,
}
