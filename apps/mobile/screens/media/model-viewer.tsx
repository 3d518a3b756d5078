import type { ViewerMessage } from "@acrewatt/domain/documents/model-viewer-protocol"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import Rotate3d from "lucide-react-native/icons/rotate-3d"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { useServices } from "@/hooks/use-services"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { readModelChunk } from "./model-chunks"
import { ViewerError, ViewerLoading } from "./viewer-states"

const PAGE_TIMEOUT_MS = 90_000
/** Offline, the page can only come from the web view's cache. */
const CACHED_PAGE_TIMEOUT_MS = 8000

const ERROR_MESSAGES = {
  pageError: "The 3D viewer could not be opened. It needs a connection the first time.",
  modelError: "The model could not be read. Export it again as a single GLB file.",
}

/** Shows a model whose file is on the phone. */
export function ModelViewer({
  media,
  onRetry,
}: {
  media: MediaItem
  onRetry: () => void
}): ReactNode {
  const { WebFrame, modelViewerUrl } = useServices().viewers
  const { files } = useWorkspace()
  const timeoutMs = useIsOffline() ? CACHED_PAGE_TIMEOUT_MS : PAGE_TIMEOUT_MS
  const [lastMessage, setLastMessage] = useState<ViewerMessage>()

  useEffect(() => {
    if (lastMessage) return undefined
    const timer = setTimeout(() => setLastMessage({ type: "pageError" }), timeoutMs)
    return () => clearTimeout(timer)
  }, [lastMessage, timeoutMs])

  function handleMessage(text: string, sendReply: (text: string) => void): void {
    const message: ViewerMessage = JSON.parse(text)
    setLastMessage(message)
    if (message.type !== "read") return
    readModelChunk(files, media, message.offset).then(
      (chunk) => sendReply(JSON.stringify(chunk)),
      () => setLastMessage({ type: "modelError" }),
    )
  }

  if (lastMessage?.type === "pageError" || lastMessage?.type === "modelError") {
    return <ViewerError message={ERROR_MESSAGES[lastMessage.type]} onRetry={onRetry} />
  }
  const percent =
    lastMessage?.type === "read" ? Math.round((lastMessage.offset / media.sizeBytes) * 100) : 0

  return (
    <View className="flex-1 bg-map-water">
      <WebFrame
        url={modelViewerUrl}
        title="3D model"
        onMessage={handleMessage}
        onError={() => setLastMessage({ type: "pageError" })}
      />
      {lastMessage?.type === "loaded" ? (
        <Chip
          icon={Rotate3d}
          label="Drag to turn, pinch to zoom"
          className="pointer-events-none absolute bottom-3 self-center bg-card shadow-md"
        />
      ) : (
        <ViewerLoading
          label={percent > 0 ? `Loading the model, ${percent}%` : "Loading the model"}
        />
      )}
    </View>
  )
}
