import { type Phase, PHASE_LABELS } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import ChartPie from "lucide-react-native/icons/chart-pie"
import ListChecks from "lucide-react-native/icons/list-checks"
import MapPinned from "lucide-react-native/icons/map-pinned"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import User from "lucide-react-native/icons/user"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { IconButton } from "@/components/ui/icon-button"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { useAccess } from "@/hooks/use-access"
import { useDocuments } from "@/hooks/use-documents"
import { useInterruptedDraft } from "@/hooks/use-interrupted-draft"
import { useNow } from "@/hooks/use-now"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { ProjectRow } from "./project-row"

export function ProjectListScreen(): ReactNode {
  const navigation = useNavigation()
  const projects = useDocuments(ORG_SCOPE, "projects")
  const access = useAccess("editProjects")
  const nowMs = useNow()
  const [query, setQuery] = useState("")
  const [phase, setPhase] = useState<Phase | "all">("all")
  useInterruptedDraft()

  const matchesQuery = createSearchMatcher(query)
  const visibleProjects = sortBy(
    projects.filter(
      (project) =>
        (phase === "all" || project.phase === phase) &&
        matchesQuery(normalizeSearchText(project.name)),
    ),
    [(project) => normalizeSearchText(project.name)],
  )
  const phaseOptions = toPillOptions({ all: "All", ...PHASE_LABELS }).filter(
    ({ value }) =>
      value === "all" || value === phase || projects.some((project) => project.phase === value),
  )
  const newProjectAction = {
    label: "New project",
    icon: Plus,
    onPress: () => navigation.navigate("ProjectEditor", {}),
  }

  function clearFilters(): void {
    setQuery("")
    setPhase("all")
  }

  const header = (
    <ScreenHeader
      title="Projects"
      leading={
        <IconButton
          icon={ListChecks}
          label="My work"
          onPress={() => navigation.navigate("MyWork")}
        />
      }
      trailing={
        <>
          <IconButton
            icon={ChartPie}
            label="Portfolio"
            onPress={() => navigation.navigate("Portfolio")}
          />
          <IconButton
            icon={User}
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    />
  )

  if (projects.length === 0) {
    return (
      <Screen>
        {header}
        <StatusBanners className="mx-4 mt-2" />
        <WhenLoaded scopeId={ORG_SCOPE}>
          {access.isAllowed ? (
            <EmptyState
              icon={MapPinned}
              title="Create your first project"
              message="Draw its boundary, then screen sites and bring your crew in."
              action={newProjectAction}
            />
          ) : (
            <EmptyState
              icon={MapPinned}
              title="No projects yet"
              message={`Projects appear here once they are created. ${access.reason}`}
            />
          )}
        </WhenLoaded>
      </Screen>
    )
  }

  return (
    <Screen>
      {header}
      <View className="gap-2 pt-2">
        <SearchField
          label="Search projects"
          value={query}
          onChangeText={setQuery}
          className="mx-4"
        />
        <FilterPills label="Phase" options={phaseOptions} value={phase} onChange={setPhase} />
        <StatusBanners className="mx-4" />
      </View>
      {visibleProjects.length > 0 ? (
        <List
          data={visibleProjects}
          keyExtractor={(project) => project.id}
          renderItem={({ item }) => <ProjectRow project={item} nowMs={nowMs} />}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching projects"
          message="Try another name or phase."
          action={{ label: "Show all projects", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {access.isAllowed && <FloatingButton {...newProjectAction} />}
      <RoleNote access={access} actionText="create projects" />
    </Screen>
  )
}
