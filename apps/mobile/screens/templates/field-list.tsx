import { FIELD_TYPE_LABELS, type TemplateField } from "@acrewatt/domain/forms/template"
import { findFieldProblem } from "@acrewatt/domain/forms/template-validation"
import { compact } from "es-toolkit"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { FieldError } from "@/components/ui/form-field"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { playSelectionHaptic } from "@/lib/haptics"

interface FieldListProps {
  fields: TemplateField[]
  onReorder: (fields: TemplateField[]) => void
  onSelect: (field: TemplateField) => void
}

function describeField({ type, required, visibleWhen }: TemplateField): string {
  return compact([
    FIELD_TYPE_LABELS[type],
    required && "Required",
    visibleWhen && "Conditional",
  ]).join(" · ")
}

export function FieldList({ fields, onReorder, onSelect }: FieldListProps): ReactNode {
  const problems = useMemo(
    () => fields.map((field, index) => findFieldProblem(field, fields.slice(0, index))),
    [fields],
  )

  function moveField(field: TemplateField, targetIndex: number): void {
    const otherFields = fields.filter((other) => other !== field)
    playSelectionHaptic()
    onReorder([...otherFields.slice(0, targetIndex), field, ...otherFields.slice(targetIndex)])
  }

  return (
    <Panel>
      {fields.map((field, index) => (
        <View key={field.key} className="flex-row items-center pr-1">
          <ListRow
            title={field.label}
            subtitle={describeField(field)}
            trailing={null}
            onPress={() => onSelect(field)}
            className="flex-1 pr-1"
          >
            {problems[index] && <FieldError message={problems[index].message} />}
          </ListRow>
          <IconButton
            icon={ArrowUp}
            label={`Move ${field.label} up`}
            isDisabled={index === 0}
            onPress={() => moveField(field, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${field.label} down`}
            isDisabled={index === fields.length - 1}
            onPress={() => moveField(field, index + 1)}
          />
        </View>
      ))}
    </Panel>
  )
}
