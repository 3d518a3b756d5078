import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import { expandBoundingBox } from "@acrewatt/geo/bounding-box"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { type ReactNode, useMemo } from "react"
import { Pressable, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { cn } from "@/lib/cn"
import { createSelectionOverlay } from "./overlays/selection-overlay"
import { ThemedMap, type ThemedMapProps } from "./themed-map"

const LOCATION_RADIUS_M = 400
const PADDING = { top: 16, bottom: 28, horizontal: 16 }

interface CardProps {
  /** The accessible name. */
  label: string
  onPress?: () => void
  className?: string
}

interface MapCardProps
  extends
    CardProps,
    Pick<ThemedMapProps, "overlays" | "labels" | "pins" | "baseStyle" | "padding"> {
  bounds: BoundingBox
}

/** A small map that takes no gestures, so the screen around it scrolls. */
export function MapCard({
  label,
  onPress,
  className,
  bounds,
  ...mapProps
}: MapCardProps): ReactNode {
  return (
    <View className={cn("h-48 overflow-hidden rounded-xl", className)}>
      <View aria-hidden className="pointer-events-none flex-1">
        <ThemedMap
          key={bounds.join()}
          initialBounds={bounds}
          padding={PADDING}
          isInteractive={false}
          {...mapProps}
        />
      </View>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={guardAgainstDoubleTap(onPress)}
          className="absolute inset-0 active:bg-black/10"
        />
      ) : (
        <View accessible role="img" aria-label={label} className="absolute inset-0" />
      )}
    </View>
  )
}

/** A map card of one position. */
export function LocationCard({ point, ...cardProps }: CardProps & { point: GeoPoint }): ReactNode {
  const { latitude, longitude } = point
  const colors = useThemeColors()
  const overlays = useMemo(
    () => [createSelectionOverlay(toPointGeometry({ latitude, longitude }), colors)],
    [latitude, longitude, colors],
  )
  const bounds = expandBoundingBox([longitude, latitude, longitude, latitude], LOCATION_RADIUS_M)
  return <MapCard bounds={bounds} overlays={overlays} {...cardProps} />
}
