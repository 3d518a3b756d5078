import { isLocationAnswer } from "@acrewatt/domain/forms/answers"
import type { ReactNode } from "react"
import { LocationField } from "@/components/form/location-field"
import { getFormFieldProps, type InputProps } from "./input-props"

export function LocationInput(props: InputProps): ReactNode {
  const { field, value, onChange, host } = props
  return (
    <LocationField
      {...getFormFieldProps(props)}
      value={isLocationAnswer(value) ? value : null}
      onChange={onChange}
      onOpenPinPicker={() => host.openPinPicker(field)}
    />
  )
}
