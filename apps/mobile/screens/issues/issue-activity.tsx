import { type Issue, ISSUE_STATUS_LABELS, ISSUE_STATUSES } from "@acrewatt/domain/issues/issue"
import { sortBy } from "es-toolkit"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { HistoryRow } from "@/components/work/history-row"
import { type HistoryEntry, useHistory } from "@/components/work/use-history"
import { useDocuments, useMemberName } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { ISSUE_STATUS_TONES } from "@/lib/tones"
import { CommentRow } from "./comment-row"

function ChangeRow({ entry: { details, ...rowProps } }: { entry: HistoryEntry }): ReactNode {
  const { assigneeId, dueDate } = details
  const assigneeName = useMemberName(typeof assigneeId === "string" ? assigneeId : "")
  const status = ISSUE_STATUSES.find((candidate) => candidate === details.status)

  if (status) {
    return (
      <HistoryRow
        {...rowProps}
        title={status === "open" ? "To do again" : ISSUE_STATUS_LABELS[status]}
        tone={ISSUE_STATUS_TONES[status]}
      />
    )
  }
  if (assigneeId !== undefined) {
    return (
      <HistoryRow
        {...rowProps}
        title={assigneeId ? `Assigned to ${assigneeName}` : "Unassigned"}
        tone="neutral"
      />
    )
  }
  if (dueDate === undefined) return null
  return (
    <HistoryRow
      {...rowProps}
      title={
        typeof dueDate === "string" ? `Due date set to ${formatDate(dueDate)}` : "Due date removed"
      }
      tone="neutral"
    />
  )
}

/** Comments and changes in one timeline, oldest first. */
export function IssueActivity({ issue }: { issue: Issue }): ReactNode {
  const changes = useHistory(issue.projectId, issue.id)
  const allComments = useDocuments(issue.projectId, "comments")
  const entries = useMemo(() => {
    const comments = allComments.filter((comment) => comment.issueId === issue.id)
    return sortBy(
      [...comments, ...changes],
      [(entry) => ("text" in entry ? entry.createdAt : entry.at)],
    )
  }, [allComments, changes, issue.id])

  return (
    <View>
      <HistoryRow
        title="Raised"
        tone="warning"
        actorId={issue.createdBy}
        at={issue.createdAt}
        outcome="applied"
      />
      {entries.map((entry) =>
        "text" in entry ? (
          <CommentRow key={entry.id} comment={entry} />
        ) : (
          <ChangeRow key={entry.id} entry={entry} />
        ),
      )}
    </View>
  )
}
