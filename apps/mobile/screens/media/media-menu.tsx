import {
  MAX_CAPTION_LENGTH,
  MEDIA_KIND_NOUNS,
  type MediaItem,
} from "@acrewatt/domain/media/media-item"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { useWorkspace } from "@/hooks/use-workspace"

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

  async function saveCaption(caption: string): Promise<void> {
    const writes = [buildUpdate("media", id, { caption })]
    await writer.saveWrites({ projectId, label: `Caption of ${media.fileName}`, writes })
    setIsEditing(false)
  }

  const deleteMedia = useDeleteDocument({
    projectId,
    collection: "media",
    id,
    label: `Deleted ${media.fileName}`,
    title: `Delete this ${noun}?`,
    message: "It will be removed for the whole team.",
    onDeleted: () => navigation.goBack(),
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
            onPress: deleteMedia,
          },
        ]}
      />
      <TextPromptSheet
        title="Edit caption"
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        fieldLabel="Caption"
        initialText={media.caption}
        maxLength={MAX_CAPTION_LENGTH}
        isMultiline
        submitLabel="Save"
        onSubmit={saveCaption}
      />
    </>
  )
}
