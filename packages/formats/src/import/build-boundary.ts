import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { repairArea } from "@acrewatt/geo/outline/repair"
import { simplifyToVertexLimit } from "@acrewatt/geo/outline/simplification"
import { MAX_BOUNDARY_VERTEX_COUNT } from "@acrewatt/geo/outline/validation"
import { toAreaGeometry } from "@acrewatt/geo/positions"
import { partition } from "es-toolkit"
import type { FeatureLayer, LayerFeature, SkippedFeature } from "../features/feature-layer"
import { getColumnText } from "./import-plan"
import { buildOutline, listOutlinePolygons, NOT_AN_AREA_REASON } from "./outline"
import { listColumns, suggestColumn } from "./suggest-columns"

/** Limits the polygon union, which runs synchronously and cannot yield. */
const MAX_JOINED_AREA_COUNT = 5000

export interface ImportedBoundary {
  /** All chosen areas, joined. */
  original: AreaGeometry
  /** The same object as `original`, unless that has too many vertices. */
  boundary: AreaGeometry
  skippedFeatures: SkippedFeature[]
}

/** Returns each area of `layers` as a layer of its own, for the user to choose from. */
export function splitIntoAreas(layers: FeatureLayer[]): FeatureLayer[] {
  const nameColumn = suggestColumn(listColumns(layers), "name")
  return layers.flatMap((layer) =>
    layer.features.filter(isArea).map((feature) => ({
      name: getColumnText(feature, nameColumn) || `${layer.name}: ${feature.id}`,
      features: [feature],
      skippedFeatures: [],
    })),
  )
}

/** Throws `UserFacingError` where `layers` enclose no land. */
export function buildBoundary(layers: FeatureLayer[]): ImportedBoundary {
  const [areas, otherFeatures] = partition(
    layers.flatMap((layer) => layer.features),
    isArea,
  )
  if (areas.length === 0) {
    throw new UserFacingError("A boundary needs an area, and these are only points or lines.")
  }
  if (areas.length > MAX_JOINED_AREA_COUNT) {
    throw new UserFacingError(`Choose at most ${MAX_JOINED_AREA_COUNT} areas to join.`)
  }
  const outline = toAreaGeometry(areas.flatMap((area) => listOutlinePolygons(area.geometry)))
  const original = buildOutline([areas.length > 1 ? repairArea(outline) : outline])
  return {
    original,
    boundary: simplifyToVertexLimit(original, MAX_BOUNDARY_VERTEX_COUNT),
    skippedFeatures: [
      ...layers.flatMap((layer) => layer.skippedFeatures),
      ...otherFeatures.map(({ id }) => ({ label: id, reason: NOT_AN_AREA_REASON })),
    ],
  }
}

function isArea({ geometry }: LayerFeature): boolean {
  return listOutlinePolygons(geometry).length > 0
}
