import { filterIssues, type IssueFilter } from "@acrewatt/domain/issues/issue-filter"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import Share from "lucide-react-native/icons/share"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { MenuButton } from "@/components/ui/action-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { formatNumber } from "@/lib/format-number"
import { IssueList } from "./issue-list"

export function IssuesScreen({
  route,
}: StaticScreenProps<{ projectId: string; status?: IssueFilter }>): ReactNode {
  const { projectId, status = "all" } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const issues = useDocuments(projectId, "issues")
  const access = useAccess("editIssues")

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const openCount = filterIssues(issues, "unclosed").length
  const menu = (
    <MenuButton
      title="Issues"
      note={access.isAllowed ? undefined : access.reason}
      actions={[
        {
          label: "Punch list PDF",
          icon: FileText,
          onPress: () => navigation.navigate("Report", { projectId, kind: "punchList" }),
        },
        {
          label: "Export issues",
          icon: Share,
          onPress: () => navigation.navigate("Export", { projectId, subject: "issues" }),
        },
      ]}
    />
  )

  return (
    <Screen>
      <ScreenHeader
        title="Issues"
        subtitle={
          openCount > 0 ? `${project.name} · ${formatNumber(openCount)} open` : project.name
        }
        trailing={issues.length > 0 && menu}
      />
      <StatusBanners className="mx-4 mt-2" />
      {issues.length > 0 ? (
        <IssueList
          key={status}
          issues={issues}
          timeZone={project.timeZone}
          initialStatus={status}
        />
      ) : (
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
      )}
      {access.isAllowed && (
        <FloatingButton
          label="Raise issue"
          onPress={() => navigation.navigate("FormFill", { projectId, templateId: "issue-report" })}
        />
      )}
    </Screen>
  )
}
