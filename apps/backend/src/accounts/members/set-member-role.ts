import { assignableRoleSchema } from "@acrewatt/domain/accounts/account-fields"
import { findMemberChangeProblem } from "@acrewatt/domain/accounts/membership"
import { type Role, ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { requireColleague, requireUnchangedRole } from "./member-reads"
import { commitMembershipChange } from "./membership-change"

export const setMemberRole = defineCallable(
  Joi.object<{ userId: string; role: Role }>({ userId: idSchema, role: assignableRoleSchema }),
  async ({ userId, role }, request) => {
    const actor = await requireAccess(request, "manageMembers")
    await commitMembershipChange(async (transaction) => {
      await requireUnchangedRole(actor, transaction)
      const member = await requireColleague(actor, userId, transaction)
      const problem = findMemberChangeProblem(actor, member)
      if (problem) throw new UserFacingError(problem)
      return {
        functionName: "setMemberRole",
        actor,
        summary: `Changed the role of ${member.displayName} to ${ROLE_LABELS[role]}`,
        writes: [buildUpdate("users", userId, { role })],
        rolesByUserId: { [userId]: role },
      }
    })
  },
)
