import { type CalendarDate, toCalendarDate } from "@acrewatt/domain/calendar-date"
import { useMemo } from "react"
import { useNow } from "./use-now"

export function useToday(timeZone: string): CalendarDate {
  const nowMs = useNow()
  return useMemo(() => toCalendarDate(nowMs, timeZone), [nowMs, timeZone])
}
