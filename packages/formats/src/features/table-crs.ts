import { memoize } from "es-toolkit"
import { findTransform, type Transform } from "../crs/transform"
import { getCellText, type Table, type TableRow } from "../tables/table"
import type { ReadOptions } from "./feature-layer"
import { createImpliedWgs84Transform, getAnsweredTransform } from "./layer-builder"

/** The old datums that tables of latitude and longitude name. Each is up to 200 m from WGS84. */
const EPSG_CODES_BY_DATUM_PATTERN: [RegExp, string][] = [
  [/NAD.?(19)?27|lat_?27/i, "4267"],
  [/ED.?(19)?50/i, "4230"],
]

/**
 * Returns a function that gives the transform of a row. A table can state its system in a heading
 * ("Easting (EPSG:32605)", "LAT_NAD27"), before well-known text, or in a "Datum" column.
 */
export function createTransformReader(
  { columnNames, rows }: Table,
  geometryColumnIndexes: number[],
  isGeographic: boolean,
  options: ReadOptions,
): (row: TableRow) => Transform {
  const getTransform = memoize((code: string | undefined): Transform => {
    if (code !== undefined) {
      const message = `The coordinate system of this table, EPSG:${code}, is not supported.`
      return findTransform(code) ?? getAnsweredTransform(message, options)
    }
    if (isGeographic) return createImpliedWgs84Transform(options)
    const message = "This table does not state the coordinate system of its positions."
    return getAnsweredTransform(message, options)
  })

  const headings = geometryColumnIndexes.map((index) => columnNames[index]).join(" ")
  const firstCells = geometryColumnIndexes.map((index) => rows[0]?.cells[index]).join(" ")
  const code = /(?:EPSG|SRID)\D{0,2}(\d{4,6})/i.exec(`${headings} ${firstCells}`)?.[1]
  const namesModernDatum = /WGS|NAD.?(19)?83|ETRS/i.test(headings)
  if (code !== undefined || namesModernDatum || !isGeographic) return () => getTransform(code)

  const headingCode = findDatumCode(headings)
  const datumIndexes = columnNames.flatMap((name, index) => (/datum/i.test(name) ? index : []))
  return (row) => {
    const datumText = datumIndexes.map((index) => getCellText(row, index)).join(" ")
    return getTransform(headingCode ?? findDatumCode(datumText))
  }
}

function findDatumCode(text: string): string | undefined {
  return EPSG_CODES_BY_DATUM_PATTERN.find(([pattern]) => pattern.test(text))?.[1]
}
