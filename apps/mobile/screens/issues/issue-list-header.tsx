import { isOpenIssue, type Issue } from "@acrewatt/domain/issues/issue"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import CopyCheck from "lucide-react-native/icons/copy-check"
import FileText from "lucide-react-native/icons/file-text"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { formatNumber } from "@/lib/format-number"

interface IssueListHeaderProps {
  project: Project
  issues: readonly Issue[]
  onStartSelecting: () => void
}

export function IssueListHeader({
  project: { id: projectId, name },
  issues,
  onStartSelecting,
}: IssueListHeaderProps): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("editIssues")
  const openCount = issues.filter(isOpenIssue).length

  const actions = [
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
  ]
  return (
    <ScreenHeader
      title="Issues"
      subtitle={openCount > 0 ? `${name} · ${formatNumber(openCount)} open` : name}
      trailing={
        <>
          {access.isAllowed && (
            <IconButton icon={CopyCheck} label="Select issues" onPress={onStartSelecting} />
          )}
          <MenuButton
            title="Issues"
            actions={actions}
            note={access.isAllowed ? undefined : access.reason}
          />
        </>
      }
    />
  )
}
