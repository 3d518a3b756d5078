import {
  LEASE_STATUS_LABELS,
  type LeaseStatus,
  matchesLeaseStatus,
} from "@acrewatt/domain/land/parcel"
import type { Project } from "@acrewatt/domain/projects/project"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { LeaseCapacityCard } from "@/components/land/lease-capacity-card"
import { SortButton } from "@/components/sort-button"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, Pill, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { useActor } from "@/hooks/use-access"
import { useToday } from "@/hooks/use-today"
import { formatCount, formatNumber } from "@/lib/format-number"
import { createSearchMatcher } from "@/lib/search"
import { AssignmentBar } from "./assignment-bar"
import { ParcelListHeader } from "./parcel-list-header"
import { ParcelListRow } from "./parcel-list-row"
import { PARCEL_ORDER_LABELS, type ParcelOrder } from "./parcel-order"
import { PositionNotice } from "./position-notice"
import { useParcelSelection } from "./use-parcel-selection"
import { useSortedParcels } from "./use-sorted-parcels"

const STATUS_OPTIONS = toPillOptions({ all: "All", ...LEASE_STATUS_LABELS })

interface ParcelListProps {
  project: Project
  initialStatus: LeaseStatus | "all"
  isInitiallyMine: boolean
  floatingButton: ReactNode
}

export function ParcelList({
  project,
  initialStatus,
  isInitiallyMine,
  floatingButton,
}: ParcelListProps): ReactNode {
  const actor = useActor()
  const today = useToday(project.timeZone)
  const selection = useParcelSelection()
  const [query, setQuery] = useState("")
  const [status, setStatus] = useState(initialStatus)
  const [isMineOnly, setIsMineOnly] = useState(isInitiallyMine)
  const [order, setOrder] = useState<ParcelOrder>("addedMw")
  const { items, isRanking, locationStatus } = useSortedParcels(project.id, order)

  const matchesQuery = createSearchMatcher(query)
  const visibleItems = items.filter(
    ({ parcel, searchText }) =>
      matchesLeaseStatus(parcel, status) &&
      (!isMineOnly || parcel.assigneeId === actor.id) &&
      matchesQuery(searchText),
  )

  function clearFilters(): void {
    setQuery("")
    setStatus("all")
    setIsMineOnly(false)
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
      {locationStatus && <PositionNotice status={locationStatus} />}
    </View>
  )

  return (
    <Screen>
      <ParcelListHeader project={project} selection={selection} />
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
            <Pill
              role="checkbox"
              label="Assigned to me"
              isSelected={isMineOnly}
              onPress={() => setIsMineOnly(!isMineOnly)}
            />
          }
        />
        <StatusBanners className="mx-4 mb-1" />
      </View>
      {visibleItems.length > 0 ? (
        <List
          scrollResetKey={`${status}/${isMineOnly}/${query}`}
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
          message="Try another number, name or status."
          action={{ label: "Show all parcels", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {selection.ids ? (
        <AssignmentBar
          projectId={project.id}
          selection={selection}
          visibleIds={visibleItems.map(({ parcel }) => parcel.id)}
        />
      ) : (
        floatingButton
      )}
    </Screen>
  )
}
