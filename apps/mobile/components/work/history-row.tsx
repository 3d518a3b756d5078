import CloudUpload from "lucide-react-native/icons/cloud-upload"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { ListRow } from "@/components/ui/list-row"
import { TONE_FILL_CLASSES } from "@/components/ui/tone-classes"
import { useMemberName } from "@/hooks/use-documents"
import { cn } from "@/lib/cn"
import { formatDateTime } from "@/lib/format-date"
import type { Tone } from "@/lib/tones"
import type { HistoryEntry } from "./use-history"

interface HistoryRowProps extends Pick<HistoryEntry, "actorId" | "at" | "outcome"> {
  title: string
  tone: Tone
}

export function HistoryRow({ title, tone, actorId, at, outcome }: HistoryRowProps): ReactNode {
  const actorName = useMemberName(actorId)
  const marker = (
    <View className="w-11 items-center">
      <View
        className={cn(
          "size-3 rounded-full",
          outcome === "superseded" || tone === "neutral"
            ? "border-2 border-muted-foreground"
            : TONE_FILL_CLASSES[tone],
        )}
      />
    </View>
  )

  return (
    <ListRow
      title={title}
      subtitle={`${actorName} · ${formatDateTime(at)}`}
      leading={marker}
      className="px-0 py-1.5"
    >
      {outcome === "pending" && (
        <Chip
          label="Waiting to sync"
          tone="warning"
          icon={CloudUpload}
          className="mt-1 self-start"
        />
      )}
      {outcome === "superseded" && (
        <Chip label="Another change was kept" className="mt-1 self-start" />
      )}
    </ListRow>
  )
}
