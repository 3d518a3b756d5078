import type { ColumnMapping } from "@acrewatt/formats/readings/suggest-mapping"
import { uniqBy } from "es-toolkit"

/**
 * Returns `columns` with `column` replaced by `changed`. `changed.unit` propagates to the later
 * columns of its metric. If no metric repeats, the file describes a single asset, so
 * `changed.assetId` propagates to the columns that have none.
 */
export function changeColumn(
  columns: ColumnMapping[],
  column: ColumnMapping,
  changed: ColumnMapping,
): ColumnMapping[] {
  const hasSingleAsset = uniqBy(columns, ({ metric }) => metric).length === columns.length
  const sharesUnit = ({ columnIndex, metric, unit }: ColumnMapping): boolean =>
    columnIndex > column.columnIndex && metric === changed.metric && unit === column.unit

  return columns.map((other) => {
    if (other === column) return changed
    return {
      ...other,
      unit: sharesUnit(other) ? changed.unit : other.unit,
      assetId: other.assetId ?? (hasSingleAsset ? changed.assetId : null),
    }
  })
}
