import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { PortfolioEntry } from "@acrewatt/domain/portfolio/portfolio-entry"
import { useMemo } from "react"
import type { MapLabel } from "@/components/map/map-labels"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { useThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { TECHNOLOGY_TONES } from "./portfolio-display"
import { getEntriesBoundingBox, listProjectMarkers } from "./project-markers"
import { createProjectOverlays } from "./project-overlays"

/** From the edge of a circle to the centre of its label, in points. */
const LABEL_DISTANCE = 16

interface PortfolioMapContent {
  bounds: BoundingBox
  overlays: MapOverlay[]
  labels: MapLabel[]
}

/** `entries` must not be empty, and `onLabelPress` must be stable. */
export function usePortfolioMap(
  entries: readonly PortfolioEntry[],
  onLabelPress?: (projectId: string) => void,
): PortfolioMapContent {
  const colors = useThemeColors()
  return useMemo(() => {
    const markers = listProjectMarkers(entries)
    return {
      bounds: getEntriesBoundingBox(entries),
      overlays: createProjectOverlays(markers, colors),
      labels: markers.map(({ project: { id, name, technology }, point, radius }) => ({
        id,
        point,
        text: name,
        icon: TECHNOLOGY_ICONS[technology],
        iconTone: TECHNOLOGY_TONES[technology],
        offsetY: radius + LABEL_DISTANCE,
        onPress: onLabelPress && (() => onLabelPress(id)),
      })),
    }
  }, [entries, colors, onLabelPress])
}
