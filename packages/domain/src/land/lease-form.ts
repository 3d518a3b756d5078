import { CALENDAR_DATE_PATTERN } from "../calendar-date"
import type { FieldRecord } from "../forms/field-record"
import { LEASE_STATUS_LABELS, LEASE_STATUSES, type LeaseFields } from "./parcel"
import { type LeaseUpdate, MAX_ACCESS_NOTES_LENGTH } from "./update-lease"

/**
 * Returns the change that a submitted lease form makes to its parcel, or null if it makes none.
 * A cloned template may have changed any field, so an answer of another shape is ignored.
 */
export function buildLeaseUpdate({
  id,
  parcelId,
  values,
}: Pick<FieldRecord, "id" | "parcelId" | "values">): LeaseUpdate | null {
  const { followUpDate, accessNotes } = values
  const leaseStatus = LEASE_STATUSES.find(
    (status) => LEASE_STATUS_LABELS[status] === values.leaseStatus,
  )
  const changes: Partial<LeaseFields> = {}
  if (leaseStatus) changes.leaseStatus = leaseStatus
  if (typeof followUpDate === "string" && CALENDAR_DATE_PATTERN.test(followUpDate)) {
    changes.followUpDate = followUpDate
  }
  if (typeof accessNotes === "string" && accessNotes.trim() !== "") {
    changes.accessNotes = accessNotes.slice(0, MAX_ACCESS_NOTES_LENGTH)
  }
  return parcelId && Object.keys(changes).length > 0 ? { parcelId, recordId: id, changes } : null
}
