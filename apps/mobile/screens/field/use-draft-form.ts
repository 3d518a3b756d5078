import type { TemplateDefinition } from "@acrewatt/domain/forms/template"
import { useEffect, useState } from "react"
import {
  type FieldErrors,
  set,
  useForm,
  type UseFormReturn,
  type UseFormSetValue,
  useWatch,
} from "react-hook-form"
import { useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { createDraftAutosave, type DraftAutosave } from "@/stores/draft-autosave"
import type { Draft } from "@/stores/draft-store"
import { type DraftPath, listDraftErrors } from "./draft-errors"

export interface DraftForm extends Pick<UseFormReturn<Draft>, "getValues" | "handleSubmit"> {
  draft: Draft
  template: TemplateDefinition
  setValue: UseFormSetValue<Draft>
  /** Errors appear after the first tap on Submit. */
  getError: (path: DraftPath) => string | undefined
  autosave: DraftAutosave
  /** Why the latest change is not on disk. */
  saveError: string | null
}

/** Holds the values of an open form, and saves them as a draft on every change. */
export function useDraftForm(initialDraft: Draft, template: TemplateDefinition): DraftForm {
  const { drafts } = useWorkspace()
  const {
    control,
    formState,
    getFieldState,
    getValues,
    handleSubmit,
    setValue,
    subscribe,
    trigger,
  } = useForm<Draft>({
    defaultValues: { ...initialDraft, submissionId: null },
    shouldFocusError: false,
    resolver(values) {
      const errors: FieldErrors<Draft> = {}
      for (const { path, message } of listDraftErrors(values, template))
        set(errors, path, { type: "validate", message })
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} }
    },
  })
  const { isSubmitted } = formState
  const draft = useWatch({ control, compute: (values: Draft) => values })
  const [autosave] = useState(() => createDraftAutosave(drafts, getValues))
  const [saveError, setSaveError] = useState<string | null>(null)

  useEffect(() => {
    function saveChanges(): void {
      autosave.saveChanges().then(
        () => setSaveError(null),
        (error) => setSaveError(getErrorMessage(error)),
      )
    }
    return subscribe({ formState: { values: true }, callback: saveChanges })
  }, [autosave, subscribe])

  return {
    draft,
    template,
    autosave,
    saveError,
    getValues,
    handleSubmit,
    getError: (path) => getFieldState(path, formState).error?.message,
    setValue(path, value) {
      setValue(path, value)
      // One answer can show, hide or require another field, so the whole form is validated.
      if (isSubmitted) void trigger()
    },
  }
}
