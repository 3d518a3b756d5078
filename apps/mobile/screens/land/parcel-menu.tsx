import type { Parcel } from "@acrewatt/domain/land/parcel"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { showToast } from "@/lib/toast"

export function ParcelMenu({ parcel }: { parcel: Parcel }): ReactNode {
  const { id: parcelId, projectId, parcelNumber } = parcel
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const canAddRecords = useAccess("addRecords").isAllowed
  const editAccess = useCreatorAccess("editParcels", parcel.createdBy)

  const deleteParcel = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete parcel ${parcelNumber}?`,
      message:
        "Its outline, lease status and contact are removed for everyone. Its field records are kept. This cannot be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await writer.saveWrites({
      projectId,
      label: `Deleted parcel ${parcelNumber}`,
      writes: [buildDelete("parcels", parcelId)],
    })
    navigation.goBack()
    showToast("Parcel deleted")
  })

  return (
    <MenuButton
      title={`Parcel ${parcelNumber}`}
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
          onPress: deleteParcel.run,
        },
      ]}
    />
  )
}
