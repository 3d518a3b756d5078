import { listVisibleFields, type PartialAnswers } from "@acrewatt/domain/forms/answers"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { AnswerInput } from "@/components/form/answer-input"
import type { FormHost } from "@/components/form/inputs/input-props"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { findInputError } from "@/lib/answer-units"
import { parseAnswers } from "@/lib/drafts"
import { showToast } from "@/lib/toast"

/** A preview has no project, so it can neither store a file nor open a map. */
const PREVIEW_HOST: FormHost = {
  projectId: ORG_SCOPE,
  attachingKey: null,
  findFile: () => undefined,
  addFiles: () => showToast("In a real record, this adds the file."),
  removeFile: noop,
  setCaption: noop,
  openPinPicker: () => showToast("In a real record, this opens the map."),
}

/** Renders the inputs of `fields` with their conditions and validation. It saves nothing. */
export function TemplatePreview({ fields }: { fields: TemplateField[] }): ReactNode {
  const [answers, setAnswers] = useState<PartialAnswers>({})
  const unitSystem = useUnitSystem()
  const values = parseAnswers(fields, answers, unitSystem)

  return (
    <View className="gap-5">
      <Text variant="secondary">
        Try the form here. Nothing is saved. Each record also gets its author, time and location.
      </Text>
      {listVisibleFields(fields, answers).map((field) => (
        <AnswerInput
          key={field.key}
          field={field}
          value={answers[field.key]}
          unitSystem={unitSystem}
          error={findInputError({ ...field, required: false }, values[field.key], unitSystem)}
          onChange={(value) => setAnswers((current) => ({ ...current, [field.key]: value }))}
          host={PREVIEW_HOST}
        />
      ))}
    </View>
  )
}
