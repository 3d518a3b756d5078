import ListX from "lucide-react-native/icons/list-x"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { usePlanStatus } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import type { Notice } from "@/stores/notice-store"
import type { QueueItem } from "@/sync/queue-items"
import { useDiscardItems } from "./use-discard-items"

export function QueueMenu({
  items,
  notices,
}: {
  items: QueueItem[]
  notices: Notice[]
}): ReactNode {
  const workspace = useWorkspace()
  // An expired plan refuses every item, and a renewal sends them.
  const isAwaitingRenewal = usePlanStatus() === "expired"
  const refusedItems = items.filter(({ state }) => state.status === "refused")
  const refusedText = formatCount(refusedItems.length, "item")

  const discardRefusedItems = useDiscardItems(refusedItems, {
    title: `Discard ${refusedText}?`,
    message:
      "Everything marked “Not sent” will be deleted from this phone, with its photos and files. This cannot be undone.",
  })
  const dismissNotices = useAction(async () => {
    for (const { id } of notices) await workspace.notices.removeItem(id)
  })

  return (
    <MenuButton
      title="Sync"
      actions={[
        notices.length > 1 && {
          label: "Dismiss all notices",
          description: `${formatCount(notices.length, "change")} that arrived too late`,
          icon: ListX,
          onPress: dismissNotices.run,
        },
        refusedItems.length > 1 &&
          !isAwaitingRenewal && {
            label: "Discard all marked “Not sent”",
            description: refusedText,
            icon: Trash,
            isDestructive: true,
            onPress: discardRefusedItems,
          },
      ]}
    />
  )
}
