import { MAX_LINKED_RECORD_COUNT, type ProjectDocument } from "@acrewatt/domain/documents/document"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { compact, xor } from "es-toolkit"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import { type ReactNode, useMemo, useState } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { BottomBar, Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { ListSkeleton } from "@/components/ui/skeleton"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useOrgTemplates } from "@/hooks/use-templates"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { showErrorToast } from "@/lib/toast"

interface RecordOption {
  id: string
  title: string
  authorName: string | undefined
  recordDate: string
  searchText: string
}

function useRecordOptions(projectId: string): RecordOption[] {
  const { view } = useWorkspace()
  const entries = useRecordEntries(projectId)
  const templates = useOrgTemplates()

  return useMemo(() => {
    const submittedEntries = entries.filter((entry) => entry.status !== "draft")
    return submittedEntries.map((entry) => {
      const parcel = view.getDocument(projectId, "parcels", entry.parcelId ?? "")
      const asset = view.getDocument(projectId, "assets", entry.assetId ?? "")
      const authorName = view.getDocument(ORG_SCOPE, "users", entry.authorId)?.displayName
      const formName = findTemplate(templates, entry)?.name ?? "Field record"
      const title = compact([formName, asset?.label ?? parcel?.parcelNumber]).join(" · ")
      const searchText = normalizeSearchText(`${title} ${authorName ?? ""}`)
      return { id: entry.id, title, authorName, recordDate: entry.recordDate, searchText }
    })
  }, [view, projectId, entries, templates])
}

function RecordSelection({ document }: { document: ProjectDocument }): ReactNode {
  const { id, projectId, title } = document
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const [linkedRecordIds, setLinkedRecordIds] = useState(document.linkedRecordIds)
  const [query, setQuery] = useState("")
  const matchesQuery = createSearchMatcher(query)
  const options = useRecordOptions(projectId).filter((option) => matchesQuery(option.searchText))
  const markSaved = useDiscardPrompt(xor(linkedRecordIds, document.linkedRecordIds).length > 0)

  function toggleRecord(recordId: string): void {
    const newIds = xor(linkedRecordIds, [recordId])
    if (newIds.length <= MAX_LINKED_RECORD_COUNT) setLinkedRecordIds(newIds)
    else showErrorToast(`A document can have ${MAX_LINKED_RECORD_COUNT} linked records at most.`)
  }

  const save = useAction(async () => {
    await writer.saveWrites({
      projectId,
      label: title,
      writes: [buildUpdate("documents", id, { linkedRecordIds })],
    })
    markSaved()
    navigation.goBack()
  })

  return (
    <Screen>
      <ScreenHeader
        title="Link records"
        subtitle={`${formatCount(linkedRecordIds.length, "record")} selected`}
        leading={<CloseButton />}
      />
      <SearchField
        label="Search records"
        value={query}
        onChangeText={setQuery}
        className="mx-4 my-2"
      />
      {options.length > 0 ? (
        <List
          data={options}
          extraData={linkedRecordIds}
          keyExtractor={(option) => option.id}
          renderItem={({ item }) => (
            <CheckRow
              title={item.title}
              subtitle={compact([item.authorName, formatDate(item.recordDate)]).join(" · ")}
              isChecked={linkedRecordIds.includes(item.id)}
              onChange={() => toggleRecord(item.id)}
            />
          )}
        />
      ) : (
        <WhenLoaded scopeId={projectId}>
          <EmptyState
            icon={ClipboardList}
            title={query ? "No matching records" : "No field records yet"}
            message={
              query
                ? "Try a form, a parcel number or a colleague's name."
                : "Submitted records can be linked to this document."
            }
          />
        </WhenLoaded>
      )}
      <BottomBar>
        <Button label="Save" onPress={save.run} isLoading={save.isPending} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}

export function LinkRecordsScreen({
  route,
}: StaticScreenProps<{ projectId: string; documentId: string }>): ReactNode {
  const { projectId, documentId } = route.params
  const document = useDocument(projectId, "documents", documentId)
  const access = useCreatorAccess("editDocuments", document?.createdBy)
  if (!document)
    return <MissingItemScreen scopeId={projectId} noun="document" skeleton={<ListSkeleton />} />
  if (!access.isAllowed) return <NoAccessScreen title="Link records" reason={access.reason} />
  return <RecordSelection document={document} />
}
