import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { downloadOriginal } from "@/sync/original-files"
import { useAction } from "./use-action"
import { useServices } from "./use-services"
import { useWorkspace } from "./use-workspace"

/** Opens the share sheet for an original file, downloading it first if needed. */
export function useShareMedia(media: MediaItem): { run: () => void; isPending: boolean } {
  const workspace = useWorkspace()
  const { fileSharing } = useServices()

  return useAction(async () => {
    const uri = await downloadOriginal(workspace, media)
    await fileSharing.shareFile({ uri, fileName: media.fileName, mimeType: media.mimeType })
  })
}
