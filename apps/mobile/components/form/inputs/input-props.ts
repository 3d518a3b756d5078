import type { PartialAnswers } from "@acrewatt/domain/forms/answers"
import type { FieldValue } from "@acrewatt/domain/forms/field-record"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import type { Attachment } from "@acrewatt/domain/media/media-item"
import type { FormFieldProps } from "@/components/ui/form-field"
import type { UnitSystem } from "@/lib/units"
import type { PickedFile } from "@/services/file-picker"

export interface FormFile {
  attachment: Attachment
  /** True for a file of the record that is being corrected. Its caption cannot change. */
  isLocked: boolean
}

/** What file and location inputs need from the screen that holds the form. */
export interface FormHost {
  projectId: string
  /** The key of the field whose files are being picked or copied. */
  attachingKey: string | null
  findFile: (mediaId: string) => FormFile | undefined
  addFiles: (field: TemplateField, pickFiles: () => Promise<PickedFile[]>) => void
  removeFile: (field: TemplateField, mediaId: string) => void
  setCaption: (mediaId: string, caption: string) => void
  openPinPicker: (field: TemplateField) => void
}

export interface InputProps {
  field: TemplateField
  value: PartialAnswers[string]
  unitSystem: UnitSystem
  error: string | undefined
  /** Receives null when the answer is cleared. */
  onChange: (value: FieldValue | null) => void
  host: FormHost
}

export function getFormFieldProps({ field, error }: InputProps): FormFieldProps {
  return { label: field.label, isRequired: field.required, hint: field.hint, error }
}
