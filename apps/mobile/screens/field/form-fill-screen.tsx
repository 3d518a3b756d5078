import { getSubmitAction, type TemplateDefinition } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Lock from "lucide-react-native/icons/lock"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { MenuButton } from "@/components/ui/action-sheet"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useProject } from "@/hooks/use-documents"
import { useIsDraftStored } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { formatCount } from "@/lib/format-number"
import type { Draft } from "@/stores/draft-store"
import { countRequiredAnswers } from "./draft-errors"
import { FormFields } from "./form-fields"
import { FormPinPicker, type LocationPath } from "./form-pin-picker"
import { useDraftActions } from "./use-draft-actions"
import { useDraftFiles } from "./use-draft-files"
import { useDraftForm } from "./use-draft-form"
import { type FormFillParams, useInitialDraft } from "./use-initial-draft"
import { useScrollToField } from "./use-scroll-to-field"

interface DraftEditorProps {
  project: Project
  template: TemplateDefinition
  initialDraft: Draft
}

function DraftEditor({ project, template, initialDraft }: DraftEditorProps): ReactNode {
  const navigation = useNavigation()
  const access = useAccess(getSubmitAction(template.purpose))
  const form = useDraftForm(initialDraft, template)
  const files = useDraftFiles(project, form)
  const { scrollViewRef, contentRef, registerField, scrollToField } = useScrollToField()
  const { submit, save, remove } = useDraftActions(form, scrollToField)
  const isStored = useIsDraftStored(initialDraft.id)
  const [pinPath, setPinPath] = useState<LocationPath | null>(null)
  const { answeredCount, requiredCount } = countRequiredAnswers(form.draft, template)
  const isAttaching = files.attachingKey !== null

  // A browser that reloads the page then reopens this draft.
  useEffect(() => {
    if (isStored) navigation.dispatch(CommonActions.setParams({ draftId: initialDraft.id }))
  }, [isStored, navigation, initialDraft.id])

  if (!access.isAllowed && !isStored)
    return <NoAccessScreen title={template.name} reason={access.reason} />

  return (
    <>
      <View
        accessibilityElementsHidden={pinPath !== null}
        importantForAccessibility={pinPath ? "no-hide-descendants" : "auto"}
        className="flex-1"
      >
        <Screen>
          <ScreenHeader
            title={template.name}
            subtitle={isStored && !form.saveError ? "Draft saved" : project.name}
            leading={<CloseButton />}
            trailing={
              <MenuButton
                title={template.name}
                actions={[
                  isStored &&
                    !isAttaching && {
                      label: "Delete draft",
                      icon: Trash,
                      isDestructive: true,
                      onPress: remove.run,
                    },
                ]}
              />
            }
          />
          <View className="gap-1.5 px-4 pt-2 pb-2">
            <ProgressBar label="Required answers" fraction={answeredCount / requiredCount} />
            <Text variant="secondary">
              {isAttaching
                ? "Adding files…"
                : `${answeredCount} of ${formatCount(requiredCount, "required answer")}`}
            </Text>
            {form.saveError ? <Banner tone="danger" message={form.saveError} /> : null}
            {!access.isAllowed && <Banner tone="warning" icon={Lock} message={access.reason} />}
          </View>
          <ScreenScrollView ref={scrollViewRef}>
            <View ref={contentRef} collapsable={false} className="gap-5">
              <FormFields
                form={form}
                files={files}
                timeZone={project.timeZone}
                registerField={registerField}
                onOpenPinPicker={setPinPath}
              />
            </View>
          </ScreenScrollView>
          {access.isAllowed && (
            <BottomBar>
              <Button
                label="Save draft"
                variant="secondary"
                isDisabled={isAttaching}
                onPress={save.run}
                className="flex-1"
              />
              <Button
                label="Submit"
                isDisabled={isAttaching}
                isLoading={submit.isPending}
                onPress={submit.run}
                className="flex-1"
              />
            </BottomBar>
          )}
        </Screen>
      </View>
      {pinPath && (
        <FormPinPicker
          project={project}
          form={form}
          path={pinPath}
          onClose={() => setPinPath(null)}
        />
      )}
    </>
  )
}

export function FormFillScreen({ route }: StaticScreenProps<FormFillParams>): ReactNode {
  const draft = useInitialDraft(route.params)
  const project = useProject(draft?.projectId ?? route.params.projectId)
  const template = useTemplate(draft)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!draft || !template)
    return <MissingItemScreen scopeId={project.id} noun="form" skeleton={<FormSkeleton />} />
  return <DraftEditor key={draft.id} project={project} template={template} initialDraft={draft} />
}
