import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import Clock from "lucide-react-native/icons/clock"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { formatDate } from "@/lib/format-date"

interface DueChipProps {
  /** Precedes the date: "Due" or "Follow up". */
  prefix: string
  date: CalendarDate | null
  today: CalendarDate
}

export function DueChip({ prefix, date, today }: DueChipProps): ReactNode {
  if (date === null) return null
  if (date < today)
    return <Chip icon={Clock} tone="danger" label={`Overdue · ${formatDate(date)}`} />
  if (date === today) return <Chip icon={Clock} tone="warning" label={`${prefix} today`} />
  return <Chip icon={Clock} label={`${prefix} ${formatDate(date)}`} />
}
