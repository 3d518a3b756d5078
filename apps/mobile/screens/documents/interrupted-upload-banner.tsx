import { addDocumentVersion } from "@acrewatt/domain/documents/version-transitions"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"

/** For a file whose `addDocumentVersion` call was discarded, or emptied by a power loss. */
export function InterruptedUploadBanner({ media }: { media: MediaItem }): ReactNode {
  const { writer } = useWorkspace()
  const finish = useAction(() =>
    writer.saveTransition(addDocumentVersion, media.projectId, {
      documentId: media.ownerId,
      mediaId: media.id,
    }),
  )
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={`${media.fileName} is saved but is not a version yet. Tap to add it.`}
      onPress={finish.run}
    />
  )
}
