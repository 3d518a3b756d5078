import { buildUpdate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Transaction } from "firebase-admin/firestore"
import { getOrganizationScope, queryDocuments } from "../../core/documents"

/** Returns the writes that revoke the pending invitations to an address, or from a member. */
export async function planRevocations(
  orgId: string,
  filter: { field: "email" | "createdBy"; value: string },
  transaction: Transaction,
): Promise<DocumentWrite[]> {
  const scope = getOrganizationScope(orgId)
  const invitations = await queryDocuments(scope, "invitations", filter, transaction)
  return invitations
    .filter(({ status }) => status === "pending")
    .map(({ id }) => buildUpdate("invitations", id, { status: "revoked" }))
}
