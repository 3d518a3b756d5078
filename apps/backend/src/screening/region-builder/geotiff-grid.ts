import type { RasterGrid } from "@acrewatt/domain/screening/constraints"
import { findEpsgDefinition } from "@acrewatt/formats/crs/epsg"
import { SEMI_MAJOR_AXIS_M } from "@acrewatt/geo/wgs84"
import type { GeoTIFFImage } from "geotiff"

type GeoKeys = Partial<Record<string, number>>

// Codes of the GeoTIFF specification.
const USER_DEFINED = 32767
const MODEL_TYPE_GEOGRAPHIC = 2
const RASTER_TYPE_PIXEL_IS_POINT = 2
const EPSG_WGS84 = 4326
const METRES_BY_UNIT_CODE: Record<number, number> = {
  9001: 1,
  9002: 0.3048,
  9003: 1200 / 3937,
  9036: 1000,
}
const PROJECTIONS_BY_METHOD_CODE: Record<number, string> = {
  1: "tmerc",
  7: "merc",
  8: "lcc",
  9: "lcc",
  10: "laea",
  11: "aea",
  12: "aeqd",
  24: "sinu",
}

export function readGrid(image: GeoTIFFImage): RasterGrid {
  const geoKeys: GeoKeys | null = image.getGeoKeys()
  if (!geoKeys) throw new Error("the file has no CRS; assign one with gdal_translate -a_srs")

  const { originX, originY, stepX, stepY } = readGeoTransform(image)
  const cornerOffset = geoKeys.GTRasterTypeGeoKey === RASTER_TYPE_PIXEL_IS_POINT ? 0.5 : 0
  return {
    crs: readCrs(geoKeys),
    originX: originX - cornerOffset * stepX,
    originY: originY - cornerOffset * stepY,
    stepX,
    stepY,
    columnCount: image.getWidth(),
    rowCount: image.getHeight(),
  }
}

/** `GeoTIFFImage.getResolution` returns the wrong sign of y for a transformation matrix. */
function readGeoTransform({
  fileDirectory,
}: GeoTIFFImage): Pick<RasterGrid, "originX" | "originY" | "stepX" | "stepY"> {
  const matrix = fileDirectory.getValue("ModelTransformation")
  if (matrix) {
    const [stepX = NaN, shearX, , originX = NaN, shearY, stepY = NaN, , originY = NaN] = matrix
    if (shearX !== 0 || shearY !== 0)
      throw new Error("the grid is rotated; resample it with gdalwarp")
    return { originX, originY, stepX, stepY }
  }
  const scale = fileDirectory.getValue("ModelPixelScale")
  const tiePoint = fileDirectory.getValue("ModelTiepoint")
  if (!scale || !tiePoint) throw new Error("the file has no geotransform")
  const [stepX = NaN, scaleY = NaN] = scale
  const [column = NaN, row = NaN, , x = NaN, y = NaN] = tiePoint
  return { originX: x - column * stepX, originY: y + row * scaleY, stepX, stepY: -scaleY }
}

function readCrs(geoKeys: GeoKeys): string | null {
  const { GTModelTypeGeoKey, ProjectedCSTypeGeoKey, ProjCoordTransGeoKey } = geoKeys
  const isGeographic =
    GTModelTypeGeoKey === MODEL_TYPE_GEOGRAPHIC ||
    (GTModelTypeGeoKey ?? ProjectedCSTypeGeoKey ?? ProjCoordTransGeoKey) === undefined
  if (isGeographic) {
    const definition = getGeographicDefinition(geoKeys)
    const hasDatumShift = /\+towgs84=\S*[1-9]|\+datum=(?!WGS84|NAD83)/.test(definition)
    return hasDatumShift ? definition : null
  }
  const code = ProjectedCSTypeGeoKey ?? USER_DEFINED
  if (code !== USER_DEFINED) return getEpsgDefinition(code)
  const projectionTerms = findUtmTerms(geoKeys) ?? buildProjectionTerms(geoKeys)
  return getGeographicDefinition(geoKeys).replace("+proj=longlat", projectionTerms)
}

function getGeographicDefinition(geoKeys: GeoKeys): string {
  const { GeographicTypeGeoKey: code = EPSG_WGS84, GeogSemiMajorAxisGeoKey: semiMajorAxisM } =
    geoKeys
  if (code !== USER_DEFINED) return getEpsgDefinition(code)
  if (semiMajorAxisM === undefined || semiMajorAxisM === SEMI_MAJOR_AXIS_M)
    return getEpsgDefinition(EPSG_WGS84)
  throw createCrsError(`a user-defined datum with a semi-major axis of ${semiMajorAxisM} m`)
}

function getEpsgDefinition(code: number): string {
  const definition = findEpsgDefinition(code)
  if (definition === undefined) throw createCrsError(`EPSG:${code}`)
  return definition
}

/** EPSG numbers the UTM zones from 16001 in the north and from 16101 in the south. */
function findUtmTerms({ ProjectionGeoKey }: GeoKeys): string | undefined {
  const [, hemisphere, zone] = /^16([01])(\d\d)$/.exec(String(ProjectionGeoKey)) ?? []
  return zone && `+proj=utm +zone=${Number(zone)}${hemisphere === "1" ? " +south" : ""}`
}

/** A projection without an EPSG code is stored as its parameters, whose keys depend on the method. */
function buildProjectionTerms(keys: GeoKeys): string {
  const projection = PROJECTIONS_BY_METHOD_CODE[keys.ProjCoordTransGeoKey ?? USER_DEFINED]
  if (projection === undefined)
    throw createCrsError(`projection method ${keys.ProjCoordTransGeoKey}`)

  const parameters = Object.entries({
    proj: projection,
    lon_0:
      keys.ProjNatOriginLongGeoKey ?? keys.ProjFalseOriginLongGeoKey ?? keys.ProjCenterLongGeoKey,
    lat_0: keys.ProjNatOriginLatGeoKey ?? keys.ProjFalseOriginLatGeoKey ?? keys.ProjCenterLatGeoKey,
    lat_1: keys.ProjStdParallel1GeoKey ?? keys.ProjNatOriginLatGeoKey,
    lat_2: keys.ProjStdParallel2GeoKey,
    lat_ts: keys.ProjStdParallel1GeoKey,
    k_0: keys.ProjScaleAtNatOriginGeoKey,
  })
  const metresPerUnit =
    METRES_BY_UNIT_CODE[keys.ProjLinearUnitsGeoKey ?? USER_DEFINED] ??
    keys.ProjLinearUnitSizeGeoKey ??
    1
  const falseEasting = keys.ProjFalseEastingGeoKey ?? keys.ProjFalseOriginEastingGeoKey ?? 0
  const falseNorthing = keys.ProjFalseNorthingGeoKey ?? keys.ProjFalseOriginNorthingGeoKey ?? 0
  const terms = [
    ...parameters
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `+${name}=${value}`),
    `+x_0=${falseEasting * metresPerUnit} +y_0=${falseNorthing * metresPerUnit} +to_meter=${metresPerUnit}`,
  ]
  return terms.join(" ")
}

function createCrsError(description: string): Error {
  return new Error(
    `${description} is not supported; reproject the file with gdalwarp -t_srs EPSG:4326`,
  )
}
