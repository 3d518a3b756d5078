import type { MediaItem } from "@acrewatt/domain/media/media-item"
import FileText from "lucide-react-native/icons/file-text"
import type { ReactNode } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { useShareMedia } from "@/hooks/use-share-media"

interface UnsupportedFileProps {
  media: MediaItem
  message: string
}

/** Offers the share sheet for a file that no viewer of the app can show. */
export function UnsupportedFile({ media, message }: UnsupportedFileProps): ReactNode {
  const share = useShareMedia(media)
  return (
    <EmptyState
      icon={FileText}
      title="No preview"
      message={message}
      action={{ label: "Open in another app", isLoading: share.isPending, onPress: share.run }}
    />
  )
}
