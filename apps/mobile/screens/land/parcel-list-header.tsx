import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import CopyCheck from "lucide-react-native/icons/copy-check"
import FileUp from "lucide-react-native/icons/file-up"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"

interface ParcelListHeaderProps {
  project: Project
  onStartSelecting: () => void
}

export function ParcelListHeader({ project, onStartSelecting }: ParcelListHeaderProps): ReactNode {
  const navigation = useNavigation()
  const editAccess = useAccess("editParcels")
  const canUpdateLeases = useAccess("updateLeases").isAllowed
  const projectId = project.id

  const actions = [
    editAccess.isAllowed && {
      label: "Import parcels",
      icon: FileUp,
      onPress: () => navigation.navigate("Import", { projectId, target: "parcels" }),
    },
    {
      label: "Export parcels",
      icon: Share,
      onPress: () => navigation.navigate("Export", { projectId, subject: "parcels" }),
    },
  ]
  const note = editAccess.isAllowed ? undefined : `You cannot add parcels. ${editAccess.reason}`
  return (
    <ScreenHeader
      title="Parcels"
      subtitle={project.name}
      trailing={
        <>
          {canUpdateLeases && (
            <IconButton icon={CopyCheck} label="Select parcels" onPress={onStartSelecting} />
          )}
          <MenuButton title="Parcels" actions={actions} note={note} />
        </>
      }
    />
  )
}
