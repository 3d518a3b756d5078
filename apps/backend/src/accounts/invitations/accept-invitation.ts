import { displayNameSchema } from "@acrewatt/domain/accounts/account-fields"
import { invitationCodeSchema } from "@acrewatt/domain/accounts/invitation"
import { ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import Joi from "joi"
import { buildRefusal, defineCallable } from "../../core/callable"
import { requireVerifiedUser } from "../auth-users"
import { requireNoMembership } from "../members/member-reads"
import { commitMembershipChange } from "../members/membership-change"
import { requirePendingInvitation } from "./invitation-codes"

export const acceptInvitation = defineCallable(
  Joi.object<{ code: string; displayName: string }>({
    code: invitationCodeSchema,
    displayName: displayNameSchema,
  }),
  async ({ code, displayName }, request) => {
    const user = await requireVerifiedUser(request)
    await commitMembershipChange(async (transaction) => {
      const { id, orgId, email, role } = await requirePendingInvitation(code, transaction)
      if (email !== user.email) {
        const message = `This invitation is for ${email}. Sign in with that address to accept it.`
        throw buildRefusal("permission-denied", message)
      }
      await requireNoMembership(user.id, transaction)
      return {
        functionName: "acceptInvitation",
        actor: { id: user.id, orgId, displayName },
        summary: `Joined as ${ROLE_LABELS[role]}`,
        writes: [
          buildUpdate("invitations", id, { status: "accepted" }),
          buildCreate("users", user.id, { orgId, displayName, email, role }),
        ],
        rolesByUserId: { [user.id]: role },
      }
    })
  },
)
