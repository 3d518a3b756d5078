import {
  RECORD_STATUSES,
  type RecordEntry,
  type RecordStatus,
} from "@acrewatt/domain/forms/field-record"
import { CommonActions, useNavigation, useRoute } from "@react-navigation/native"
import { useDeferredValue, useMemo, useState } from "react"
import { useRecordSearch } from "@/hooks/use-record-search"
import { useWorkspace } from "@/hooks/use-workspace"
import { countRecordsByStatus } from "@/lib/record-entries"

/** The parameters of the Field tab's route, so that other screens can link to a filtered list. */
interface FilterParams {
  scope: "all" | "mine"
  status: RecordStatus | undefined
}

export interface RecordFilter extends FilterParams {
  query: string
  setQuery: (query: string) => void
  setParams: (params: Partial<FilterParams>) => void
  visibleEntries: readonly RecordEntry[]
  /** Counts the records that match the scope and the query. */
  statusCounts: Record<RecordStatus, number>
}

export function useRecordFilter(projectId: string, entries: readonly RecordEntry[]): RecordFilter {
  const navigation = useNavigation()
  const params: Partial<FilterParams> = useRoute().params ?? {}
  const scope = params.scope === "mine" ? "mine" : "all"
  const status = RECORD_STATUSES.find((candidate) => candidate === params.status)
  const [query, setQuery] = useState("")
  const deferredQuery = useDeferredValue(query)

  const { userId } = useWorkspace()
  const searchRecords = useRecordSearch(projectId, entries)

  const results = useMemo(() => {
    const scopedEntries =
      scope === "mine" ? entries.filter((entry) => entry.authorId === userId) : entries
    const matches = searchRecords(scopedEntries, deferredQuery)
    return {
      visibleEntries: status ? matches.filter((entry) => entry.status === status) : matches,
      statusCounts: countRecordsByStatus(matches),
    }
  }, [entries, scope, status, userId, searchRecords, deferredQuery])

  const setParams: RecordFilter["setParams"] = (changes) =>
    navigation.dispatch(CommonActions.setParams(changes))
  return { ...results, scope, status, query, setQuery, setParams }
}
