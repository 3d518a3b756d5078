import { parseDegrees } from "@acrewatt/domain/maps/coordinate-text"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { maxBy } from "es-toolkit"
import { removeFormulaGuard } from "../formula-guard"
import { checkFeatureCount } from "../limits"
import { scaleProgress } from "../progress"
import { readTables } from "../tables/read-tables"
import { getCellText, isMissingValue, type Table, type TableRow } from "../tables/table"
import {
  type Column,
  type FeatureLayer,
  type FeatureProperties,
  type ReadOptions,
  UnknownCoordinateColumnsError,
} from "./feature-layer"
import { addFeature, createLayer } from "./layer-builder"
import { createGeometryReader } from "./table-geometry"

const SAMPLE_ROW_COUNT = 50

/** Reads a CSV, TSV or XLSX file as one layer for each sheet that has coordinates. */
export async function readTableFeatures(
  bytes: Uint8Array,
  defaultLayerName: string,
  options: ReadOptions,
): Promise<FeatureLayer[]> {
  const tables = await readTables(bytes, {
    encoding: options.encoding,
    onProgress: scaleProgress(options.onProgress, 0, 0.5),
  })
  const onProgress = scaleProgress(options.onProgress, 0.5, 1)

  const layers: FeatureLayer[] = []
  for (const [tableIndex, table] of tables.entries()) {
    const reader = createGeometryReader(table, options)
    if (!reader) continue
    checkFeatureCount(table.rows.length, options.maxFeatureCount)
    const layer = createLayer(tables.length > 1 ? table.name : defaultLayerName)
    for (const [rowIndex, row] of table.rows.entries()) {
      const source = {
        id: `Row ${row.rowNumber}`,
        geometry: reader.readGeometry(row),
        properties: readProperties(table, row, reader.columnIndexes),
      }
      addFeature(layer, source, reader.getTransform(row), options)
      await onProgress((tableIndex + rowIndex / table.rows.length) / tables.length)
    }
    layers.push(layer)
  }
  if (layers.length === 0) throw buildNoCoordinatesError(tables)
  return layers
}

function readProperties(table: Table, row: TableRow, omittedIndexes: number[]): FeatureProperties {
  const properties: FeatureProperties = {}
  table.columnNames.forEach((name, columnIndex) => {
    if (omittedIndexes.includes(columnIndex)) return
    const cell = row.cells[columnIndex] ?? ""
    properties[name] = typeof cell === "number" ? cell : removeFormulaGuard(cell) || null
  })
  return properties
}

function buildNoCoordinatesError(tables: Table[]): UserFacingError {
  const table = maxBy(tables, ({ rows }) => rows.length)
  const columns = table ? listNumericColumns(table) : []
  if (columns.length < 2) {
    return new UserFacingError(
      "This table has no coordinates. It needs a latitude and a longitude column, " +
        "an easting and a northing column, or a WKT column.",
    )
  }
  const message = table?.hasHeader
    ? "The headings of this table do not show which two columns hold the coordinates."
    : "This table has no header row, so its coordinate columns and coordinate system are unknown."
  return new UnknownCoordinateColumnsError(message, columns)
}

function listNumericColumns({ columnNames, rows }: Table): Column[] {
  const isNumeric = (text: string): boolean =>
    /^-?\d[\d\s.,]*$/.test(text) || parseDegrees(text) !== null
  return columnNames
    .map((name, columnIndex) => ({
      name,
      sampleValues: rows
        .slice(0, SAMPLE_ROW_COUNT)
        .map((row) => getCellText(row, columnIndex))
        .filter((text) => !isMissingValue(text)),
    }))
    .filter((column) => column.sampleValues.some(isNumeric))
}
