import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { getObservationTime } from "@acrewatt/domain/operation/asset-health"
import type { Project } from "@acrewatt/domain/projects/project"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { useNavigation } from "@react-navigation/native"
import { orderBy } from "es-toolkit"
import Columns2 from "lucide-react-native/icons/columns-2"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { listFlightDates, useFlights } from "@/components/operation/use-flights"
import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocuments } from "@/hooks/use-documents"
import { useSubjectRecordEntries } from "@/hooks/use-records"
import {
  FlightHistoryRow,
  IssueHistoryRow,
  ParcelHistoryRow,
  RecordHistoryRow,
} from "./history-rows"

const PAGE_SIZE = 20

/** Records, issues and flights, newest first, and then the lease of the parcel that the asset is on. */
export function AssetHistory({
  project,
  asset: { id: assetId, location },
}: {
  project: Project
  asset: Asset
}): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const issues = useDocuments(projectId, "issues").filter((issue) => issue.assetId === assetId)
  // A record that raised one of `issues` is omitted, because the issue is listed.
  const records = useSubjectRecordEntries(projectId, "assetId", assetId).filter(
    (record) => !issues.some(({ recordId }) => recordId === record.id),
  )
  const flights = useFlights(projectId, assetId)
  const allParcels = useDocuments(projectId, "parcels")
  const parcels = useMemo(
    () => allParcels.filter(({ geometry }) => isPointInArea(location, geometry)),
    [allParcels, location],
  )
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  const events = orderBy(
    [
      ...records.map((entry) => ({
        date: entry.recordDate,
        // A correction is listed above its original.
        timeMs: entry.correctsRecordId
          ? entry.createdAt
          : getObservationTime(entry, project.timeZone),
        row: <RecordHistoryRow key={`record-${entry.id}`} entry={entry} />,
      })),
      ...issues.map((issue) => ({
        date: toCalendarDate(issue.createdAt, project.timeZone),
        timeMs: issue.createdAt,
        row: <IssueHistoryRow key={`issue-${issue.id}`} project={project} issue={issue} />,
      })),
      ...flights.map((flight) => ({
        date: flight.flownAt,
        timeMs: flight.createdAt,
        row: <FlightHistoryRow key={`flight-${flight.id}`} flight={flight} assetId={assetId} />,
      })),
    ],
    ["date", "timeMs"],
    ["desc"],
  )

  const compareButton = listFlightDates(flights).length > 1 && (
    <Button
      label="Compare flights"
      icon={Columns2}
      variant="ghost"
      size="small"
      onPress={() => navigation.navigate("FlightComparison", { projectId, assetId })}
      className="-my-2.5 -mr-3 px-3"
    />
  )

  return (
    <Section title="History" trailing={compareButton} className="gap-1">
      {events.length === 0 && (
        <Text variant="secondary">No inspections, issues or drone images yet.</Text>
      )}
      <View className="-mx-4">
        {events.slice(0, visibleCount).map(({ row }) => row)}
        {events.length > visibleCount && (
          <Button
            label="Show earlier"
            variant="ghost"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {parcels.map((parcel) => (
          <ParcelHistoryRow key={parcel.id} parcel={parcel} />
        ))}
      </View>
    </Section>
  )
}
