import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { canAssignIssue } from "@acrewatt/domain/issues/assign-issue"
import { isOpenIssue, type Issue } from "@acrewatt/domain/issues/issue"
import {
  filterIssues,
  ISSUE_FILTER_LABELS,
  type IssueFilter,
} from "@acrewatt/domain/issues/issue-filter"
import { sortIssues } from "@acrewatt/domain/issues/issue-order"
import type { Project } from "@acrewatt/domain/projects/project"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { SelectionHeader } from "@/components/list-selection"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import {
  type AssigneeFilter,
  AssigneeFilterPill,
  matchesAssignee,
} from "@/components/work/assignee-filter"
import { IssueChips, IssueRow } from "@/components/work/issue-row"
import { useAssignmentText } from "@/components/work/use-assignee-name"
import { useActor } from "@/hooks/use-access"
import { type Selection, useSelection } from "@/hooks/use-selection"
import { useToday } from "@/hooks/use-today"
import { formatDate } from "@/lib/format-date"
import { createSearchMatcher } from "@/lib/search"
import { getIssueSearchText } from "@/lib/search-texts"
import { IssueListHeader } from "./issue-list-header"
import { IssueSelectionBar } from "./issue-selection-bar"

const STATUS_OPTIONS = toPillOptions(ISSUE_FILTER_LABELS)
const SELECTION_NOTE = "Closed issues and those that you cannot reassign are not listed."

interface IssueListRowProps {
  issue: Issue
  today: CalendarDate
  selection: Selection
}

function IssueListRow({ issue, today, selection }: IssueListRowProps): ReactNode {
  const assignmentText = useAssignmentText(issue.assigneeId)
  const subtitle = issue.closedAt
    ? `${assignmentText} · closed ${formatDate(issue.closedAt)}`
    : assignmentText

  if (!selection.ids) return <IssueRow issue={issue} today={today} subtitle={subtitle} />
  return (
    <CheckRow
      title={issue.title}
      subtitle={subtitle}
      isChecked={selection.ids.has(issue.id)}
      onChange={(isChecked) => selection.setSelected([issue.id], isChecked)}
    >
      <IssueChips issue={issue} today={today} />
    </CheckRow>
  )
}

interface IssueListProps {
  project: Project
  issues: readonly Issue[]
  initialStatus: IssueFilter
  floatingButton: ReactNode
}

export function IssueList({
  project,
  issues,
  initialStatus,
  floatingButton,
}: IssueListProps): ReactNode {
  const actor = useActor()
  const today = useToday(project.timeZone)
  const selection = useSelection()
  const [query, setQuery] = useState("")
  const [status, setStatus] = useState(initialStatus)
  const [assignee, setAssignee] = useState<AssigneeFilter>("anyone")
  const items = useMemo(
    () =>
      sortIssues(filterIssues(issues, status)).map((issue) => ({
        issue,
        searchText: getIssueSearchText(issue),
      })),
    [issues, status],
  )

  const matchesQuery = createSearchMatcher(query)
  const matches = items.filter(
    ({ issue, searchText }) =>
      matchesAssignee(issue, assignee, actor.id) && matchesQuery(searchText),
  )
  const isSelectable = (issue: Issue): boolean => isOpenIssue(issue) && canAssignIssue(actor, issue)
  const visibleItems = selection.ids ? matches.filter(({ issue }) => isSelectable(issue)) : matches
  const hasLockedMatches = visibleItems.length < matches.length

  function clearFilters(): void {
    setQuery("")
    setStatus("all")
    setAssignee("anyone")
  }

  return (
    <Screen>
      {selection.ids ? (
        <SelectionHeader
          title="Select issues"
          selection={selection}
          visibleIds={visibleItems.map(({ issue }) => issue.id)}
        />
      ) : (
        <IssueListHeader
          project={project}
          issues={issues}
          onStartSelecting={selection.startSelecting}
        />
      )}
      <View className="gap-2 pt-2">
        <SearchField label="Search issues" value={query} onChangeText={setQuery} className="mx-4" />
        <FilterPills
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
          leading={
            <AssigneeFilterPill
              items={issues}
              noun="issue"
              value={assignee}
              onChange={setAssignee}
            />
          }
        />
        <StatusBanners className="mx-4 mb-1" />
        {hasLockedMatches && (
          <Text variant="secondary" className="px-4">
            {SELECTION_NOTE}
          </Text>
        )}
      </View>
      {visibleItems.length > 0 ? (
        <List
          scrollResetKey={`${status}/${assignee}/${query}`}
          data={visibleItems}
          keyExtractor={({ issue }) => issue.id}
          renderItem={({ item }) => (
            <IssueListRow issue={item.issue} today={today} selection={selection} />
          )}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching issues"
          message="Try other words or another filter."
          action={{ label: "Show all issues", variant: "secondary", onPress: clearFilters }}
        />
      )}
      {selection.ids ? (
        <IssueSelectionBar
          projectId={project.id}
          issues={issues.filter((issue) => selection.ids?.has(issue.id) && isSelectable(issue))}
          today={today}
          onSaved={selection.stopSelecting}
        />
      ) : (
        floatingButton
      )}
    </Screen>
  )
}
