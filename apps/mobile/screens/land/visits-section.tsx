import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import { Fragment, type ReactNode, useState } from "react"
import { View } from "react-native"
import { RecordRow } from "@/components/form/record-row"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { Button } from "@/components/ui/button"
import { Separator } from "@/components/ui/list-row"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useRecordMedia, useSubjectRecordEntries } from "@/hooks/use-records"

const PAGE_SIZE = 5
const MAX_THUMBNAIL_COUNT = 4

function VisitRow({ entry }: { entry: RecordEntry }): ReactNode {
  const { projectId } = entry
  const navigation = useNavigation()
  const mediaItems = useRecordMedia(entry)
  // The row itself shows a single photo.
  const hasMoreAttachments = mediaItems.length > 1 || mediaItems[0]?.hasPreview === false

  return (
    <View>
      <RecordRow entry={entry} />
      {hasMoreAttachments && (
        <View className="flex-row flex-wrap items-center gap-2 pr-4 pb-3 pl-23.5">
          {mediaItems.slice(0, MAX_THUMBNAIL_COUNT).map((media) => (
            <MediaThumbnail
              key={media.id}
              projectId={projectId}
              media={media}
              onPress={() => navigation.navigate("MediaViewer", { projectId, mediaId: media.id })}
              className="size-12"
            />
          ))}
          {mediaItems.length > MAX_THUMBNAIL_COUNT && (
            <Text variant="secondary">{`+${mediaItems.length - MAX_THUMBNAIL_COUNT}`}</Text>
          )}
        </View>
      )}
    </View>
  )
}

export function VisitsSection({ parcel }: { parcel: Parcel }): ReactNode {
  const entries = useSubjectRecordEntries(parcel.projectId, "parcelId", parcel.id)
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  return (
    <Section title="Visits and records">
      {entries.length === 0 ? (
        <Text variant="secondary">
          No visits yet. Any record that is started on this parcel appears here.
        </Text>
      ) : (
        <View className="-mx-4">
          {entries.slice(0, visibleCount).map((entry, index) => (
            <Fragment key={entry.id}>
              {index > 0 && <Separator />}
              <VisitRow entry={entry} />
            </Fragment>
          ))}
        </View>
      )}
      {entries.length > visibleCount && (
        <Button
          label="Show earlier visits"
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  )
}
