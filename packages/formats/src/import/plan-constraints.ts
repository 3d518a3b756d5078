import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  type ConstraintFeature,
  type ConstraintKind,
  type ConstraintLayer,
  isPartial,
  splitLayerWrites,
} from "@acrewatt/domain/screening/constraint-layer"
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentWrite,
} from "@acrewatt/domain/sync/document-write"
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBox,
} from "@acrewatt/geo/bounding-box"
import { repairGeometry } from "@acrewatt/geo/outline/repair"
import { simplifyToVertexLimit } from "@acrewatt/geo/outline/simplification"
import { getGeometryParts } from "@acrewatt/geo/positions"
import { partition, windowed } from "es-toolkit"
import { strToU8 } from "fflate"
import type { Geometry } from "geojson"
import type { LayerFeature, SkippedFeature } from "../features/feature-layer"
import { mapInSteps } from "../progress"
import {
  describeOtherOwner,
  getColumnText,
  getCreationFields,
  getMatchKey,
  type ImportPlan,
  MAX_FIELDS_LENGTH,
  type PlanContext,
  type PlannedFeature,
} from "./import-plan"

/** The grid distance scores 0 from here on. */
const POWER_LINE_MARGIN_M = 30_000
/** Beyond any setback. */
const SETBACK_MARGIN_M = 10_000

/** A piece with this many vertices fits one document at full precision. */
const MAX_PIECE_VERTEX_COUNT = 15_000
const MAX_FEATURE_NAME_LENGTH = 200

interface ConstraintImportSettings {
  layerName: string
  kind: ConstraintKind
  nameColumn: string | null
  boundary: AreaGeometry
}

/** Plans one constraint layer. It replaces the user's layer of the same name and kind. */
export async function planConstraints(
  sourceFeatures: LayerFeature[],
  settings: ConstraintImportSettings,
  layers: readonly ConstraintLayer[],
  context: PlanContext,
): Promise<ImportPlan> {
  const { layerName, kind, nameColumn, boundary } = settings
  const replacedLayers = layers.filter(
    (layer) =>
      layer.origin !== "sketch" &&
      layer.kind === kind &&
      getMatchKey(layer.name) === getMatchKey(layerName),
  )
  const otherOwnerId = replacedLayers.find((layer) => layer.createdBy !== context.userId)?.createdBy
  const marginM = kind === "powerLines" ? POWER_LINE_MARGIN_M : SETBACK_MARGIN_M
  const importBox = expandBoundingBox(getBoundingBox(boundary), marginM)

  const features: PlannedFeature[] = []
  const skippedFeatures: SkippedFeature[] = []
  const parts: ConstraintFeature[][] = []
  const addToParts = createPartWriter(parts)
  await mapInSteps(sourceFeatures, context.onProgress, (feature) => {
    const { geometry } = feature
    const name = getColumnText(feature, nameColumn).slice(0, MAX_FEATURE_NAME_LENGTH)
    const label = name || feature.id
    if (otherOwnerId !== undefined) {
      skippedFeatures.push({ label, reason: describeOtherOwner(otherOwnerId, context) })
    } else if (!doBoundingBoxesIntersect(importBox, getBoundingBox(geometry))) {
      skippedFeatures.push({ label, reason: "It is too far from the project to affect it." })
    } else {
      features.push({ label, geometry, action: replacedLayers.length > 0 ? "update" : "create" })
      for (const piece of splitLargeGeometry(repairGeometry(geometry))) {
        addToParts({ type: "Feature", properties: name ? { name } : {}, geometry: piece })
      }
    }
  })
  return {
    features,
    skippedFeatures,
    batches: buildBatches(parts, replacedLayers, settings, context),
  }
}

/** An oversized feature is split. Skipping a protected area would overstate the buildable area. */
function splitLargeGeometry(geometry: Geometry): Geometry[] {
  if (JSON.stringify(geometry).length < MAX_FIELDS_LENGTH) return [geometry]
  const { points, lines, polygons } = getGeometryParts(geometry)
  const lineSections = lines
    .flatMap((line) =>
      windowed(line, MAX_PIECE_VERTEX_COUNT, MAX_PIECE_VERTEX_COUNT - 1, { partialWindows: true }),
    )
    .filter((section) => section.length >= 2)
  return [
    ...points.map((coordinates): Geometry => ({ type: "Point", coordinates })),
    ...lineSections.map((coordinates): Geometry => ({ type: "LineString", coordinates })),
    ...polygons.map((coordinates) =>
      simplifyToVertexLimit({ type: "Polygon", coordinates }, MAX_PIECE_VERTEX_COUNT),
    ),
  ]
}

/** Returns a function that appends a feature to `parts`, each of which fits one document. */
function createPartWriter(parts: ConstraintFeature[][]): (feature: ConstraintFeature) => void {
  let partByteCount = Infinity
  return (feature) => {
    const byteCount = strToU8(JSON.stringify(feature)).length
    if (partByteCount + byteCount > MAX_FIELDS_LENGTH) {
      parts.push([])
      partByteCount = 0
    }
    parts.at(-1)?.push(feature)
    partByteCount += byteCount
  }
}

/**
 * Screening takes an imported layer as complete. So the further parts of a large layer are saved as
 * `partial` first, and the last batch completes the new layer and deletes the old one in one step.
 * That batch is split only if it would exceed a transaction.
 */
function buildBatches(
  [firstPart, ...remainingParts]: ConstraintFeature[][],
  replacedLayers: ConstraintLayer[],
  { layerName, kind }: ConstraintImportSettings,
  context: PlanContext,
): DocumentWrite[][] {
  if (!firstPart) return []
  const buildPart = (
    features: ConstraintFeature[],
    origin: ConstraintLayer["origin"],
  ): DocumentWrite =>
    buildCreate("constraintLayers", context.createId(), {
      ...getCreationFields(context),
      name: layerName,
      kind,
      origin,
      features,
    })
  const partialWrites = remainingParts.map((features) => buildPart(features, "partial"))
  const lastBatch = [
    buildPart(firstPart, "import"),
    ...partialWrites.map(({ documentId }) =>
      buildUpdate("constraintLayers", documentId, { origin: "import" }),
    ),
    // The complete layer goes last, because `splitLayerWrites` marks the last part.
    ...partition(replacedLayers, isPartial)
      .flat()
      .map(({ id }) => buildDelete("constraintLayers", id)),
  ]
  return [...partialWrites.map((write) => [write]), ...splitLayerWrites(lastBatch)]
}
