import { findMemberChangeProblem } from "@acrewatt/domain/accounts/membership"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { endMembership } from "./end-membership"
import { requireColleague } from "./member-reads"
import { REASSIGNMENT_OPTIONS, requireSuccessor } from "./reassign-work"

/** The member stays signed in, so that they can export the unsent work on their phone. */
export const removeMember = defineCallable(
  Joi.object<{ userId: string; successorId: string }>({ userId: idSchema, successorId: idSchema }),
  async ({ userId, successorId }, request) => {
    const actor = await requireAccess(request, "removeMembers")
    const member = await requireColleague(actor, userId)
    const problem = findMemberChangeProblem(actor, member)
    if (problem) throw new UserFacingError(problem)
    await endMembership(actor, member, await requireSuccessor(actor, member, successorId))
  },
  REASSIGNMENT_OPTIONS,
)
