import type { ReactNode } from "react"
import { TextField } from "@/components/ui/text-field"
import { getFormFieldProps, type InputProps } from "./input-props"

export function TextInput(props: InputProps): ReactNode {
  const { field, value, onChange } = props
  return (
    <TextField
      {...getFormFieldProps(props)}
      multiline={field.max === undefined}
      value={typeof value === "string" ? value : ""}
      onChangeText={onChange}
    />
  )
}
