import Joi from "joi"
import type { ReactNode } from "react"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { SingleFieldForm } from "./single-field-form"

interface TextPromptSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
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

export function TextPromptSheet({
  fieldLabel,
  initialText,
  placeholder,
  maxLength,
  requiredMessage,
  isMultiline,
  submitLabel,
  onSubmit,
  ...sheetProps
}: TextPromptSheetProps): ReactNode {
  const schema = requiredMessage
    ? Joi.string().trim().messages({ "string.empty": requiredMessage })
    : Joi.string().trim().allow("")

  return (
    <Sheet {...sheetProps}>
      <SingleFieldForm
        field={{
          label: fieldLabel,
          placeholder,
          maxLength,
          multiline: isMultiline,
          autoFocus: requiredMessage !== undefined,
        }}
        schema={schema}
        initialValue={initialText}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
      />
    </Sheet>
  )
}
