import type { Action } from "@acrewatt/domain/accounts/permissions"
import { ASSETS_CLOSED_MESSAGE, isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import HardHat from "lucide-react-native/icons/hard-hat"
import type { ReactNode } from "react"
import { GoBackState } from "@/components/go-back-state"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useProject } from "@/hooks/use-documents"

interface OperationGateProps {
  projectId: string
  title: string
  /** The permission that an editing screen needs. */
  action?: Action
  /** The creator of the document that the screen edits. */
  createdBy?: string
  children: (project: Project) => ReactNode
}

/** Renders a screen of this feature from construction on, and otherwise says why it is closed. */
export function OperationGate({
  projectId,
  title,
  action,
  createdBy,
  children,
}: OperationGateProps): ReactNode {
  const project = useProject(projectId)
  const access = useCreatorAccess(action ?? "editAssets", createdBy)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (action && !access.isAllowed) return <NoAccessScreen title={title} reason={access.reason} />
  if (isAssetPhase(project.phase)) return children(project)

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={project.name} />
      <GoBackState icon={HardHat} title="Nothing is built yet" message={ASSETS_CLOSED_MESSAGE} />
    </Screen>
  )
}
