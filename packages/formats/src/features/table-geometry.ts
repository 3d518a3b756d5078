import { parseDegrees } from "@acrewatt/domain/maps/coordinate-text"
import { wktToGeoJSON } from "betterknown"
import { type Transform, WGS84_CRS } from "../crs/transform"
import { getCellText, isMissingValue, type Table, type TableRow } from "../tables/table"
import { createNumberReader, normalizeMinusSign } from "../tables/table-numbers"
import {
  type AxisColumns,
  findAxisColumns,
  findWktColumnIndex,
  getHeadingWords,
} from "./coordinate-columns"
import type { ReadOptions } from "./feature-layer"
import { createTransformReader } from "./table-crs"

const DECIMAL_PATTERN = /^-?(\d+(\.\d+)?|\.\d+)(e[-+]?\d+)?$/i
const UNREADABLE_GEOMETRY = { type: "Point", coordinates: [NaN, NaN] }

interface GeometryReader {
  /** The columns that hold the geometry, and so are not properties. */
  columnIndexes: number[]
  readGeometry: (row: TableRow) => unknown
  getTransform: (row: TableRow) => Transform
}

/** Returns undefined where neither the headings nor the user's answer name the coordinates. */
export function createGeometryReader(
  table: Table,
  options: ReadOptions,
): GeometryReader | undefined {
  const axes = findAxisColumns(table) ?? findAnsweredColumns(table, options)
  const axisIndexes = axes ? [axes.xIndex, axes.yIndex] : []
  const wktIndex = findWktColumnIndex(table)
  if (!axes && wktIndex === -1) return undefined

  const sourceIndexes = wktIndex === -1 ? axisIndexes : [wktIndex]
  return {
    columnIndexes: [...axisIndexes, wktIndex],
    readGeometry:
      axes && wktIndex === -1
        ? createPointReader(table, axes, axes.isGeographic || options.crs === WGS84_CRS)
        : (row) => parseWkt(getCellText(row, wktIndex)),
    getTransform: createTransformReader(table, sourceIndexes, axes?.isGeographic ?? false, options),
  }
}

function findAnsweredColumns(table: Table, options: ReadOptions): AxisColumns | undefined {
  const xIndex = table.columnNames.indexOf(options.coordinateColumns?.x ?? "")
  const yIndex = table.columnNames.indexOf(options.coordinateColumns?.y ?? "")
  return xIndex === -1 || yIndex === -1 ? undefined : { xIndex, yIndex, isGeographic: false }
}

function createPointReader(
  table: Table,
  { xIndex, yIndex }: AxisColumns,
  isInDegrees: boolean,
): (row: TableRow) => unknown {
  const createReader = isInDegrees ? createDegreeReader : createNumberReader
  const readX = createReader(table, xIndex)
  const readY = createReader(table, yIndex)
  return (row) => {
    if (isMissingValue(row.cells[xIndex]) && isMissingValue(row.cells[yIndex])) return null
    const coordinates = [readX(row), readY(row)]
    // Registers write 0, 0 for a position that is not known.
    return coordinates.every((value) => value === 0) ? null : { type: "Point", coordinates }
  }
}

function createDegreeReader(table: Table, columnIndex: number): (row: TableRow) => number | null {
  const heading = `${table.columnNames[columnIndex]} ${table.columnUnits[columnIndex] ?? ""}`
  const hemisphereWords = getHeadingWords(heading).filter((word) =>
    /^([nsew]|north|south|east|west)$/.test(word),
  )
  // "Longitude (°W)" holds western longitudes without their sign.
  const isNegative = hemisphereWords.length === 1 && /^[sw]/.test(hemisphereWords.join())
  return (row) => {
    const text = normalizeMinusSign(getCellText(row, columnIndex))
    const degrees = DECIMAL_PATTERN.test(text) ? Number(text) : parseDegrees(text)
    return degrees !== null && isNegative ? -Math.abs(degrees) : degrees
  }
}

function parseWkt(text: string): unknown {
  if (isMissingValue(text)) return null
  try {
    return wktToGeoJSON(text.replace(/^SRID=\d+;/i, ""))
  } catch {
    return UNREADABLE_GEOMETRY
  }
}
