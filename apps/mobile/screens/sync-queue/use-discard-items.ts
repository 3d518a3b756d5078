import { useNavigation } from "@react-navigation/native"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { type Confirmation, requestConfirmation } from "@/lib/confirmation"
import { discardQueueItem, type QueueItem } from "@/sync/queue-items"

/** Returns a function that discards the refused `items` after a confirmation that offers an export. */
export function useDiscardItems(
  items: QueueItem[],
  question: Pick<Confirmation, "title" | "message">,
): () => void {
  const navigation = useNavigation()
  const workspace = useWorkspace()

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      ...question,
      confirmLabel: "Discard",
      isDestructive: true,
      alternative: { label: "Export first", onPress: () => navigation.navigate("ExportUnsent") },
    })
    if (!isConfirmed) return
    for (const item of items) await discardQueueItem(workspace, item)
  }).run
}
