import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import { MAX_DOCUMENTS_PER_CALL } from "../sync/split-into-calls"
import { DeletedDocumentError, type Transition } from "../sync/transition"
import { type CandidateSite, SITE_STATUSES, type SiteStatus } from "./candidate-site"

export const MAX_REJECTION_REASON_LENGTH = 500

const STATUS_VERBS: Record<SiteStatus, string> = {
  candidate: "Reopened",
  shortlisted: "Shortlisted",
  rejected: "Rejected",
}

/** Returns the name of a single site, or the number of several. */
export function describeSites(sites: readonly CandidateSite[]): string {
  const [firstSite] = sites
  return firstSite && sites.length === 1 ? firstSite.name : `${sites.length} sites`
}

interface SetSiteStatusInput {
  siteIds: string[]
  status: SiteStatus
  rejectionReason?: string
}

/** Sites that were deleted or decided on later are skipped, so that they do not cancel the others. */
export const setSiteStatusTransition: Transition<SetSiteStatusInput> = {
  name: "setSiteStatus",
  action: "shortlistSites",
  inputSchema: Joi.object({
    siteIds: Joi.array().items(idSchema).min(1).max(MAX_DOCUMENTS_PER_CALL).unique().single(),
    status: Joi.valid(...SITE_STATUSES),
    rejectionReason: Joi.string().trim().max(MAX_REJECTION_REASON_LENGTH).allow("").optional(),
  })
    // A call that an earlier release has queued names one site.
    .rename("siteId", "siteIds"),
  listQueries: ({ siteIds }) => siteIds.map((id) => ({ collection: "sites", id })),
  apply({ status, rejectionReason }, context) {
    const sites = context.listDocuments("sites")
    if (sites.length === 0) throw new DeletedDocumentError()

    const fields = {
      status,
      rejectionReason: status === "rejected" && rejectionReason ? rejectionReason : null,
    }
    const changedSites = sites.filter((site) => !isEditSuperseded(site.fieldEdits?.status, context))
    return {
      writes: changedSites.map(({ id, fieldEdits }) =>
        buildUpdate("sites", id, {
          ...fields,
          fieldEdits: { ...fieldEdits, status: buildFieldEdit(context) },
        }),
      ),
      subjectIds: sites.map(({ id }) => id),
      summary: `${STATUS_VERBS[status]} ${describeSites(sites)}`,
      details: fields,
      isSuperseded: changedSites.length < sites.length,
    }
  },
}
