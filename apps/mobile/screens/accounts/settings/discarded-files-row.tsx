import { sumBy } from "es-toolkit"
import Trash from "lucide-react-native/icons/trash"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatBytes } from "@/lib/format-number"
import { showToast } from "@/lib/toast"
import { removeDiscardedFiles } from "@/sync/discards"

export function DiscardedFilesRow({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const workspace = useWorkspace()
  const discards = useStore(workspace.discards, (state) => state.items)
  const attachments = [...discards.values()].flatMap((discard) => discard.attachments)
  const sizeText = formatBytes(sumBy(attachments, ({ sizeBytes }) => sizeBytes))

  const removeFiles = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Free ${sizeText} now?`,
      message:
        "If a draft came back after you had submitted it, its record may still need these files. In that case, wait for a connection.",
      confirmLabel: "Remove files",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeDiscardedFiles(workspace)
    if (workspace.discards.listItems().length > 0)
      showToast("Files that a submitted record needs were kept")
    onRemoved()
  })

  if (attachments.length === 0) return null
  return (
    <ListRow
      title="Deleted draft files"
      subtitle={`${sizeText}, kept until you are online`}
      leading={<IconTile icon={Trash} />}
      trailing={
        <Button
          label="Remove"
          accessibilityLabel="Remove deleted draft files"
          variant="secondary"
          size="small"
          onPress={removeFiles.run}
        />
      }
    />
  )
}
