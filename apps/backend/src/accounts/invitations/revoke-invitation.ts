import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { buildRefusal, defineCallable } from "../../core/callable"
import { requireAccess } from "../../core/caller"
import { getOrganizationScope, readDocument } from "../../core/documents"
import { addOrganizationChange } from "../organization-writes"

export const revokeInvitation = defineCallable(
  Joi.object<{ invitationId: string }>({ invitationId: idSchema }),
  async ({ invitationId }, request) => {
    const actor = await requireAccess(request, "removeMembers")
    const scope = getOrganizationScope(actor.orgId)
    await getFirestore().runTransaction(async (transaction) => {
      const invitation = await readDocument(scope, "invitations", invitationId, transaction)
      if (!invitation) throw buildRefusal("not-found", "This invitation could not be found.")
      if (invitation.status === "revoked") return
      if (invitation.status === "accepted") {
        throw new UserFacingError(`${invitation.email} has already joined. Remove them instead.`)
      }
      addOrganizationChange(transaction, {
        functionName: "revokeInvitation",
        actor,
        summary: `Withdrew the invitation to ${invitation.email}`,
        writes: [buildUpdate("invitations", invitationId, { status: "revoked" })],
      })
    })
  },
)
