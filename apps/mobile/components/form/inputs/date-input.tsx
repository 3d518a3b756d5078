import type { ReactNode } from "react"
import { DateField } from "@/components/form/date-field"
import { getFormFieldProps, type InputProps } from "./input-props"

export function DateInput(props: InputProps): ReactNode {
  const { value, onChange } = props
  return (
    <DateField
      {...getFormFieldProps(props)}
      value={typeof value === "string" ? value : null}
      onChange={onChange}
    />
  )
}
