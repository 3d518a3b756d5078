import { compact, range } from "es-toolkit"
import { getCellText, isMissingValue, type Table } from "../tables/table"

const SAMPLE_ROW_COUNT = 200

export interface ColumnSample {
  columnIndex: number
  /** Lower-case letters and digits only. */
  heading: string
  /** Cells from evenly spaced rows, without missing values. */
  texts: string[]
}

export function sampleColumns({ rows, columnNames }: Table): ColumnSample[] {
  const rowStep = Math.ceil(rows.length / SAMPLE_ROW_COUNT)
  const sampleRows = compact(range(0, rows.length, rowStep).map((index) => rows[index]))
  return columnNames.map((name, columnIndex) => ({
    columnIndex,
    heading: name.toLowerCase().replace(/[^a-z\d]/g, ""),
    texts: sampleRows
      .map((row) => getCellText(row, columnIndex))
      .filter((text) => !isMissingValue(text)),
  }))
}

export function findByHeading(samples: ColumnSample[], pattern: RegExp): ColumnSample | undefined {
  return samples.find(({ heading }) => pattern.test(heading))
}

export function matchesMostCells({ texts }: ColumnSample, pattern: RegExp): boolean {
  return texts.filter((text) => pattern.test(text)).length > texts.length / 2
}
