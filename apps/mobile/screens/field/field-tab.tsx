import { useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import LayoutList from "lucide-react-native/icons/layout-list"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import Share from "lucide-react-native/icons/share"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { WhenLoaded } from "@/components/load-states"
import { ProjectTabHeader, type ProjectTabProps } from "@/components/project-tab-header"
import { RoleNote } from "@/components/role-note"
import { MenuButton } from "@/components/ui/action-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen } from "@/components/ui/screen"
import { useAccess } from "@/hooks/use-access"
import { useLoadStatus } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { RecordFilterBar } from "./record-filter-bar"
import { RecordList } from "./record-list"
import { useRecordFilter } from "./use-record-filter"

function FieldMenu({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const canManageTemplates = useAccess("manageTemplates").isAllowed
  return (
    <MenuButton
      title="Field work"
      actions={[
        {
          label: "Issues",
          icon: TriangleAlert,
          onPress: () => navigation.navigate("Issues", { projectId }),
        },
        {
          label: "Export records",
          icon: Share,
          onPress: () => navigation.navigate("Export", { projectId, subject: "records" }),
        },
        canManageTemplates && {
          label: "Templates",
          icon: LayoutList,
          onPress: () => navigation.navigate("Templates"),
        },
      ]}
    />
  )
}

export function FieldTab({ project }: ProjectTabProps): ReactNode {
  const navigation = useNavigation()
  const entries = useRecordEntries(project.id)
  const filter = useRecordFilter(project.id, entries)
  const access = useAccess("addRecords")
  const isLoaded = useLoadStatus(project.id) === "ready"

  const header = (
    <ProjectTabHeader project={project} trailing={<FieldMenu projectId={project.id} />} />
  )
  const newRecordAction = {
    label: "New record",
    icon: Plus,
    onPress: () => navigation.navigate("TemplatePicker", { projectId: project.id }),
  }

  function clearFilters(): void {
    filter.setQuery("")
    filter.setParams({ scope: "all", status: undefined })
  }

  if (entries.length === 0) {
    return (
      <Screen>
        {header}
        <WhenLoaded scopeId={project.id}>
          <EmptyState
            icon={ClipboardList}
            title="No field records yet"
            message={`Surveys, visits and daily reports appear here. ${access.isAllowed ? "You can file them without signal." : access.reason}`}
            action={access.isAllowed ? newRecordAction : undefined}
          />
        </WhenLoaded>
        {access.isAllowed && !isLoaded && <FloatingButton {...newRecordAction} />}
      </Screen>
    )
  }

  return (
    <Screen>
      {header}
      <RecordFilterBar filter={filter} />
      {filter.visibleEntries.length > 0 ? (
        // A new filter starts at the top of the list.
        <RecordList
          key={`${filter.scope}/${filter.status}/${filter.query === ""}`}
          entries={filter.visibleEntries}
          timeZone={project.timeZone}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching records"
          message="Search looks at answers, forms, authors, parcels and assets."
          action={{ label: "Show all records", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {access.isAllowed && <FloatingButton {...newRecordAction} />}
      <RoleNote access={access} actionText="file records" />
    </Screen>
  )
}
