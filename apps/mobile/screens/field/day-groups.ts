import { type CalendarDate, toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { formatDate, formatSiteTime } from "@/lib/format-date"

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

/** Returns "07:10", or "Filed 9 Jan" for a record that counts for an earlier day. */
export function formatFilingTime({ createdAt, recordDate }: RecordEntry, timeZone: string): string {
  const filingDate = toCalendarDate(createdAt, timeZone)
  return filingDate > recordDate
    ? `Filed ${formatDate(filingDate)}`
    : formatSiteTime(createdAt, timeZone)
}
