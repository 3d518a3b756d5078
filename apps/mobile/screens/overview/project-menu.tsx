import { getPreviousPhase } from "@acrewatt/domain/lifecycle/phase-change"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const editAccess = useAccess("editProjects")
  const canRevert =
    useAccess("revertPhase").isAllowed && getPreviousPhase(project.phase) !== undefined
  const canDelete = useAccess("deleteProject").isAllowed
  const params = { projectId: project.id }

  function getNote(): string | undefined {
    if (!editAccess.isAllowed) return `You cannot change this project. ${editAccess.reason}`
    return canDelete ? undefined : "Only the owner can delete a project."
  }

  return (
    <MenuButton
      title={project.name}
      note={getNote()}
      actions={[
        editAccess.isAllowed && {
          label: "Edit project",
          icon: Pencil,
          onPress: () => navigation.navigate("ProjectEditor", params),
        },
        {
          label: "Download for offline",
          icon: CloudDownload,
          onPress: () => navigation.navigate("OfflineDownload", params),
        },
        canRevert && {
          label: "Move back a phase",
          icon: Undo2,
          onPress: () => navigation.navigate("RevertPhase", params),
        },
        canDelete && {
          label: "Delete project",
          icon: Trash,
          isDestructive: true,
          onPress: () => navigation.navigate("DeleteProject", params),
        },
      ]}
    />
  )
}
