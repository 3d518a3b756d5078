import type { ColumnMapping } from "@acrewatt/formats/readings/suggest-mapping"
import { uniqBy } from "es-toolkit"

/**
 * Returns `columns` with `column` replaced by `changed`. A file with a column for each asset has one
 * unit, so a chosen unit carries to the later columns of its metric. A file with one column for each
 * metric is of one asset, so a chosen asset carries to the columns that have none.
 */
export function changeColumn(
  columns: ColumnMapping[],
  column: ColumnMapping,
  changed: ColumnMapping,
): ColumnMapping[] {
  const isOfOneAsset = uniqBy(columns, ({ metric }) => metric).length === columns.length
  const sharesUnit = ({ columnIndex, metric, unit }: ColumnMapping): boolean =>
    columnIndex > column.columnIndex && metric === changed.metric && unit === column.unit

  return columns.map((other) => {
    if (other === column) return changed
    return {
      ...other,
      unit: sharesUnit(other) ? changed.unit : other.unit,
      assetId: other.assetId ?? (isOfOneAsset ? changed.assetId : null),
    }
  })
}
