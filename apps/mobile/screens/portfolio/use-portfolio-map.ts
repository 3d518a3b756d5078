import type { BoundingBox } from "@acrewatt/domain/geometry"
import { type PortfolioEntry, sortEntries } from "@acrewatt/domain/portfolio/portfolio-entry"
import { getBoundingBox, mergeBoundingBoxes } from "@acrewatt/geo/bounding-box"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { useMemo } from "react"
import type { MapLabel } from "@/components/map/map-labels"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { getToneColor, type ThemeColors, useThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { TECHNOLOGY_TONES } from "./portfolio-display"
import { createProjectOverlays, type ProjectMarker } from "./project-overlays"

const MIN_RADIUS = 4
const MAX_RADIUS = 11
/** From the edge of a circle to the centre of its label, in points. */
const LABEL_DISTANCE = 16

interface PortfolioMapContent {
  bounds: BoundingBox
  overlays: MapOverlay[]
  labels: MapLabel[]
}

export function getEntriesBoundingBox(entries: readonly PortfolioEntry[]): BoundingBox {
  return mergeBoundingBoxes(entries.map(({ project }) => getBoundingBox(project.boundary)))
}

/** Largest first, so that a large project keeps its label and a small circle is drawn on top. */
function listMarkers(entries: readonly PortfolioEntry[], colors: ThemeColors): ProjectMarker[] {
  const maxCapacityMw = Math.max(...entries.map(({ project }) => project.capacityMw))
  return sortEntries(entries, "capacity").map(({ project }) => ({
    project,
    point: getInteriorPoint(project.boundary),
    color: getToneColor(colors, TECHNOLOGY_TONES[project.technology]),
    // The area of a circle is proportional to the capacity.
    radius: Math.max(MAX_RADIUS * Math.sqrt(project.capacityMw / maxCapacityMw), MIN_RADIUS),
  }))
}

/** `entries` must not be empty, and `onLabelPress` must be stable. */
export function usePortfolioMap(
  entries: readonly PortfolioEntry[],
  onLabelPress?: (projectId: string) => void,
): PortfolioMapContent {
  const colors = useThemeColors()
  return useMemo(() => {
    const markers = listMarkers(entries, colors)
    return {
      bounds: getEntriesBoundingBox(entries),
      overlays: createProjectOverlays(markers, colors.background),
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
