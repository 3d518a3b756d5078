import {
  filterPortfolioEntries,
  PORTFOLIO_ORDER_LABELS,
  type PortfolioEntry,
  type PortfolioOrder,
  sortPortfolioEntries,
} from "@acrewatt/domain/portfolio/portfolio-entry"
import { getPortfolioTotals } from "@acrewatt/domain/portfolio/portfolio-totals"
import { type Technology, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { MapCard } from "@/components/map/map-card"
import { SortButton } from "@/components/sort-button"
import { StatusBanners } from "@/components/status-banners"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useOrganization } from "@/hooks/use-access"
import { useLoadStatus } from "@/hooks/use-documents"
import { EmptyPortfolio } from "./empty-portfolio"
import { ExportButton } from "./export-button"
import { PortfolioRow } from "./portfolio-row"
import { TotalCards } from "./total-cards"
import { usePortfolioEntries } from "./use-portfolio-entries"
import { usePortfolioMap } from "./use-portfolio-map"

/** Leaves room for the labels under the outermost projects. */
const MAP_PADDING = { top: 24, bottom: 52, horizontal: 56 }

function Portfolio({ allEntries }: { allEntries: readonly PortfolioEntry[] }): ReactNode {
  const navigation = useNavigation()
  const organization = useOrganization()
  const [selectedTechnology, setSelectedTechnology] = useState<Technology>()
  const [order, setOrder] = useState<PortfolioOrder>("phase")

  const hasProjects = (candidate: Technology | undefined): boolean =>
    allEntries.some(({ project }) => project.technology === candidate)
  const technologyOptions = toPillOptions(TECHNOLOGY_LABELS).filter(({ value }) =>
    hasProjects(value),
  )
  // The last project of the selected technology can be deleted while this screen is open.
  const technology = hasProjects(selectedTechnology) ? selectedTechnology : undefined
  const entries = useMemo(
    () => filterPortfolioEntries(allEntries, { technology }),
    [allEntries, technology],
  )
  const sortedEntries = useMemo(() => sortPortfolioEntries(entries, order), [entries, order])
  const mapContent = usePortfolioMap(entries)

  function openProject(projectId: string): void {
    navigation.navigate("ProjectHome", { projectId })
  }

  const listHeader = (
    <View className="gap-3 px-4 pt-2">
      <TotalCards
        totals={getPortfolioTotals(entries)}
        onOpenList={(filter) => navigation.navigate("PortfolioList", { technology, ...filter })}
      />
      <MapCard
        {...mapContent}
        padding={MAP_PADDING}
        label="Open the map of the projects"
        onPress={() => navigation.navigate("PortfolioMap", { technology })}
        className="h-72"
      />
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading">
          Projects
        </Text>
        <SortButton
          title="Sort projects"
          labels={PORTFOLIO_ORDER_LABELS}
          order={order}
          onChange={setOrder}
        />
      </View>
    </View>
  )

  return (
    <Screen>
      <ScreenHeader
        title="Portfolio"
        subtitle={organization?.name}
        trailing={
          <ExportButton
            entries={sortedEntries}
            baseName={technology ? `Portfolio ${TECHNOLOGY_LABELS[technology]}` : "Portfolio"}
          />
        }
      />
      {technologyOptions.length > 1 && (
        <FilterPills
          label="Technology"
          options={[{ value: undefined, label: "All" }, ...technologyOptions]}
          value={technology}
          onChange={setSelectedTechnology}
        />
      )}
      <StatusBanners className="mx-4 my-1" />
      <List
        data={sortedEntries}
        keyExtractor={({ project }) => project.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => <PortfolioRow entry={item} onPress={openProject} />}
      />
    </Screen>
  )
}

export function PortfolioScreen(): ReactNode {
  const entries = usePortfolioEntries({})
  // Totals of a partial download would be wrong.
  const isComplete = useLoadStatus(ORG_SCOPE) === "ready"
  return isComplete && entries.length > 0 ? <Portfolio allEntries={entries} /> : <EmptyPortfolio />
}
