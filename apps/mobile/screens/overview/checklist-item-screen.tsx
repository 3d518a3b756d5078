import {
  checklistLabelSchema,
  type PhaseChecklistItem,
} from "@acrewatt/domain/lifecycle/checklist-item"
import {
  type ChecklistItemDetails,
  saveChecklistItem,
} from "@acrewatt/domain/lifecycle/checklist-transitions"
import { type Phase, PHASE_LABELS } from "@acrewatt/domain/projects/project"
import { pickChangedFields } from "@acrewatt/domain/sync/changed-fields"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Joi from "joi"
import { type ReactNode, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { DocumentChoice } from "./document-choice"

const itemSchema = Joi.object<ChecklistItemDetails>({
  label: checklistLabelSchema,
  documentId: Joi.any(),
})

interface ItemFormProps {
  projectId: string
  phase: Phase
  item: PhaseChecklistItem | undefined
}

function ItemForm({ projectId, phase, item }: ItemFormProps): ReactNode {
  const navigation = useNavigation()
  const { writer, services } = useWorkspace()
  const [defaultValues] = useState({
    label: item?.label ?? "",
    documentId: item?.documentId ?? null,
  })
  const { control, handleSubmit, formState } = useForm<ChecklistItemDetails>({
    resolver: joiResolver(itemSchema),
    defaultValues,
  })
  const { value: documentId, onChange: setDocumentId } = useController({
    control,
    name: "documentId",
  }).field
  const markSaved = useDiscardPrompt(formState.isDirty)

  const save = useAction(
    handleSubmit(async (values) => {
      const input = item
        ? {
            ...pickChangedFields(defaultValues, values),
            phase,
            itemId: item.id,
            isNew: false as const,
          }
        : { ...values, phase, itemId: services.createId(), isNew: true as const }
      if (formState.isDirty) await writer.saveTransition(saveChecklistItem, projectId, input)
      markSaved()
      navigation.goBack()
    }),
  )

  return (
    <Screen>
      <ScreenHeader
        title={item ? "Edit item" : "New item"}
        subtitle={`${PHASE_LABELS[phase]} checklist`}
        leading={<CloseButton />}
      />
      <ScreenScrollView>
        <ControlledTextField
          control={control}
          name="label"
          label="What has to be done"
          isRequired
          autoFocus={!item}
        />
        <DocumentChoice projectId={projectId} value={documentId} onChange={setDocumentId} />
      </ScreenScrollView>
      <BottomBar>
        <Button label="Save" onPress={save.run} isLoading={save.isPending} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}

export function ChecklistItemScreen({
  route,
}: StaticScreenProps<{ projectId: string; phase: Phase; itemId?: string }>): ReactNode {
  const { projectId, phase, itemId } = route.params
  const item = useDocument(projectId, "checklistItems", itemId)
  const access = useAccess("manageChecklists")
  if (!access.isAllowed) return <NoAccessScreen title="Checklist item" reason={access.reason} />
  if (itemId && !item)
    return (
      <MissingItemScreen scopeId={projectId} noun="checklist item" skeleton={<FormSkeleton />} />
    )
  return <ItemForm projectId={projectId} phase={phase} item={item} />
}
