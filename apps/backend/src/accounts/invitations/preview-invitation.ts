import { invitationCodeSchema, type InvitationPreview } from "@acrewatt/domain/accounts/invitation"
import Joi from "joi"
import { requireOrganization } from "../organization-writes"
import { definePublicCallable } from "../public-callable"
import { requirePendingInvitation } from "./invitation-codes"

/** Needs no sign-in, since the invitee may have no account yet. A code has 60 random bits. */
export const previewInvitation = definePublicCallable(
  Joi.object<{ code: string }>({ code: invitationCodeSchema }),
  async ({ code }): Promise<InvitationPreview> => {
    const { orgId, email, role } = await requirePendingInvitation(code)
    return { email, role, organizationName: (await requireOrganization(orgId)).name }
  },
)
