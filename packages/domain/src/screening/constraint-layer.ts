import type { Feature, Geometry } from "geojson"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

/** A part holds up to 700 KB, and a transaction 10 MiB of changed documents. */
export const MAX_LAYER_PARTS_PER_MUTATION = 12
export const MAX_LAYER_NAME_LENGTH = 80

export const CONSTRAINT_KINDS = [
  "protectedAreas",
  "dwellings",
  "roads",
  "powerLines",
  "exclusions",
] as const

export type ConstraintKind = (typeof CONSTRAINT_KINDS)[number]

export const CONSTRAINT_KIND_LABELS: Record<ConstraintKind, string> = {
  protectedAreas: "Protected land",
  dwellings: "Homes",
  roads: "Roads",
  powerLines: "Power lines",
  exclusions: "Exclusion areas",
}

export type ConstraintFeature = Feature<Geometry, { name?: string }>

/**
 * The team's own constraint features. A layer that exceeds the size of one document is stored as
 * several with the same `name` and `kind`.
 */
export interface ConstraintLayer extends ProjectChild, CreatedByUser {
  name: string
  kind: ConstraintKind
  /**
   * An imported layer is taken as complete for the project, so it yields a metric. A sketch adds
   * features and says nothing about the rest of the area, and neither does a `partial` import,
   * which has not finished.
   */
  origin: "import" | "partial" | "sketch"
  features: ConstraintFeature[]
}
