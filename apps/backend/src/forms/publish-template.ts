import type { TemplateContent } from "@acrewatt/domain/forms/template"
import { getTemplateDocumentId, isBuiltInTemplate } from "@acrewatt/domain/forms/template-catalog"
import { findTemplateProblem } from "@acrewatt/domain/forms/template-validation"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { isEqual } from "es-toolkit"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { buildAuditWrite, createServerStamp } from "../core/audit"
import { buildRefusal, defineCallable } from "../core/callable"
import { requireAccess } from "../core/caller"
import { addWrites, getOrganizationScope } from "../core/documents"
import { readLatestTemplate } from "./latest-template"

/** Below Firestore's 1 MiB. The limits on fields and options count characters, not bytes. */
const MAX_CONTENT_BYTES = 900_000

interface PublishRequest {
  templateId: string
  /** One more than the version that the caller edited. */
  version: number
  content: TemplateContent
}

const requestSchema = Joi.object<PublishRequest>({
  templateId: idSchema.max(100),
  version: Joi.number().integer().min(1),
  content: Joi.object(),
})

/** Stores a new version of a template. Earlier versions stay, because records refer to them. */
export const publishTemplate = defineCallable(
  requestSchema,
  async ({ templateId, version, content }, request) => {
    const member = await requireAccess(request, "manageTemplates")
    if (isBuiltInTemplate(templateId)) {
      throw new UserFacingError("A built-in template cannot be changed. Clone it instead.")
    }
    if (Buffer.byteLength(JSON.stringify(content)) > MAX_CONTENT_BYTES) {
      throw new UserFacingError("This template is too large. Remove some fields or options.")
    }
    const problem = findTemplateProblem(content)
    if (problem) throw buildRefusal("invalid-argument", problem.message)

    const scope = getOrganizationScope(member.orgId)
    const template = { ...content, templateId, version, orgId: member.orgId, isArchived: false }
    const stamp = createServerStamp()

    await getFirestore().runTransaction(async (transaction) => {
      const latestTemplate = await readLatestTemplate(scope, templateId, transaction)
      const isRepeatedCall =
        latestTemplate && isEqual(latestTemplate, { ...latestTemplate, ...template })
      if (isRepeatedCall) return
      if (version !== (latestTemplate?.version ?? 0) + 1) {
        throw new UserFacingError(
          "A colleague has just published another version of this template.",
        )
      }
      const summary = `Published version ${version} of ${content.name}`
      const writes = [
        buildCreate("templates", getTemplateDocumentId(template), template),
        buildAuditWrite("publishTemplate", member, stamp, { subjectIds: [templateId], summary }),
      ]
      addWrites(transaction, scope, writes, stamp)
    })
  },
)
