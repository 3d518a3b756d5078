// Conversion between GeoJSON and Clipper paths. Exteriors have positive area and holes negative
// area, so the non-zero fill rule yields the union of overlapping polygons.
import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  isPositive,
  type Paths64,
  type PolyPath64,
  PolyTree64,
} from "clipper2-ts"
import { range } from "es-toolkit"
import type { MultiPolygon, Position } from "geojson"
import { SQUARE_METRES_PER_HECTARE } from "../measurement"
import { getPolygons } from "../positions"
import { CENTIMETRES_PER_METRE, type Projection } from "./projection"

export function projectPolygon(rings: Position[][], projection: Projection): Paths64 {
  return rings.map((ring, ringIndex) => {
    const path = ring.map(projection.project)
    return isPositive(path) === (ringIndex === 0) ? path : path.reverse()
  })
}

export function projectArea(geometry: AreaGeometry, projection: Projection): Paths64 {
  return getPolygons(geometry).flatMap((rings) => projectPolygon(rings, projection))
}

/** Returns the union of `paths`. Empty `paths` give a MultiPolygon without parts. */
export function unprojectArea(paths: Paths64, projection: Projection): MultiPolygon {
  const tree = new PolyTree64()
  booleanOpWithPolyTree(ClipType.Union, paths, null, tree, FillRule.NonZero)

  function getRing(node: PolyPath64): Position[] {
    const ring = (node.polygon ?? []).map(projection.unproject)
    return [...ring, ...ring.slice(0, 1)]
  }
  function collectPolygons(parent: PolyPath64): Position[][][] {
    return getChildren(parent).flatMap((exterior) => {
      const holes = getChildren(exterior)
      return [[exterior, ...holes].map(getRing), ...holes.flatMap(collectPolygons)]
    })
  }
  return { type: "MultiPolygon", coordinates: collectPolygons(tree) }
}

function getChildren(node: PolyPath64): PolyPath64[] {
  return range(node.count).map((index) => node.child(index))
}

/** `paths` are in the centimetres of a local projection and do not overlap. */
export function getPathsAreaHa(paths: Paths64): number {
  return areaPaths(paths) / CENTIMETRES_PER_METRE ** 2 / SQUARE_METRES_PER_HECTARE
}
