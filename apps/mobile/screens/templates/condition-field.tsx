import { listOptionValues, type TemplateField } from "@acrewatt/domain/forms/template"
import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { formatAnswer } from "@/lib/format-answer"
import type { FieldSettings } from "./field-settings"

interface ConditionFieldProps {
  control: Control<FieldSettings>
  earlierFields: TemplateField[]
}

export function ConditionField({ control, earlierFields }: ConditionFieldProps): ReactNode {
  const {
    field: { value: condition, onChange },
    fieldState,
  } = useController({ control, name: "visibleWhen" })
  const sources = earlierFields.filter((field) => listOptionValues(field).length > 0)
  const source = sources.find(({ key }) => key === condition?.key)

  return (
    <>
      <FormField
        label="Depends on"
        error={fieldState.error?.message}
        hint={
          sources.length === 0
            ? "A field can depend on a choice or a yes-or-no field above it."
            : undefined
        }
      >
        <ChoicePills<TemplateField | null>
          label="Depends on"
          options={[
            { value: null, label: "Always shown" },
            ...sources.map((field) => ({ value: field, label: field.label })),
          ]}
          value={condition ? source : null}
          onChange={(field) =>
            onChange(field && { key: field.key, value: listOptionValues(field)[0] })
          }
        />
      </FormField>
      {source && (
        <FormField label="Shown when the answer is">
          <ChoicePills
            label="Shown when the answer is"
            options={listOptionValues(source).map((value) => ({
              value,
              label: formatAnswer(source, value),
            }))}
            value={condition?.value}
            onChange={(value) => onChange({ key: source.key, value })}
          />
        </FormField>
      )}
    </>
  )
}
