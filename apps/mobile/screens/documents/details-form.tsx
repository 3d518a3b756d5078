import { type DocumentDetails, documentDetailsSchema } from "@acrewatt/domain/documents/document"
import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import { joiResolver } from "@hookform/resolvers/joi"
import type { ReactNode } from "react"
import { useController, useForm, useWatch } from "react-hook-form"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { useAction } from "@/hooks/use-action"

interface DetailsFormProps {
  defaultValues: Partial<DocumentDetails>
  submitLabel: string
  onSubmit: (details: DocumentDetails) => Promise<void>
  /** Returns what the user should know before submitting `details`. */
  getNotice?: (details: Partial<DocumentDetails>) => string | undefined
}

/** A document's title and discipline, as the content of a sheet. */
export function DetailsForm({
  defaultValues,
  submitLabel,
  onSubmit,
  getNotice,
}: DetailsFormProps): ReactNode {
  const { control, handleSubmit } = useForm<DocumentDetails>({
    resolver: joiResolver(documentDetailsSchema),
    defaultValues,
  })
  const discipline = useController({ control, name: "discipline" })
  const details = useWatch({ control })
  const submit = useAction(handleSubmit(onSubmit))
  const notice = getNotice?.(details)

  return (
    <>
      <ControlledTextField control={control} name="title" label="Title" isRequired />
      <FormField label="Folder" isRequired error={discipline.fieldState.error?.message}>
        <ChoicePills
          label="Folder"
          options={toPillOptions(DISCIPLINE_LABELS)}
          value={discipline.field.value}
          onChange={discipline.field.onChange}
        />
      </FormField>
      {notice && !submit.isPending ? <Banner tone="info" message={notice} /> : null}
      <Button label={submitLabel} onPress={submit.run} isLoading={submit.isPending} />
    </>
  )
}
