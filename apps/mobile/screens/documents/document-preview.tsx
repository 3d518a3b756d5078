import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { MediaImage } from "@/components/media-image"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useServices } from "@/hooks/use-services"
import { useShareMedia } from "@/hooks/use-share-media"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { downloadOriginal } from "@/sync/original-files"

/** A larger file is downloaded only when the user opens it. */
const MAX_PREVIEW_FILE_BYTES = 25_000_000

function PreviewMessage({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8">
      <Icon as={FileText} size={28} className="text-muted-foreground" />
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
    </View>
  )
}

function PdfPreview({ media }: { media: MediaItem }): ReactNode {
  const { PdfView } = useServices().viewers
  const workspace = useWorkspace()
  const isFocused = useIsFocused()
  const isDownloadable = !useIsOffline() && media.uploadState === "done"
  const { value: uri, errorMessage } = useAsyncValue(
    () => downloadOriginal(workspace, media),
    isDownloadable,
  )
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) return <PreviewMessage message="This PDF may be protected or damaged." />
  if (!uri) return <PreviewMessage message={errorMessage ?? "Loading the preview"} />
  // On iOS only the first mounted PDF view gets events, and the full-screen viewer needs them.
  if (!isFocused) return null
  return (
    <View className="m-3 flex-1">
      <PdfView uri={uri} isThumbnail onError={() => setHasFailed(true)} />
    </View>
  )
}

function PreviewContent({ media }: { media: MediaItem }): ReactNode {
  const displayType = getDisplayType(media)
  const isSmall = media.sizeBytes <= MAX_PREVIEW_FILE_BYTES
  if (displayType === "pdf" && isSmall) return <PdfPreview media={media} />
  if (displayType === "image" && isSmall) return <MediaImage media={media} />
  return <PreviewMessage message={`Tap to open ${media.fileName}`} />
}

export function DocumentPreview({ media }: { media: MediaItem }): ReactNode {
  const navigation = useNavigation()
  const share = useShareMedia(media)
  const hasViewer = getDisplayType(media) !== "other"

  function openViewer(): void {
    navigation.navigate("MediaViewer", { projectId: media.projectId, mediaId: media.id })
  }

  return (
    <View className="h-64 overflow-hidden rounded-xl bg-muted md:h-96">
      {share.isPending ? (
        <PreviewMessage message="Preparing the file" />
      ) : (
        <PreviewContent key={media.id} media={media} />
      )}
      <Pressable
        role="button"
        aria-label={hasViewer ? "Open full screen" : "Open in another app"}
        onPress={guardAgainstDoubleTap(hasViewer ? openViewer : share.run)}
        className="absolute inset-0 items-end p-2 active:bg-black/10"
      >
        <View className="size-9 items-center justify-center rounded-full bg-card shadow-md">
          <Icon as={hasViewer ? Maximize2 : Share} size={16} />
        </View>
      </Pressable>
    </View>
  )
}
