import type { Project } from "@acrewatt/domain/projects/project"
import {
  matchesSiteStatus,
  SITE_STATUS_LABELS,
  type SiteStatus,
} from "@acrewatt/domain/screening/candidate-site"
import ListChecks from "lucide-react-native/icons/list-checks"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { SelectionHeader } from "@/components/list-selection"
import { SiteRow } from "@/components/screening/site-row"
import { SortButton } from "@/components/sort-button"
import { StatusBanners } from "@/components/status-banners"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { useDocuments } from "@/hooks/use-documents"
import { useSelection } from "@/hooks/use-selection"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { formatCount, formatNumber } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { ConstraintsBanner } from "./constraints-banner"
import { ShortlistCapacity } from "./shortlist-capacity"
import { listSiteItems, SITE_ORDER_LABELS, type SiteOrder } from "./site-order"
import { SiteSelectionBar } from "./site-selection-bar"
import { SitesActions } from "./sites-actions"

const STATUS_OPTIONS = toPillOptions({ all: "All", ...SITE_STATUS_LABELS })
const MIN_SITE_COUNT_FOR_SEARCH = 8

interface SiteListProps {
  project: Project
  initialStatus: SiteStatus | "all"
  floatingButton: ReactNode
}

export function SiteList({ project, initialStatus, floatingButton }: SiteListProps): ReactNode {
  const sites = useDocuments(project.id, "sites")
  const assessments = useSiteAssessments(project.id)
  const selection = useSelection()
  const [status, setStatus] = useState(initialStatus)
  const [query, setQuery] = useState("")
  const [order, setOrder] = useState<SiteOrder>("score")

  const items = listSiteItems(sites, assessments, order)
  const matchesQuery = createSearchMatcher(query)
  const visibleItems = items.filter(
    ({ site }) => matchesSiteStatus(site, status) && matchesQuery(normalizeSearchText(site.name)),
  )

  function clearFilters(): void {
    setStatus("all")
    setQuery("")
  }

  const toolbar = (
    <View className="flex-row flex-wrap items-center px-4">
      <Text variant="secondary" className="grow">
        {visibleItems.length < items.length ? `${formatNumber(visibleItems.length)} of ` : ""}
        {formatCount(items.length, "site")}
      </Text>
      {!selection.ids && (
        <Button
          label="Select"
          icon={ListChecks}
          variant="ghost"
          size="small"
          onPress={selection.startSelecting}
          className="px-2"
        />
      )}
      <SortButton title="Sort sites" labels={SITE_ORDER_LABELS} order={order} onChange={setOrder} />
    </View>
  )

  return (
    <Screen>
      {selection.ids ? (
        <SelectionHeader
          title="Select sites"
          selection={selection}
          visibleIds={visibleItems.map(({ site }) => site.id)}
        />
      ) : (
        <ScreenHeader
          title="Sites"
          subtitle={project.name}
          trailing={<SitesActions projectId={project.id} sites={items.map(({ site }) => site)} />}
        />
      )}
      {(sites.length >= MIN_SITE_COUNT_FOR_SEARCH || query !== "") && (
        <SearchField
          label="Search sites"
          value={query}
          onChangeText={setQuery}
          className="mx-4 my-2"
        />
      )}
      <FilterPills label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <StatusBanners className="mx-4 mt-2" />
      <ConstraintsBanner projectId={project.id} className="mx-4 mt-2" />
      {visibleItems.length > 0 ? (
        <List
          scrollResetKey={`${status}/${query}`}
          data={visibleItems}
          keyExtractor={({ site }) => site.id}
          ListHeaderComponent={
            <>
              {sites.some((site) => site.status === "shortlisted") && (
                <ShortlistCapacity project={project} />
              )}
              {sites.length > 1 && toolbar}
            </>
          }
          renderItem={({ item, index }) => (
            <>
              {item.heading !== null && item.heading !== visibleItems[index - 1]?.heading && (
                <Text role="heading" variant="label" className="px-4 pt-3 text-muted-foreground">
                  {item.heading}
                </Text>
              )}
              <SiteRow site={item.site} assessment={item.assessment} selection={selection} />
            </>
          )}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching sites"
          message="Try another name or status."
          action={{ label: "Show all sites", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {selection.ids ? (
        <SiteSelectionBar
          projectId={project.id}
          sites={sites.filter(({ id }) => selection.ids?.has(id))}
          onDone={selection.stopSelecting}
        />
      ) : (
        floatingButton
      )}
    </Screen>
  )
}
