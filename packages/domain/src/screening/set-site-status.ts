import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import type { Transition } from "../sync/transition"
import { SITE_STATUSES, type SiteStatus } from "./candidate-site"

export const MAX_REJECTION_REASON_LENGTH = 500

const STATUS_VERBS: Record<SiteStatus, string> = {
  candidate: "Reopened",
  shortlisted: "Shortlisted",
  rejected: "Rejected",
}

interface SetSiteStatusInput {
  siteId: string
  status: SiteStatus
  rejectionReason?: string
}

export const setSiteStatusTransition: Transition<SetSiteStatusInput> = {
  name: "setSiteStatus",
  action: "shortlistSites",
  inputSchema: Joi.object({
    siteId: idSchema,
    status: Joi.valid(...SITE_STATUSES),
    rejectionReason: Joi.string().trim().max(MAX_REJECTION_REASON_LENGTH).allow("").optional(),
  }),
  listQueries: ({ siteId }) => [{ collection: "sites", id: siteId }],
  apply({ siteId, status, rejectionReason }, context) {
    const site = context.getDocument("sites", siteId)
    const fields = {
      status,
      rejectionReason: status === "rejected" && rejectionReason ? rejectionReason : null,
    }
    const result = {
      subjectIds: [siteId],
      summary: `${STATUS_VERBS[status]} ${site.name}`,
      details: fields,
    }
    if (isEditSuperseded(site.fieldEdits?.status, context))
      return { ...result, writes: [], isSuperseded: true }

    const fieldEdits = { ...site.fieldEdits, status: buildFieldEdit(context) }
    return { ...result, writes: [buildUpdate("sites", siteId, { ...fields, fieldEdits })] }
  },
}
