import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { type ReactNode, useMemo } from "react"
import { DayHeading } from "@/components/day-heading"
import { RecordRow } from "@/components/form/record-row"
import { List } from "@/components/ui/list"
import { Separator } from "@/components/ui/list-row"
import { useToday } from "@/hooks/use-today"
import { formatCount } from "@/lib/format-number"
import { type DayHeader, formatFilingTime, insertDayHeaders } from "./day-groups"

type Row = DayHeader | RecordEntry

function isDayHeader(row: Row): row is DayHeader {
  return "recordCount" in row
}

/** A draft that a power loss has restored can have the id of a submitted record. */
function getRowKey(row: Row): string {
  return !isDayHeader(row) && row.status === "draft" ? `draft/${row.id}` : row.id
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: {
  leadingItem: Row
  trailingItem: Row
}): ReactNode {
  return isDayHeader(leadingItem) || isDayHeader(trailingItem) ? null : <Separator />
}

export function RecordList({
  entries,
  timeZone,
}: {
  entries: readonly RecordEntry[]
  timeZone: string
}): ReactNode {
  const today = useToday(timeZone)
  const rows = useMemo(() => insertDayHeaders(entries), [entries])

  return (
    <List
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => (isDayHeader(row) ? "day" : "record")}
      ItemSeparatorComponent={RowSeparator}
      renderItem={({ item }) =>
        isDayHeader(item) ? (
          <DayHeading
            date={item.date}
            today={today}
            countText={formatCount(item.recordCount, "record")}
          />
        ) : (
          <RecordRow entry={item} timeLabel={formatFilingTime(item, timeZone)} />
        )
      }
    />
  )
}
