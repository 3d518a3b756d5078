import { getParcelTitle, type Parcel } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { showToast } from "@/lib/toast"

export function ParcelMenu({ parcel }: { parcel: Parcel }): ReactNode {
  const { id: parcelId, projectId, parcelNumber } = parcel
  const navigation = useNavigation()
  const canAddRecords = useAccess("addRecords").isAllowed
  const editAccess = useCreatorAccess("editParcels", parcel.createdBy)

  const deleteParcel = useDeleteDocument({
    projectId,
    collection: "parcels",
    id: parcelId,
    label: `Deleted parcel ${parcelNumber}`,
    title: `Delete parcel ${parcelNumber}?`,
    message:
      "Its outline, lease status and contact are removed for everyone. Its field records are kept. This cannot be undone.",
    onDeleted() {
      navigation.goBack()
      showToast("Parcel deleted")
    },
  })

  return (
    <MenuButton
      title={getParcelTitle(parcel)}
      note={editAccess.isAllowed ? undefined : editAccess.reason}
      actions={[
        canAddRecords && {
          label: "New record",
          icon: ClipboardList,
          onPress: () => navigation.navigate("TemplatePicker", { projectId, parcelId }),
        },
        editAccess.isAllowed && {
          label: "Edit parcel",
          icon: Pencil,
          onPress: () => navigation.navigate("ParcelEditor", { projectId, parcelId }),
        },
        editAccess.isAllowed && {
          label: "Delete parcel",
          icon: Trash,
          isDestructive: true,
          onPress: deleteParcel,
        },
      ]}
    />
  )
}
