import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { getToneColor, type ThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

interface MapSite extends Pick<CandidateSite, "id" | "geometry" | "status"> {
  /** The colour of the site's score. A rejected site is always neutral. */
  tone?: Tone
}

const LINE_WIDTHS = { candidate: 2, shortlisted: 3.5, rejected: 1 }

export function createSiteOverlay(sites: readonly MapSite[], colors: ThemeColors): MapOverlay {
  return {
    id: "project-sites",
    data: createOverlayData(
      sites.map(({ id, geometry, status, tone = "neutral" }) => ({
        geometry,
        properties: {
          kind: "site",
          id,
          color: getToneColor(colors, status === "rejected" ? "neutral" : tone),
          lineWidth: LINE_WIDTHS[status],
        },
      })),
    ),
    layers: [
      {
        id: "project-sites-fill",
        type: "fill",
        paint: { "fill-color": ["get", "color"], "fill-opacity": 0.1 },
      },
      {
        // Separates the outline from parcels of the same colour.
        id: "project-sites-casing",
        type: "line",
        layout: { "line-join": "round" },
        paint: {
          "line-color": colors.background,
          "line-width": ["+", ["get", "lineWidth"], 3],
          "line-opacity": 0.9,
        },
      },
      {
        id: "project-sites-line",
        type: "line",
        layout: { "line-join": "round" },
        paint: { "line-color": ["get", "color"], "line-width": ["get", "lineWidth"] },
      },
    ],
  }
}
