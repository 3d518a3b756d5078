import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import FileText from "lucide-react-native/icons/file-text"
import { type ReactNode, useState } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { useOriginalUri } from "@/hooks/use-original-uri"
import { formatBytes } from "@/lib/format-number"
import { downloadOriginal, getOriginalUri } from "@/sync/original-files"
import { LinkViewer } from "./link-viewer"
import { ModelViewer } from "./model-viewer"
import { PdfViewer } from "./pdf-viewer"
import { VideoViewer } from "./video-viewer"
import { ViewerError, ViewerLoading } from "./viewer-states"

/** A video is streamed. A PDF or a model is downloaded first. */
function OriginalViewer({ media, onRetry }: { media: MediaItem; onRetry: () => void }): ReactNode {
  const displayType = getDisplayType(media)
  const { uri, errorMessage } = useOriginalUri(
    media,
    displayType === "video" ? getOriginalUri : downloadOriginal,
  )

  if (errorMessage) return <ViewerError message={errorMessage} onRetry={onRetry} />
  if (!uri) return <ViewerLoading label={`Loading ${formatBytes(media.sizeBytes)}`} />
  if (displayType === "video") return <VideoViewer uri={uri} onRetry={onRetry} />
  if (displayType === "pdf") return <PdfViewer uri={uri} onRetry={onRetry} />
  return <ModelViewer media={media} onRetry={onRetry} />
}

/** Shows any media but an image. */
export function FileViewer({ media }: { media: MediaItem }): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0)
  const displayType = getDisplayType(media)
  const Viewer = displayType === "link" ? LinkViewer : OriginalViewer

  if (displayType === "other") {
    return (
      <EmptyState
        icon={FileText}
        title="No preview for this kind of file"
        message="Use Share, at the top, to open it in another app."
      />
    )
  }
  return (
    <Viewer key={attemptCount} media={media} onRetry={() => setAttemptCount(attemptCount + 1)} />
  )
}
