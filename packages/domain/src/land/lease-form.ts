import { CALENDAR_DATE_PATTERN, toCalendarDate } from "../calendar-date"
import type { PartialAnswers } from "../forms/answers"
import { NO_CONTACT_OPTION } from "../forms/built-in/land-templates"
import type { FieldRecord } from "../forms/field-record"
import { LEASE_STATUS_LABELS, LEASE_STATUSES, type LeaseFields } from "./parcel"
import { type LeaseUpdate, MAX_ACCESS_NOTES_LENGTH } from "./update-lease"

type RecordOrigin = Pick<FieldRecord, "recordDate" | "correctsRecordId">

/** A contact with the landowner completes the follow-up that was due on or before its date. */
export function isFollowUpCompleted(
  { followUpDate }: Pick<LeaseFields, "followUpDate">,
  { recordDate, correctsRecordId }: RecordOrigin,
  answers: PartialAnswers,
): boolean {
  const isDue = followUpDate !== null && followUpDate <= recordDate
  return isDue && correctsRecordId === null && answers.contactMethod !== NO_CONTACT_OPTION
}

/**
 * Returns the change that a submitted lease form makes to its parcel, or null if it makes none.
 * A cloned template may have changed any field, so an answer of another shape is ignored.
 */
export function buildLeaseUpdate(
  record: RecordOrigin & Pick<FieldRecord, "id" | "parcelId" | "values" | "createdAt">,
  parcel: Pick<LeaseFields, "followUpDate">,
  timeZone: string,
): LeaseUpdate | null {
  const { id, parcelId, values, recordDate, createdAt, correctsRecordId } = record
  const { followUpDate, accessNotes } = values
  const leaseStatus = LEASE_STATUSES.find(
    (status) => LEASE_STATUS_LABELS[status] === values.leaseStatus,
  )
  const changes: Partial<LeaseFields> = {}
  if (leaseStatus) changes.leaseStatus = leaseStatus
  if (typeof followUpDate === "string" && CALENDAR_DATE_PATTERN.test(followUpDate)) {
    changes.followUpDate = followUpDate
  } else if (isFollowUpCompleted(parcel, record, values)) {
    changes.followUpDate = null
  }
  if (typeof accessNotes === "string" && accessNotes.trim() !== "") {
    changes.accessNotes = accessNotes.slice(0, MAX_ACCESS_NOTES_LENGTH)
  }
  if (!parcelId || Object.keys(changes).length === 0) return null
  // A correction inherits `recordDate`, and must not be superseded by the edit of its original.
  const isBackdated = correctsRecordId === null && recordDate < toCalendarDate(createdAt, timeZone)
  return { parcelId, recordId: id, changes, ...(isBackdated && { effectiveDate: recordDate }) }
}
