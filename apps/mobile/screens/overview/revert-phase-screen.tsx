import { getPreviousPhase, revertReasonSchema } from "@acrewatt/domain/lifecycle/phase-change"
import { PHASE_LABELS, type Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Joi from "joi"
import { type ReactNode, useState } from "react"
import { useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useProject } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { useOnlineActionBlocker } from "./use-online-action-blocker"

const TITLE = "Move back a phase"

const formSchema = Joi.object<{ reason: string }>({ reason: revertReasonSchema })

function RevertForm({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const { functions } = useServices()
  const blocker = useOnlineActionBlocker("revertPhase")
  // Fixed when the screen opens, so that a colleague's concurrent move is not doubled.
  const [fromPhase] = useState(project.phase)
  const toPhase = getPreviousPhase(fromPhase)
  const { control, handleSubmit, formState } = useForm<{ reason: string }>({
    resolver: joiResolver(formSchema),
    defaultValues: { reason: "" },
  })
  const markSaved = useDiscardPrompt(formState.isDirty)

  const revert = useAction(
    handleSubmit(async ({ reason }) => {
      await functions.call("revertPhase", { projectId: project.id, fromPhase, reason })
      showToast("The project has moved back a phase")
      markSaved()
      if (navigation.isFocused()) navigation.goBack()
    }),
  )

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={project.name} leading={<CloseButton />} />
      <ScreenScrollView>
        {blocker ? <Banner tone="warning" message={blocker} /> : null}
        <Text className="text-muted-foreground">
          {toPhase
            ? `The project returns from ${PHASE_LABELS[fromPhase]} to ${PHASE_LABELS[toPhase]}. Its checklists, records and documents stay as they are.`
            : "This project is in its first phase."}
        </Text>
        <ControlledTextField
          control={control}
          name="reason"
          label="Reason"
          hint="The whole team can read this in the activity."
          isRequired
          multiline
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Move back"
          onPress={revert.run}
          isDisabled={blocker !== null || !toPhase}
          isLoading={revert.isPending}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}

export function RevertPhaseScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useProject(route.params.projectId)
  const access = useAccess("revertPhase")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!access.isAllowed) return <NoAccessScreen title={TITLE} reason={access.reason} />
  return <RevertForm project={project} />
}
