import { isPurposeField } from "@acrewatt/domain/forms/purpose-fields"
import {
  DISCIPLINE_LABELS,
  SHORT_TEXT_LENGTH,
  type TemplateContent,
  type TemplateField,
} from "@acrewatt/domain/forms/template"
import { findTemplateProblem } from "@acrewatt/domain/forms/template-validation"
import { StackActions, useNavigation } from "@react-navigation/native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { type FieldErrors, useController, useForm } from "react-hook-form"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useServices } from "@/hooks/use-services"
import { useIsOffline } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showErrorToast, showToast } from "@/lib/toast"
import { FieldEditor } from "./field-editor"
import { FieldList } from "./field-list"
import { toResolverResult } from "./resolver-result"
import { TemplatePreview } from "./template-preview"
import { usePublishTemplate } from "./use-publish-template"

const MODE_OPTIONS = toPillOptions({ edit: "Edit", preview: "Preview" })

interface TemplateEditorProps {
  /** Absent for a new or cloned template. */
  templateId?: string
  initialContent: TemplateContent
}

export function TemplateEditor({ templateId, initialContent }: TemplateEditorProps): ReactNode {
  const navigation = useNavigation()
  const { createId } = useServices()
  const isOffline = useIsOffline()
  const publishTemplate = usePublishTemplate(templateId)
  const [mode, setMode] = useState<"edit" | "preview">("edit")
  const [openField, setOpenField] = useState<TemplateField | null>(null)
  const { control, handleSubmit, formState } = useForm<TemplateContent>({
    defaultValues: initialContent,
    resolver(values) {
      const content = { ...values, name: values.name.trim() }
      return toResolverResult(content, findTemplateProblem(content))
    },
  })
  const { value: fields, onChange: setFields } = useController({ control, name: "fields" }).field
  const { value: discipline, onChange: setDiscipline } = useController({
    control,
    name: "discipline",
  }).field
  const markSaved = useDiscardPrompt(formState.isDirty || openField !== null)

  async function publishContent(content: TemplateContent): Promise<void> {
    if (!(await publishTemplate(content))) return
    playSuccessHaptic()
    showToast("Template published")
    if (!navigation.isFocused()) return
    markSaved()
    navigation.dispatch(StackActions.popTo("Templates"))
  }

  function showProblem(errors: FieldErrors<TemplateContent>): void {
    setMode("edit")
    showErrorToast(
      Object.values(errors)
        .map((error) => error.message)
        .join("\n"),
    )
  }

  const publish = useAction(() => handleSubmit(publishContent, showProblem)())

  function addField(): void {
    // A random key cannot repeat that of a field that an earlier version had.
    const key = `field${createId().slice(0, 8)}`
    setOpenField({ key, label: "", type: "text", required: false, max: SHORT_TEXT_LENGTH })
  }

  if (openField) {
    const index = fields.findIndex(({ key }) => key === openField.key)
    const earlierFields = index < 0 ? fields : fields.slice(0, index)
    const replaceField = (replacement: TemplateField[]): void => {
      setFields([...earlierFields, ...replacement, ...fields.slice(earlierFields.length + 1)])
      setOpenField(null)
    }
    return (
      <FieldEditor
        field={openField}
        earlierFields={earlierFields}
        isLocked={isPurposeField(initialContent.purpose, openField.key)}
        onSave={(field) => replaceField([field])}
        onRemove={index < 0 ? undefined : () => replaceField([])}
        onCancel={() => setOpenField(null)}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={templateId ? "Edit template" : "New template"}
        leading={<CloseButton />}
      />
      <View className="gap-2 px-4 pb-1">
        <ChoicePills label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        {isOffline && (
          <Banner tone="warning" icon={CloudOff} message="Publishing needs a connection." />
        )}
      </View>
      <ScreenScrollView key={mode} className="gap-5">
        {mode === "preview" ? (
          <TemplatePreview fields={fields} />
        ) : (
          <>
            <ControlledTextField control={control} name="name" label="Name" isRequired />
            <FormField label="Discipline">
              <ChoicePills
                label="Discipline"
                options={toPillOptions(DISCIPLINE_LABELS)}
                value={discipline}
                onChange={setDiscipline}
              />
            </FormField>
            <Section title="Fields">
              {fields.length > 0 ? (
                <FieldList fields={fields} onReorder={setFields} onSelect={setOpenField} />
              ) : (
                <Text variant="secondary">Add the questions that your crew answers on site.</Text>
              )}
              <Button label="Add field" icon={Plus} variant="secondary" onPress={addField} />
            </Section>
          </>
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={templateId ? "Publish new version" : "Publish"}
          isDisabled={isOffline}
          isLoading={publish.isPending}
          onPress={publish.run}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}
