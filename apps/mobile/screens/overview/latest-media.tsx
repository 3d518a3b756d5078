import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { maxBy } from "es-toolkit"
import Box from "lucide-react-native/icons/box"
import Video from "lucide-react-native/icons/video"
import type { ReactNode } from "react"
import { View } from "react-native"
import { AddMediaTile } from "@/components/media/add-media-tile"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { UploadBadge } from "@/components/media/upload-status"
import { SectionLink } from "@/components/section-link"
import { Icon } from "@/components/ui/icon"
import { Card, Section } from "@/components/ui/section"
import { Skeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useLoadStatus } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"

const CARD_CONTENT = {
  video: { label: "Video", noun: "video", icon: Video },
  model3d: { label: "3D model", noun: "3D model", icon: Box },
}

interface CardProps {
  project: Project
  kind: keyof typeof CARD_CONTENT
}

function EmptyCard({ project, kind }: CardProps): ReactNode {
  const navigation = useNavigation()
  const canAdd = useAccess("addMedia").isAllowed
  const loadStatus = useLoadStatus(project.id)
  const { noun, icon } = CARD_CONTENT[kind]

  if (loadStatus === "loading") return <Skeleton className="min-h-28 grow" />
  if (canAdd) {
    return (
      <AddMediaTile
        label={`Add a ${noun}`}
        accessibilityLabel={`Add a ${noun}`}
        icon={icon}
        onPress={() => navigation.navigate("Gallery", { projectId: project.id, add: kind })}
        className="min-h-28 grow self-stretch"
      />
    )
  }
  return (
    <View className="min-h-28 grow items-center justify-center gap-1 rounded-xl bg-muted p-2">
      <Icon as={icon} size={22} className="text-muted-foreground" />
      <Text variant="secondary">
        {loadStatus === "ready" ? `No ${noun} yet` : "Not on this phone"}
      </Text>
    </View>
  )
}

function LatestCard({ project, kind }: CardProps): ReactNode {
  const navigation = useNavigation()
  const candidates = useDocuments(project.id, "media").filter((item) => item.kind === kind)
  const media = maxBy(candidates, (item) => item.capturedAt)

  if (!media) return <EmptyCard project={project} kind={kind} />
  return (
    <Card
      onPress={() =>
        navigation.navigate("MediaViewer", { projectId: project.id, mediaId: media.id })
      }
      className="grow gap-0 overflow-hidden p-0"
    >
      <MediaThumbnail
        projectId={project.id}
        media={media}
        className="aspect-[1.6] h-auto w-full rounded-none"
      >
        <UploadBadge media={media} />
      </MediaThumbnail>
      <View className="gap-0.5 p-3">
        <Text variant="label" numberOfLines={2}>
          {media.caption || media.fileName}
        </Text>
        <Text variant="caption">
          {`${CARD_CONTENT[kind].label} · ${formatDate(toCalendarDate(media.capturedAt, project.timeZone))}`}
        </Text>
      </View>
    </Card>
  )
}

export function LatestMedia({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const link = (
    <SectionLink
      label="Gallery"
      onPress={() => navigation.navigate("Gallery", { projectId: project.id })}
    />
  )

  return (
    <Section title="Video and 3D" trailing={link}>
      <View className="flex-row gap-2">
        {(["video", "model3d"] as const).map((kind) => (
          <View key={kind} className="flex-1">
            <LatestCard project={project} kind={kind} />
          </View>
        ))}
      </View>
    </Section>
  )
}
