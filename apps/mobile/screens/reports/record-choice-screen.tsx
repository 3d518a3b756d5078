import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useDeferredValue, useMemo, useState } from "react"
import { getTemplateIcon } from "@/components/form/template-icon"
import { GoBackState } from "@/components/go-back-state"
import { WhenLoaded } from "@/components/load-states"
import { EmptyState } from "@/components/ui/empty-state"
import { IconTile } from "@/components/ui/icon"
import { List } from "@/components/ui/list"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { useMemberName } from "@/hooks/use-documents"
import { useRecordSearch } from "@/hooks/use-record-search"
import { useRecordEntries } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { summarizeAnswers } from "@/lib/format-answer"
import { formatDate } from "@/lib/format-date"

function RecordChoiceRow({ record }: { record: RecordEntry }): ReactNode {
  const { id: recordId, projectId } = record
  const navigation = useNavigation()
  const template = useTemplate(record)
  const authorName = useMemberName(record.authorId)
  const summary = summarizeAnswers(template?.fields ?? [], record.values)
  return (
    <ListRow
      title={template?.name ?? "Field record"}
      subtitle={`${formatDate(record.recordDate)} · ${authorName}`}
      leading={<IconTile icon={template ? getTemplateIcon(template) : ClipboardList} />}
      onPress={() => navigation.navigate("Report", { projectId, kind: "record", recordId })}
    >
      {summary ? (
        <Text numberOfLines={1} className="text-sm">
          {summary}
        </Text>
      ) : null}
    </ListRow>
  )
}

export function RecordChoiceScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const [query, setQuery] = useState("")
  const deferredQuery = useDeferredValue(query)
  const entries = useRecordEntries(projectId)
  const searchRecords = useRecordSearch(projectId, entries)
  const records = useMemo(() => entries.filter(({ status }) => status !== "draft"), [entries])
  const matches = useMemo(
    () => searchRecords(records, deferredQuery),
    [searchRecords, records, deferredQuery],
  )

  const emptyState =
    records.length > 0 ? (
      <EmptyState
        icon={SearchX}
        title="No matching records"
        message="Try a form's name, an author, a parcel or a word from the answers."
      />
    ) : (
      <GoBackState
        icon={ClipboardList}
        title="No records yet"
        message="A field record can become a PDF as soon as it is submitted."
      />
    )

  return (
    <Screen>
      <ScreenHeader title="Choose a record" subtitle="For a PDF report" />
      {records.length > 0 && (
        <SearchField
          label="Search records"
          value={query}
          onChangeText={setQuery}
          className="mx-4 my-2"
        />
      )}
      {matches.length > 0 ? (
        <List
          data={matches}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => <RecordChoiceRow record={item} />}
        />
      ) : (
        <WhenLoaded scopeId={projectId}>{emptyState}</WhenLoaded>
      )}
    </Screen>
  )
}
