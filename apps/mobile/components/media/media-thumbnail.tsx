import {
  type Attachment,
  MEDIA_KIND_NOUNS,
  type MediaKind,
} from "@acrewatt/domain/media/media-item"
import { upperFirst } from "es-toolkit"
import { Image } from "expo-image"
import type { LucideIcon } from "lucide-react-native"
import Box from "lucide-react-native/icons/box"
import FileText from "lucide-react-native/icons/file-text"
import ImageIcon from "lucide-react-native/icons/image"
import Play from "lucide-react-native/icons/play"
import type { ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { usePreviewUri } from "@/hooks/use-preview-uri"
import { cn } from "@/lib/cn"

const KIND_ICONS: Record<Exclude<MediaKind, "video">, LucideIcon> = {
  photo: ImageIcon,
  drone: ImageIcon,
  model3d: Box,
  document: FileText,
}

interface MediaThumbnailProps {
  projectId: string
  /** A MediaItem, or an attachment that has not been saved as one yet. */
  media: Attachment
  contentFit?: "cover" | "contain"
  onPress?: () => void
  /** Sets the size, which is 84 points square by default. */
  className?: string
  /** Drawn over the image. */
  children?: ReactNode
}

export function MediaThumbnail({
  projectId,
  media,
  contentFit = "cover",
  onPress,
  className,
  children,
}: MediaThumbnailProps): ReactNode {
  const uri = usePreviewUri(projectId, media)
  const tileClassName = cn(
    "h-21 w-21 items-center justify-center overflow-hidden rounded-xl bg-muted",
    className,
  )
  const content = (
    <>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={media.id}
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {media.kind === "video" ? (
        <View className="size-9 items-center justify-center rounded-full bg-black/60">
          <Icon as={Play} size={16} className="text-white" />
        </View>
      ) : (
        !uri && <Icon as={KIND_ICONS[media.kind]} className="text-muted-foreground" />
      )}
      {children}
    </>
  )

  if (!onPress) return <View className={tileClassName}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={`${upperFirst(MEDIA_KIND_NOUNS[media.kind])}: ${media.caption || media.fileName}`}
      onPress={guardAgainstDoubleTap(onPress)}
      className={cn(tileClassName, "active:opacity-70")}
    >
      {content}
    </Pressable>
  )
}
