import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { UploadPanel } from "@/components/media/upload-status"
import { Text } from "@/components/ui/text"
import { useBottomInset } from "@/components/ui/use-bottom-inset"
import { useMemberName, useProject } from "@/hooks/use-documents"
import { formatDate, formatSiteTime } from "@/lib/format-date"
import { formatBytes } from "@/lib/format-number"
import { formatCoordinates } from "@/lib/units"

export function MediaDetails({ media }: { media: MediaItem }): ReactNode {
  const creatorName = useMemberName(media.createdBy)
  // The gallery and the flights date an image in the project's zone too.
  const timeZone = useProject(media.projectId)?.timeZone ?? "UTC"
  const captureDate = formatDate(toCalendarDate(media.capturedAt, timeZone))
  const source = media.viewerUrl === null ? formatBytes(media.sizeBytes) : "External viewer"

  return (
    <View style={{ paddingBottom: useBottomInset() }}>
      <View className="gap-3 p-4">
        <View accessible className="gap-0.5">
          <Text numberOfLines={3} className="font-medium">
            {media.caption || media.fileName}
          </Text>
          <Text variant="secondary">{`${creatorName} · ${captureDate}, ${formatSiteTime(media.capturedAt, timeZone)}`}</Text>
          <Text variant="caption">
            {compact([source, media.location && formatCoordinates(media.location)]).join(" · ")}
          </Text>
        </View>
        {media.uploadState !== "done" && <UploadPanel mediaItems={[media]} />}
      </View>
    </View>
  )
}
