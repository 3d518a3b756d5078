import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { useAction } from "@/hooks/use-action"

interface TextPromptProps {
  fieldLabel: string
  initialText?: string
  placeholder?: string
  maxLength: number
  /** The error for an empty entry. Without it, the text is optional. */
  requiredMessage?: string
  isMultiline?: boolean
  submitLabel: string
  onSubmit: (text: string) => Promise<void>
}

function TextPromptForm({
  fieldLabel,
  initialText = "",
  placeholder,
  maxLength,
  requiredMessage,
  isMultiline,
  submitLabel,
  onSubmit,
}: TextPromptProps): ReactNode {
  const textSchema = requiredMessage
    ? Joi.string().trim().messages({ "string.empty": requiredMessage })
    : Joi.string().trim().allow("")
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: joiResolver(Joi.object({ text: textSchema })),
  })
  const submit = useAction(handleSubmit(({ text }) => onSubmit(text)))

  return (
    <>
      <ControlledTextField
        control={control}
        name="text"
        label={fieldLabel}
        placeholder={placeholder}
        maxLength={maxLength}
        multiline={isMultiline}
      />
      <Button label={submitLabel} isLoading={submit.isPending} onPress={submit.run} />
    </>
  )
}

export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  ...promptProps
}: TextPromptProps & Pick<SheetProps, "isOpen" | "onClose" | "title">): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <TextPromptForm {...promptProps} />
    </Sheet>
  )
}
