import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { format, parseISO } from "date-fns"
import { type ReactNode, useState } from "react"
import { Keyboard, Platform, Pressable } from "react-native"
import type { DateInputProps } from "@/services/date-input"

/** Opens a dialog on Android, and a calendar under the field on iOS. */
export function NativeDateInput({
  label,
  value,
  onChange,
  maxDate,
  children,
}: DateInputProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false)
  const maximumDate = maxDate ? parseISO(maxDate) : undefined
  const isCalendarVisible = isExpanded && value !== null

  function selectDate(date: Date): void {
    onChange(format(date, "yyyy-MM-dd"))
  }

  function openCalendar(): void {
    Keyboard.dismiss()
    const initialDate = value ? parseISO(value) : (maximumDate ?? new Date())
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        value: initialDate,
        maximumDate,
        onValueChange: (_event, date) => selectDate(date),
      })
      return
    }
    // The calendar reports no tap on the date that it already highlights.
    selectDate(initialDate)
    setIsExpanded(!isCalendarVisible)
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? format(parseISO(value), "d MMMM yyyy") : "No date"}
        onPress={openCalendar}
        style={({ pressed }) => pressed && { opacity: 0.7 }}
      >
        {children}
      </Pressable>
      {isCalendarVisible && (
        <DateTimePicker
          display="inline"
          value={parseISO(value)}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => selectDate(date)}
          style={{ alignSelf: "center" }}
        />
      )}
    </>
  )
}
