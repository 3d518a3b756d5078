import { RECORD_STATUS_LABELS, type RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { ReactNode } from "react"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { useIsCorrected } from "@/hooks/use-records"
import { RECORD_STATUS_TONES } from "@/lib/tones"

function CorrectionChip({ entry }: { entry: RecordEntry }): ReactNode {
  const isCorrected = useIsCorrected(entry)
  return isCorrected ? (
    <Chip label="Corrected" />
  ) : (
    <Chip label="Correction requested" tone="danger" />
  )
}

/** A record's status, followed by the sync badge while the record or its review is unsent. */
export function RecordStatusChip({ entry }: { entry: RecordEntry }): ReactNode {
  const { status, review } = entry
  const syncBadge = <SyncBadge projectId={entry.projectId} collection="records" id={entry.id} />
  if (status === "queued") return syncBadge
  return (
    <>
      {review?.outcome === "correction_requested" ? (
        <CorrectionChip entry={entry} />
      ) : (
        <Chip label={RECORD_STATUS_LABELS[status]} tone={RECORD_STATUS_TONES[status]} />
      )}
      {syncBadge}
    </>
  )
}
