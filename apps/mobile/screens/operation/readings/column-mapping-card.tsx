import type { Asset } from "@acrewatt/domain/operation/asset"
import { METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import type { ReadingTable } from "@acrewatt/formats/readings/reading-layout"
import { type ColumnMapping, suggestUnit } from "@acrewatt/formats/readings/suggest-mapping"
import { getCellText, type Table } from "@acrewatt/formats/tables/table"
import { compact, uniq } from "es-toolkit"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import { METRIC_OPTIONS } from "@/components/operation/asset-display"
import { AssetSelect } from "@/components/operation/asset-select"
import { SelectField } from "@/components/operation/select-field"
import { FieldError } from "@/components/ui/form-field"
import { IconButton } from "@/components/ui/icon-button"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { UnitPills } from "./unit-pills"

const SAMPLE_ROW_COUNT = 100
const SAMPLE_VALUE_COUNT = 3

export function formatColumnSample(table: Table, columnIndex: number): string {
  const texts = table.rows.slice(0, SAMPLE_ROW_COUNT).map((row) => getCellText(row, columnIndex))
  return uniq(compact(texts)).slice(0, SAMPLE_VALUE_COUNT).join(" · ")
}

interface ColumnMappingCardProps {
  readingTable: ReadingTable
  column: ColumnMapping
  /** The assets to choose from, or null where the rows name their asset. */
  assets: readonly Asset[] | null
  error: string | undefined
  onChange: (column: ColumnMapping) => void
  onRemove: () => void
}

export function ColumnMappingCard({
  readingTable,
  column,
  assets,
  error,
  onChange,
  onRemove,
}: ColumnMappingCardProps): ReactNode {
  const { columnIndex } = column
  const name = readingTable.table.columnNames[columnIndex]
  return (
    <Card className="gap-2 pt-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {formatColumnSample(readingTable.table, columnIndex)}
          </Text>
        </View>
        <IconButton icon={X} label={`Leave out ${name}`} onPress={onRemove} className="-mr-3" />
      </View>
      <View className="flex-row gap-2">
        <SelectField
          label={`Metric of ${name}`}
          value={column.metric}
          valueLabel={METRIC_DEFINITIONS[column.metric].label}
          listOptions={() => METRIC_OPTIONS}
          onChange={(metric) =>
            onChange({ ...column, metric, unit: suggestUnit(readingTable, columnIndex, metric) })
          }
          className="flex-1"
        />
        {assets && (
          <AssetSelect
            label={`Asset of ${name}`}
            assets={assets}
            value={column.assetId}
            onChange={(assetId) => onChange({ ...column, assetId })}
            noneLabel="No asset"
            className="flex-1"
          />
        )}
      </View>
      <UnitPills
        label={`Unit of ${name}`}
        metric={column.metric}
        value={column.unit}
        onChange={(unit) => onChange({ ...column, unit })}
      />
      {error ? <FieldError message={error} /> : null}
    </Card>
  )
}
