import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  METRIC_KEYS,
  type MetricKey,
  type MetricSource,
  type SourcedMetrics,
} from "@acrewatt/domain/screening/candidate-site"
import {
  type Constraints,
  getRasterLayers,
  getVectorLayers,
  type RasterKind,
  type VectorLayer,
} from "@acrewatt/domain/screening/constraints"
import { areaPaths, FillRule, union } from "clipper2-ts"
import { clamp, round, uniq } from "es-toolkit"
import type { Computation } from "../computation"
import { findShapes, type ProjectedSite, projectSite } from "../planar/shapes"
import {
  listSiteRasters,
  type Measurement,
  measureRasterMean,
  readCellValue,
  type SiteRaster,
} from "../raster/raster-sampling"
import { measureMeanSlope } from "../raster/slope"
import { listSlopeSources } from "../raster/slope-windows"
import { isSiteCovered } from "./coverage"
import { countFeaturesWithin } from "./feature-count"
import { findNearestFeature } from "./proximity"
import { subtractSetback } from "./setback-subtraction"

export const DWELLING_RADIUS_M = 500

const DECIMAL_COUNT = 3

/** A metric is absent where its data does not cover the site. */
export function* computeSiteMetrics(
  geometry: AreaGeometry,
  constraints: Constraints,
): Computation<SourcedMetrics> {
  const site = projectSite(geometry)
  const listRasters = (kind: RasterKind): SiteRaster[] =>
    listSiteRasters(site, getRasterLayers(constraints, kind))
  const measurements: Record<MetricKey, Measurement | null> = {
    windSpeedMs: yield* measureRasterMean(site, listRasters("windSpeed"), readCellValue),
    irradianceKwhM2: yield* measureRasterMean(site, listRasters("irradiance"), readCellValue),
    slopePct: yield* measureMeanSlope(listSlopeSources(geometry, constraints)),
    gridDistanceKm: yield* measureGridDistance(site, getVectorLayers(constraints, "powerLines")),
    protectedOverlapPct: yield* measureOverlap(
      site,
      getVectorLayers(constraints, "protectedAreas"),
    ),
    dwellingsWithin500m: yield* countDwellings(site, getVectorLayers(constraints, "dwellings")),
  }

  const result: SourcedMetrics = { metrics: {}, metricSources: {} }
  for (const key of METRIC_KEYS) {
    const measurement = measurements[key]
    if (!measurement) continue
    result.metrics[key] = round(measurement.value, DECIMAL_COUNT)
    result.metricSources[key] = mergeSources(measurement.sources)
  }
  return result
}

function* measureGridDistance(
  site: ProjectedSite,
  layers: VectorLayer[],
): Computation<Measurement | null> {
  if (!isSiteCovered(site, layers)) return null
  const nearest = yield* findNearestFeature(site, layers)
  return nearest && { value: nearest.distanceM / 1000, sources: listSources(layers) }
}

function* measureOverlap(
  site: ProjectedSite,
  layers: VectorLayer[],
): Computation<Measurement | null> {
  if (!isSiteCovered(site, layers)) return null
  const shapes = yield* findShapes(site, layers, 0)
  const land = union(site.paths, FillRule.NonZero)
  const remainingFraction = areaPaths(yield* subtractSetback(land, shapes, 0)) / areaPaths(land)
  return { value: clamp(100 * (1 - remainingFraction), 0, 100), sources: listSources(layers) }
}

function* countDwellings(
  site: ProjectedSite,
  layers: VectorLayer[],
): Computation<Measurement | null> {
  if (!isSiteCovered(site, layers, DWELLING_RADIUS_M)) return null
  return {
    value: yield* countFeaturesWithin(site, layers, DWELLING_RADIUS_M),
    sources: listSources(layers),
  }
}

function listSources(layers: VectorLayer[]): MetricSource[] {
  return layers.map(({ source }) => source)
}

/** A value is as old as its oldest source. */
function mergeSources(sources: MetricSource[]): MetricSource {
  return {
    name: uniq(sources.map(({ name }) => name)).join("; "),
    at: Math.min(...sources.map(({ at }) => at)),
  }
}
