// The slopes of a large project are subsampled, so each of its sites has its own window of them.
import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import {
  type Constraints,
  getRasterLayers,
  type RasterLayer,
  type SlopeWindows,
} from "@acrewatt/domain/screening/constraints"
import { sumBy } from "es-toolkit"
import { getBoundingBox } from "../bounding-box"
import { getDiagonalM } from "../measurement"
import { getPolygons } from "../positions"

/** The parts of a larger site have one window each, which omits the land between them. */
const MAX_SHARED_WINDOW_DIAGONAL_M = 10_000

/** The elevation layers from which the slopes of `geometry`, a site or one part of it, are read. */
export interface SlopeSource {
  geometry: AreaGeometry
  layers: RasterLayer[]
}

export function getSlopeWindowKey(box: BoundingBox): string {
  return box.join()
}

export function countSlopes(windows: SlopeWindows): number {
  return sumBy(Object.values(windows).flat(), ({ grid }) => grid.columnCount * grid.rowCount)
}

/** Returns the parts of a site that need one window each: none unless a layer is subsampled. */
function listWindowParts(geometry: AreaGeometry, { rasterLayers }: Constraints): AreaGeometry[] {
  if (!rasterLayers.some(({ isSubsampled }) => isSubsampled)) return []
  if (getDiagonalM(getBoundingBox(geometry)) <= MAX_SHARED_WINDOW_DIAGONAL_M) return [geometry]
  return getPolygons(geometry).map((coordinates) => ({ type: "Polygon", coordinates }))
}

export function listSlopeWindowBoxes(
  geometry: AreaGeometry,
  constraints: Constraints,
): BoundingBox[] {
  return listWindowParts(geometry, constraints).map(getBoundingBox)
}

export function listMissingWindowBoxes(
  geometry: AreaGeometry,
  constraints: Constraints,
): BoundingBox[] {
  return listSlopeWindowBoxes(geometry, constraints).filter(
    (box) => !constraints.slopeWindows?.[getSlopeWindowKey(box)],
  )
}

/** The project's layers serve a site that needs no window, and replace a missing window. */
export function listSlopeSources(geometry: AreaGeometry, constraints: Constraints): SlopeSource[] {
  const projectLayers = getRasterLayers(constraints, "elevation")
  const parts = listWindowParts(geometry, constraints)
  if (parts.length === 0) return [{ geometry, layers: projectLayers }]
  return parts.map((part) => ({
    geometry: part,
    layers: constraints.slopeWindows?.[getSlopeWindowKey(getBoundingBox(part))] ?? projectLayers,
  }))
}
