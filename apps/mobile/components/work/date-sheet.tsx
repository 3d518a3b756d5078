import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { add, type Duration, formatISO, parseISO } from "date-fns"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DateField } from "@/components/form/date-field"
import { Button } from "@/components/ui/button"
import { ChoicePills } from "@/components/ui/pills"
import { Sheet, type SheetProps } from "@/components/ui/sheet"

const SHORTCUTS: Record<string, Duration> = {
  Tomorrow: { days: 1 },
  "In a week": { weeks: 1 },
  "In a month": { months: 1 },
}

interface DateSheetProps extends Pick<SheetProps, "title" | "isOpen" | "onClose"> {
  /** Undefined where there is no single current date. */
  value?: CalendarDate | null
  today: CalendarDate
  onSave: (date: CalendarDate | null) => void
}

function DateForm({ value, today, onSave, onClose }: DateSheetProps): ReactNode {
  const [date, setDate] = useState(value ?? null)
  const options = Object.entries(SHORTCUTS).map(([label, duration]) => ({
    label,
    value: formatISO(add(parseISO(today), duration), { representation: "date" }),
  }))

  function saveDate(newDate: CalendarDate | null): void {
    onClose()
    if (newDate !== value) onSave(newDate)
  }

  return (
    <>
      <ChoicePills label="Shortcuts" options={options} value={date} onChange={saveDate} />
      <DateField label="Date" value={date} onChange={setDate} />
      <View className="flex-row gap-3 pt-2">
        {value !== null && (
          <Button
            label="Remove date"
            variant="secondary"
            onPress={() => saveDate(null)}
            className="flex-1"
          />
        )}
        <Button
          label="Save"
          isDisabled={!date && !value}
          onPress={() => saveDate(date)}
          className="flex-1"
        />
      </View>
    </>
  )
}

export function DateSheet(props: DateSheetProps): ReactNode {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <DateForm {...props} />
    </Sheet>
  )
}
