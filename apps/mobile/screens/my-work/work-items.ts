import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { ParcelSummary, ProjectWork } from "@acrewatt/domain/my-work/project-work"
import { mergeWorkLists } from "@acrewatt/domain/my-work/work-lists"
import { sumBy } from "es-toolkit"

export type WorkItem = { id: string; projectId: string } & (
  | { kind: "correction"; record: FieldRecord }
  | { kind: "issue"; issue: Issue }
  | { kind: "followUp"; parcel: ParcelSummary }
  | { kind: "reviews" | "parcels"; work: ProjectWork }
)

export interface WorkSection {
  title: string
  /** The number of documents, which a row for a whole project counts in full. */
  count: number
  items: WorkItem[]
}

function buildSection(title: string, items: WorkItem[]): WorkSection {
  return { title, items, count: items.length }
}

function listIssueItems(issues: Issue[]): WorkItem[] {
  return issues.map((issue) => ({
    kind: "issue",
    id: issue.id,
    projectId: issue.projectId,
    issue,
  }))
}

/** Returns the sections that have work, with those that colleagues wait for first. */
export function listWorkSections(projectWork: ProjectWork[]): WorkSection[] {
  const { corrections, issuesToSignOff, assignedIssues, followUps } = mergeWorkLists(projectWork)

  function buildProjectSection(
    title: string,
    kind: "reviews" | "parcels",
    getCount: (work: ProjectWork) => number,
  ): WorkSection {
    const items = projectWork
      .filter((work) => getCount(work) > 0)
      .map((work) => ({ kind, id: work.projectId, projectId: work.projectId, work }))
    return { title, items, count: sumBy(projectWork, getCount) }
  }

  return [
    buildSection(
      "Corrections",
      corrections.map((record) => ({
        kind: "correction",
        id: record.id,
        projectId: record.projectId,
        record,
      })),
    ),
    buildSection("Sign-offs", listIssueItems(issuesToSignOff)),
    buildSection("Issues", listIssueItems(assignedIssues)),
    buildProjectSection("Reviews", "reviews", (work) => work.reviewCount),
    buildSection(
      "Follow-ups",
      followUps.map((parcel) => ({
        kind: "followUp",
        id: parcel.id,
        projectId: parcel.projectId,
        parcel,
      })),
    ),
    buildProjectSection("Parcels", "parcels", (work) => work.parcelCount),
  ].filter((section) => section.count > 0)
}
