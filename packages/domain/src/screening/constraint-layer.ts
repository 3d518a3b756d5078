import { chunk } from "es-toolkit"
import type { Feature, Geometry } from "geojson"
import { buildUpdate, type DocumentWrite } from "../sync/document-write"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

/** A part holds up to 700 KB, and a transaction 10 MiB of changed documents. */
const MAX_LAYER_PARTS_PER_MUTATION = 12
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
 * several parts with the same `getLayerKey`.
 */
export interface ConstraintLayer extends ProjectChild, CreatedByUser {
  name: string
  kind: ConstraintKind
  /**
   * An imported layer is taken as complete for the project, so it yields a metric. A sketch adds
   * features and says nothing about the rest of the area, and neither does a layer with any
   * `partial` part, whose import or deletion has not finished.
   */
  origin: "import" | "partial" | "sketch"
  features: ConstraintFeature[]
}

/** Omits `name`, which differs between the parts during a rename. */
export function getLayerKey({ id, origin, kind, createdBy, createdAt }: ConstraintLayer): string {
  return origin === "sketch" ? id : [kind, createdBy, createdAt].join("/")
}

export function isPartial({ origin }: ConstraintLayer): boolean {
  return origin === "partial"
}

/**
 * Returns `writes` as batches that each fit a transaction. If a deletion spans several, its last
 * part is first marked `partial`, so that the remaining parts do not count as a complete layer.
 */
export function splitLayerWrites(writes: DocumentWrite[]): DocumentWrite[][] {
  const batches = chunk(writes, MAX_LAYER_PARTS_PER_MUTATION)
  const lastWrite = writes.at(-1)
  if (batches.length === 1 || lastWrite?.operation !== "delete") return batches
  const marker = buildUpdate("constraintLayers", lastWrite.documentId, { origin: "partial" })
  return [[marker], ...batches]
}
