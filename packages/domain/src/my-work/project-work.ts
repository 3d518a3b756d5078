import { pick } from "es-toolkit"
import { hasPermission } from "../accounts/permissions"
import type { Actor } from "../accounts/user"
import type { FieldRecord } from "../forms/field-record"
import { listOpenCorrectionRequests } from "../forms/review-record"
import type { Issue } from "../issues/issue"
import { canCloseIssue } from "../issues/set-issue-status"
import type { Parcel } from "../land/parcel"

export const PARCEL_SUMMARY_FIELDS = [
  "projectId",
  "parcelNumber",
  "ownerRef",
  "createdBy",
  "assigneeId",
  "leaseStatus",
  "followUpDate",
] as const

/** A parcel without its outline. */
export type ParcelSummary = Pick<Parcel, "id" | (typeof PARCEL_SUMMARY_FIELDS)[number]>

/** One member's open work in one project. It is serializable as JSON. */
export interface ProjectWork {
  projectId: string
  parcelCount: number
  signedParcelCount: number
  /** The follow-up of a parcel without an assignee belongs to its creator. */
  followUps: ParcelSummary[]
  assignedIssues: Issue[]
  issuesToSignOff: Issue[]
  corrections: FieldRecord[]
  reviewCount: number
  /** The number of items that `limitWorkLists` removed from the lists. */
  omittedCount?: number
}

/** The result of the function `listMyWork`. */
export interface MyWork {
  /** The server time at which the queries began. */
  queriedAt: number
  projects: ProjectWork[]
}

/** Live documents of one project. They may include any number that are not the member's work. */
interface WorkSources {
  parcels: readonly ParcelSummary[]
  issues: readonly Issue[]
  records: readonly FieldRecord[]
  submittedRecordCount: number
}

export function selectProjectWork(
  projectId: string,
  actor: Actor,
  { parcels, issues, records, submittedRecordCount }: WorkSources,
): ProjectWork {
  const assignedParcels = parcels.filter((parcel) => parcel.assigneeId === actor.id)
  return {
    projectId,
    parcelCount: assignedParcels.length,
    signedParcelCount: assignedParcels.filter((parcel) => parcel.leaseStatus === "signed").length,
    followUps: parcels
      .filter((parcel) => parcel.followUpDate !== null)
      .filter((parcel) => (parcel.assigneeId ?? parcel.createdBy) === actor.id)
      .map((parcel) => pick(parcel, ["id", ...PARCEL_SUMMARY_FIELDS])),
    assignedIssues: issues.filter(
      (issue) => issue.status === "open" && issue.assigneeId === actor.id,
    ),
    issuesToSignOff: issues.filter(
      (issue) => issue.status === "ready_for_review" && canCloseIssue(actor, issue),
    ),
    corrections: listOpenCorrectionRequests(records, actor.id),
    reviewCount: hasPermission(actor.role, "reviewRecords") ? submittedRecordCount : 0,
  }
}
