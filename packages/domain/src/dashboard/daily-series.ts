import { groupBy } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"
import type { RecordEntry } from "../forms/field-record"
import type { Issue } from "../issues/issue"
import { getRangeEndingOn, listDates } from "../operation/date-range"
import { getZoneClock } from "../operation/zone-clock"

export const SERIES_DAY_COUNT = 30

export interface DailyValue {
  date: CalendarDate
  /** Null is a gap. */
  value: number | null
}

function listSeriesDates(today: CalendarDate): CalendarDate[] {
  return listDates(getRangeEndingOn(today, SERIES_DAY_COUNT))
}

/** Returns the records, drafts excluded, of the `SERIES_DAY_COUNT` days that end on `today`. */
export function listRecentRecords(
  entries: readonly RecordEntry[],
  today: CalendarDate,
): RecordEntry[] {
  const { startDate } = getRangeEndingOn(today, SERIES_DAY_COUNT)
  return entries.filter(
    ({ recordDate, status }) =>
      recordDate >= startDate && recordDate <= today && status !== "draft",
  )
}

export function aggregateRecordsByDay(
  records: readonly RecordEntry[],
  today: CalendarDate,
  computeValue: (dayRecords: RecordEntry[]) => number | null,
): DailyValue[] {
  const recordsByDate = groupBy(records, (record) => record.recordDate)
  return listSeriesDates(today).map((date) => ({
    date,
    value: computeValue(recordsByDate[date] ?? []),
  }))
}

/** Counts the issues open at the end of each day. A reopened issue counts as open throughout. */
export function countOpenIssuesByDay(
  issues: readonly Pick<Issue, "createdAt" | "closedAt">[],
  today: CalendarDate,
  timeZone: string,
): DailyValue[] {
  const clock = getZoneClock(timeZone)
  const periods = issues.map(({ createdAt, closedAt }) => ({
    openDate: clock.getDate(createdAt),
    closeDate: closedAt === null ? null : clock.getDate(closedAt),
  }))
  return listSeriesDates(today).map((date) => ({
    date,
    value: periods.filter(
      ({ openDate, closeDate }) => openDate <= date && (closeDate === null || closeDate > date),
    ).length,
  }))
}
