import type { GeoPoint } from "@acrewatt/domain/geometry"
import { MAX_COORDINATE_TEXT_LENGTH, parseCoordinates } from "@acrewatt/domain/maps/coordinate-text"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { useUnsavedSheetText } from "@/components/ui/open-sheets"
import { Sheet } from "@/components/ui/sheet"
import { TextField } from "@/components/ui/text-field"
import { getErrorMessage } from "@/lib/error-message"

interface CoordinateSheetProps {
  isOpen: boolean
  onClose: () => void
  onSubmit: (point: GeoPoint) => void
}

function CoordinateForm({ onClose, onSubmit }: CoordinateSheetProps): ReactNode {
  const [text, setText] = useState("")
  const [errorMessage, setErrorMessage] = useState<string>()
  useUnsavedSheetText(text !== "")

  function handleSubmit(): void {
    try {
      onSubmit(parseCoordinates(text))
      onClose()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    }
  }

  return (
    <>
      <TextField
        label="Latitude and longitude"
        hint="Decimal degrees, or degrees, minutes and seconds."
        placeholder="41.2042, -98.3117"
        value={text}
        error={errorMessage}
        maxLength={MAX_COORDINATE_TEXT_LENGTH}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        autoCorrect={false}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Go" onPress={handleSubmit} />
    </>
  )
}

export function CoordinateSheet(props: CoordinateSheetProps): ReactNode {
  return (
    <Sheet title="Go to coordinates" isOpen={props.isOpen} onClose={props.onClose}>
      <CoordinateForm {...props} />
    </Sheet>
  )
}
