import { countOpenIssuesByDay } from "@acrewatt/domain/dashboard/daily-series"
import {
  ISSUE_STATUS_LABELS,
  ISSUE_STATUSES,
  type IssueStatus,
} from "@acrewatt/domain/issues/issue"
import { filterIssues } from "@acrewatt/domain/issues/issue-filter"
import { formatNumber } from "@/lib/format-number"
import { ISSUE_STATUS_TONES } from "@/lib/tones"
import { buildBreakdown, buildCounter, type StatusScheme, type WidgetLink } from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Issues"
const UNCLOSED_LINK: WidgetLink = { route: "Issues", status: "unclosed" }

const ISSUE_SCHEME: StatusScheme<IssueStatus> = {
  statuses: ISSUE_STATUSES,
  labels: ISSUE_STATUS_LABELS,
  tones: ISSUE_STATUS_TONES,
  getLink: (status) => ({ route: "Issues", status }),
  emptyMessage: "No issues have been raised.",
}

export const ISSUE_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "issues/open",
    title: "Open issues",
    group: GROUP,
    inputNames: ["issues"],
    computeContent({ issues }) {
      const reviewCount = filterIssues(issues, "ready_for_review").length
      return {
        ...buildCounter(filterIssues(issues, "unclosed").length, UNCLOSED_LINK),
        caption: reviewCount > 0 ? `${formatNumber(reviewCount)} of them to review` : undefined,
      }
    },
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "issues",
    title: "Issues by status",
    group: GROUP,
    inputNames: ["issues"],
    computeContent: ({ issues }) =>
      buildBreakdown(ISSUE_SCHEME, issues.length, (status) => filterIssues(issues, status).length),
  }),
  defineWidget({
    kind: "timeseries",
    source: "issues/open",
    title: "Open issues over time",
    group: GROUP,
    inputNames: ["issues", "today", "timeZone"],
    computeContent: ({ issues, today, timeZone }) => ({
      type: "series",
      variant: "line",
      axisTitle: `${formatNumber(filterIssues(issues, "unclosed").length)} open now`,
      days: countOpenIssuesByDay(issues, today, timeZone),
      unit: "open",
      link: UNCLOSED_LINK,
    }),
  }),
]
