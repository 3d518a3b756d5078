import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { CONSTRAINT_KINDS, type ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { type Constraints, getVectorLayers } from "@acrewatt/domain/screening/constraints"
import type {
  BuildableArea,
  Exclusion,
  ExclusionCause,
} from "@acrewatt/domain/screening/site-analysis"
import {
  difference,
  EndType,
  FillRule,
  getBoundsPaths,
  inflatePaths,
  intersect,
  JoinType,
  type Paths64,
  Rect64Utils,
} from "clipper2-ts"
import { once, range } from "es-toolkit"
import type { MultiPolygon } from "geojson"
import type { Computation } from "../computation"
import { getPathsAreaHa, unprojectArea } from "../planar/paths"
import { CENTIMETRES_PER_METRE } from "../planar/projection"
import { findShapes, type ProjectedSite, projectSite, type Shape } from "../planar/shapes"
import { findSteepLand } from "../raster/slope"
import { listSlopeSources } from "../raster/slope-windows"
import { subtractSetback } from "./setback-subtraction"

/** A large site is processed in tiles, which bounds the cost of each Clipper operation. */
const TILE_SIZE_CM = 2500 * CENTIMETRES_PER_METRE
const MAX_SLIVER_WIDTH_CM = 5

export interface BuildLimits {
  setbacksM: Record<ConstraintKind, number>
  maxSlopePct: number | null
}

type BuildableAreaCalculator = (
  constraints: Constraints,
  limits: BuildLimits,
) => Computation<BuildableArea>

interface ExclusionRule {
  cause: ExclusionCause
  setbackM: number
  /** The values on which the result depends, compared by identity. */
  dependencies: unknown[]
  findShapes: () => Computation<Shape[]>
}

interface RuleResult {
  dependencies: unknown[]
  remainingLandByTile: Paths64[]
  exclusion: Exclusion
}

/** The calculator keeps its last result for each cause and recomputes only those that changed. */
export function createBuildableAreaCalculator(geometry: AreaGeometry): BuildableAreaCalculator {
  const site = projectSite(geometry)
  const tiles = splitIntoTiles(site.paths)
  const lastResults = new Map<ExclusionCause, RuleResult>()

  return function* computeBuildableArea(constraints, limits) {
    const results: RuleResult[] = []
    for (const rule of listRules(site, constraints, limits)) {
      const lastResult = lastResults.get(rule.cause)
      const result =
        lastResult && isResultCurrent(lastResult, rule)
          ? lastResult
          : yield* applyRule(rule, site, tiles)
      lastResults.set(rule.cause, result)
      results.push(result)
    }

    const buildablePaths: Paths64 = []
    for (const [tileIndex, tile] of tiles.entries()) {
      const [firstLand = tile, ...otherLands] = results
        .map(({ remainingLandByTile }) => remainingLandByTile[tileIndex] ?? tile)
        .filter((land) => land !== tile)
      buildablePaths.push(
        ...otherLands.reduce(
          (common, land) => intersect(common, land, FillRule.NonZero),
          firstLand,
        ),
      )
      yield
    }
    return {
      areaHa: getPathsAreaHa(buildablePaths),
      geometry: unprojectArea(buildablePaths, site.projection),
      exclusions: results.map(({ exclusion }) => exclusion),
    }
  }
}

function listRules(
  site: ProjectedSite,
  constraints: Constraints,
  { setbacksM, maxSlopePct }: BuildLimits,
): ExclusionRule[] {
  const setbackRules = CONSTRAINT_KINDS.map((kind): ExclusionRule => {
    const layers = getVectorLayers(constraints, kind)
    const setbackM = setbacksM[kind]
    if (!(setbackM >= 0)) {
      throw new RangeError(`setbacksM.${kind} must be at least 0, received ${setbackM}`)
    }
    return {
      cause: kind,
      setbackM,
      dependencies: [setbackM, ...layers.map(({ features }) => features)],
      findShapes: () => findShapes(site, layers, setbackM),
    }
  })
  if (maxSlopePct === null) return setbackRules

  const slopeSources = listSlopeSources(site.geometry, constraints)
  const slopeRule: ExclusionRule = {
    cause: "slope",
    setbackM: 0,
    dependencies: [maxSlopePct, ...slopeSources.flatMap(({ layers }) => layers)],
    findShapes: () => findSteepLand(site, slopeSources, maxSlopePct),
  }
  return [...setbackRules, slopeRule]
}

function isResultCurrent({ dependencies }: RuleResult, rule: ExclusionRule): boolean {
  return (
    dependencies.length === rule.dependencies.length &&
    dependencies.every((dependency, index) => dependency === rule.dependencies[index])
  )
}

function* applyRule(
  rule: ExclusionRule,
  site: ProjectedSite,
  tiles: Paths64[],
): Computation<RuleResult> {
  const shapes = yield* rule.findShapes()
  const setbackCm = Math.round(rule.setbackM * CENTIMETRES_PER_METRE)
  const remainingLandByTile: Paths64[] = []
  for (const tile of tiles) {
    remainingLandByTile.push(yield* subtractSetback(tile, shapes, setbackCm))
    yield
  }
  const remainingLand = remainingLandByTile.flat()
  const exclusion = {
    cause: rule.cause,
    areaHa: Math.max(getPathsAreaHa(tiles.flat()) - getPathsAreaHa(remainingLand), 0),
    getGeometry: once(() => getRemovedGeometry(site, remainingLand)),
  }
  return { dependencies: rule.dependencies, remainingLandByTile, exclusion }
}

/** Without the inset, rounding leaves slivers along the edges, which maps triangulate wrongly. */
function getRemovedGeometry(
  { paths, projection }: ProjectedSite,
  remainingLand: Paths64,
): MultiPolygon {
  const interior = inflatePaths(paths, -MAX_SLIVER_WIDTH_CM, JoinType.Miter, EndType.Polygon)
  return unprojectArea(difference(interior, remainingLand, FillRule.NonZero), projection)
}

function splitIntoTiles(paths: Paths64): Paths64[] {
  if (paths.length === 0) return []
  const bounds = getBoundsPaths(paths)
  return range(bounds.left, bounds.right, TILE_SIZE_CM)
    .flatMap((left) =>
      range(bounds.top, bounds.bottom, TILE_SIZE_CM).map((top) =>
        Rect64Utils.asPath({ left, top, right: left + TILE_SIZE_CM, bottom: top + TILE_SIZE_CM }),
      ),
    )
    .map((square) => intersect(paths, [square], FillRule.NonZero))
    .filter((tile) => tile.length > 0)
}
