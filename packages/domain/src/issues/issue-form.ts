import type { FieldRecord, FieldValue } from "../forms/field-record"
import { buildCreate, type DocumentWrite } from "../sync/document-write"
import {
  ISSUE_PRIORITIES,
  ISSUE_PRIORITY_LABELS,
  MAX_ISSUE_TEXT_LENGTH,
  MAX_ISSUE_TITLE_LENGTH,
  NEW_ISSUE_STATE,
} from "./issue"

type IssueReport = Pick<
  FieldRecord,
  "id" | "projectId" | "authorId" | "createdAt" | "assetId" | "location" | "values"
>

function getText(value: FieldValue | undefined, maxLength: number): string {
  const text = typeof value === "string" ? value.trim() : ""
  // Truncation must not leave the first half of a surrogate pair.
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, "")}…`
    : text
}

/** Returns the issue that a submitted issue report raises. It has the id of the report. */
export function buildIssueCreate(report: IssueReport): DocumentWrite {
  const { values, location } = report
  return buildCreate("issues", report.id, {
    ...NEW_ISSUE_STATE,
    projectId: report.projectId,
    createdBy: report.authorId,
    createdAt: report.createdAt,
    title: getText(values.title, MAX_ISSUE_TITLE_LENGTH) || "Untitled issue",
    description: getText(values.description, MAX_ISSUE_TEXT_LENGTH),
    priority:
      ISSUE_PRIORITIES.find((priority) => ISSUE_PRIORITY_LABELS[priority] === values.priority) ??
      "medium",
    location: location && { latitude: location.latitude, longitude: location.longitude },
    assetId: report.assetId,
    recordId: report.id,
  })
}
