import {
  type Issue,
  ISSUE_PRIORITY_LABELS,
  MAX_ISSUE_TEXT_LENGTH,
  MAX_ISSUE_TITLE_LENGTH,
} from "@acrewatt/domain/issues/issue"
import type { Project } from "@acrewatt/domain/projects/project"
import { pickChangedFields } from "@acrewatt/domain/sync/changed-fields"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { pick } from "es-toolkit"
import Joi from "joi"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { PinPicker } from "@/components/map/pin-picker"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCoordinates } from "@/lib/units"

type IssueDetails = Pick<Issue, "title" | "description" | "priority" | "location">

const PRIORITY_OPTIONS = toPillOptions(ISSUE_PRIORITY_LABELS)

const formSchema = Joi.object<IssueDetails>({
  title: Joi.string().trim().messages({ "string.empty": "Say what is wrong" }),
  description: Joi.string().trim().allow(""),
}).unknown()

function IssueForm({ project, issue }: { project: Project; issue: Issue }): ReactNode {
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const [isPickingLocation, setIsPickingLocation] = useState(false)
  const [defaultValues] = useState(pick(issue, ["title", "description", "priority", "location"]))
  const { control, handleSubmit, formState } = useForm<IssueDetails>({
    resolver: joiResolver(formSchema),
    defaultValues,
  })
  const { field: priority } = useController({ control, name: "priority" })
  const { field: location } = useController({ control, name: "location" })
  const markSaved = useDiscardPrompt(formState.isDirty)

  const save = useAction(
    handleSubmit(async (details) => {
      const write = buildUpdate("issues", issue.id, pickChangedFields(defaultValues, details))
      await writer.saveWrites({ projectId: project.id, label: details.title, writes: [write] })
      markSaved()
      navigation.goBack()
    }),
  )

  if (isPickingLocation) {
    return (
      <PinPicker
        boundary={project.boundary}
        initialPoint={location.value}
        onCancel={() => setIsPickingLocation(false)}
        onConfirm={(point) => {
          location.onChange(point)
          setIsPickingLocation(false)
        }}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader title="Edit issue" subtitle={project.name} leading={<CloseButton />} />
      <ScreenScrollView>
        <ControlledTextField
          control={control}
          name="title"
          label="Title"
          isRequired
          maxLength={MAX_ISSUE_TITLE_LENGTH}
        />
        <FormField label="Priority">
          <ChoicePills
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={priority.value}
            onChange={priority.onChange}
          />
        </FormField>
        <ControlledTextField
          control={control}
          name="description"
          label="Description"
          multiline
          maxLength={MAX_ISSUE_TEXT_LENGTH}
        />
        <Panel>
          <ListRow
            title="Location"
            subtitle={location.value ? formatCoordinates(location.value) : "Drop a pin"}
            leading={<IconTile icon={MapPin} />}
            onPress={() => setIsPickingLocation(true)}
          />
        </Panel>
      </ScreenScrollView>
      <BottomBar>
        <Button label="Save" isLoading={save.isPending} onPress={save.run} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}

export function IssueEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; issueId: string }>): ReactNode {
  const { projectId, issueId } = route.params
  const project = useProject(projectId)
  const issue = useDocument(projectId, "issues", issueId)
  const access = useCreatorAccess("editIssues", issue?.createdBy)

  if (!project || !issue)
    return <MissingItemScreen scopeId={projectId} noun="issue" skeleton={<FormSkeleton />} />
  if (!access.isAllowed) return <NoAccessScreen title="Edit issue" reason={access.reason} />
  return <IssueForm project={project} issue={issue} />
}
