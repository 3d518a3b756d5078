import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import type { TextFieldProps } from "@/components/ui/text-field"
import { useFormAction } from "@/hooks/use-form-action"
import { ErrorBanner } from "./error-banner"

interface SingleFieldFormProps {
  field: TextFieldProps
  schema: Joi.StringSchema
  initialValue?: string
  submitLabel: string
  isDestructive?: boolean
  /** Receives the value as `schema` converted it. */
  onSubmit: (value: string) => Promise<void>
}

export function SingleFieldForm({
  field,
  schema,
  initialValue = "",
  submitLabel,
  isDestructive,
  onSubmit,
}: SingleFieldFormProps): ReactNode {
  const { control, handleSubmit } = useForm<{ value: string }>({
    resolver: joiResolver(Joi.object({ value: schema })),
    defaultValues: { value: initialValue },
  })
  const submission = useFormAction(handleSubmit(({ value }) => onSubmit(value)))

  return (
    <View className="gap-4">
      <ControlledTextField
        control={control}
        name="value"
        onSubmitEditing={() => submission.run()}
        {...field}
      />
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={submitLabel}
        variant={isDestructive ? "destructive" : "primary"}
        onPress={submission.run}
        isLoading={submission.isPending}
      />
    </View>
  )
}
