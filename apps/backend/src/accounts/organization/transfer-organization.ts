import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { requireAccount, requireRecentSignIn } from "../auth-users"
import { requireColleague, requireUnchangedRole } from "../members/member-reads"
import { commitMembershipChange } from "../members/membership-change"

/** Makes another member the owner, and the caller an admin. */
export const transferOrganization = defineCallable(
  Joi.object<{ userId: string }>({ userId: idSchema }),
  async ({ userId }, request) => {
    const actor = await requireAccess(request, "transferOrganization")
    if (userId === actor.id) throw new UserFacingError("You are already the owner.")
    await requireAccount(request)
    requireRecentSignIn(request)
    await commitMembershipChange(async (transaction) => {
      await requireUnchangedRole(actor, transaction)
      const newOwner = await requireColleague(actor, userId, transaction)
      return {
        functionName: "transferOrganization",
        actor,
        summary: `Transferred ownership to ${newOwner.displayName}`,
        writes: [
          buildUpdate("users", userId, { role: "owner" }),
          buildUpdate("users", actor.id, { role: "admin" }),
        ],
        rolesByUserId: { [userId]: "owner", [actor.id]: "admin" },
      }
    })
  },
)
