import {
  MAX_MEDIA_BYTES,
  MEDIA_KIND_NOUNS,
  type MediaKind,
} from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import Box from "lucide-react-native/icons/box"
import Camera from "lucide-react-native/icons/camera"
import Link from "lucide-react-native/icons/link"
import Video from "lucide-react-native/icons/video"
import { type ReactNode, useState } from "react"
import { AddMediaSheet } from "@/components/media/add-media-sheet"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { FloatingButton } from "@/components/ui/floating-button"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatBytes, formatCount } from "@/lib/format-number"
import { showErrorToast, showToast } from "@/lib/toast"
import type { PickedFile } from "@/services/file-picker"
import { queueProjectMedia, queueViewerLink, type ViewerLink } from "@/sync/project-media"
import { ViewerLinkForm } from "./viewer-link-form"

type SheetName = "kinds" | "photo" | "video" | "model3d" | "link"

interface AddMediaButtonProps {
  project: Project
  initialSheet?: SheetName
  onQueued: () => void
}

export function AddMediaButton({
  project,
  initialSheet,
  onQueued,
}: AddMediaButtonProps): ReactNode {
  const workspace = useWorkspace()
  const { filePicker } = useServices()
  const attachFiles = useAttachFiles(project)
  const [openSheet, setOpenSheet] = useState(initialSheet)

  const add = useAction(async (kind: MediaKind, pickFiles: () => Promise<PickedFile[]>) => {
    const { attachments, errorMessages } = await attachFiles(await pickFiles(), kind)
    for (const attachment of attachments) await queueProjectMedia(workspace, project.id, attachment)
    if (attachments.length > 0) {
      showToast(`${formatCount(attachments.length, MEDIA_KIND_NOUNS[kind])} added`)
      onQueued()
    }
    if (errorMessages.length > 0) showErrorToast(errorMessages.join("\n"))
  })

  async function addLink(link: ViewerLink): Promise<void> {
    await queueViewerLink(workspace, project.id, link)
    setOpenSheet(undefined)
    onQueued()
  }

  function getSheetProps(name: SheetName): Pick<SheetProps, "isOpen" | "onClose"> {
    return { isOpen: openSheet === name, onClose: () => setOpenSheet(undefined) }
  }

  const cameraActions: SheetAction[] = [
    {
      label: "Photos",
      description: `Up to ${formatBytes(MAX_MEDIA_BYTES.photo)} each`,
      icon: Camera,
      onPress: () => setOpenSheet("photo"),
    },
    {
      label: "Video",
      description: `Up to ${formatBytes(MAX_MEDIA_BYTES.video)}`,
      icon: Video,
      onPress: () => setOpenSheet("video"),
    },
  ]
  const modelActions: SheetAction[] = [
    {
      label: "3D model",
      description: `A GLB file up to ${formatBytes(MAX_MEDIA_BYTES.model3d)}`,
      icon: Box,
      // Not filtered by type, because iOS and Android do not know the type of a GLB file.
      onPress: () => add.run("model3d", () => filePicker.pickFiles()),
    },
    {
      label: "Viewer link",
      description: "A model in a viewer that your team uses",
      icon: Link,
      onPress: () => setOpenSheet("link"),
    },
  ]

  return (
    <>
      <FloatingButton label="Add" isLoading={add.isPending} onPress={() => setOpenSheet("kinds")} />
      <ActionSheet
        title="Add to the gallery"
        actions={[...cameraActions, ...modelActions]}
        {...getSheetProps("kinds")}
      />
      <ActionSheet title="Add a 3D model" actions={modelActions} {...getSheetProps("model3d")} />
      <AddMediaSheet
        type="photo"
        onSelectSource={(pickFiles) => add.run("photo", pickFiles)}
        {...getSheetProps("photo")}
      />
      <AddMediaSheet
        type="video"
        onSelectSource={(pickFiles) => add.run("video", pickFiles)}
        {...getSheetProps("video")}
      />
      <Sheet title="Add a viewer link" {...getSheetProps("link")}>
        <ViewerLinkForm onSubmit={addLink} />
      </Sheet>
    </>
  )
}
