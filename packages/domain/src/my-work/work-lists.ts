import { sortIssues } from "../issues/issue-order"
import { sortByKeys } from "../sort-by-keys"
import type { ProjectWork } from "./project-work"

/** Two lists of issues with the longest description hold 18 MB, and a response may hold 32 MB. */
export const MAX_WORK_LIST_LENGTH = 300

type WorkLists = Pick<
  ProjectWork,
  "corrections" | "issuesToSignOff" | "assignedIssues" | "followUps"
>

/** Merges each list across `projects`, with the most urgent item first. */
export function mergeWorkLists(projects: ProjectWork[]): WorkLists {
  return {
    corrections: sortByKeys(
      projects.flatMap((work) => work.corrections),
      (record) => [record.createdAt],
    ),
    issuesToSignOff: sortIssues(projects.flatMap((work) => work.issuesToSignOff)),
    assignedIssues: sortIssues(projects.flatMap((work) => work.assignedIssues)),
    followUps: sortByKeys(
      projects.flatMap((work) => work.followUps),
      (parcel) => [parcel.followUpDate ?? "", parcel.parcelNumber],
    ),
  }
}

/** Keeps the first `MAX_WORK_LIST_LENGTH` items of each merged list, and sets `omittedCount`. */
export function limitWorkLists(projects: ProjectWork[]): ProjectWork[] {
  const omittedItems = Object.values<{ projectId: string }[]>(mergeWorkLists(projects)).flatMap(
    (items) => items.slice(MAX_WORK_LIST_LENGTH),
  )
  const omittedSet = new Set<object>(omittedItems)
  const isKept = (item: object): boolean => !omittedSet.has(item)
  return projects.map((work) => ({
    ...work,
    corrections: work.corrections.filter(isKept),
    issuesToSignOff: work.issuesToSignOff.filter(isKept),
    assignedIssues: work.assignedIssues.filter(isKept),
    followUps: work.followUps.filter(isKept),
    omittedCount: omittedItems.filter((item) => item.projectId === work.projectId).length,
  }))
}
