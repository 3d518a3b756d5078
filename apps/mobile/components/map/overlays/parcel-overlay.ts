import type { Parcel } from "@acrewatt/domain/land/parcel"
import { getToneColor, type ThemeColors } from "@/hooks/use-theme-colors"
import { LEASE_STATUS_TONES } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

export function createParcelOverlay(
  parcels: readonly Pick<Parcel, "id" | "geometry" | "leaseStatus">[],
  colors: ThemeColors,
): MapOverlay {
  return {
    id: "project-parcels",
    data: createOverlayData(
      parcels.map(({ id, geometry, leaseStatus }) => ({
        geometry,
        properties: {
          kind: "parcel",
          id,
          color: getToneColor(colors, LEASE_STATUS_TONES[leaseStatus]),
        },
      })),
    ),
    layers: [
      {
        id: "project-parcels-fill",
        type: "fill",
        paint: { "fill-color": ["get", "color"], "fill-opacity": 0.24 },
      },
      {
        id: "project-parcels-line",
        type: "line",
        paint: { "line-color": ["get", "color"], "line-width": 1 },
      },
    ],
  }
}
