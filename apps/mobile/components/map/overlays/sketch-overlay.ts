import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { toPointGeometry } from "@acrewatt/geo/positions"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData, toLineGeometry } from "./overlay-data"

interface Sketch {
  lines: GeoPoint[][]
  /** Closes and fills the lines. */
  area: AreaGeometry | null
  isInvalid: boolean
  /** The selected vertex, or the point at which the outline crosses itself. */
  highlight: GeoPoint | undefined
}

/** Draws an outline or a measurement in progress, with a handle on each point. */
export function createSketchOverlay(
  { lines, area, isInvalid, highlight }: Sketch,
  colors: ThemeColors,
): MapOverlay {
  const color = isInvalid ? colors.danger : colors.info
  return {
    id: "sketch",
    data: createOverlayData([
      // MapLibre fills a polygon that crosses itself incorrectly.
      ...(area ? [{ geometry: area, properties: { role: isInvalid ? "outline" : "fill" } }] : []),
      // MapLibre Native refuses the whole source if a line has fewer than two positions.
      ...lines
        .filter((line) => line.length > 1)
        .map((line) => ({ geometry: toLineGeometry(line) })),
      ...lines
        .flat()
        .map((point) => ({ geometry: toPointGeometry(point), properties: { role: "vertex" } })),
      ...(highlight
        ? [{ geometry: toPointGeometry(highlight), properties: { role: "highlight" } }]
        : []),
    ]),
    layers: [
      {
        id: "sketch-fill",
        type: "fill",
        filter: ["==", ["get", "role"], "fill"],
        paint: { "fill-color": color, "fill-opacity": 0.18 },
      },
      {
        id: "sketch-line",
        type: "line",
        layout: { "line-join": "round" },
        paint: { "line-color": color, "line-width": 2.5 },
      },
      {
        id: "sketch-vertex",
        type: "circle",
        filter: ["==", ["get", "role"], "vertex"],
        paint: {
          "circle-radius": 4.5,
          "circle-color": colors.background,
          "circle-stroke-color": color,
          "circle-stroke-width": 2.5,
        },
      },
      {
        id: "sketch-highlight",
        type: "circle",
        filter: ["==", ["get", "role"], "highlight"],
        paint: {
          "circle-radius": 14,
          "circle-color": color,
          "circle-opacity": 0.25,
          "circle-stroke-color": color,
          "circle-stroke-width": 2,
        },
      },
    ],
  }
}

/** Draws the edges that the next edit would create. */
export function createGuideOverlay(points: GeoPoint[], colors: ThemeColors): MapOverlay {
  return {
    id: "sketch-guide",
    data: createOverlayData(points.length > 1 ? [{ geometry: toLineGeometry(points) }] : []),
    layers: [
      {
        id: "sketch-guide-line",
        type: "line",
        paint: {
          "line-color": colors.foreground,
          "line-width": 1.2,
          "line-opacity": 0.55,
          "line-dasharray": [2, 3],
        },
      },
    ],
  }
}
