import type { ComponentProps, ReactNode } from "react"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"
import { NumberField } from "./number-field"
import { useUnsavedSheetText } from "./open-sheets"
import { TextField, type TextFieldProps } from "./text-field"

interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  /** The name of a value that holds text. */
  name: FieldPath<Values>
}

type BoundProps = Pick<TextFieldProps, "ref" | "onChangeText" | "onBlur" | "error"> & {
  value: string
}

function useBoundProps<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
): BoundProps {
  const { field, fieldState } = useController(props)
  useUnsavedSheetText(fieldState.isDirty)
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  }
}

/** A `TextField` bound to a react-hook-form value. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & Omit<TextFieldProps, keyof BoundProps>): ReactNode {
  return <TextField {...props} {...useBoundProps({ control, name })} />
}

/** A `NumberField` bound to a react-hook-form value. */
export function ControlledNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> &
  Omit<ComponentProps<typeof NumberField>, keyof BoundProps>): ReactNode {
  return <NumberField {...props} {...useBoundProps({ control, name })} />
}
