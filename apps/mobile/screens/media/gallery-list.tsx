import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import { range } from "es-toolkit"
import Box from "lucide-react-native/icons/box"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { useWindowDimensions, View } from "react-native"
import { DayHeading } from "@/components/day-heading"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { UploadBadge } from "@/components/media/upload-status"
import { Chip } from "@/components/ui/chip"
import { List } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { useToday } from "@/hooks/use-today"
import { formatCount } from "@/lib/format-number"
import { buildGalleryRows, type GalleryRow } from "./gallery-rows"

const TABLET_MIN_WIDTH = 600

interface GalleryListProps {
  project: Project
  mediaItems: readonly MediaItem[]
  onOpen: (mediaId: string) => void
}

function GalleryTile({
  media,
  onOpen,
}: { media: MediaItem } & Pick<GalleryListProps, "onOpen">): ReactNode {
  return (
    <MediaThumbnail
      projectId={media.projectId}
      media={media}
      onPress={() => onOpen(media.id)}
      className="h-full w-full"
    >
      {!media.hasPreview && (
        <Text variant="caption" numberOfLines={2} className="px-2 pt-1 text-center">
          {media.caption || media.fileName}
        </Text>
      )}
      {media.kind === "model3d" && media.hasPreview && (
        <Chip label="3D" icon={Box} className="absolute bottom-1 left-1" />
      )}
      <UploadBadge media={media} />
    </MediaThumbnail>
  )
}

export function GalleryList({ project, mediaItems, onOpen }: GalleryListProps): ReactNode {
  const columnCount = useWindowDimensions().width >= TABLET_MIN_WIDTH ? 5 : 3
  const today = useToday(project.timeZone)
  const rows = useMemo(
    () => buildGalleryRows(mediaItems, project.timeZone, columnCount),
    [mediaItems, project.timeZone, columnCount],
  )

  function renderRow(row: GalleryRow): ReactElement {
    if (row.type === "date") {
      const countText = formatCount(row.itemCount, "item")
      return <DayHeading date={row.date} today={today} countText={countText} className="pb-2" />
    }
    return (
      <View className="flex-row gap-1.5 px-4 pb-1.5">
        {range(columnCount).map((index) => {
          const media = row.mediaItems[index]
          return (
            <View key={index} className="aspect-square flex-1">
              {media && <GalleryTile media={media} onOpen={onOpen} />}
            </View>
          )
        })}
      </View>
    )
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={undefined}
    />
  )
}
