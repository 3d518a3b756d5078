import type { ReactNode } from "react"
import { Platform } from "react-native"
import { isAmbiguousNumber, parseNumber, toNumberText } from "@/lib/parse-number"
import { TextField, type TextFieldProps } from "./text-field"

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"

interface NumberFieldProps extends TextFieldProps {
  /** The text as typed. Keep it as text, and read it with `parseNumber` when it is used. */
  value: string
  allowsNegative?: boolean
}

export function NumberField({
  allowsNegative = false,
  hint,
  ...props
}: NumberFieldProps): ReactNode {
  const parsedValueHint = isAmbiguousNumber(props.value)
    ? `Read as ${toNumberText(parseNumber(props.value))}`
    : undefined
  return (
    <TextField
      keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
      autoCorrect={false}
      maxLength={24}
      hint={parsedValueHint ?? hint}
      {...props}
    />
  )
}
