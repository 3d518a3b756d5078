import { fireEvent, render, screen } from "@testing-library/react-native"
import { useState } from "react"
import { NumberField } from "./number-field"

function WidthField() {
  const [text, setText] = useState("")
  return <NumberField label="Width" allowsNegative value={text} onChangeText={setText} />
}

/** Appends each character to what the field shows, so a rewritten prefix changes the result. */
function typeCharacters(text) {
  render(<WidthField />)
  for (const character of text) {
    const field = screen.getByLabelText("Width")
    fireEvent.changeText(field, field.props.value + character)
  }
}

test.each(["1,5", "1.5", "-0,5", "12.05"])(
  "keeps %s when it is typed a character at a time",
  (text) => {
    typeCharacters(text)

    expect(screen.getByLabelText("Width")).toHaveDisplayValue(text)
  },
)

test("shows how it reads 1,500", () => {
  typeCharacters("1,500")

  expect(screen.getByText("Read as 1500")).toBeOnTheScreen()
})
