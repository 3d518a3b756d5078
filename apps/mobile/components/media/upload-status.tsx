import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { lowerFirst } from "es-toolkit"
import type { LucideIcon } from "lucide-react-native"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import Smartphone from "lucide-react-native/icons/smartphone"
import Wifi from "lucide-react-native/icons/wifi"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { Icon, IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Panel } from "@/components/ui/section"
import { TONE_SOFT_CLASSES, TONE_TEXT_CLASSES } from "@/components/ui/tone-classes"
import { useUploadState } from "@/hooks/use-upload-state"
import { cn } from "@/lib/cn"
import { formatCount } from "@/lib/format-number"
import type { Tone } from "@/lib/tones"
import type { UploadProgress, UploadStatus } from "@/sync/upload-status"

const STATUS_STYLES: Record<UploadStatus, { icon: LucideIcon; tone: Tone }> = {
  failed: { icon: CloudAlert, tone: "danger" },
  uploading: { icon: CloudUpload, tone: "info" },
  waiting: { icon: CloudUpload, tone: "warning" },
  waitingForWifi: { icon: Wifi, tone: "warning" },
  localOnly: { icon: Smartphone, tone: "neutral" },
  onOtherDevice: { icon: Smartphone, tone: "neutral" },
  uploaded: { icon: CloudCheck, tone: "success" },
}

export function describeUploadedCount({ uploadedCount, fileCount }: UploadProgress): string {
  return `${uploadedCount} of ${formatCount(fileCount, "file")} uploaded`
}

/** The corner mark of a `MediaThumbnail` whose file is not uploaded. */
export function UploadBadge({ media }: { media: MediaItem }): ReactNode {
  const { status } = useUploadState([media])
  const { icon, tone } = STATUS_STYLES[status]
  if (status === "uploaded") return null
  return (
    <View className={cn("absolute right-1 bottom-1 rounded-full p-1", TONE_SOFT_CLASSES[tone])}>
      <Icon as={icon} size={14} className={TONE_TEXT_CLASSES[tone]} />
    </View>
  )
}

interface UploadChipProps {
  mediaItems: readonly MediaItem[]
  /** Precedes "on this phone only" in a row whose own item has synced. */
  subject?: string
}

/** For a list row. Renders nothing once every file is uploaded. */
export function UploadChip({ mediaItems, subject }: UploadChipProps): ReactNode {
  const state = useUploadState(mediaItems)
  if (state.status === "uploaded") return null
  const isPartial = state.uploadedCount > 0 && state.status !== "failed"
  const isOnOneDevice = state.status === "localOnly" || state.status === "onOtherDevice"
  const label = subject && isOnOneDevice ? `${subject} ${lowerFirst(state.label)}` : state.label
  return (
    <Chip
      label={isPartial ? describeUploadedCount(state) : label}
      {...STATUS_STYLES[state.status]}
    />
  )
}

/** For a detail screen: the count, the progress, who has the files, and a retry after a failure. */
export function UploadPanel({ mediaItems }: { mediaItems: readonly MediaItem[] }): ReactNode {
  const state = useUploadState(mediaItems)
  const { status, label, progress, retry } = state
  if (mediaItems.length === 0) return null

  const count = describeUploadedCount(state)
  const retryButton = (
    <Button
      label="Retry"
      accessibilityLabel="Retry upload"
      variant="secondary"
      size="small"
      onPress={retry}
    />
  )
  const localOnlyHint = mediaItems.some((media) => media.hasPreview)
    ? "Colleagues see previews. Share an original to send it."
    : "Colleagues cannot open it. Share it to send it."
  const isSingleLocalFile = mediaItems.length === 1 && status !== "onOtherDevice"
  const progressText = isSingleLocalFile ? "Saved on this phone" : count
  const subtitle = status === "localOnly" ? localOnlyHint : progressText
  return (
    <Panel>
      <ListRow
        {...(status === "uploaded" ? { title: count } : { title: label, subtitle })}
        leading={<IconTile {...STATUS_STYLES[status]} />}
        trailing={status === "failed" && retryButton}
      >
        {status === "uploading" && (
          <ProgressBar label="Upload progress" fraction={progress} tone="info" className="mt-1.5" />
        )}
      </ListRow>
    </Panel>
  )
}
