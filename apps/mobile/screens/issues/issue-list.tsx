import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { Issue } from "@acrewatt/domain/issues/issue"
import {
  filterIssues,
  ISSUE_FILTER_LABELS,
  type IssueFilter,
} from "@acrewatt/domain/issues/issue-filter"
import { sortIssues } from "@acrewatt/domain/issues/issue-order"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { IssueRow } from "@/components/land/issue-row"
import { useAssigneeName } from "@/components/land/use-assignee-name"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, Pill, toPillOptions } from "@/components/ui/pills"
import { SearchField } from "@/components/ui/search-field"
import { useActor } from "@/hooks/use-access"
import { useToday } from "@/hooks/use-today"
import { formatDate } from "@/lib/format-date"
import { createSearchMatcher } from "@/lib/search"
import { getIssueSearchText } from "@/lib/search-texts"

const STATUS_OPTIONS = toPillOptions(ISSUE_FILTER_LABELS)

function IssueListRow({ issue, today }: { issue: Issue; today: CalendarDate }): ReactNode {
  const assigneeName = useAssigneeName(issue.assigneeId)
  const event = issue.closedAt
    ? `closed ${formatDate(issue.closedAt)}`
    : `raised ${formatDate(issue.createdAt)}`
  return <IssueRow issue={issue} today={today} subtitle={`${assigneeName} · ${event}`} />
}

interface IssueListProps {
  issues: readonly Issue[]
  timeZone: string
  initialStatus: IssueFilter
}

export function IssueList({ issues, timeZone, initialStatus }: IssueListProps): ReactNode {
  const actor = useActor()
  const today = useToday(timeZone)
  const [query, setQuery] = useState("")
  const [status, setStatus] = useState(initialStatus)
  const [isMineOnly, setIsMineOnly] = useState(false)
  const items = useMemo(
    () =>
      sortIssues(filterIssues(issues, status)).map((issue) => ({
        issue,
        searchText: getIssueSearchText(issue),
      })),
    [issues, status],
  )

  const matchesQuery = createSearchMatcher(query)
  const visibleItems = items.filter(
    ({ issue, searchText }) =>
      (!isMineOnly || issue.assigneeId === actor.id) && matchesQuery(searchText),
  )

  function clearFilters(): void {
    setQuery("")
    setStatus("all")
    setIsMineOnly(false)
  }

  return (
    <>
      <View className="gap-2 pt-2">
        <SearchField label="Search issues" value={query} onChangeText={setQuery} className="mx-4" />
        <FilterPills
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
          leading={
            <Pill
              role="checkbox"
              label="Assigned to me"
              isSelected={isMineOnly}
              onPress={() => setIsMineOnly(!isMineOnly)}
            />
          }
        />
      </View>
      {visibleItems.length > 0 ? (
        <List
          scrollResetKey={`${status}/${isMineOnly}/${query}`}
          data={visibleItems}
          keyExtractor={({ issue }) => issue.id}
          renderItem={({ item }) => <IssueListRow issue={item.issue} today={today} />}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching issues"
          message="Try other words or another status."
          action={{ label: "Show all issues", variant: "secondary", onPress: clearFilters }}
        />
      )}
    </>
  )
}
