import { LEASE_STATUS_LABELS, LEASE_STATUSES, type Parcel } from "@acrewatt/domain/land/parcel"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Section } from "@/components/ui/section"
import { HistoryRow } from "@/components/work/history-row"
import { type HistoryEntry, useHistory } from "@/components/work/use-history"
import { LEASE_STATUS_TONES } from "@/lib/tones"

function StatusChangeRow({
  entry: { actorId, at, outcome, details },
}: {
  entry: HistoryEntry
}): ReactNode {
  const status = LEASE_STATUSES.find((candidate) => candidate === details.leaseStatus)
  if (!status) return null
  // `outcome` can be "superseded" for another field although `leaseStatus` was applied.
  const statusOutcome =
    outcome === "superseded" && !details.isStatusSuperseded ? "applied" : outcome
  return (
    <HistoryRow
      title={LEASE_STATUS_LABELS[status]}
      tone={LEASE_STATUS_TONES[status]}
      actorId={actorId}
      at={at}
      outcome={statusOutcome}
    />
  )
}

export function StatusHistory({ parcel }: { parcel: Parcel }): ReactNode {
  const entries = useHistory(parcel.projectId, parcel.id)
  return (
    <Section title="Status history">
      <View>
        {[...entries].reverse().map((entry) => (
          <StatusChangeRow key={entry.id} entry={entry} />
        ))}
        <HistoryRow
          title="Parcel added"
          tone="neutral"
          actorId={parcel.createdBy}
          at={parcel.createdAt}
          outcome="applied"
        />
      </View>
    </Section>
  )
}
