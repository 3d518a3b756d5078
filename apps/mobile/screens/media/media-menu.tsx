import {
  MAX_CAPTION_LENGTH,
  MEDIA_KIND_NOUNS,
  type MediaItem,
} from "@acrewatt/domain/media/media-item"
import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { TextField } from "@/components/ui/text-field"
import { useAccess, useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"

function CaptionForm({ media, onSaved }: { media: MediaItem; onSaved: () => void }): ReactNode {
  const { writer } = useWorkspace()
  const [caption, setCaption] = useState(media.caption)

  const save = useAction(async () => {
    const writes = [buildUpdate("media", media.id, { caption: caption.trim() })]
    await writer.saveWrites({
      projectId: media.projectId,
      label: `Caption of ${media.fileName}`,
      writes,
    })
    onSaved()
  })

  return (
    <>
      <TextField
        label="Caption"
        value={caption}
        onChangeText={setCaption}
        maxLength={MAX_CAPTION_LENGTH}
        multiline
      />
      <Button label="Save" onPress={save.run} isLoading={save.isPending} />
    </>
  )
}

export function MediaMenu({ media }: { media: MediaItem }): ReactNode {
  const { id, projectId, ownerType, ownerId } = media
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const actor = useActor()
  const access = useAccess("addMedia")
  const [isEditing, setIsEditing] = useState(false)
  const isLocked = ownerType === "record" || ownerType === "document"
  const isEditable = access.isAllowed && media.createdBy === actor.id && !isLocked
  const noun = media.viewerUrl === null ? MEDIA_KIND_NOUNS[media.kind] : "link"

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: "It will be removed for the whole team.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await writer.saveWrites({
      projectId,
      label: `Deleted ${media.fileName}`,
      writes: [buildDelete("media", id)],
    })
    navigation.goBack()
  })

  return (
    <>
      <MenuButton
        title={media.caption || media.fileName}
        actions={[
          ownerType === "record" && {
            label: "Open field record",
            icon: ArrowUpRight,
            onPress: () => navigation.navigate("Record", { projectId, recordId: ownerId }),
          },
          ownerType === "issue" && {
            label: "Open issue",
            icon: ArrowUpRight,
            onPress: () => navigation.navigate("Issue", { projectId, issueId: ownerId }),
          },
          ownerType === "asset" && {
            label: "Open asset",
            icon: ArrowUpRight,
            onPress: () => navigation.navigate("Asset", { projectId, assetId: ownerId }),
          },
          isEditable && { label: "Edit caption", icon: Pencil, onPress: () => setIsEditing(true) },
          isEditable && {
            label: `Delete ${noun}`,
            icon: Trash,
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
      <Sheet title="Edit caption" isOpen={isEditing} onClose={() => setIsEditing(false)}>
        <CaptionForm media={media} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  )
}
