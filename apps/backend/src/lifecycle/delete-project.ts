import type { User } from "@acrewatt/domain/accounts/user"
import { isSameName } from "@acrewatt/domain/lifecycle/typed-name"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { buildAuditWrite, createServerStamp } from "../core/audit"
import { buildRefusal, type Callable, defineCallable } from "../core/callable"
import { requireAccess } from "../core/caller"
import { addWrites, getOrganizationScope, readDocument, type Scope } from "../core/documents"
import { getPendingPurge, PURGE_OPTIONS, type PurgeDependencies, purgeScope } from "./purge-scope"

const schema = Joi.object<{ projectId: string; typedName: string }>({
  projectId: idSchema.invalid(ORG_SCOPE),
  typedName: Joi.string().max(200),
})

/** The tombstone stops further writes and tells other phones, so it precedes the purge. */
async function writeTombstone(actor: User, scope: Scope, typedName: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const project = await readDocument(scope, "projects", scope.projectId, transaction)
    if (!project) throw buildRefusal("not-found", "This project could not be found.")
    if (!isSameName(typedName, project.name)) {
      throw new UserFacingError("The name does not match. Nothing was deleted.")
    }
    if (project.deletedAt !== null) return

    const stamp = createServerStamp()
    const entry = { subjectIds: [project.id], summary: `Deleted the project ${project.name}` }
    const writes = [
      buildDelete("projects", project.id),
      buildAuditWrite("deleteProject", actor, stamp, entry),
    ]
    addWrites(transaction, getOrganizationScope(scope.orgId), writes, stamp)
    transaction.set(getPendingPurge(scope), scope)
  })
}

export function defineDeleteProject(dependencies: PurgeDependencies): Callable {
  return defineCallable(
    schema,
    async ({ projectId, typedName }, request) => {
      const actor = await requireAccess(request, "deleteProject")
      const scope = { orgId: actor.orgId, projectId }
      await writeTombstone(actor, scope, typedName)
      await purgeScope(scope, dependencies)
    },
    PURGE_OPTIONS,
  )
}
