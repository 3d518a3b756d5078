import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { NativeDateInput } from "./native-date-input"

function openCalendar(onChange) {
  render(<NativeDateInput label="Revisit date" value="2027-03-14" onChange={onChange} />)
  fireEvent.press(screen.getByLabelText("Revisit date"))
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props
}

test("opens the calendar on the stored date in local time", () => {
  expect(openCalendar(jest.fn()).value).toEqual(new Date(2027, 2, 14))
})

test("reports the local date of a selection just before midnight", () => {
  const onChange = jest.fn()

  openCalendar(onChange).onValueChange({}, new Date(2027, 2, 20, 23, 30))

  expect(onChange).toHaveBeenLastCalledWith("2027-03-20")
})
