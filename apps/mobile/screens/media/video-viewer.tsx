import { useNavigation } from "@react-navigation/native"
import { useEvent } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { ViewerError } from "./viewer-states"

export function VideoViewer({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const navigation = useNavigation()
  const player = useVideoPlayer(uri)
  const { status } = useEvent(player, "statusChange", { status: player.status })
  // `status` returns to "loading" on each seek, which must not resume a paused video.
  const [hasLoaded, setHasLoaded] = useState(false)
  if (status === "readyToPlay" && !hasLoaded) setHasLoaded(true)

  useEffect(() => {
    // In a browser, playing a source that then fails to load is an unhandled rejection.
    if (hasLoaded && navigation.isFocused()) player.play()
    return navigation.addListener("blur", () => player.pause())
  }, [hasLoaded, navigation, player])

  if (status === "error") {
    return (
      <ViewerError
        message="The video could not be played. Check your connection, or share it to open it in another app."
        onRetry={onRetry}
      />
    )
  }
  return (
    <View className="flex-1 bg-black">
      <VideoView
        player={player}
        contentFit="contain"
        playsInline
        fullscreenOptions={{ enable: true }}
        style={{ position: "absolute", width: "100%", height: "100%" }}
      />
    </View>
  )
}
