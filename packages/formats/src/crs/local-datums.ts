import type { Position } from "geojson"
import datums from "./datums.json" with { type: "json" }

interface DatumShift {
  /** West, south, east and north of the area for which the shift is published. */
  boundingBox: number[]
  accuracyM: number
  /** The value of proj4's `+towgs84` parameter. */
  toWgs84: string
}

/** A datum that differs from WGS84, often by hundreds of metres. datums.sql extracts the list. */
export interface LocalDatum {
  name: string
  /** The EPSG shifts with a stated accuracy of 15 m or better: by accuracy, offshore ones last. */
  shifts: DatumShift[]
}

export function findDatumByEpsgCode(crsCode: number): LocalDatum | undefined {
  return datums.find(({ epsgCodes }) => epsgCodes.some((code) => code === crsCode))
}

/** Returns undefined also where `wkt` states a shift of its own. */
export function findDatumByWkt(wkt: string): LocalDatum | undefined {
  const datumName = /\bDATUM\s*\[\s*"([^"]*)"/.exec(wkt)?.[1]
  if (datumName === undefined || /TOWGS84\s*\[[^\]]*[1-9]/.test(wkt)) return undefined
  const key = getNameKey(datumName)
  return datums.find(({ name, aliases }) => [name, ...aliases].map(getNameKey).includes(key))
}

export function isInShiftArea(
  [longitude = NaN, latitude = NaN]: Position,
  { boundingBox: [west = NaN, south = NaN, east = NaN, north = NaN] }: DatumShift,
): boolean {
  const crossesAntimeridian = west > east
  const isInLongitudeRange = crossesAntimeridian
    ? longitude >= west || longitude <= east
    : longitude >= west && longitude <= east
  return isInLongitudeRange && latitude >= south && latitude <= north
}

/** Esri writes "D_Old_Hawaiian" where EPSG has "Old Hawaiian". */
function getNameKey(name: string): string {
  return name.toLowerCase().replace(/^d_|[^a-z\d+]/g, "")
}
