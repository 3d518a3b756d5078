import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { differenceInCalendarDays, format, parseISO } from "date-fns"
import { formatDate } from "@/lib/format-date"

export interface DayHeader {
  id: string
  date: CalendarDate
  recordCount: number
}

/** Returns sorted `entries` with a header before the records of each day. */
export function insertDayHeaders(entries: readonly RecordEntry[]): (DayHeader | RecordEntry)[] {
  const rows: (DayHeader | RecordEntry)[] = []
  let header: DayHeader | undefined
  for (const entry of entries) {
    if (header?.date !== entry.recordDate) {
      header = { id: `day-${entry.id}`, date: entry.recordDate, recordCount: 0 }
      rows.push(header)
    }
    header.recordCount++
    rows.push(entry)
  }
  return rows
}

export function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date))
  return ["Today", "Yesterday"][dayCount] ?? `${format(parseISO(date), "EEEE")} ${formatDate(date)}`
}
