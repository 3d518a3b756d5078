import { useNavigation } from "@react-navigation/native"
import { useEvent } from "expo"
import { useVideoPlayer, VideoView } from "expo-video"
import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { ViewerError } from "./viewer-states"

export function VideoViewer({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const navigation = useNavigation()
  const player = useVideoPlayer(uri)
  const { status } = useEvent(player, "statusChange", { status: player.status })

  useEffect(() => {
    player.play()
    return navigation.addListener("blur", () => player.pause())
  }, [navigation, player])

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
