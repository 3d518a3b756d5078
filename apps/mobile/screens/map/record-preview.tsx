import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RecordStatusChip } from "@/components/form/record-status-chip"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useMemberName } from "@/hooks/use-documents"
import { useRecordEntries, useRecordMedia } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { listSummaryAnswers } from "@/lib/format-answer"
import { formatDate } from "@/lib/format-date"
import { MapPanel, PanelScrollView } from "./map-panel"

const MAX_THUMBNAIL_COUNT = 4

export function RecordPreview({
  record,
  onClose,
}: {
  record: FieldRecord
  onClose: () => void
}): ReactNode {
  const { projectId, id: recordId } = record
  const navigation = useNavigation()
  const entry = useRecordEntries(projectId).find(({ id }) => id === recordId)
  const template = useTemplate(record)
  const authorName = useMemberName(record.authorId)
  const photos = useRecordMedia(entry).filter((media) => media.hasPreview)
  const answers = listSummaryAnswers(template?.fields ?? [], record.values)

  return (
    <MapPanel
      title={template?.name ?? "Field record"}
      subtitle={`${authorName} · ${formatDate(record.recordDate)}`}
      trailing={entry && <RecordStatusChip entry={entry} />}
      footer={
        <Button
          label="Details"
          onPress={() => navigation.navigate("Record", { projectId, recordId })}
          className="flex-1"
        />
      }
      onClose={onClose}
    >
      <PanelScrollView className="gap-1">
        {answers.map(({ field, text }) => (
          <View key={field.key} className="flex-row flex-wrap justify-between gap-x-6">
            <Text variant="secondary" className="max-w-full">
              {field.label}
            </Text>
            <Text numberOfLines={2} className="max-w-full text-sm font-medium">
              {text}
            </Text>
          </View>
        ))}
        {photos.length > 0 && (
          <View className="mt-2 flex-row gap-2">
            {photos.slice(0, MAX_THUMBNAIL_COUNT).map((media) => (
              <MediaThumbnail
                key={media.id}
                projectId={projectId}
                media={media}
                className="size-16"
              />
            ))}
          </View>
        )}
      </PanelScrollView>
    </MapPanel>
  )
}
