import { RECORD_STATUS_LABELS, RECORD_STATUSES } from "@acrewatt/domain/forms/field-record"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ChoicePills, FilterPills, toPillOptions } from "@/components/ui/pills"
import { SearchField } from "@/components/ui/search-field"
import { formatNumber } from "@/lib/format-number"
import type { RecordFilter } from "./use-record-filter"

const SCOPE_OPTIONS = toPillOptions({ all: "All", mine: "Mine" })

export function RecordFilterBar({ filter }: { filter: RecordFilter }): ReactNode {
  const { scope, status, statusCounts, setParams } = filter
  const statusOptions = RECORD_STATUSES.filter(
    (value) => statusCounts[value] > 0 || [status, "submitted", "reviewed"].includes(value),
  ).map((value) => ({
    value,
    label: `${RECORD_STATUS_LABELS[value]} · ${formatNumber(statusCounts[value])}`,
  }))

  return (
    <View className="gap-2 pt-2 pb-1">
      <SearchField
        label="Search records"
        value={filter.query}
        onChangeText={filter.setQuery}
        className="mx-4"
      />
      <FilterPills
        label="Status"
        options={statusOptions}
        value={status}
        onChange={(value) => setParams({ status: value === status ? undefined : value })}
        leading={
          <ChoicePills
            label="Author"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={(value) => setParams({ scope: value })}
          />
        }
      />
    </View>
  )
}
