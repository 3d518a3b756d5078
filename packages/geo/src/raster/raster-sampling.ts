import type { MetricSource } from "@acrewatt/domain/screening/candidate-site"
import type { RasterLayer } from "@acrewatt/domain/screening/constraints"
import { sortBy } from "es-toolkit"
import type { Position } from "geojson"
import { getPositionsBoundingBox } from "../bounding-box"
import type { Computation } from "../computation"
import { getCentroid } from "../planar/planar"
import type { ProjectedSite } from "../planar/shapes"
import { getInteriorSpans } from "../point-in-area"
import { getPolygons } from "../positions"
import {
  type CellSize,
  createGridTransform,
  findCellWindow,
  getCellSize,
  type GridTransform,
} from "./raster-grid"

/** A mean over a smaller share of a site's cells does not describe the site. */
export const MIN_COVERED_FRACTION = 0.75

/** A raster layer with its transform and its cell size at one site. */
export interface SiteRaster extends GridTransform, CellSize {
  layer: RasterLayer
}

/** Returns null where the raster has no data. */
type CellReader = (raster: SiteRaster, column: number, row: number) => number | null

export interface Measurement {
  value: number
  sources: MetricSource[]
}

export function readCellValue({ layer }: SiteRaster, column: number, row: number): number | null {
  const { columnCount } = layer.grid
  return column >= 0 && column < columnCount
    ? (layer.values[row * columnCount + column] ?? null)
    : null
}

/** Returns the layers that reach the site, finest first. */
export function listSiteRasters(site: ProjectedSite, layers: RasterLayer[]): SiteRaster[] {
  const rasters = layers
    .filter(({ grid }) => findCellWindow(grid, site.box, 0) !== null)
    .map((layer) => {
      const transform = createGridTransform(layer.grid)
      return { layer, ...transform, ...getCellSize(transform, getSiteCentroid(site)) }
    })
  return sortBy(rasters, [({ widthM, heightM }) => widthM * heightM])
}

/** Returns the value at `position` from the first of `rasters` that has one. */
export function findSample(
  rasters: SiteRaster[],
  position: Position,
  readCell: CellReader,
): { value: number; raster: SiteRaster } | null {
  for (const raster of rasters) {
    const [column = NaN, row = NaN] = raster.toCell(position)
    const value = readCell(raster, Math.floor(column), Math.floor(row))
    if (value !== null) return { value, raster }
  }
  return null
}

/**
 * Returns the mean over the cells of the finest raster whose centre is in the site, or the value at
 * the centroid if there is no such cell. Coarser or adjacent rasters fill the cells without data.
 */
export function* measureRasterMean(
  site: ProjectedSite,
  rasters: SiteRaster[],
  readCell: CellReader,
): Computation<Measurement | null> {
  const [raster, ...otherRasters] = rasters
  if (!raster) return null

  const usedRasters = new Set<SiteRaster>()
  let cellCount = 0
  let sampleCount = 0
  let sum = 0
  for (const { row, startColumn, endColumn } of listCellRuns(site, raster)) {
    for (let column = startColumn; column < endColumn; column++) {
      const value = readCell(raster, column, row)
      const sample =
        value === null
          ? findSample(otherRasters, raster.toPosition([column + 0.5, row + 0.5]), readCell)
          : { value, raster }
      cellCount++
      if (!sample) continue
      sampleCount++
      sum += sample.value
      usedRasters.add(sample.raster)
    }
    yield
  }
  if (!usedRasters.has(raster)) return yield* measureRasterMean(site, otherRasters, readCell)
  if (sampleCount < cellCount * MIN_COVERED_FRACTION) return null
  return { value: sum / sampleCount, sources: [...usedRasters].map(({ layer }) => layer.source) }
}

interface CellRun {
  row: number
  startColumn: number
  endColumn: number
}

function listCellRuns(site: ProjectedSite, { toCell }: SiteRaster): CellRun[] {
  const runs: CellRun[] = []
  for (const polygon of getPolygons(site.geometry)) {
    const rings = polygon.map((ring) => ring.map(toCell))
    const [, minRow, , maxRow] = getPositionsBoundingBox(rings.flat())
    for (let row = Math.floor(minRow); row < maxRow; row++) {
      for (const { min, max } of getInteriorSpans(rings, row + 0.5)) {
        const run = { row, startColumn: Math.round(min), endColumn: Math.round(max) }
        if (run.startColumn < run.endColumn) runs.push(run)
      }
    }
  }
  if (runs.length > 0) return runs

  const [column = NaN, row = NaN] = toCell(getSiteCentroid(site)).map(Math.floor)
  return [{ row, startColumn: column, endColumn: column + 1 }]
}

function getSiteCentroid({ paths, projection }: ProjectedSite): Position {
  return projection.unproject(getCentroid(paths))
}
