import { parseViewerUrl } from "@acrewatt/domain/documents/viewer-url"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { openBrowserAsync } from "expo-web-browser"
import Box from "lucide-react-native/icons/box"
import Unlink from "lucide-react-native/icons/unlink"
import { type ReactNode, useState } from "react"
import { Platform, View } from "react-native"
import { EmptyState } from "@/components/ui/empty-state"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { useIsOffline } from "@/hooks/use-workspace"
import { ViewerError, ViewerLoading } from "./viewer-states"

/**
 * On Android, react-native-webview passes the app's camera and microphone permissions to any page
 * without a prompt, and no prop disables that. A Custom Tab prompts for each origin.
 */
function CustomTabLauncher({ url }: { url: string }): ReactNode {
  const launch = useAction(() => openBrowserAsync(url))
  return (
    <EmptyState
      icon={Box}
      title={new URL(url).hostname}
      message="This model opens in the viewer on that site. It needs a connection."
      action={{ label: "Open the viewer", onPress: launch.run }}
    />
  )
}

export function LinkViewer({
  media,
  onRetry,
}: {
  media: MediaItem
  onRetry: () => void
}): ReactNode {
  const { WebFrame } = useServices().viewers
  const isOffline = useIsOffline()
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading")
  const url = parseViewerUrl(media.viewerUrl ?? "")

  if (!url)
    return (
      <EmptyState
        icon={Unlink}
        title="This link cannot be opened"
        message="Only secure links that start with https:// open here."
      />
    )
  if (Platform.OS === "android") return <CustomTabLauncher url={url} />
  if (status === "failed" || (isOffline && status === "loading")) {
    return (
      <ViewerError
        message="The viewer could not be reached. It needs a connection."
        onRetry={onRetry}
      />
    )
  }
  return (
    <View className="flex-1">
      <WebFrame
        url={url}
        title={media.caption || media.fileName}
        onLoad={() => setStatus("loaded")}
        onError={() => setStatus("failed")}
      />
      {status === "loading" && <ViewerLoading label="Opening the viewer" />}
    </View>
  )
}
