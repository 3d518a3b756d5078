import Joi from "joi"
import { hasPermission } from "../accounts/permissions"
import type { Actor } from "../accounts/user"
import { type CalendarDate, toCalendarDate } from "../calendar-date"
import { calendarDateSchema } from "../calendar-date-schema"
import { buildUpdate } from "../sync/document-write"
import { buildFieldEdit, type EditContext, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import type { Transition } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import {
  type LandownerContact,
  LEASE_STATUS_LABELS,
  LEASE_STATUSES,
  type LeaseFields,
  type LeaseStatus,
  type Parcel,
} from "./parcel"

export const MAX_ACCESS_NOTES_LENGTH = 10_000

export const LEASE_ACCESS_MESSAGE =
  "You can update the lease only on parcels that you added or that are assigned to you."

export const contactSchema = Joi.object<LandownerContact>({
  name: Joi.string().trim().allow("").max(120).messages({ "*": "Use at most 120 characters" }),
  phone: Joi.string()
    .trim()
    .allow("")
    .max(40)
    .pattern(/\d\D*\d\D*\d/)
    .messages({ "*": "Enter a phone number, such as 308 555 0142" }),
  email: Joi.string()
    .trim()
    .allow("")
    .email({ tlds: false })
    .messages({ "*": "Enter an email address, such as name@example.com" }),
})

export interface LeaseUpdate {
  parcelId: string
  /** The lease form that made the change. */
  recordId: string | null
  /** The `recordDate` of a backdated form. An edit of a later day supersedes its changes. */
  effectiveDate?: CalendarDate
  changes: Partial<LeaseFields>
}

export function canUpdateLease(
  actor: Actor,
  { assigneeId, createdBy }: Pick<Parcel, "assigneeId" | "createdBy">,
): boolean {
  if (hasPermission(actor.role, "assignParcels")) return true
  return hasPermission(actor.role, "updateLeases") && [assigneeId, createdBy].includes(actor.id)
}

/** Returns the other parcels of the owner of `parcel` whose lease `actor` may update. */
export function listSameOwnerParcels(
  parcels: readonly Parcel[],
  parcel: Parcel,
  actor: Actor,
): Parcel[] {
  const ownerName = parcel.ownerRef.toLowerCase()
  if (ownerName === "") return []
  return parcels.filter(
    (other) =>
      other.id !== parcel.id &&
      other.ownerRef.toLowerCase() === ownerName &&
      canUpdateLease(actor, other),
  )
}

export function describeLeaseChanges(parcelNumber: string, changes: Partial<LeaseFields>): string {
  const { leaseStatus, followUpDate, contact } = changes
  if (leaseStatus) {
    return `Marked parcel ${parcelNumber} as ${LEASE_STATUS_LABELS[leaseStatus].toLowerCase()}`
  }
  if (followUpDate !== undefined) {
    return `${followUpDate ? "Set" : "Cleared"} the follow-up date of parcel ${parcelNumber}`
  }
  return `Updated the ${contact === undefined ? "access notes" : "contact"} of parcel ${parcelNumber}`
}

/** Signing or declining ends the follow-up that was set before it. */
function isFollowUpObsolete(
  parcel: Parcel,
  newStatus: LeaseStatus | undefined,
  context: EditContext,
): boolean {
  return (
    (newStatus === "signed" || newStatus === "declined") &&
    newStatus !== parcel.leaseStatus &&
    !isEditSuperseded(parcel.fieldEdits.followUpDate, context)
  )
}

export const updateLease: Transition<LeaseUpdate> = {
  name: "updateLease",
  action: "updateLeases",
  inputSchema: Joi.object({
    parcelId: idSchema,
    recordId: idSchema.allow(null),
    effectiveDate: calendarDateSchema.optional(),
    changes: Joi.object({
      leaseStatus: Joi.valid(...LEASE_STATUSES).optional(),
      contact: contactSchema.allow(null).optional(),
      accessNotes: Joi.string().trim().allow("").max(MAX_ACCESS_NOTES_LENGTH).optional(),
      followUpDate: calendarDateSchema.allow(null).optional(),
    }).min(1),
  }),
  listQueries: ({ parcelId }) => [{ collection: "parcels", id: parcelId }],
  apply({ parcelId, recordId, effectiveDate, changes }, context) {
    const parcel = context.getDocument("parcels", parcelId)
    if (!canUpdateLease(context.actor, parcel)) throw new UserFacingError(LEASE_ACCESS_MESSAGE)

    // A future `effectiveDate` would supersede every edit until that day.
    const isBackdated =
      effectiveDate && effectiveDate < toCalendarDate(context.editedAt, context.project.timeZone)
    const editContext = isBackdated ? { ...context, effectiveDate } : context
    const { update, supersededChanges, isSuperseded } = mergeEdits<LeaseFields>(
      parcel,
      changes,
      editContext,
    )
    if (isFollowUpObsolete(parcel, update.leaseStatus, editContext)) {
      update.followUpDate ??= null
      update.fieldEdits.followUpDate = buildFieldEdit(editContext)
    }
    return {
      writes: [buildUpdate("parcels", parcelId, update)],
      subjectIds: [parcelId],
      summary: describeLeaseChanges(
        parcel.parcelNumber,
        isSuperseded ? supersededChanges : changes,
      ),
      details: {
        recordId,
        leaseStatus: changes.leaseStatus ?? null,
        isStatusSuperseded: "leaseStatus" in supersededChanges,
      },
      isSuperseded,
    }
  },
}
