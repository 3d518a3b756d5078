import type { PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import { removeChecklistItem } from "@acrewatt/domain/lifecycle/checklist-transitions"
import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { ActionSheet } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"

interface ChecklistItemSheetProps {
  item: PhaseChecklistItem
  isOpen: boolean
  onClose: () => void
}

export function ChecklistItemSheet({ item, ...sheetProps }: ChecklistItemSheetProps): ReactNode {
  const { id: itemId, projectId, phase, label } = item
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const canEdit = useAccess("manageChecklists").isAllowed

  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${label}”?`,
      message:
        "The project will be able to advance without it. The removal is recorded in the activity.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (isConfirmed) await writer.saveTransition(removeChecklistItem, projectId, { itemId })
  })

  return (
    <ActionSheet
      {...sheetProps}
      title={label}
      actions={[
        canEdit && {
          label: "Edit item",
          description: "Rename it or link a document",
          icon: Pencil,
          onPress: () => navigation.navigate("ChecklistItem", { projectId, phase, itemId }),
        },
        canEdit && { label: "Remove item", icon: Trash, isDestructive: true, onPress: removal.run },
      ]}
    />
  )
}
