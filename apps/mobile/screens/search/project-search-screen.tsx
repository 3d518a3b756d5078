import { isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import Search from "lucide-react-native/icons/search"
import SearchX from "lucide-react-native/icons/search-x"
import { memo, type ReactNode, useDeferredValue, useState } from "react"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { useLoadStatus, useProject } from "@/hooks/use-documents"
import { ResultList } from "./result-list"
import { listMatchedKinds } from "./search-results"
import { useProjectSearch } from "./use-project-search"

interface SearchContentProps {
  project: Project
  query: string
}

/** Memoised, so that a keystroke renders only the field and the search runs in the deferred render. */
const SearchContent = memo(function SearchContent({ project, query }: SearchContentProps) {
  const results = useProjectSearch(project, query)
  const isComplete = useLoadStatus(project.id) === "ready"

  if (!results) {
    const subjects = isAssetPhase(project.phase) ? "an asset, site" : "a site"
    return (
      <EmptyState
        icon={Search}
        title="Search the whole project"
        message={`Find ${subjects}, parcel, landowner, issue or document, or an answer in a field record. It works without signal.`}
      />
    )
  }
  if (listMatchedKinds(results).length === 0) {
    return (
      <WhenLoaded scopeId={project.id}>
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        />
      </WhenLoaded>
    )
  }
  return (
    <>
      {!isComplete && (
        <Banner
          icon={CloudDownload}
          message="This project hasn’t finished downloading, so results may be missing."
          className="mx-4 mb-2"
        />
      )}
      <ResultList results={results} query={query} timeZone={project.timeZone} />
    </>
  )
})

export function ProjectSearchScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useProject(route.params.projectId)
  const [query, setQuery] = useState("")
  const deferredQuery = useDeferredValue(query)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>
        <ScreenHeader title="Search" subtitle={project.name} />
        <SearchField
          autoFocus
          label="Search this project"
          value={query}
          onChangeText={setQuery}
          className="mx-4 my-2"
        />
        <StatusBanners className="mx-4 mb-2" />
        <SearchContent project={project} query={deferredQuery} />
      </Screen>
    </KeyboardAvoidingView>
  )
}
