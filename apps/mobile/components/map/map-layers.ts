import { LEASE_STATUS_LABELS, LEASE_STATUSES } from "@acrewatt/domain/land/parcel"
import type { MapView } from "@acrewatt/domain/maps/map-view"
import { ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES } from "@acrewatt/domain/operation/asset"
import type { Phase } from "@acrewatt/domain/projects/project"
import {
  CONSTRAINT_KIND_LABELS,
  CONSTRAINT_KINDS,
  type ConstraintKind,
} from "@acrewatt/domain/screening/constraint-layer"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from "@/lib/score-tone"
import { ASSET_HEALTH_TONES, LEASE_STATUS_TONES, type Tone } from "@/lib/tones"
import { CONSTRAINT_STYLES } from "./overlays/constraint-overlay"

export type MapSettings = Pick<MapView, "baseStyle" | "layerOpacities">

/** During screening the parcels are faded, so that the sites stand out. */
export function getDefaultMapSettings(phase: Phase): MapSettings {
  return { baseStyle: "street", layerOpacities: phase === "screening" ? { parcels: 0.3 } : {} }
}

/** Saved views store these names. */
export type LayerName = "sites" | "parcels" | "assets" | "records" | "issues" | ConstraintKind

export interface LayerDescription {
  name: LayerName
  label: string
  /** The colour of a layer that has only one. */
  colorName?: keyof ThemeColors
  /** The legend shows a line instead of a dot. */
  isLinear?: boolean
  legend?: { label: string; tone: Tone }[]
  /** Only layers that cover ground can be faded. */
  hasOpacity?: boolean
}

export const MAP_LAYERS: LayerDescription[] = [
  {
    name: "sites",
    label: "Candidate sites",
    hasOpacity: true,
    legend: [
      { label: `Score ${MIN_GOOD_SCORE} or more`, tone: "success" },
      { label: `${MIN_FAIR_SCORE} to ${MIN_GOOD_SCORE - 1}`, tone: "warning" },
      { label: "Lower, or blocked", tone: "danger" },
      { label: "Rejected, or no score", tone: "neutral" },
    ],
  },
  {
    name: "parcels",
    label: "Parcels",
    hasOpacity: true,
    legend: LEASE_STATUSES.map((status) => ({
      label: LEASE_STATUS_LABELS[status],
      tone: LEASE_STATUS_TONES[status],
    })),
  },
  {
    name: "assets",
    label: "Assets",
    legend: ASSET_HEALTH_STATES.map((health) => ({
      label: ASSET_HEALTH_LABELS[health],
      tone: ASSET_HEALTH_TONES[health],
    })),
  },
  { name: "records", label: "Field records", colorName: "foreground" },
  { name: "issues", label: "Open issues", colorName: "warning" },
  ...CONSTRAINT_KINDS.map((kind) => ({
    name: kind,
    label: CONSTRAINT_KIND_LABELS[kind],
    colorName: CONSTRAINT_STYLES[kind].colorName,
    isLinear: kind === "roads" || kind === "powerLines",
    hasOpacity: kind === "protectedAreas" || kind === "exclusions",
  })),
]

export function getLayerOpacity({ layerOpacities }: MapSettings, name: LayerName): number {
  // The base map already shows the roads.
  return layerOpacities[name] ?? (name === "roads" ? 0 : 1)
}
