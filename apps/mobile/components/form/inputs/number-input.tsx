import type { ReactNode } from "react"
import { NumberField } from "@/components/ui/number-field"
import { getFormFieldProps, type InputProps } from "./input-props"

export function NumberInput(props: InputProps): ReactNode {
  const { field, value, onChange } = props
  return (
    <NumberField
      {...getFormFieldProps(props)}
      unit={field.unit}
      allowsNegative={field.min === undefined || field.min < 0}
      value={typeof value === "string" ? value : ""}
      onChangeText={onChange}
    />
  )
}
