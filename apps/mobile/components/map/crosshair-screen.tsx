import type { GeoPoint } from "@acrewatt/domain/geometry"
import MapIcon from "lucide-react-native/icons/map"
import Satellite from "lucide-react-native/icons/satellite"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { type ReactNode, type RefObject, useMemo, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Banner } from "@/components/ui/banner"
import { IconButton } from "@/components/ui/icon-button"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { useServices } from "@/hooks/use-services"
import { useThemeColors } from "@/hooks/use-theme-colors"
import type { LocationFix } from "@/services/location"
import { CoordinateSheet } from "./coordinate-sheet"
import { Crosshair } from "./crosshair"
import { MAP_HEADER_HEIGHT, MapHeader } from "./map-header"
import { createOwnPositionOverlay } from "./overlays/own-position-overlay"
import { OwnPositionButton } from "./own-position-button"
import { PassThroughView } from "./pass-through-view"
import { type MapHandle, ThemedMap, type ThemedMapProps } from "./themed-map"

/** The panel's rounded corners overlap the map by this much. */
const PANEL_OVERLAP = 24

interface CrosshairScreenProps extends Pick<
  ThemedMapProps,
  "initialBounds" | "overlays" | "onPress" | "onCameraChange"
> {
  mapRef: RefObject<MapHandle | null>
  title: string
  errorMessage?: string | null
  onClose: () => void
  /** The content of the panel under the map. */
  children: ReactNode
}

/** The layout that the outline editor and the pin picker share. */
export function CrosshairScreen({
  mapRef,
  title,
  errorMessage,
  onClose,
  children,
  overlays,
  ...mapProps
}: CrosshairScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const colors = useThemeColors()
  const hasSatelliteStyle = Boolean(useServices().map.styleUrls.satellite)
  const [isSatellite, setIsSatellite] = useState(false)
  const [isCoordinateSheetOpen, setIsCoordinateSheetOpen] = useState(false)
  const [ownPosition, setOwnPosition] = useState<LocationFix | null>(null)
  const ownPositionOverlay = useMemo(
    () => createOwnPositionOverlay(ownPosition, colors),
    [ownPosition, colors],
  )
  // Equal padding puts the middle of the initial bounds under the crosshair.
  const verticalPadding = insets.top + MAP_HEADER_HEIGHT + 16
  useHardwareBack(true, onClose)

  const goToPoint = (point: GeoPoint): void => mapRef.current?.goToPoint(point)

  return (
    <View className="absolute inset-0 bg-card">
      <View className="flex-1" style={{ marginBottom: -PANEL_OVERLAP }}>
        <ThemedMap
          ref={mapRef}
          overlays={[...overlays, ownPositionOverlay]}
          baseStyle={isSatellite ? "satellite" : "street"}
          padding={{ top: verticalPadding, bottom: verticalPadding, horizontal: 32 }}
          bottomInset={PANEL_OVERLAP}
          {...mapProps}
        />
        <Crosshair />
        <PassThroughView className="absolute bottom-16 gap-3" style={{ right: insets.right + 16 }}>
          {hasSatelliteStyle && (
            <IconButton
              variant="floating"
              icon={isSatellite ? MapIcon : Satellite}
              label={isSatellite ? "Show street map" : "Show satellite map"}
              onPress={() => setIsSatellite(!isSatellite)}
            />
          )}
          <OwnPositionButton onPositionChange={setOwnPosition} onLocate={goToPoint} />
        </PassThroughView>
        <MapHeader
          title={title}
          leading={<IconButton variant="floating" icon={X} label="Cancel" onPress={onClose} />}
          trailing={
            <IconButton
              variant="floating"
              icon={Search}
              label="Go to coordinates"
              onPress={() => setIsCoordinateSheetOpen(true)}
            />
          }
        >
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} className="shadow-md" />
          ) : null}
        </MapHeader>
      </View>
      <View
        className="rounded-t-3xl border border-b-0 border-border bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="w-full max-w-xl gap-3 self-center p-4">{children}</View>
      </View>
      <CoordinateSheet
        isOpen={isCoordinateSheetOpen}
        onClose={() => setIsCoordinateSheetOpen(false)}
        onSubmit={goToPoint}
      />
    </View>
  )
}
