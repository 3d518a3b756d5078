import { type ReactNode, type Ref, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"
import { cn } from "@/lib/cn"
import { FormField, type FormFieldProps } from "./form-field"
import { Text } from "./text"

export interface TextFieldProps extends FormFieldProps, TextInputProps {
  unit?: string
  /** A control inside the field's right edge. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isRequired,
  hint,
  error,
  className,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)

  return (
    <FormField
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      className={className}
    >
      <View
        className={cn(
          "flex-row items-center rounded-xl border border-input bg-card",
          inputProps.readOnly && "bg-muted",
          isFocused && "border-foreground",
          error && "border-danger-text",
        )}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColorClassName="accent-muted-foreground"
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={cn(
            "min-h-13 min-w-0 flex-1 px-4 py-3 text-[16px] font-normal text-foreground web:outline-none",
            inputProps.multiline && "min-h-24 web:field-sizing-content web:resize-none",
          )}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            inputProps.onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            inputProps.onBlur?.(event)
          }}
        />
        {unit ? (
          <Text variant="secondary" className="pr-4">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FormField>
  )
}
