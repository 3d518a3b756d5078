import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { BuildableArea } from "@acrewatt/domain/screening/site-analysis"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { createOverlayData } from "@/components/map/overlays/overlay-data"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { EXCLUSION_COLOR_NAMES } from "./exclusion-colors"

/** `bottom` keeps the outline and its turbines clear of the labels at the lower edge of the map. */
export const SITE_MAP_PADDING = { top: 14, bottom: 42, horizontal: 16 }

export function createLayoutOverlay(
  buildableArea: BuildableArea | undefined,
  colors: ThemeColors,
): MapOverlay {
  const areas = buildableArea
    ? [
        ...buildableArea.exclusions.map(({ cause, getGeometry }) => ({
          geometry: getGeometry(),
          properties: { color: colors[EXCLUSION_COLOR_NAMES[cause]], opacity: 0.32 },
        })),
        { geometry: buildableArea.geometry, properties: { color: colors.success, opacity: 0.42 } },
      ]
    : []
  return {
    id: "site-layout",
    data: createOverlayData(areas.filter(({ geometry }) => geometry.coordinates.length > 0)),
    layers: [
      {
        id: "site-layout-fill",
        type: "fill",
        paint: { "fill-color": ["get", "color"], "fill-opacity": ["get", "opacity"] },
      },
    ],
  }
}

export function createOutlineOverlay(geometry: AreaGeometry, colors: ThemeColors): MapOverlay {
  return {
    id: "site-outline",
    data: createOverlayData([{ geometry }]),
    layers: [
      {
        id: "site-outline-line",
        type: "line",
        layout: { "line-join": "round" },
        paint: { "line-color": colors.foreground, "line-width": 2 },
      },
    ],
  }
}

export function createTurbineOverlay(positions: GeoPoint[], colors: ThemeColors): MapOverlay {
  return {
    id: "site-turbines",
    data: createOverlayData(positions.map((point) => ({ geometry: toPointGeometry(point) }))),
    layers: [
      {
        id: "site-turbines-rotor",
        type: "circle",
        paint: {
          "circle-radius": 8,
          "circle-color": colors.foreground,
          "circle-opacity": 0.15,
          "circle-stroke-color": colors.foreground,
          "circle-stroke-width": 1,
        },
      },
      {
        id: "site-turbines-tower",
        type: "circle",
        paint: { "circle-radius": 2.5, "circle-color": colors.foreground },
      },
    ],
  }
}
