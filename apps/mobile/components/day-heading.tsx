import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { formatDayTitle } from "@/lib/format-date"

interface DayHeadingProps {
  date: CalendarDate
  today: CalendarDate
  countText?: string
  className?: string
}

/** Precedes the rows of one day in a list. */
export function DayHeading({ date, today, countText, className }: DayHeadingProps): ReactNode {
  return (
    <View className={cn("flex-row items-baseline justify-between gap-3 px-4 pt-3", className)}>
      <Text role="heading" variant="label" className="shrink">
        {formatDayTitle(date, today)}
      </Text>
      {countText ? <Text variant="caption">{countText}</Text> : null}
    </View>
  )
}
