import { getLengthM } from "@acrewatt/geo/measurement"
import { SEMI_MAJOR_AXIS_M } from "@acrewatt/geo/wgs84"
import { memoize } from "es-toolkit"
import type { Position } from "geojson"
import proj4 from "proj4"
import { GeometryError } from "../geometry-error"
import { findEpsgDefinition, parseEpsgCode } from "./epsg"
import { findDatumByEpsgCode, findDatumByWkt, isInShiftArea, type LocalDatum } from "./local-datums"

/** Converts source coordinates to WGS84 `[longitude, latitude]`. Can throw `GeometryError`. */
export type Transform = (x: number, y: number) => Position

export const WGS84_CRS = "EPSG:4326"

export const WGS84_TRANSFORM: Transform = (x, y) => [x, y]

/** About 1 mm. Further digits of a reprojected position only enlarge the stored document. */
const STEPS_PER_DEGREE = 1e8

/** Two applicable shifts that place a position further apart than this make its datum ambiguous. */
const MAX_SHIFT_DISAGREEMENT_M = 10

/** WKT that proj4 accepts but misreads, compared with PROJ. */
const MISREAD_WKT_PATTERNS = [
  /^(LOCAL_CS|ENGCRS)/i,
  /South.Orientated|New.Zealand.Map.Grid|Stereographic_(North|South)_Pole/i,
  /"Mercator(_2SP)?".*"Standard_Parallel_1",\s*(?!0(\.0*)?\])/is,
  /"Krovak".*"X_Scale",1/s,
  /(PROJECTION|METHOD)\s*\[\s*"[^"]*Orthographic/i,
  /"Angle from Rectified to Skew Grid",\s*0(\.0*)?\s*[,\]]/i,
]

/**
 * Returns the transform from `crs`, which is an EPSG code in any usual spelling, WKT or a proj4
 * definition. Returns undefined where the system, or its shift to WGS84, is unknown.
 */
export function findTransform(crs: string): Transform | undefined {
  const code = parseEpsgCode(crs.trim())
  if (code === 4326 || code === 4979) return WGS84_TRANSFORM
  const definition = code === undefined ? crs.trim() : findEpsgDefinition(code)
  const source = definition && parseProjection(definition)
  if (!source) return undefined

  const datum = code === undefined ? findDatumByWkt(crs) : findDatumByEpsgCode(code)
  if (datum) return createLocalDatumTransform(definition, datum)
  return isDatumKnown(source) ? createTransform(source) : undefined
}

function createTransform(source: Projection): Transform {
  const converter = proj4(source, WGS84_CRS)
  // Files have x first whatever the official axis order, but westings and southings keep their sign.
  const isAxisEnforced = source.axis.startsWith("ws")
  return (x, y) => converter.forward([x, y], isAxisEnforced).map(roundDegrees)
}

/** One datum has different shifts by region: NAD27's for Mexico and the US are 30 m apart. */
function createLocalDatumTransform(definition: string, { name, shifts }: LocalDatum): Transform {
  const getShiftedTransform = memoize((toWgs84: string) => {
    const source = new proj4.Proj(definition)
    const { a, b } = source.datum
    source.datum = new proj4.Proj(`+proj=longlat +a=${a} +b=${b} +towgs84=${toWgs84}`).datum
    return createTransform(source)
  })
  return (x, y) => {
    const unshiftedPosition = getShiftedTransform("0,0,0")(x, y)
    const [shift, ...otherShifts] = shifts.filter((candidate) =>
      isInShiftArea(unshiftedPosition, candidate),
    )
    if (!shift) {
      throw new GeometryError(
        `Its datum, ${name}, cannot be converted accurately at this position. Export the file in WGS 84.`,
      )
    }
    const position = getShiftedTransform(shift.toWgs84)(x, y)
    // A bounding box does not tell whether a position is at sea, where a more accurate shift applies.
    const isAmbiguous = otherShifts.some(
      ({ accuracyM, toWgs84 }) =>
        accuracyM < shift.accuracyM &&
        getLengthM([position, getShiftedTransform(toWgs84)(x, y)]) > MAX_SHIFT_DISAGREEMENT_M,
    )
    if (isAmbiguous) {
      throw new GeometryError(
        `Its datum, ${name}, has conversions that differ by over ${MAX_SHIFT_DISAGREEMENT_M} m at this position. Export the file in WGS 84.`,
      )
    }
    return position
  }
}

export function isInDegreeRange([x = NaN, y = NaN]: Position): boolean {
  return Math.abs(x) <= 180 && Math.abs(y) <= 90
}

type Projection = InstanceType<typeof proj4.Proj>

function parseProjection(definition: string): Projection | undefined {
  if (MISREAD_WKT_PATTERNS.some((pattern) => pattern.test(definition))) return undefined
  try {
    return new proj4.Proj(definition)
  } catch {
    return undefined
  }
}

/** proj4 skips a shift that it does not know. That is right only on the modern ellipsoids. */
function isDatumKnown({ datum, sphere }: Projection): boolean {
  return "datum_params" in datum || datum.a === SEMI_MAJOR_AXIS_M || sphere === true
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE
}
