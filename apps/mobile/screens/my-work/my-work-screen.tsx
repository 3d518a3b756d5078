import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { compact, sortBy, sumBy } from "es-toolkit"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { View } from "react-native"
import { WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useDocuments } from "@/hooks/use-documents"
import { formatCount } from "@/lib/format-number"
import { useMyWork } from "./use-my-work"
import { listWorkSections } from "./work-items"
import { WorkList } from "./work-list"

export function MyWorkScreen(): ReactNode {
  const projects = useDocuments(ORG_SCOPE, "projects")
  const { projectWork, isLoading, hasFailed, reload } = useMyWork()

  const knownWork = compact(
    sortBy(projects, ["name"]).map(({ id }) => projectWork.find((work) => work.projectId === id)),
  )
  const sections = listWorkSections(knownWork)
  const missingCount = isLoading ? 0 : projects.length - knownWork.length
  const omittedCount = sumBy(knownWork, (work) => work.omittedCount ?? 0)

  const emptyState = isLoading ? (
    <ListSkeleton />
  ) : (
    <WhenLoaded scopeId={ORG_SCOPE}>
      <EmptyState
        icon={missingCount > 0 ? CloudOff : CircleCheck}
        title={missingCount > 0 ? "Nothing for you on this phone" : "Nothing is waiting for you"}
        message="Your parcels, follow-ups, issues, corrections and reviews from every project appear here."
      />
    </WhenLoaded>
  )

  return (
    <Screen>
      <ScreenHeader title="My work" subtitle="All projects" />
      <View className="px-4 pt-2">
        <StatusBanners className="mb-2" />
        {hasFailed && (
          <Banner
            tone="warning"
            icon={CloudAlert}
            message="This list could not be refreshed. Tap to try again."
            onPress={reload}
            className="mb-2"
          />
        )}
        {omittedCount > 0 && (
          <Banner
            message={`Showing the most urgent. Open your projects for ${formatCount(omittedCount, "more item")}.`}
            className="mb-2"
          />
        )}
        {missingCount > 0 && (
          <Banner
            message={`Not included: ${formatCount(missingCount, "project that is", "projects that are")} not on this phone.`}
            className="mb-2"
          />
        )}
      </View>
      {sections.length > 0 ? <WorkList sections={sections} projects={projects} /> : emptyState}
    </Screen>
  )
}
