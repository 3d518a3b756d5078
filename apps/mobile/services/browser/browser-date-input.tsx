import { CALENDAR_DATE_PATTERN } from "@acrewatt/domain/calendar-date"
import type { CSSProperties, ReactNode } from "react"
import { View } from "react-native"
import type { DateInputProps } from "@/services/date-input"

/** Without a maximum, the input accepts a six-digit year. */
const LATEST_DATE = "9999-12-31"

const OVERLAY_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
}

/** Lays a transparent date input over the field. */
export function BrowserDateInput({
  label,
  value,
  onChange,
  maxDate = LATEST_DATE,
  children,
}: DateInputProps): ReactNode {
  function selectDate(date: string): void {
    if (CALENDAR_DATE_PATTERN.test(date) && date <= maxDate) onChange(date)
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value ?? ""}
        max={maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => selectDate(event.target.value)}
        style={OVERLAY_STYLE}
      />
    </View>
  )
}
