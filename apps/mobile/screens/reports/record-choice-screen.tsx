import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useDeferredValue, useMemo, useState } from "react"
import { RecordRow } from "@/components/form/record-row"
import { GoBackState } from "@/components/go-back-state"
import { WhenLoaded } from "@/components/load-states"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { useRecordSearch } from "@/hooks/use-record-search"
import { useRecordEntries } from "@/hooks/use-records"

export function RecordChoiceScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const navigation = useNavigation()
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
          renderItem={({ item }) => (
            <RecordRow
              entry={item}
              onPress={() =>
                navigation.navigate("Report", { projectId, kind: "record", recordId: item.id })
              }
            />
          )}
        />
      ) : (
        <WhenLoaded scopeId={projectId}>{emptyState}</WhenLoaded>
      )}
    </Screen>
  )
}
