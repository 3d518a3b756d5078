import type { MediaItem } from "@acrewatt/domain/media/media-item"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { useShareMedia } from "@/hooks/use-share-media"

export function ShareMediaButton({ media }: { media: MediaItem }): ReactNode {
  const share = useShareMedia(media)

  if (share.isPending) {
    return (
      <ActivityIndicator
        accessibilityLabel="Preparing the file"
        colorClassName="accent-foreground"
        className="size-12"
      />
    )
  }
  return <IconButton icon={Share} label="Share" onPress={share.run} />
}
