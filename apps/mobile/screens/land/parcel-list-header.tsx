import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import FileUp from "lucide-react-native/icons/file-up"
import Share from "lucide-react-native/icons/share"
import UserCheck from "lucide-react-native/icons/user-check"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { formatNumber } from "@/lib/format-number"
import type { ParcelSelection } from "./use-parcel-selection"

interface ParcelListHeaderProps {
  project: Project
  selection: ParcelSelection
}

export function ParcelListHeader({ project, selection }: ParcelListHeaderProps): ReactNode {
  const navigation = useNavigation()
  const editAccess = useAccess("editParcels")
  const assignAccess = useAccess("assignParcels")
  const projectId = project.id

  if (selection.ids) {
    return (
      <ScreenHeader
        title="Assign parcels"
        subtitle={`${formatNumber(selection.ids.size)} selected`}
        leading={<IconButton icon={X} label="Stop selecting" onPress={selection.stopSelecting} />}
      />
    )
  }

  const actions = [
    assignAccess.isAllowed && {
      label: "Assign parcels",
      icon: UserCheck,
      onPress: selection.startSelecting,
    },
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
  const note = assignAccess.isAllowed
    ? undefined
    : `You cannot assign parcels. ${assignAccess.reason}`
  return (
    <ScreenHeader
      title="Parcels"
      subtitle={project.name}
      trailing={<MenuButton title="Parcels" actions={actions} note={note} />}
    />
  )
}
