import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import { expandBoundingBox, getPositionsBoundingBox } from "@acrewatt/geo/bounding-box"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { toPointGeometry, toPosition } from "@acrewatt/geo/positions"
import { minBy } from "es-toolkit"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { createAssetOverlay } from "@/components/map/overlays/asset-overlay"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { createOverlayData } from "@/components/map/overlays/overlay-data"
import { ThemedMap } from "@/components/map/themed-map"
import { EmptyState } from "@/components/ui/empty-state"
import { Text } from "@/components/ui/text"
import { useBottomInset } from "@/components/ui/use-bottom-inset"
import { useAssets } from "@/hooks/use-assets"
import { type ThemeColors, useThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay, MapPress } from "@/services/map-services"

const MARGIN_M = 200
const LABEL_OFFSET = 20

type LocatedImage = MediaItem & { location: GeoPoint }

function createImageOverlay(images: LocatedImage[], colors: ThemeColors): MapOverlay {
  return {
    id: "flight-images",
    data: createOverlayData(
      images.map(({ location }) => ({
        geometry: toPointGeometry(location),
        properties: { kind: "image" },
      })),
    ),
    layers: [
      {
        id: "flight-images-touch-target",
        type: "circle",
        paint: { "circle-radius": 24, "circle-opacity": 0 },
      },
      {
        id: "flight-images-dot",
        type: "circle",
        paint: {
          "circle-color": colors.info,
          "circle-radius": 5,
          "circle-stroke-color": colors.background,
          "circle-stroke-width": 1.5,
        },
      },
    ],
  }
}

interface FlightMapProps {
  project: Project
  /** Memoise this. */
  images: MediaItem[]
  onImagePress: (image: MediaItem) => void
}

export function FlightMap({ project, images, onImagePress }: FlightMapProps): ReactNode {
  const colors = useThemeColors()
  const bottomInset = useBottomInset()
  const assets = useAssets(project.id)
  const locatedImages = useMemo(
    () => images.filter((image): image is LocatedImage => image.location !== null),
    [images],
  )
  const overlays = useMemo(
    () => [
      createBoundaryOverlay(project.boundary, colors),
      createAssetOverlay(assets, colors),
      createImageOverlay(locatedImages, colors),
    ],
    [project.boundary, assets, locatedImages, colors],
  )
  const labels = useMemo(
    () =>
      assets.map(({ id, location, label }) => ({
        id,
        point: location,
        text: label,
        offsetY: LABEL_OFFSET,
      })),
    [assets],
  )

  function openNearestImage({ point, features }: MapPress): void {
    const nearest = minBy(locatedImages, ({ location }) => getDistanceM(point, location))
    if (nearest && features.some(({ properties }) => properties?.kind === "image"))
      onImagePress(nearest)
  }

  if (locatedImages.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="No positions"
        message="None of these images has a GPS position."
      />
    )
  }
  const bounds = getPositionsBoundingBox(locatedImages.map(({ location }) => toPosition(location)))
  return (
    <View className="flex-1">
      <ThemedMap
        key={bounds.join()}
        initialBounds={expandBoundingBox(bounds, MARGIN_M)}
        overlays={overlays}
        labels={labels}
        bottomInset={bottomInset}
        onPress={openNearestImage}
      />
      <View className="pointer-events-none absolute top-3 flex-row items-center gap-2 self-center rounded-full border border-border bg-card px-3.5 py-2 shadow-md">
        <View className="size-2.5 rounded-full bg-info" />
        <Text className="text-sm">Tap a position to see its image</Text>
      </View>
    </View>
  )
}
