import { listOptionValues } from "@acrewatt/domain/forms/template"
import type { ReactNode } from "react"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { formatAnswer } from "@/lib/format-answer"
import { getFormFieldProps, type InputProps } from "./input-props"

/** A single choice, or yes and no. A second tap clears an answer that is not required. */
export function ChoiceInput(props: InputProps): ReactNode {
  const { field, value, onChange } = props
  const options = listOptionValues(field)
  return (
    <FormField {...getFormFieldProps(props)} className="gap-1">
      <ChoicePills
        label={field.label}
        options={options.map((option) => ({ value: option, label: formatAnswer(field, option) }))}
        value={options.find((option) => option === value)}
        onChange={(option) => onChange(option === value && !field.required ? null : option)}
      />
    </FormField>
  )
}
