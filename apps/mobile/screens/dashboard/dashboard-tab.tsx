import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { WhenLoaded } from "@/components/load-states"
import { ProjectTabHeader, type ProjectTabProps } from "@/components/project-tab-header"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { useAccess } from "@/hooks/use-access"
import { useLoadStatus } from "@/hooks/use-documents"
import { DashboardEditor } from "./dashboard-editor"
import { EmptyDashboard } from "./empty-dashboard"
import { useDashboard } from "./use-dashboard"
import { WidgetGrid, WidgetGridSkeleton } from "./widget-grid"

export function DashboardTab({ project }: ProjectTabProps): ReactNode {
  const navigation = useNavigation()
  const { widgets } = useDashboard(project.id)
  const loadStatus = useLoadStatus(project.id)
  const access = useAccess("editOwnViews")
  const [isEditing, setIsEditing] = useState(false)

  // Every role has a dashboard, and the header's banners give any other reason for a refusal.
  const canEdit = access.isAllowed && loadStatus === "ready" && widgets.length > 0
  if (canEdit && isEditing) {
    return <DashboardEditor project={project} onDone={() => setIsEditing(false)} />
  }

  const headerButtons = (
    <>
      <IconButton
        icon={Share}
        label="Share status report"
        onPress={() => navigation.navigate("Report", { projectId: project.id, kind: "status" })}
      />
      {canEdit && (
        <IconButton icon={Pencil} label="Edit dashboard" onPress={() => setIsEditing(true)} />
      )}
    </>
  )
  const content =
    widgets.length > 0 ? (
      <WidgetGrid project={project} widgets={widgets} />
    ) : (
      <EmptyDashboard project={project} />
    )

  // Figures from a partial download would be too low, so none is shown before it is complete.
  return (
    <Screen>
      <ProjectTabHeader project={project} trailing={headerButtons} />
      {loadStatus === "loading" ? (
        <WidgetGridSkeleton />
      ) : (
        <WhenLoaded scopeId={project.id}>{content}</WhenLoaded>
      )}
    </Screen>
  )
}
