import type { Project } from "@acrewatt/domain/projects/project"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { createOverlayData } from "@/components/map/overlays/overlay-data"
import { getToneColor, type ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { TECHNOLOGY_TONES } from "./portfolio-display"
import type { ProjectMarker } from "./project-markers"

const TOUCH_TARGET_RADIUS = 24

/** Returns the boundaries, and above them a circle for each project. Each feature has its `id`. */
export function createProjectOverlays(
  markers: readonly ProjectMarker[],
  colors: ThemeColors,
): MapOverlay[] {
  const getColor = ({ technology }: Project): string =>
    getToneColor(colors, TECHNOLOGY_TONES[technology])
  const boundaries = markers.map(({ project }) => ({
    geometry: project.boundary,
    properties: { id: project.id, color: getColor(project) },
  }))
  const circles = markers.map(({ project, point, radius }) => ({
    geometry: toPointGeometry(point),
    properties: { id: project.id, color: getColor(project), radius },
  }))

  return [
    {
      id: "portfolio-boundaries",
      data: createOverlayData(boundaries),
      layers: [
        {
          id: "portfolio-boundaries-fill",
          type: "fill",
          paint: { "fill-color": ["get", "color"], "fill-opacity": 0.15 },
        },
        {
          id: "portfolio-boundaries-line",
          type: "line",
          paint: { "line-color": ["get", "color"], "line-width": 1.5 },
        },
      ],
    },
    {
      id: "portfolio-circles",
      data: createOverlayData(circles),
      layers: [
        {
          id: "portfolio-circles-touch-target",
          type: "circle",
          paint: { "circle-radius": TOUCH_TARGET_RADIUS, "circle-opacity": 0 },
        },
        {
          id: "portfolio-circles-fill",
          type: "circle",
          paint: {
            "circle-color": ["get", "color"],
            "circle-radius": ["get", "radius"],
            "circle-stroke-color": colors.background,
            "circle-stroke-width": 1.5,
          },
        },
      ],
    },
  ]
}
