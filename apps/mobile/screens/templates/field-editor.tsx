import { FIELD_TYPE_LABELS, hasOptions, type TemplateField } from "@acrewatt/domain/forms/template"
import { findFieldProblem } from "@acrewatt/domain/forms/template-validation"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import Lock from "lucide-react-native/icons/lock"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { useController, useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledNumberField, ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { IconButton } from "@/components/ui/icon-button"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { requestConfirmation } from "@/lib/confirmation"
import { ConditionField } from "./condition-field"
import {
  describeUnitConversion,
  type FieldSettings,
  toFieldSettings,
  toTemplateField,
} from "./field-settings"
import { toResolverResult } from "./resolver-result"

interface FieldEditorProps {
  field: TemplateField
  earlierFields: TemplateField[]
  /** True for a field that the template's purpose relies on. */
  isLocked: boolean
  onSave: (field: TemplateField) => void
  /** Absent for a new field. */
  onRemove?: () => void
  onCancel: () => void
}

/** Fills the screen in place of the template editor. */
export function FieldEditor({
  field,
  earlierFields,
  isLocked,
  onSave,
  onRemove,
  onCancel,
}: FieldEditorProps): ReactNode {
  const { control, handleSubmit, formState } = useForm<FieldSettings>({
    defaultValues: toFieldSettings(field),
    resolver: (settings) =>
      toResolverResult(settings, findFieldProblem(toTemplateField(settings), earlierFields)),
  })
  const { isDirty } = formState
  const { value: type, onChange: setType } = useController({ control, name: "type" }).field
  const { value: isRequired, onChange: setIsRequired } = useController({
    control,
    name: "required",
  }).field
  const { value: isMultiline, onChange: setIsMultiline } = useController({
    control,
    name: "isMultiline",
  }).field
  const unitHint = useWatch({ control, compute: describeUnitConversion })

  const save = useAction(() => handleSubmit((settings) => onSave(toTemplateField(settings)))())
  const cancel = useAction(async () => {
    const confirmation = {
      title: "Discard the changes to this field?",
      message: "The rest of the template is kept.",
      confirmLabel: "Discard",
      isDestructive: true,
    }
    if (!isDirty || (await requestConfirmation(confirmation))) onCancel()
  })
  const remove = useAction(async () => {
    const confirmation = {
      title: `Remove “${field.label}”?`,
      message: "Records that were already filed keep their answers.",
      confirmLabel: "Remove",
      isDestructive: true,
    }
    if (await requestConfirmation(confirmation)) onRemove?.()
  })
  useHardwareBack(true, cancel.run)

  return (
    <Screen>
      <ScreenHeader
        title={onRemove ? "Edit field" : "New field"}
        leading={<IconButton icon={ArrowLeft} label="Back" onPress={cancel.run} />}
        trailing={
          onRemove &&
          !isLocked && <IconButton icon={Trash} label="Remove field" onPress={remove.run} />
        }
      />
      <ScreenScrollView className="gap-5">
        <ControlledTextField control={control} name="label" label="Label" isRequired />
        {isLocked ? (
          <Banner
            icon={Lock}
            message="Acrewatt acts on this answer, so only its label and hint can change."
          />
        ) : (
          <>
            <FormField label="Type">
              <ChoicePills
                label="Type"
                options={toPillOptions(FIELD_TYPE_LABELS)}
                value={type}
                onChange={setType}
              />
            </FormField>
            {hasOptions(type) && (
              <ControlledTextField
                control={control}
                name="options"
                label="Options"
                hint="One on each line."
                isRequired
                multiline
              />
            )}
            {type === "number" && (
              <>
                <View className="flex-row gap-3">
                  <ControlledNumberField
                    control={control}
                    name="min"
                    label="Minimum"
                    allowsNegative
                    className="flex-1"
                  />
                  <ControlledNumberField
                    control={control}
                    name="max"
                    label="Maximum"
                    allowsNegative
                    className="flex-1"
                  />
                </View>
                <ControlledTextField
                  control={control}
                  name="unit"
                  label="Unit"
                  hint={unitHint}
                  autoCapitalize="none"
                  autoCorrect={false}
                />
              </>
            )}
            <Panel>
              <SwitchRow title="Required" isChecked={isRequired} onChange={setIsRequired} />
              {type === "text" && (
                <SwitchRow
                  title="Several lines"
                  isChecked={isMultiline}
                  onChange={setIsMultiline}
                />
              )}
            </Panel>
            <ConditionField control={control} earlierFields={earlierFields} />
          </>
        )}
        <ControlledTextField
          control={control}
          name="hint"
          label="Hint"
          hint="Shown under the field."
        />
      </ScreenScrollView>
      <BottomBar>
        <Button label="Save field" onPress={save.run} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}
