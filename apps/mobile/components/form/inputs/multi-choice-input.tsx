import { toAnswerList } from "@acrewatt/domain/forms/answers"
import { intersection, xor } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { FormField } from "@/components/ui/form-field"
import { Pill } from "@/components/ui/pills"
import { getFormFieldProps, type InputProps } from "./input-props"

export function MultiChoiceInput(props: InputProps): ReactNode {
  const { label, options = [], hint = "Choose all that apply." } = props.field
  const selectedOptions = toAnswerList(props.value)
  return (
    <FormField {...getFormFieldProps(props)} hint={hint} className="gap-1">
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Pill
            key={option}
            role="checkbox"
            label={option}
            isSelected={selectedOptions.includes(option)}
            onPress={() => props.onChange(intersection(options, xor(selectedOptions, [option])))}
          />
        ))}
      </View>
    </FormField>
  )
}
