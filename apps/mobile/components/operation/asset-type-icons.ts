import type { AssetType } from "@acrewatt/domain/operation/asset"
import type { LucideIcon } from "lucide-react-native"
import RadioTower from "lucide-react-native/icons/radio-tower"
import Sun from "lucide-react-native/icons/sun"
import Wind from "lucide-react-native/icons/wind"
import Zap from "lucide-react-native/icons/zap"

export const ASSET_TYPE_ICONS: Record<AssetType, LucideIcon> = {
  turbine: Wind,
  inverter_block: Sun,
  substation: Zap,
  met_mast: RadioTower,
}
