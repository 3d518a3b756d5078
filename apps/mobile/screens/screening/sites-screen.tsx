import {
  matchesSiteStatus,
  SITE_STATUS_LABELS,
  type SiteStatus,
} from "@acrewatt/domain/screening/candidate-site"
import { getRankGroup, type RankGroup } from "@acrewatt/domain/screening/site-assessment"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import LandPlot from "lucide-react-native/icons/land-plot"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useState } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { SiteRow } from "@/components/screening/site-row"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { SitesActions } from "./sites-actions"

const RANK_GROUP_HEADINGS: Record<RankGroup, string> = {
  complete: "Ranked by score",
  incomplete: "With missing metrics",
  blocked: "With a blocking finding",
  rejected: "Rejected",
}

const MIN_SITE_COUNT_FOR_SEARCH = 8

export function SitesScreen({
  route,
}: StaticScreenProps<{ projectId: string; status?: SiteStatus }>): ReactNode {
  const { projectId } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const sites = useDocuments(projectId, "sites")
  const assessments = useSiteAssessments(projectId)
  const access = useAccess("editSites")
  const [status, setStatus] = useState<SiteStatus | "all">(route.params.status ?? "all")
  const [query, setQuery] = useState("")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const rows =
    assessments?.length === sites.length
      ? assessments.map((assessment) => ({
          site: assessment.site,
          assessment,
          heading: RANK_GROUP_HEADINGS[getRankGroup(assessment)],
        }))
      : sortBy(sites, ["name"]).map((site) => ({
          site,
          assessment: null,
          heading: "Not ranked yet",
        }))
  const matchesQuery = createSearchMatcher(query)
  const visibleRows = rows.filter(
    ({ site }) => matchesSiteStatus(site, status) && matchesQuery(normalizeSearchText(site.name)),
  )
  const drawAction = {
    label: "Draw a site",
    icon: Plus,
    onPress: () => navigation.navigate("SiteEditor", { projectId }),
  }

  function clearFilters(): void {
    setStatus("all")
    setQuery("")
  }

  return (
    <Screen>
      <ScreenHeader
        title="Sites"
        subtitle={project.name}
        trailing={<SitesActions projectId={projectId} siteCount={sites.length} />}
      />
      <StatusBanners className="mx-4 my-1" />
      {sites.length === 0 ? (
        <WhenLoaded scopeId={projectId}>
          <EmptyState
            icon={LandPlot}
            title="No candidate sites yet"
            message={
              access.isAllowed
                ? "Draw a site to see its score, its buildable land and how many MW fit. To import sites from a file, open the menu above."
                : `Sites appear here once they are drawn. ${access.reason}`
            }
            action={access.isAllowed ? drawAction : undefined}
          />
        </WhenLoaded>
      ) : (
        <>
          {(sites.length >= MIN_SITE_COUNT_FOR_SEARCH || query !== "") && (
            <SearchField
              label="Search sites"
              value={query}
              onChangeText={setQuery}
              className="mx-4 my-1"
            />
          )}
          <FilterPills
            label="Status"
            options={toPillOptions({ all: "All", ...SITE_STATUS_LABELS })}
            value={status}
            onChange={setStatus}
          />
          {visibleRows.length > 0 ? (
            <List
              data={visibleRows}
              keyExtractor={({ site }) => site.id}
              renderItem={({ item, index }) => (
                <>
                  {item.heading !== visibleRows[index - 1]?.heading && (
                    <Text
                      role="heading"
                      variant="label"
                      className="px-4 pt-4 text-muted-foreground"
                    >
                      {item.heading}
                    </Text>
                  )}
                  <SiteRow site={item.site} assessment={item.assessment} />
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
          {access.isAllowed && <FloatingButton {...drawAction} />}
        </>
      )}
    </Screen>
  )
}
