import type { Discipline, TemplateContent } from "@acrewatt/domain/forms/template"
import type { LucideIcon } from "lucide-react-native"
import Handshake from "lucide-react-native/icons/handshake"
import HardHat from "lucide-react-native/icons/hard-hat"
import Leaf from "lucide-react-native/icons/leaf"
import Ruler from "lucide-react-native/icons/ruler"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wrench from "lucide-react-native/icons/wrench"
import Zap from "lucide-react-native/icons/zap"

const DISCIPLINE_ICONS: Record<Discipline, LucideIcon> = {
  land: Handshake,
  survey: Ruler,
  environmental: Leaf,
  civil: HardHat,
  electrical: Zap,
  operations: Wrench,
}

export function getTemplateIcon({ discipline, purpose }: TemplateContent): LucideIcon {
  return purpose === "issue" ? TriangleAlert : DISCIPLINE_ICONS[discipline]
}
