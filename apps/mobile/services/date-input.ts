import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { ComponentType, ReactNode } from "react"

export interface DateInputProps {
  /** The accessible name. */
  label: string
  value: CalendarDate | null
  onChange: (date: CalendarDate) => void
  maxDate?: CalendarDate
  /** The visible field. A tap on it opens the platform's calendar. */
  children: ReactNode
}

export type DateInput = ComponentType<DateInputProps>
