import type { ReactNode } from "react"
import { NumberField } from "@/components/ui/number-field"
import { getAnswerUnit, toDisplayNumber } from "@/lib/answer-units"
import { toNumberText } from "@/lib/parse-number"
import { getFormFieldProps, type InputProps } from "./input-props"

function getInputText({ field, value, unitSystem }: InputProps): string {
  if (typeof value === "number") return toNumberText(toDisplayNumber(field, value, unitSystem))
  return typeof value === "string" ? value : ""
}

export function NumberInput(props: InputProps): ReactNode {
  const { field, unitSystem, onChange } = props
  return (
    <NumberField
      {...getFormFieldProps(props)}
      unit={getAnswerUnit(field, unitSystem)}
      allowsNegative={field.min === undefined || field.min < 0}
      value={getInputText(props)}
      onChangeText={onChange}
    />
  )
}
