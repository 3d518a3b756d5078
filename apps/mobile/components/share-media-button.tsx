import type { MediaItem } from "@acrewatt/domain/media/media-item"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { downloadOriginal } from "@/sync/original-files"

/** Opens the share sheet for an original file, downloading it first if needed. */
export function ShareMediaButton({ media }: { media: MediaItem }): ReactNode {
  const workspace = useWorkspace()
  const { fileSharing } = useServices()

  const share = useAction(async () => {
    const uri = await downloadOriginal(workspace, media)
    await fileSharing.shareFile({ uri, fileName: media.fileName, mimeType: media.mimeType })
  })

  if (share.isPending) {
    return (
      <ActivityIndicator
        aria-label="Preparing the file"
        colorClassName="accent-foreground"
        className="size-12"
      />
    )
  }
  return <IconButton icon={Share} label="Share" onPress={share.run} />
}
