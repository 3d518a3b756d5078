import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { getInteriorPoint, isPointInArea } from "@acrewatt/geo/point-in-area"
import { minBy } from "es-toolkit"
import type { Geometry, MultiPolygon, Polygon, Position } from "geojson"
// The package's main entry imports Node modules, so it does not bundle for the phone.
import { openShp } from "shapefile/dist/shapefile.js"
import { findTransform, type Transform } from "../crs/transform"
import { decodeText } from "../decode-text"
import { checkFeatureCount } from "../limits"
import { scaleProgress } from "../progress"
import { countDbfRecords, readDbfRecords } from "./dbf"
import type { FeatureLayer, FeatureProperties, ReadOptions } from "./feature-layer"
import { addFeature, createLayer, getAnsweredTransform } from "./layer-builder"

const SHP_HEADER_LENGTH = 100

export interface ShapefileParts {
  shp: Uint8Array
  dbf?: Uint8Array
  prj?: Uint8Array
  cpg?: Uint8Array
}

export async function readShapefile(
  parts: ShapefileParts,
  name: string,
  options: ReadOptions,
): Promise<FeatureLayer> {
  const throwDamagedError = (): never => {
    throw buildDamagedFileError(`${name}.shp`)
  }
  const shp = trimToStatedLength(parts.shp) ?? throwDamagedError()
  const source = await openShp(shp).catch(() => {
    throw new UserFacingError(`${name}.shp does not hold points, lines or areas.`)
  })
  const records = await readRecords(parts, name, options)
  const transform = getTransform(parts, name, options)
  const onProgress = scaleProgress(options.onProgress, 0.4, 1)

  const layer = createLayer(name)
  for (let index = 0; ; index++) {
    const shape = await source.read().catch(throwDamagedError)
    if (shape.done) {
      if (records && records.length !== index) throw buildMismatchError(name)
      break
    }
    const properties = records ? records[index] : {}
    if (properties) addFeature(layer, { geometry: shape.value, properties }, transform, options)
    await onProgress(records ? index / records.length : 0)
  }
  for (const feature of layer.features) feature.geometry = reassignHoles(feature.geometry)
  return layer
}

/** An edited file can have stale bytes after its last shape. Returns undefined for a truncated one. */
function trimToStatedLength(shp: Uint8Array): Uint8Array | undefined {
  if (shp.length < SHP_HEADER_LENGTH) return undefined
  // The header counts 16-bit words.
  const byteCount = new DataView(shp.buffer, shp.byteOffset).getUint32(24) * 2
  return byteCount <= shp.length ? shp.subarray(0, byteCount) : undefined
}

async function readRecords(
  { dbf, cpg }: ShapefileParts,
  name: string,
  options: ReadOptions,
): Promise<(FeatureProperties | null)[] | undefined> {
  if (!dbf) return undefined
  const sources = { codePage: readSidecarText(cpg), answeredEncoding: options.encoding }
  try {
    checkFeatureCount(countDbfRecords(dbf), options.maxFeatureCount)
    return await readDbfRecords(dbf, sources, scaleProgress(options.onProgress, 0, 0.4))
  } catch (error) {
    throw error instanceof RangeError ? buildDamagedFileError(`${name}.dbf`) : error
  }
}

function getTransform({ prj }: ShapefileParts, name: string, options: ReadOptions): Transform {
  const wkt = readSidecarText(prj)
  const message = wkt
    ? `The coordinate system in ${name}.prj is not supported.`
    : `${name}.shp has no .prj file, so its coordinate system is unknown.`
  return findTransform(wkt ?? "") ?? getAnsweredTransform(message, options)
}

function readSidecarText(bytes: Uint8Array | undefined): string | undefined {
  return bytes && decodeText(bytes, "windows-1252").replaceAll("\0", "").trim()
}

/**
 * The `shapefile` package gives a hole to the first part around it. Where an island lies within a
 * hole of another part, the island's own holes belong to the smallest part around them.
 */
function reassignHoles(geometry: Geometry): Geometry {
  if (geometry.type !== "MultiPolygon") return geometry
  const holes = geometry.coordinates.flatMap((rings) => rings.slice(1))
  if (holes.length < 2) return geometry

  const parts = geometry.coordinates.map(([outerRing = []]) => {
    const outline = toPolygon(outerRing)
    return { outline, areaHa: getAreaHa(outline), rings: [outerRing] }
  })
  for (const hole of holes) {
    const point = getInteriorPoint(toPolygon(hole))
    const holeAreaHa = getAreaHa(toPolygon(hole))
    const owner = minBy(
      parts.filter(({ outline, areaHa }) => areaHa > holeAreaHa && isPointInArea(point, outline)),
      (part) => part.areaHa,
    )
    if (!owner) return geometry
    owner.rings.push(hole)
  }
  return { ...geometry, coordinates: parts.map((part) => part.rings) } satisfies MultiPolygon
}

function toPolygon(ring: Position[]): Polygon {
  return { type: "Polygon", coordinates: [ring] }
}

function buildDamagedFileError(fileName: string): UserFacingError {
  return new UserFacingError(`${fileName} is damaged or incomplete. Export it again.`)
}

function buildMismatchError(name: string): UserFacingError {
  return new UserFacingError(
    `${name}.shp and ${name}.dbf hold different numbers of features. Export them again.`,
  )
}
