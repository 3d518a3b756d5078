import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { useThemeColors } from "@/hooks/use-theme-colors"

const CROSSHAIR_PATH = "M24 4v13M24 31v13M4 24h13M31 24h13M24 24h.01"

/** Marks the centre of its parent, which must be the size of the map. */
export function Crosshair(): ReactNode {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Svg width={48} height={48} viewBox="0 0 48 48">
        <Path d={CROSSHAIR_PATH} stroke={colors.background} strokeWidth={6} strokeLinecap="round" />
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.foreground}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
