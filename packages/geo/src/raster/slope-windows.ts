// The slopes of a large project are subsampled, so each of its sites has its own window of them.
import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import {
  type Constraints,
  getRasterLayers,
  type RasterLayer,
  type SlopeWindows,
} from "@acrewatt/domain/screening/constraints"
import { sumBy } from "es-toolkit"
import { getBoundingBox, getPositionsBoundingBox } from "../bounding-box"
import { getDiagonalM } from "../measurement"
import { getPolygons } from "../positions"

/** The parts of a larger site have one window each, which omits the land between them. */
const MAX_SHARED_WINDOW_DIAGONAL_M = 10_000

/** The elevation layers from which the slopes within `box` are read. */
export interface SlopeSource {
  box: BoundingBox
  layers: RasterLayer[]
}

export function getSlopeWindowKey(box: BoundingBox): string {
  return box.join()
}

export function countSlopes(windows: SlopeWindows): number {
  return sumBy(Object.values(windows).flat(), ({ grid }) => grid.columnCount * grid.rowCount)
}

/** Returns the boxes of the windows that a site needs: none unless a layer is subsampled. */
export function listSlopeWindowBoxes(
  geometry: AreaGeometry,
  { rasterLayers }: Constraints,
): BoundingBox[] {
  if (!rasterLayers.some(({ isSubsampled }) => isSubsampled)) return []
  const box = getBoundingBox(geometry)
  if (getDiagonalM(box) <= MAX_SHARED_WINDOW_DIAGONAL_M) return [box]
  return getPolygons(geometry).map((rings) => getPositionsBoundingBox(rings.flat()))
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
  const boxes = listSlopeWindowBoxes(geometry, constraints)
  if (boxes.length === 0) return [{ box: getBoundingBox(geometry), layers: projectLayers }]
  return boxes.map((box) => ({
    box,
    layers: constraints.slopeWindows?.[getSlopeWindowKey(box)] ?? projectLayers,
  }))
}
