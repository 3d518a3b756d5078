import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { type ReactNode, useState } from "react"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatBytes } from "@/lib/format-number"
import { downloadOriginal, getOriginalUri } from "@/sync/original-files"
import { LinkViewer } from "./link-viewer"
import { ModelViewer } from "./model-viewer"
import { PdfViewer } from "./pdf-viewer"
import { UnsupportedFile } from "./unsupported-file"
import { VideoViewer } from "./video-viewer"
import { ViewerError, ViewerLoading } from "./viewer-states"

/** A video is streamed. A PDF or a model is downloaded first. */
function OriginalViewer({ media, onRetry }: { media: MediaItem; onRetry: () => void }): ReactNode {
  const displayType = getDisplayType(media)
  const workspace = useWorkspace()
  const resolveUri = displayType === "video" ? getOriginalUri : downloadOriginal
  const { value: uri, errorMessage } = useAsyncValue(() => resolveUri(workspace, media))

  if (errorMessage) return <ViewerError message={errorMessage} onRetry={onRetry} />
  if (!uri) return <ViewerLoading label={`Loading ${formatBytes(media.sizeBytes)}`} />
  if (displayType === "video") return <VideoViewer uri={uri} onRetry={onRetry} />
  if (displayType === "pdf") return <PdfViewer media={media} uri={uri} />
  return <ModelViewer media={media} onRetry={onRetry} />
}

/** Shows any media but an image. */
export function FileViewer({ media }: { media: MediaItem }): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0)
  const displayType = getDisplayType(media)
  const Viewer = displayType === "link" ? LinkViewer : OriginalViewer

  if (displayType === "other") {
    return <UnsupportedFile media={media} message="This kind of file cannot be shown here." />
  }
  return (
    <Viewer key={attemptCount} media={media} onRetry={() => setAttemptCount(attemptCount + 1)} />
  )
}
