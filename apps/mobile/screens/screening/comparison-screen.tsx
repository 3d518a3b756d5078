import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import { range, sortBy, uniq, without } from "es-toolkit"
import Columns3 from "lucide-react-native/icons/columns-3"
import { type ReactNode, useState } from "react"
import { FlatList, ScrollView, View } from "react-native"
import { GoBackState } from "@/components/go-back-state"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { Pill } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { useBottomInset } from "@/components/ui/use-bottom-inset"
import { useProject } from "@/hooks/use-documents"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { ComparisonHeader, ComparisonTable, MAX_COMPARED_SITE_COUNT } from "./comparison-table"

function ComparisonSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="flex-row gap-3 px-4 pt-1">
      {range(MAX_COMPARED_SITE_COUNT).map((columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-4">
          <Skeleton className="h-10 rounded-full" />
          <Skeleton className="h-22" />
          {range(6).map((rowIndex) => (
            <Skeleton key={rowIndex} className="mt-8 h-5 w-2/3" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  )
}

/** Starts with `siteIds`. The highest ranked sites are added to fewer than two. */
export function ComparisonScreen({
  route,
}: StaticScreenProps<{ projectId: string; siteIds?: string[] }>): ReactNode {
  const { projectId, siteIds = [] } = route.params
  const project = useProject(projectId)
  const assessments = useSiteAssessments(projectId)
  const bottomInset = useBottomInset()
  const [chosenIds, setChosenIds] = useState<string[]>()
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const rankedIds = (assessments ?? []).map(({ site }) => site.id)
  const initialIds = siteIds.length >= 2 ? siteIds : uniq([...siteIds, ...rankedIds])
  const selectedIds = chosenIds ?? initialIds.slice(0, MAX_COMPARED_SITE_COUNT)
  const columns = (assessments ?? []).filter(({ site }) => selectedIds.includes(site.id))

  /** A site beyond the limit replaces the one that was selected last. */
  function toggleSite(id: string): void {
    setChosenIds(
      selectedIds.includes(id)
        ? without(selectedIds, id)
        : [...selectedIds.slice(0, MAX_COMPARED_SITE_COUNT - 1), id],
    )
  }

  return (
    <Screen>
      <ScreenHeader title="Compare sites" subtitle={project.name} />
      <View>
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
          data={sortBy(assessments ?? [], [({ site }) => (siteIds.includes(site.id) ? 0 : 1)])}
          keyExtractor={({ site }) => site.id}
          renderItem={({ item: { site } }) => (
            <Pill
              role="checkbox"
              isFilter
              label={site.name}
              isSelected={selectedIds.includes(site.id)}
              onPress={() => toggleSite(site.id)}
            />
          )}
        />
      </View>
      {!assessments && <ComparisonSkeleton />}
      {assessments && columns.length < 2 && (
        <WhenLoaded scopeId={projectId} skeleton={<ComparisonSkeleton />}>
          <GoBackState
            icon={Columns3}
            title="Compare two or three sites"
            message={
              assessments.length < 2
                ? "Draw another site to see them side by side."
                : "Choose them above."
            }
          />
        </WhenLoaded>
      )}
      {columns.length >= 2 && (
        <ScrollView
          stickyHeaderIndices={[0]}
          contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
        >
          <View className="bg-background">
            <ComparisonHeader assessments={columns} />
          </View>
          <View className="px-4">
            <ComparisonTable assessments={columns} technology={project.technology} />
          </View>
        </ScrollView>
      )}
    </Screen>
  )
}
