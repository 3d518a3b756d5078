import type { IssueFilter } from "@acrewatt/domain/issues/issue-filter"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { useOpenIssueForm } from "@/hooks/use-open-form"
import { IssueList } from "./issue-list"

export function IssuesScreen({
  route,
}: StaticScreenProps<{ projectId: string; status?: IssueFilter }>): ReactNode {
  const { projectId, status = "all" } = route.params
  const project = useProject(projectId)
  const issues = useDocuments(projectId, "issues")
  const access = useAccess("editIssues")
  const openIssueForm = useOpenIssueForm()

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const raiseButton = access.isAllowed && (
    <FloatingButton label="Raise issue" onPress={() => openIssueForm({ projectId })} />
  )
  if (issues.length > 0) {
    return (
      <IssueList
        key={`${projectId}/${status}`}
        project={project}
        issues={issues}
        initialStatus={status}
        floatingButton={raiseButton || <RoleNote access={access} actionText="raise issues" />}
      />
    )
  }
  return (
    <Screen>
      <ScreenHeader title="Issues" subtitle={project.name} />
      <StatusBanners className="mx-4 mt-2" />
      <WhenLoaded scopeId={projectId}>
        <EmptyState
          icon={TriangleAlert}
          title="No issues yet"
          message={
            access.isAllowed
              ? "Raise a defect, hazard or punch item, and follow it to sign-off."
              : `Defects, hazards and punch items appear here. ${access.reason}`
          }
        />
      </WhenLoaded>
      {raiseButton}
    </Screen>
  )
}
