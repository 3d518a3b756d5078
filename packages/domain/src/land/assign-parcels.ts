import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import { MAX_DOCUMENTS_PER_CALL } from "../sync/split-into-calls"
import { DeletedDocumentError, type Transition } from "../sync/transition"
import { listAssigneeQueries, requireAssignee } from "./assignee"
import type { Parcel } from "./parcel"

interface ParcelAssignment {
  parcelIds: string[]
  assigneeId: string | null
}

/** Parcels that were deleted meanwhile are skipped, so that they do not cancel the others. */
export const assignParcels: Transition<ParcelAssignment> = {
  name: "assignParcels",
  action: "assignParcels",
  inputSchema: Joi.object({
    parcelIds: Joi.array().items(idSchema).min(1).max(MAX_DOCUMENTS_PER_CALL).unique(),
    assigneeId: idSchema.allow(null),
  }),
  listQueries: ({ parcelIds, assigneeId }) => [
    ...parcelIds.map((id) => ({ collection: "parcels" as const, id })),
    ...listAssigneeQueries(assigneeId),
  ],
  apply({ assigneeId }, context) {
    const parcels = context.listDocuments("parcels")
    const [firstParcel] = parcels
    if (!firstParcel) throw new DeletedDocumentError()

    const assignee =
      assigneeId === null ? null : requireAssignee(context, assigneeId, "updateLeases")
    const results = parcels.map((parcel) => ({
      id: parcel.id,
      ...mergeEdits<Pick<Parcel, "assigneeId">>(parcel, { assigneeId }, context),
    }))
    const subject =
      parcels.length === 1 ? `parcel ${firstParcel.parcelNumber}` : `${parcels.length} parcels`
    return {
      writes: results.map(({ id, update }) => buildUpdate("parcels", id, update)),
      subjectIds: parcels.map((parcel) => parcel.id),
      summary: assignee
        ? `Assigned ${subject} to ${assignee.displayName}`
        : `Unassigned ${subject}`,
      details: { assigneeId },
      isSuperseded: results.some((result) => result.isSuperseded),
    }
  },
}
