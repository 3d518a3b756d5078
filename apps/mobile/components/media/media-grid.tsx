import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { MediaThumbnail } from "./media-thumbnail"
import { UploadBadge } from "./upload-status"

interface MediaGridProps {
  mediaItems: readonly MediaItem[]
  /** Follows the thumbnails, such as an `AddMediaTile`. */
  children?: ReactNode
}

/** Wrapping thumbnails with their captions. Each opens the media viewer. */
export function MediaGrid({ mediaItems, children }: MediaGridProps): ReactNode {
  const navigation = useNavigation()
  return (
    <View className="flex-row flex-wrap gap-2">
      {mediaItems.map((media) => (
        <View key={media.id} className="w-28 gap-1">
          <MediaThumbnail
            projectId={media.projectId}
            media={media}
            className="size-28"
            onPress={() =>
              navigation.navigate("MediaViewer", { projectId: media.projectId, mediaId: media.id })
            }
          >
            <UploadBadge media={media} />
          </MediaThumbnail>
          {media.caption ? (
            <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {media.caption}
            </Text>
          ) : null}
        </View>
      ))}
      {children}
    </View>
  )
}
