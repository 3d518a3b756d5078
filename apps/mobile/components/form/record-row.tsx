import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { getParcelTitle } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { UploadChip } from "@/components/media/upload-status"
import { Chip } from "@/components/ui/chip"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useDocument, useMemberName } from "@/hooks/use-documents"
import { useDraft, useRecordMedia } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { cn } from "@/lib/cn"
import { summarizeAnswers } from "@/lib/format-answer"
import { formatDate } from "@/lib/format-date"
import { RecordStatusChip } from "./record-status-chip"
import { getTemplateIcon } from "./template-icon"

interface RecordRowProps {
  entry: RecordEntry
  /** Replaces the record's date, in a list that is grouped by day. */
  timeLabel?: string
  /** Replaces the first answers. */
  excerpt?: string
  /** Replaces the navigation to the record. */
  onPress?: () => void
}

/** Opens the record, or the form of a draft. It has its own gutter, like `ListRow`. */
export function RecordRow({
  entry,
  timeLabel = formatDate(entry.recordDate),
  excerpt,
  onPress,
}: RecordRowProps): ReactNode {
  const { id, projectId } = entry
  const navigation = useNavigation()
  const template = useTemplate(entry)
  const parcel = useDocument(projectId, "parcels", entry.parcelId)
  const asset = useDocument(projectId, "assets", entry.assetId)
  const authorName = useMemberName(entry.authorId)
  const mediaItems = useRecordMedia(entry)
  const draft = useDraft(id)
  const isTextLarge = useIsTextLarge()

  const cover = [...mediaItems, ...(draft?.attachments ?? [])].find((media) => media.hasPreview)
  const subject = asset?.label ?? (parcel && getParcelTitle(parcel))
  const summary = excerpt ?? summarizeAnswers(template?.fields ?? [], entry.values)

  function openEntry(): void {
    if (onPress) onPress()
    else if (entry.status === "draft") navigation.navigate("FormFill", { projectId, draftId: id })
    else navigation.navigate("Record", { projectId, recordId: id })
  }

  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(openEntry)}
      className="flex-row gap-3.5 px-4 py-3.5 active:bg-muted"
    >
      {cover ? (
        <MediaThumbnail projectId={projectId} media={cover} className="size-16" />
      ) : (
        <View className="size-16 items-center justify-center rounded-xl bg-muted">
          <Icon as={template ? getTemplateIcon(template) : ClipboardList} size={24} />
        </View>
      )}
      <View className="flex-1">
        <View className={isTextLarge ? undefined : "flex-row items-baseline gap-3"}>
          <Text numberOfLines={2} className={cn("font-semibold", !isTextLarge && "flex-1")}>
            {template?.name ?? "Field record"}
          </Text>
          <Text variant="caption" className="tabular-nums">
            {timeLabel}
          </Text>
        </View>
        {summary ? (
          <Text numberOfLines={1} className="text-sm">
            {summary}
          </Text>
        ) : null}
        <Text variant="secondary" numberOfLines={1}>
          {compact([subject, authorName]).join(" · ")}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <RecordStatusChip entry={entry} />
          {entry.correctsRecordId ? <Chip label="Correction" /> : null}
          {entry.status !== "queued" && <UploadChip mediaItems={mediaItems} subject="Files" />}
        </View>
      </View>
    </Pressable>
  )
}
