import type { AssetHealth } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Drone from "lucide-react-native/icons/drone"
import MapIcon from "lucide-react-native/icons/map"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import Share from "lucide-react-native/icons/share"
import Wind from "lucide-react-native/icons/wind"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { WhenLoaded } from "@/components/load-states"
import { AssetRow } from "@/components/operation/asset-row"
import { OperationGate } from "@/components/operation/operation-gate"
import { useDueAssetIds } from "@/components/operation/use-due-asset-ids"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { MenuButton } from "@/components/ui/action-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { IconButton } from "@/components/ui/icon-button"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { useAccess } from "@/hooks/use-access"
import { useAssets, useFleetOutput } from "@/hooks/use-assets"
import { useDocuments } from "@/hooks/use-documents"
import { createSearchMatcher } from "@/lib/search"
import { getAssetSearchText } from "@/lib/search-texts"
import { AddAssetSheet } from "./add-asset-sheet"
import {
  ASSET_FILTER_LABELS,
  type AssetFilter,
  listAssetsBySeverity,
  matchesFilter,
} from "./asset-list-items"
import { HealthSummary } from "./health-summary"
import { useReadingPrefetch } from "./use-reading-prefetch"

interface AssetListProps {
  project: Project
  initialFilter: AssetFilter
}

export function AssetListScreen({
  route,
}: StaticScreenProps<{
  projectId: string
  health?: AssetHealth
  filter?: AssetFilter
}>): ReactNode {
  const { projectId, health, filter = health ?? "all" } = route.params
  return (
    <OperationGate projectId={projectId} title="Assets">
      {(project) => <AssetOverview key={filter} project={project} initialFilter={filter} />}
    </OperationGate>
  )
}

function AssetOverview({ project, initialFilter }: AssetListProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const hasAssets = useDocuments(projectId, "assets").length > 0
  const access = useAccess("editAssets")
  const [isAdding, setIsAdding] = useState(false)
  useReadingPrefetch(projectId)

  const addAction = { label: "Add assets", icon: Plus, onPress: () => setIsAdding(true) }
  const menuActions = [
    hasAssets && {
      label: "Show on map",
      icon: MapIcon,
      onPress: () => navigation.navigate("ProjectHome", { projectId, screen: "Map" }),
    },
    hasAssets && {
      label: "Export assets",
      icon: Share,
      onPress: () => navigation.navigate("Export", { projectId, subject: "assets" }),
    },
  ]

  return (
    <Screen>
      <ScreenHeader
        title="Assets"
        subtitle={project.name}
        trailing={
          <>
            <IconButton
              icon={Drone}
              label="Drone flights"
              onPress={() => navigation.navigate("DroneFlights", { projectId })}
            />
            <MenuButton
              title="Assets"
              actions={menuActions}
              note={
                access.isAllowed ? undefined : `You cannot add assets or readings. ${access.reason}`
              }
            />
          </>
        }
      />
      <StatusBanners className="mx-4 mb-2" />
      {hasAssets ? (
        <AssetList project={project} initialFilter={initialFilter} />
      ) : (
        <WhenLoaded scopeId={projectId}>
          <EmptyState
            icon={Wind}
            title="No assets yet"
            message={
              access.isAllowed
                ? "Add turbines, inverter blocks, substations and met masts to follow their health and output."
                : `Turbines and other equipment appear here once they are added. ${access.reason}`
            }
            action={access.isAllowed ? addAction : undefined}
          />
        </WhenLoaded>
      )}
      {hasAssets && access.isAllowed && <FloatingButton {...addAction} />}
      {hasAssets && <RoleNote access={access} actionText="add assets" />}
      <AddAssetSheet project={project} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  )
}

function AssetList({ project, initialFilter }: AssetListProps): ReactNode {
  const assets = useAssets(project.id)
  const fleetOutput = useFleetOutput(project)
  const dueAssetIds = useDueAssetIds(project)
  const items = useMemo(
    () => listAssetsBySeverity(assets, fleetOutput, dueAssetIds),
    [assets, fleetOutput, dueAssetIds],
  )
  const [query, setQuery] = useState("")
  const [filter, setFilter] = useState(initialFilter)

  const matchesQuery = createSearchMatcher(query)
  const visibleItems = items.filter(
    (item) => matchesFilter(item, filter) && matchesQuery(getAssetSearchText(item.asset)),
  )
  const filterOptions = toPillOptions(ASSET_FILTER_LABELS).filter(
    ({ value }) => value === filter || items.some((item) => matchesFilter(item, value)),
  )

  function clearFilters(): void {
    setQuery("")
    setFilter("all")
  }

  return (
    <>
      <View className="gap-2 pt-2">
        <SearchField label="Search assets" value={query} onChangeText={setQuery} className="mx-4" />
        <FilterPills label="Filter" options={filterOptions} value={filter} onChange={setFilter} />
      </View>
      {visibleItems.length > 0 ? (
        <List
          data={visibleItems}
          keyExtractor={({ asset }) => asset.id}
          ListHeaderComponent={
            query === "" ? (
              <HealthSummary projectId={project.id} items={items} fleetOutput={fleetOutput} />
            ) : null
          }
          renderItem={({ item }) => <AssetRow {...item} />}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching assets"
          message="Try another name or filter."
          action={{ label: "Show all assets", variant: "secondary", onPress: clearFilters }}
        />
      )}
    </>
  )
}
