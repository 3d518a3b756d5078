import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { Image } from "expo-image"
import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { useAsyncValue } from "@/hooks/use-async-value"
import { usePreviewUri } from "@/hooks/use-preview-uri"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { getOriginalUri } from "@/sync/original-files"

function OriginalImage({
  media,
  hasPreview,
}: {
  media: MediaItem
  hasPreview: boolean
}): ReactNode {
  const workspace = useWorkspace()
  const { value: uri, errorMessage } = useAsyncValue(
    () => getOriginalUri(workspace, media),
    media.uploadState,
  )
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed || errorMessage) {
    return (
      <Chip
        icon={ImageOff}
        label={hasPreview ? "Preview only" : "This image is not available"}
        className="m-3"
      />
    )
  }
  if (!uri) return null
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={media.caption || media.fileName}
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  )
}

/** Fills its parent with the preview of an image, and then with the original if it is available. */
export function MediaImage({ media }: { media: MediaItem }): ReactNode {
  const previewUri = usePreviewUri(media.projectId, media)
  const isOffline = useIsOffline()
  return (
    <View className="flex-1 items-center justify-end">
      {previewUri ? (
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {/* The key makes it try again when the connection returns. */}
      <OriginalImage
        key={`${media.id}/${isOffline}`}
        media={media}
        hasPreview={previewUri !== null}
      />
    </View>
  )
}
