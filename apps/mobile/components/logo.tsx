import type { ReactNode } from "react"
import Svg, { Circle, G, Path, Rect } from "react-native-svg"
import { useThemeColors } from "@/hooks/use-theme-colors"

/** The mark of assets/logo.svg: a turbine over field rows. */
export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const colors = useThemeColors()
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" role="img" aria-label="Acrewatt">
      <Rect width={100} height={100} rx={24} fill={colors.foreground} />
      <G fill="none" stroke={colors.background} strokeWidth={5} strokeLinecap="round">
        <Path d="M50 33V16M56 43.5l14.7 8.5M44 43.5L29.3 52M50 47v20M20 72q30-10 60 0M29 83q21-6 42 0" />
        <Circle cx={50} cy={40} r={5} strokeWidth={4} />
      </G>
    </Svg>
  )
}
