import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import FolderOpen from "lucide-react-native/icons/folder-open"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { BarButton } from "@/components/charts/bar-button"
import { GoBackState } from "@/components/go-back-state"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Card, Section } from "@/components/ui/section"
import { DetailSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useDocumentEntries } from "@/hooks/use-document-entries"
import { useProject } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import { countDocuments, describeStatusOverlap } from "@/lib/document-counts"
import type { DocumentEntry } from "@/lib/document-entries"
import { BarRows, getMaxBarValue } from "./bar-rows"
import {
  buildReviewRow,
  DOCUMENT_SCHEME,
  listDisciplineRows,
  listPendingReviews,
  NO_REVIEWS_MESSAGE,
} from "./catalog/document-analytics"
import { buildBreakdown } from "./catalog/widget-content"
import { Chart } from "./chart-card"
import { useOpenLink } from "./use-open-link"

interface DocumentAnalyticsProps {
  project: Project
  entries: readonly DocumentEntry[]
}

function DocumentAnalytics({ project, entries }: DocumentAnalyticsProps): ReactNode {
  const { timeZone } = project
  const openLink = useOpenLink(project.id)
  const today = useToday(timeZone)
  const reviewRows = useMemo(
    () => listPendingReviews(entries).map((review) => buildReviewRow(review, today, timeZone)),
    [entries, today, timeZone],
  )
  const maxDayCount = getMaxBarValue(reviewRows)
  const breakdown = buildBreakdown(DOCUMENT_SCHEME, entries.length, (status) =>
    countDocuments(entries, status),
  )
  const overlapNote = describeStatusOverlap(entries)

  const listHeader = (
    <View className="gap-6 px-4 py-2">
      <Card>
        <Chart project={project} content={breakdown} onOpenLink={openLink} />
        {overlapNote ? <Text variant="caption">{overlapNote}</Text> : null}
      </Card>
      <Section title="Status by discipline">
        <BarRows rows={listDisciplineRows(entries)} onOpenLink={openLink} />
      </Section>
      <Text role="heading" variant="heading">
        Longest in review
      </Text>
    </View>
  )

  return (
    <List
      data={reviewRows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <BarButton {...item} maxValue={maxDayCount} onPress={() => openLink(item.link)} />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<Text className="px-4 text-muted-foreground">{NO_REVIEWS_MESSAGE}</Text>}
    />
  )
}

export function DocumentAnalyticsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const project = useProject(projectId)
  const entries = useDocumentEntries(projectId)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  return (
    <Screen>
      <ScreenHeader title="Document analytics" subtitle={project.name} />
      <StatusBanners className="mx-4 mb-2" />
      <WhenLoaded scopeId={projectId} skeleton={<DetailSkeleton />}>
        {entries.length > 0 ? (
          <DocumentAnalytics project={project} entries={entries} />
        ) : (
          <GoBackState
            icon={FolderOpen}
            title="No documents yet"
            message="Once documents are uploaded, this shows their status by discipline and what is waiting for review."
          />
        )}
      </WhenLoaded>
    </Screen>
  )
}
