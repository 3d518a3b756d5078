import { DOCUMENT_STATUS_LABELS, DOCUMENT_STATUSES } from "@acrewatt/domain/documents/document"
import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from "@acrewatt/domain/forms/template"
import { CommonActions, useNavigation, useRoute } from "@react-navigation/native"
import ChartPie from "lucide-react-native/icons/chart-pie"
import FolderOpen from "lucide-react-native/icons/folder-open"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DocumentRow } from "@/components/documents/document-row"
import { WhenLoaded } from "@/components/load-states"
import { ProjectTabHeader, type ProjectTabProps } from "@/components/project-tab-header"
import { RoleNote } from "@/components/role-note"
import { SectionLink } from "@/components/section-link"
import { EmptyState } from "@/components/ui/empty-state"
import { IconButton } from "@/components/ui/icon-button"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useDocumentEntries } from "@/hooks/use-document-entries"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { type DocumentFilter, filterDocumentEntries } from "@/lib/document-entries"
import { DisciplineGrid } from "./discipline-grid"
import { UploadButton } from "./upload-button"

const STATUS_OPTIONS = toPillOptions({ all: "All", ...DOCUMENT_STATUS_LABELS })

export function DocumentsTab({ project }: ProjectTabProps): ReactNode {
  const navigation = useNavigation()
  const params = useRoute().params as { status?: string; discipline?: string } | undefined
  const entries = useDocumentEntries(project.id)
  const access = useAccess("editDocuments")
  const [query, setQuery] = useState("")
  const [discipline, setDiscipline] = useState(
    DISCIPLINES.find((candidate) => candidate === params?.discipline) ?? null,
  )
  useHardwareBack(discipline !== null, () => setDiscipline(null))

  const status = DOCUMENT_STATUSES.find((candidate) => candidate === params?.status) ?? "all"
  const matches = filterDocumentEntries(entries, { query, status, discipline: null })

  function setStatus(newStatus: DocumentFilter["status"]): void {
    navigation.dispatch(CommonActions.setParams({ status: newStatus }))
  }

  function showUnfiltered(newDiscipline: Discipline | null): void {
    setQuery("")
    setStatus("all")
    setDiscipline(newDiscipline)
  }

  const analyticsButton = (
    <IconButton
      icon={ChartPie}
      label="Document analytics"
      onPress={() => navigation.navigate("DocumentAnalytics", { projectId: project.id })}
    />
  )
  const emptyState = (
    <WhenLoaded scopeId={project.id}>
      <EmptyState
        icon={FolderOpen}
        title="No documents yet"
        message={
          access.isAllowed
            ? "Upload leases, permits and drawings, so that the whole team opens the approved version."
            : "Leases, permits and drawings will appear here."
        }
      />
    </WhenLoaded>
  )
  const listHeader = (
    <View className="gap-5 pt-2">
      <DisciplineGrid entries={matches} openDiscipline={discipline} onChange={setDiscipline} />
      <Section
        title={discipline ? DISCIPLINE_LABELS[discipline] : "All documents"}
        trailing={
          discipline && <SectionLink label="Show all" onPress={() => setDiscipline(null)} />
        }
        className="px-4"
      />
    </View>
  )
  const results = (
    <>
      <View className="gap-2 pt-2">
        <SearchField
          label="Search documents"
          value={query}
          onChangeText={setQuery}
          className="mx-4"
        />
        <FilterPills label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      {matches.length > 0 ? (
        <List
          data={filterDocumentEntries(matches, { query, status, discipline })}
          keyExtractor={(entry) => entry.document.id}
          renderItem={({ item }) => <DocumentRow entry={item} />}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <Text className="p-4 text-muted-foreground">Nothing here. Try another folder.</Text>
          }
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching documents"
          message="Try another title or status."
          action={{
            label: "Show all documents",
            variant: "secondary",
            onPress: () => showUnfiltered(null),
          }}
        />
      )}
    </>
  )

  return (
    <Screen>
      <ProjectTabHeader project={project} trailing={entries.length > 0 && analyticsButton} />
      {entries.length > 0 ? results : emptyState}
      {access.isAllowed && (
        <UploadButton project={project} defaultDiscipline={discipline} onQueued={showUnfiltered} />
      )}
      <RoleNote access={access} actionText="upload documents" />
    </Screen>
  )
}
