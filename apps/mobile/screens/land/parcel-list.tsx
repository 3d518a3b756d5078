import {
  LEASE_STATUS_LABELS,
  type LeaseStatus,
  matchesLeaseStatus,
} from "@acrewatt/domain/land/parcel"
import { canUpdateLease, LEASE_ACCESS_MESSAGE } from "@acrewatt/domain/land/update-lease"
import type { Project } from "@acrewatt/domain/projects/project"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { LeaseCapacityCard } from "@/components/land/lease-capacity-card"
import { SelectionHeader } from "@/components/list-selection"
import { SortButton } from "@/components/sort-button"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import {
  type AssigneeFilter,
  AssigneeFilterPill,
  matchesAssignee,
} from "@/components/work/assignee-filter"
import { useActor } from "@/hooks/use-access"
import { useDocuments } from "@/hooks/use-documents"
import { useSelection } from "@/hooks/use-selection"
import { useToday } from "@/hooks/use-today"
import { formatCount, formatNumber } from "@/lib/format-number"
import { createSearchMatcher } from "@/lib/search"
import { ParcelListHeader } from "./parcel-list-header"
import { ParcelListRow } from "./parcel-list-row"
import { PARCEL_ORDER_LABELS, type ParcelOrder } from "./parcel-order"
import { ParcelSelectionBar } from "./parcel-selection-bar"
import { PositionNotice } from "./position-notice"
import { useSortedParcels } from "./use-sorted-parcels"

const STATUS_OPTIONS = toPillOptions({ all: "All", ...LEASE_STATUS_LABELS })

interface ParcelListProps {
  project: Project
  initialStatus: LeaseStatus | "all"
  initialAssignee: AssigneeFilter
  floatingButton: ReactNode
}

export function ParcelList({
  project,
  initialStatus,
  initialAssignee,
  floatingButton,
}: ParcelListProps): ReactNode {
  const actor = useActor()
  const today = useToday(project.timeZone)
  const parcels = useDocuments(project.id, "parcels")
  const selection = useSelection()
  const [query, setQuery] = useState("")
  const [status, setStatus] = useState(initialStatus)
  const [assignee, setAssignee] = useState(initialAssignee)
  const [order, setOrder] = useState<ParcelOrder>("addedMw")
  const { items, isRanking, locationStatus } = useSortedParcels(project.id, order)

  const matchesQuery = createSearchMatcher(query)
  const matches = items.filter(
    ({ parcel, searchText }) =>
      matchesLeaseStatus(parcel, status) &&
      matchesAssignee(parcel, assignee, actor.id) &&
      matchesQuery(searchText),
  )
  const visibleItems = selection.ids
    ? matches.filter(({ parcel }) => canUpdateLease(actor, parcel))
    : matches
  const hasLockedMatches = visibleItems.length < matches.length

  function clearFilters(): void {
    setQuery("")
    setStatus("all")
    setAssignee("anyone")
  }

  const listHeader = (
    <View className="gap-1 px-4 pt-2">
      {query === "" && !selection.ids && <LeaseCapacityCard project={project} />}
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="secondary" className="shrink">
          {visibleItems.length < items.length ? `${formatNumber(visibleItems.length)} of ` : ""}
          {formatCount(items.length, "parcel")}
          {isRanking && order === "addedMw" ? " · ranking…" : ""}
        </Text>
        <SortButton
          title="Sort parcels"
          labels={PARCEL_ORDER_LABELS}
          order={order}
          onChange={setOrder}
        />
      </View>
      {hasLockedMatches && <Text variant="secondary">{LEASE_ACCESS_MESSAGE}</Text>}
      {locationStatus && <PositionNotice status={locationStatus} />}
    </View>
  )

  return (
    <Screen>
      {selection.ids ? (
        <SelectionHeader
          title="Select parcels"
          selection={selection}
          visibleIds={visibleItems.map(({ parcel }) => parcel.id)}
        />
      ) : (
        <ParcelListHeader project={project} onStartSelecting={selection.startSelecting} />
      )}
      <View className="gap-2 pt-2">
        <SearchField
          label="Search number or landowner"
          value={query}
          onChangeText={setQuery}
          className="mx-4"
        />
        <FilterPills
          label="Lease status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
          leading={
            <AssigneeFilterPill
              items={parcels}
              noun="parcel"
              value={assignee}
              onChange={setAssignee}
            />
          }
        />
        <StatusBanners className="mx-4 mb-1" />
      </View>
      {visibleItems.length > 0 ? (
        <List
          scrollResetKey={`${status}/${assignee}/${query}`}
          data={visibleItems}
          keyExtractor={({ parcel }) => parcel.id}
          ListHeaderComponent={listHeader}
          renderItem={({ item }) => (
            <ParcelListRow item={item} today={today} selection={selection} />
          )}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching parcels"
          message={hasLockedMatches ? LEASE_ACCESS_MESSAGE : "Try another number, name or filter."}
          action={{ label: "Show all parcels", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {selection.ids ? (
        <ParcelSelectionBar
          projectId={project.id}
          parcels={parcels.filter(
            (parcel) => selection.ids?.has(parcel.id) && canUpdateLease(actor, parcel),
          )}
          today={today}
          onSaved={selection.stopSelecting}
        />
      ) : (
        floatingButton
      )}
    </Screen>
  )
}
