import { randomInt } from "node:crypto"
import {
  type Invitation,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
} from "@acrewatt/domain/accounts/invitation"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { Transaction } from "firebase-admin/firestore"
import { getOrganizationScope, readDocument } from "../../core/documents"
import { getServerDocument } from "../server-collections"

const CLOSED_MESSAGES = {
  accepted: "This invitation has already been used.",
  revoked: "This invitation was withdrawn or replaced. Look for a newer one, or ask for another.",
}

export function createInvitationCode(): string {
  return Array.from({ length: INVITATION_CODE_LENGTH }, () =>
    INVITATION_CODE_ALPHABET.charAt(randomInt(INVITATION_CODE_ALPHABET.length)),
  ).join("")
}

/** Returns the invitation of `code` if it can still be accepted. */
export async function requirePendingInvitation(
  code: string,
  transaction?: Transaction,
): Promise<Invitation & { orgId: string }> {
  const target = (await getServerDocument("invitationCodes", code).get()).data()
  const invitation =
    target &&
    (await readDocument(
      getOrganizationScope(target.orgId),
      "invitations",
      target.invitationId,
      transaction,
    ))
  if (!invitation || invitation.expiresAt <= Date.now()) {
    throw new UserFacingError(
      "This invitation has expired, or its code is mistyped. Check it, or ask for another.",
    )
  }
  if (invitation.status !== "pending") throw new UserFacingError(CLOSED_MESSAGES[invitation.status])
  return { ...invitation, orgId: target.orgId }
}
