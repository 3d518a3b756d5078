import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { getGeometryParts } from "@acrewatt/geo/positions"
import type { FilterSpecification } from "@maplibre/maplibre-react-native"
import type { Geometry } from "geojson"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

interface ConstraintStyle {
  colorName: keyof ThemeColors
  lineWidth: number
  dashArray?: number[]
}

export const CONSTRAINT_STYLES: Record<ConstraintKind, ConstraintStyle> = {
  protectedAreas: { colorName: "successText", lineWidth: 1, dashArray: [3, 3] },
  dwellings: { colorName: "mutedForeground", lineWidth: 1 },
  roads: { colorName: "mutedForeground", lineWidth: 0.5 },
  powerLines: { colorName: "mapPower", lineWidth: 1.8, dashArray: [3, 2] },
  exclusions: { colorName: "mapExclusion", lineWidth: 1.2, dashArray: [2, 2] },
}

function splitGeometry(geometry: Geometry): Geometry[] {
  const { points, lines, polygons } = getGeometryParts(geometry)
  return [
    ...points.map((coordinates) => ({ type: "Point" as const, coordinates })),
    ...lines.map((coordinates) => ({ type: "LineString" as const, coordinates })),
    ...polygons.map((coordinates) => ({ type: "Polygon" as const, coordinates })),
  ]
}

function createShapeFilter(shape: Geometry["type"]): FilterSpecification {
  return ["==", ["get", "shape"], shape]
}

/** A constraint of any kind may hold points, lines and areas. */
export function createConstraintOverlay(
  kind: ConstraintKind,
  features: readonly { geometry: Geometry }[],
  colors: ThemeColors,
): MapOverlay {
  const id = `constraint-${kind}`
  const { colorName, lineWidth, dashArray } = CONSTRAINT_STYLES[kind]
  const color = colors[colorName]
  return {
    id,
    data: createOverlayData(
      features
        .flatMap((feature) => splitGeometry(feature.geometry))
        .map((geometry) => ({ geometry, properties: { shape: geometry.type } })),
    ),
    layers: [
      {
        id: `${id}-fill`,
        type: "fill",
        filter: createShapeFilter("Polygon"),
        paint: { "fill-color": color, "fill-opacity": 0.12 },
      },
      {
        id: `${id}-line`,
        type: "line",
        paint: {
          "line-color": color,
          "line-width": lineWidth,
          "line-opacity": 0.7,
          ...(dashArray && { "line-dasharray": dashArray }),
        },
      },
      {
        id: `${id}-point`,
        type: "circle",
        filter: createShapeFilter("Point"),
        paint: {
          "circle-color": color,
          "circle-radius": ["interpolate", ["linear"], ["zoom"], 10, 1.2, 16, 5],
        },
      },
    ],
  }
}
