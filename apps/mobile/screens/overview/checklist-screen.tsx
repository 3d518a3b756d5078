import { type Phase, PHASE_LABELS, type Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { FloatingButton } from "@/components/ui/floating-button"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useProject } from "@/hooks/use-documents"
import { ChecklistPanel } from "./checklist-panel"
import { useChecklist } from "./use-checklist"

/** The last phase has no checklist, because nothing follows it. */
const PHASE_OPTIONS = toPillOptions(PHASE_LABELS).slice(0, -1)

function PhaseChecklists({
  project,
  initialPhase,
}: {
  project: Project
  initialPhase: Phase
}): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("manageChecklists")
  const [phase, setPhase] = useState(initialPhase)
  const checklist = useChecklist(project.id, phase)
  const panel = <ChecklistPanel project={project} checklist={checklist} />

  return (
    <Screen>
      <ScreenHeader title="Checklists" subtitle={project.name} />
      <StatusBanners className="mx-4 mb-2" />
      <FilterPills label="Phase" options={PHASE_OPTIONS} value={phase} onChange={setPhase} />
      <ScreenScrollView className="gap-4 pt-3 pb-24">
        {checklist.isAvailable ? (
          panel
        ) : (
          <WhenLoaded scopeId={project.id} skeleton={panel}>
            {panel}
          </WhenLoaded>
        )}
      </ScreenScrollView>
      {access.isAllowed && checklist.isAvailable && (
        <FloatingButton
          label="Add item"
          onPress={() => navigation.navigate("ChecklistItem", { projectId: project.id, phase })}
        />
      )}
      <RoleNote access={access} actionText="change the checklists" />
    </Screen>
  )
}

export function ChecklistScreen({
  route,
}: StaticScreenProps<{ projectId: string; phase?: Phase }>): ReactNode {
  const project = useProject(route.params.projectId)
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  const { phase = project.phase } = route.params
  const initialPhase = PHASE_OPTIONS.some(({ value }) => value === phase) ? phase : "operation"
  return <PhaseChecklists project={project} initialPhase={initialPhase} />
}
