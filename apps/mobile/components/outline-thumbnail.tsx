import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { buildOutlinePath } from "@/lib/outline-path"
import type { Tone } from "@/lib/tones"

/** A fixed radius would touch the corners of a square outline in a small thumbnail. */
const CORNER_RADIUS_RATIO = 14 / 64

interface OutlineThumbnailProps {
  geometry: AreaGeometry
  size?: number
  tone?: Tone
}

/** The shape of a project, site or parcel, to lead a list row. */
export function OutlineThumbnail({
  geometry,
  size = 64,
  tone = "neutral",
}: OutlineThumbnailProps): ReactNode {
  const colors = useThemeColors()
  const path = useMemo(() => buildOutlinePath(geometry, size), [geometry, size])
  const color = tone === "neutral" ? colors.foreground : colors[tone]

  return (
    <View aria-hidden className="bg-muted" style={{ borderRadius: size * CORNER_RADIUS_RATIO }}>
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill={color}
          fillOpacity={0.14}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
