import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import type { LucideIcon } from "lucide-react-native"
import Clock from "lucide-react-native/icons/clock"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import HardDrive from "lucide-react-native/icons/hard-drive"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Wifi from "lucide-react-native/icons/wifi"
import type { ReactNode } from "react"
import { View } from "react-native"
import { describeUploadedCount } from "@/components/media/upload-status"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { TONE_TEXT_CLASSES } from "@/components/ui/tone-classes"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { cn } from "@/lib/cn"
import type { Tone } from "@/lib/tones"
import type { QueueItem, QueueItemState } from "@/sync/queue-items"
import { useDiscardItems } from "./use-discard-items"
import { useOriginText } from "./use-origin-text"

const APPEARANCES: Record<
  QueueItemState["status"],
  { text: string; icon: LucideIcon; tone: Tone }
> = {
  waiting: { text: "Waiting to sync", icon: Clock, tone: "warning" },
  waitingForWifi: { text: "Waiting for Wi-Fi", icon: Wifi, tone: "warning" },
  waitingForStorage: {
    text: "This phone is full. Free some storage to finish.",
    icon: HardDrive,
    tone: "danger",
  },
  blocked: {
    text: "Waiting for an earlier change that was not sent",
    icon: Clock,
    tone: "warning",
  },
  sending: { text: "Sending", icon: CloudUpload, tone: "info" },
  retrying: { text: "Sending failed. It will be tried again.", icon: RefreshCw, tone: "warning" },
  refused: { text: "Not sent.", icon: CloudAlert, tone: "danger" },
}

export function QueueItemRow({ item }: { item: QueueItem }): ReactNode {
  const workspace = useWorkspace()
  const originText = useOriginText(item.projectId, item.editedAt)
  const retry = useAction(workspace.connection.refreshConnection)
  const discardItem = useDiscardItems([item], {
    title: "Discard this work?",
    message: `The unsent part of “${item.label}” will be deleted from this phone. This cannot be undone.`,
  })

  const { state, label, uploadProgress } = item
  const { text, icon, tone } = APPEARANCES[state.status]
  const isProjectDeleted = state.status === "refused" && state.reason === PROJECT_DELETED_MESSAGE

  return (
    <ListRow
      title={label}
      subtitle={originText}
      leading={<IconTile icon={icon} tone={tone} />}
      className="items-start"
    >
      <Text className={cn("text-sm font-medium", TONE_TEXT_CLASSES[tone])}>
        {state.status === "refused" ? `${text} ${state.reason}` : text}
      </Text>
      {uploadProgress && <Text variant="secondary">{describeUploadedCount(uploadProgress)}</Text>}
      {uploadProgress && state.status === "sending" && (
        <ProgressBar
          label={`Upload of ${label}`}
          fraction={uploadProgress.progress}
          tone="info"
          className="mt-2"
        />
      )}
      {(state.status === "refused" || state.status === "retrying") && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          {!isProjectDeleted && (
            <Button
              label="Retry"
              accessibilityLabel={`Retry: ${label}`}
              size="small"
              variant="secondary"
              onPress={retry.run}
              isLoading={retry.isPending}
            />
          )}
          {state.status === "refused" && (
            <Button
              label="Discard"
              accessibilityLabel={`Discard: ${label}`}
              size="small"
              variant={isProjectDeleted ? "secondary" : "ghost"}
              onPress={discardItem}
            />
          )}
        </View>
      )}
    </ListRow>
  )
}
