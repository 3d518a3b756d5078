import type { Issue } from "@acrewatt/domain/issues/issue"
import { useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { showToast } from "@/lib/toast"

export function IssueMenu({
  issue: { id: issueId, projectId, title, createdBy },
}: {
  issue: Issue
}): ReactNode {
  const navigation = useNavigation()
  const access = useCreatorAccess("editIssues", createdBy)

  const deleteIssue = useDeleteDocument({
    projectId,
    collection: "issues",
    id: issueId,
    label: `Deleted “${title}”`,
    title: "Delete this issue?",
    message:
      "It is removed for everyone, with the photos added to it. This cannot be undone. If the work is done, close it instead.",
    onDeleted() {
      navigation.goBack()
      showToast("Issue deleted")
    },
  })

  return (
    <MenuButton
      title={title}
      note={access.isAllowed ? undefined : access.reason}
      actions={[
        access.isAllowed && {
          label: "Edit issue",
          icon: Pencil,
          onPress: () => navigation.navigate("IssueEditor", { projectId, issueId }),
        },
        {
          label: "Punch list PDF",
          icon: FileText,
          onPress: () => navigation.navigate("Report", { projectId, kind: "punchList" }),
        },
        access.isAllowed && {
          label: "Delete issue",
          icon: Trash,
          isDestructive: true,
          onPress: deleteIssue,
        },
      ]}
    />
  )
}
