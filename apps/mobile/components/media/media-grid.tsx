import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { MediaThumbnail } from "./media-thumbnail"
import { UploadBadge } from "./upload-status"

/** Slightly under a third, so that rounding cannot wrap the third cell. */
const CELL_CLASS_NAME = "w-[33.3%] gap-1 p-1 sm:w-[19.9%]"

interface MediaGridProps {
  mediaItems: readonly MediaItem[]
  /** Fills the cell after the thumbnails, such as an `AddMediaTile`. */
  children?: ReactNode
}

/** Wrapping thumbnails with their captions. Each opens the media viewer. */
export function MediaGrid({ mediaItems, children }: MediaGridProps): ReactNode {
  const navigation = useNavigation()
  return (
    <View className="-m-1 flex-row flex-wrap">
      {mediaItems.map((media) => (
        <View key={media.id} className={CELL_CLASS_NAME}>
          <MediaThumbnail
            projectId={media.projectId}
            media={media}
            className="aspect-square h-auto w-full"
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
      {children ? <View className={CELL_CLASS_NAME}>{children}</View> : null}
    </View>
  )
}
