import { buildUpdate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Transaction } from "firebase-admin/firestore"
import { queryDocuments } from "../../core/documents"
import { getOrganizationScope } from "../organization-writes"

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
