import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { isPlainObject, mapValues } from "es-toolkit"
import { findTransform, type Transform } from "../crs/transform"
import { decodeText } from "../decode-text"
import { checkFeatureCount } from "../limits"
import { mapInSteps, scaleProgress } from "../progress"
import type { FeatureLayer, PropertyValue, ReadOptions } from "./feature-layer"
import {
  addFeature,
  createImpliedWgs84Transform,
  createLayer,
  getAnsweredTransform,
  type SourceFeature,
} from "./layer-builder"
import { parseJsonInSteps } from "./parse-json"

/** No single JSON value holds this. Building footprints are often published one feature a line. */
const LINE_SEPARATOR_PATTERN = /\}\r?\n\{/

type JsonObject = Record<string, unknown>

/** Reads a FeatureCollection, a Feature, a bare geometry, or an array or lines of features. */
export async function readGeoJson(
  bytes: Uint8Array,
  layerName: string,
  options: ReadOptions = {},
): Promise<FeatureLayer> {
  const root = await parseRoot(decodeText(bytes, options.encoding), options)
  const members = listMembers(root)
  checkFeatureCount(members.length, options.maxFeatureCount)

  const transform = getTransform(toObject(root).crs, options)
  const layer = createLayer(layerName)
  const onProgress = scaleProgress(options.onProgress, 0.5, 1)
  for (const [index, member] of members.entries()) {
    addFeature(layer, toSourceFeature(member), transform, options)
    await onProgress(index / members.length)
  }
  return layer
}

async function parseRoot(text: string, options: ReadOptions): Promise<unknown> {
  const onProgress = scaleProgress(options.onProgress, 0, 0.5)
  try {
    if (!LINE_SEPARATOR_PATTERN.test(text)) return await parseJsonInSteps(text, onProgress)
    const lines = text.trim().split(/[\r\n]+/)
    return await mapInSteps(lines, onProgress, (line): unknown => JSON.parse(line))
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error
    throw new UserFacingError("This GeoJSON file is incomplete or not valid JSON. Export it again.")
  }
}

function listMembers(root: unknown): unknown[] {
  if (Array.isArray(root) && toObject(root[0]).type === "Feature") return root
  const object = toObject(root)
  if (object.type === "Topology" || "spatialReference" in object) {
    const format = object.type === "Topology" ? "TopoJSON" : "Esri JSON"
    throw new UserFacingError(`This file is ${format}. Export it as GeoJSON and try again.`)
  }
  if (Array.isArray(object.features)) return object.features
  if ("geometry" in object || isGeometry(object)) return [object]
  throw new UserFacingError("This JSON file is not GeoJSON: it has no features.")
}

function toSourceFeature(member: unknown): SourceFeature {
  const object = toObject(member)
  if (isGeometry(object)) return { geometry: object, properties: {} }
  const properties = mapValues(toObject(object.properties), toPropertyValue)
  if (object.id !== undefined) properties.id ??= toPropertyValue(object.id)
  return { geometry: object.geometry, properties }
}

/** Reads the `crs` member of the 2008 specification, which GDAL and ArcGIS still write. */
function getTransform(crs: unknown, options: ReadOptions): Transform {
  if (crs === undefined || crs === null) return createImpliedWgs84Transform(options)
  const { name, code, href } = toObject(toObject(crs).properties)
  const crsName = String(toPropertyValue(name ?? code ?? href ?? crs))
  const message = `The coordinate system of this file, ${crsName}, is not supported.`
  return findTransform(crsName) ?? getAnsweredTransform(message, options)
}

function isGeometry(object: JsonObject): boolean {
  return !("geometry" in object) && ("coordinates" in object || "geometries" in object)
}

function toObject(value: unknown): JsonObject {
  return isPlainObject(value) ? value : {}
}

function toPropertyValue(value: unknown): PropertyValue {
  return typeof value === "object" && value !== null
    ? JSON.stringify(value)
    : (value as PropertyValue)
}
