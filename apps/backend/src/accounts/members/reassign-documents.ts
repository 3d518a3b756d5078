import { idSchema } from "@acrewatt/domain/sync/id-schema"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccess, requireProject } from "../../core/caller"
import { requireColleague } from "./member-reads"
import {
  reassignAllWork,
  REASSIGNMENT_OPTIONS,
  reassignProjectWork,
  requireSuccessor,
} from "./reassign-work"

/** Reassigns a member's work in one project to a successor, or in all if `projectId` is null. */
export const reassignDocuments = defineCallable(
  Joi.object<{ userId: string; successorId: string; projectId: string | null }>({
    userId: idSchema,
    successorId: idSchema,
    projectId: idSchema.allow(null),
  }),
  async ({ userId, successorId, projectId }, request) => {
    const actor = await requireAccess(request, "manageMembers")
    const member = await requireColleague(actor, userId)
    const successor = await requireSuccessor(actor, member, successorId)
    const reassignment = { actor, member, successor }
    if (projectId === null) return { changeCount: await reassignAllWork(reassignment) }

    const scope = { orgId: actor.orgId, projectId }
    await requireProject(scope)
    return { changeCount: await reassignProjectWork(scope, reassignment) }
  },
  REASSIGNMENT_OPTIONS,
)
