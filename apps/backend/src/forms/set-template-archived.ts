import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { buildAuditWrite, createServerStamp } from "../core/audit"
import { buildRefusal, defineCallable } from "../core/callable"
import { requireAccess } from "../core/caller"
import { addWrites, getOrganizationScope } from "../core/documents"
import { readLatestTemplate } from "./latest-template"

const requestSchema = Joi.object<{ templateId: string; isArchived: boolean }>({
  templateId: idSchema,
  isArchived: Joi.boolean(),
})

/** An archived template starts no new records. Its drafts can still be submitted. */
export const setTemplateArchived = defineCallable(
  requestSchema,
  async ({ templateId, isArchived }, request) => {
    const member = await requireAccess(request, "manageTemplates")
    const scope = getOrganizationScope(member.orgId)
    const stamp = createServerStamp()

    await getFirestore().runTransaction(async (transaction) => {
      const latestTemplate = await readLatestTemplate(scope, templateId, transaction)
      if (!latestTemplate) throw buildRefusal("not-found", "This template could not be found.")
      if (latestTemplate.isArchived === isArchived) return
      const summary = `${isArchived ? "Archived" : "Restored"} ${latestTemplate.name}`
      const writes = [
        buildUpdate("templates", latestTemplate.id, { isArchived }),
        buildAuditWrite("setTemplateArchived", member, stamp, {
          subjectIds: [templateId],
          summary,
        }),
      ]
      addWrites(transaction, scope, writes, stamp)
    })
  },
)
