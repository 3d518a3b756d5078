import type { AreaGeometry, BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import type { MapCamera } from "@acrewatt/domain/maps/viewport"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { toPointGeometry } from "@acrewatt/geo/positions"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useMemo, useRef, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { Text } from "@/components/ui/text"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { formatCoordinates } from "@/lib/units"
import type { MapOverlay } from "@/services/map-services"
import { CrosshairScreen } from "./crosshair-screen"
import { createBoundaryOverlay } from "./overlays/boundary-overlay"
import type { MapHandle } from "./themed-map"

interface PinPickerProps {
  title?: string
  /** Says why the user is asked for a pin. */
  message?: string
  /** The project's boundary, which gives orientation where there are no tiles. */
  boundary: AreaGeometry
  initialPoint: GeoPoint | null
  /** Defaults to the surroundings of `initialPoint`, or to the boundary. */
  initialBounds?: BoundingBox
  overlays?: MapOverlay[]
  onConfirm: (point: GeoPoint) => void
  onCancel: () => void
}

/** Covers its parent, which is the whole screen. */
export function PinPicker({
  title = "Drop a pin",
  message = "Tap the spot, or move the map under the crosshair.",
  boundary,
  initialPoint,
  initialBounds = getBoundingBox(initialPoint ? toPointGeometry(initialPoint) : boundary),
  overlays = [],
  onConfirm,
  onCancel,
}: PinPickerProps): ReactNode {
  const mapRef = useRef<MapHandle>(null)
  const colors = useThemeColors()
  const [camera, setCamera] = useState<MapCamera>()
  const boundaryOverlay = useMemo(() => createBoundaryOverlay(boundary, colors), [boundary, colors])

  return (
    <CrosshairScreen
      mapRef={mapRef}
      title={title}
      initialBounds={initialBounds}
      overlays={[...overlays, boundaryOverlay]}
      onPress={({ point }) => camera && mapRef.current?.jumpTo({ ...camera, center: point })}
      onCameraChange={setCamera}
      onClose={onCancel}
    >
      <View className="gap-0.5">
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="tabular-nums">
            {camera && formatCoordinates(camera.center)}
          </Text>
          {camera && !isPointInArea(camera.center, boundary) && (
            <Chip tone="warning" label="Outside boundary" />
          )}
        </View>
        <Text variant="secondary">{message}</Text>
      </View>
      <Button
        label="Use this location"
        icon={MapPin}
        isDisabled={!camera}
        onPress={() => camera && onConfirm(camera.center)}
      />
    </CrosshairScreen>
  )
}
