import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { ImportAction, PlannedFeature } from "@acrewatt/formats/import/import-plan"
import { getBoundingBox, mergeBoundingBoxes } from "@acrewatt/geo/bounding-box"
import { type ReactNode, useMemo } from "react"
import { useWindowDimensions, View } from "react-native"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { createOverlayData } from "@/components/map/overlays/overlay-data"
import { ThemedMap } from "@/components/map/themed-map"
import { getToneColor, type ThemeColors, useThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"

/** The bottom keeps the features clear of the scale bar. */
const MAP_PADDING = { top: 20, bottom: 44, horizontal: 20 }

export const IMPORT_ACTION_TONES: Record<ImportAction, Tone> = {
  create: "success",
  update: "info",
  unchanged: "neutral",
}

function createPreviewOverlay(features: PlannedFeature[], colors: ThemeColors): MapOverlay {
  const items = features.flatMap(({ geometry, action }) =>
    (geometry.type === "GeometryCollection" ? geometry.geometries : [geometry]).map((part) => ({
      geometry: part,
      properties: {
        shape: part.type.replace("Multi", ""),
        color: getToneColor(colors, IMPORT_ACTION_TONES[action]),
      },
    })),
  )
  return {
    id: "import-preview",
    data: createOverlayData(items),
    layers: [
      {
        id: "import-preview-fill",
        type: "fill",
        filter: ["==", ["get", "shape"], "Polygon"],
        paint: { "fill-color": ["get", "color"], "fill-opacity": 0.24 },
      },
      {
        id: "import-preview-line",
        type: "line",
        paint: { "line-color": ["get", "color"], "line-width": 1.2 },
      },
      {
        id: "import-preview-point",
        type: "circle",
        filter: ["==", ["get", "shape"], "Point"],
        paint: {
          "circle-color": ["get", "color"],
          "circle-radius": 5,
          "circle-stroke-color": colors.background,
          "circle-stroke-width": 1.5,
        },
      },
    ],
  }
}

interface PreviewMapProps {
  features: PlannedFeature[]
  boundary: AreaGeometry
  className: string
}

/** Opens on `features`, or on `boundary` where there are none. */
export function PreviewMap({ features, boundary, className }: PreviewMapProps): ReactNode {
  const colors = useThemeColors()
  const { width: windowWidth } = useWindowDimensions()
  const overlays = useMemo(
    () => [createPreviewOverlay(features, colors), createBoundaryOverlay(boundary, colors)],
    [features, boundary, colors],
  )
  const bounds = useMemo(
    () =>
      features.length > 0
        ? mergeBoundingBoxes(features.map(({ geometry }) => getBoundingBox(geometry)))
        : getBoundingBox(boundary),
    [features, boundary],
  )

  return (
    <View className={className}>
      <View className="mx-4 flex-1 overflow-hidden rounded-xl">
        <ThemedMap
          key={windowWidth}
          initialBounds={bounds}
          padding={MAP_PADDING}
          overlays={overlays}
        />
      </View>
    </View>
  )
}
