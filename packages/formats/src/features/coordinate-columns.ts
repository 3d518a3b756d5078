import { deburr, words } from "es-toolkit"
import { getCellText, type Table } from "../tables/table"

type Axis = "longitude" | "latitude" | "easting" | "northing"

/** Matches one word of a heading. */
const AXIS_PATTERNS: Record<Axis, RegExp> = {
  longitude: /^(x?long?(dd)?|lng|longitud(e|ine)?|la?e?ngengrad)$/,
  latitude: /^(y?lat(dd)?|latt?itud(e|ine)?|breitengrad)$/,
  easting: /^((utm)?x(coord|utm)?|east(ings?)?|rechtswert|ostwert)$/,
  northing: /^((utm)?y(coord|utm)?|north(ings?)?|hochwert|nordwert)$/,
}

/** Words that describe a coordinate, as opposed to naming what it is the coordinate of. */
const QUALIFIER_PATTERN =
  /^(dd|dec(imal)?|deg(rees)?|wgs|gps|utm|epsg|coord(inate)?|m|ft|[nsew]|north|south|east|west|\d+)$/

const WKT_PATTERN =
  /^(SRID=\d+;)?((MULTI)?(POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)\s*(Z|M|ZM)?\s*\(/i

const SAMPLE_ROW_COUNT = 1000

export interface AxisColumns {
  xIndex: number
  yIndex: number
  /** True when the headings say longitude and latitude. */
  isGeographic: boolean
}

/** Returns undefined where no pair of headings names the axes, or several do. */
export function findAxisColumns({ columnNames }: Table): AxisColumns | undefined {
  const findPair = (xAxis: Axis, yAxis: Axis): AxisColumns | undefined => {
    const xIndex = findAxisIndex(columnNames, xAxis)
    const yIndex = findAxisIndex(columnNames, yAxis)
    if (xIndex === undefined || yIndex === undefined || xIndex === yIndex) return undefined
    return { xIndex, yIndex, isGeographic: xAxis === "longitude" }
  }
  return findPair("longitude", "latitude") ?? findPair("easting", "northing")
}

/** Returns the index of the first column that holds well-known text, or -1. */
export function findWktColumnIndex({ columnNames, rows }: Table): number {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT)
  return columnNames.findIndex((_, columnIndex) =>
    sampleRows.some((row) => WKT_PATTERN.test(getCellText(row, columnIndex))),
  )
}

/** Splits "LatitudeWGS84" and "latitude_wgs_84" into the same lower-case words. */
export function getHeadingWords(heading: string): string[] {
  return words(deburr(heading)).map((word) => word.toLowerCase())
}

function findAxisIndex(columnNames: string[], axis: Axis): number | undefined {
  const isAxisWord = (word: string): boolean => AXIS_PATTERNS[axis].test(word)
  const candidates = columnNames.filter((name) => getHeadingWords(name).some(isAxisWord))
  const plainCandidates = candidates.filter((name) =>
    getHeadingWords(name).every((word) => isAxisWord(word) || QUALIFIER_PATTERN.test(word)),
  )
  const [name, ...otherNames] = plainCandidates.length > 0 ? plainCandidates : candidates
  return name === undefined || otherNames.length > 0 ? undefined : columnNames.indexOf(name)
}
