import type { Organization } from "@acrewatt/domain/accounts/organization"
import type { User } from "@acrewatt/domain/accounts/user"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Transaction } from "firebase-admin/firestore"
import { buildAuditWrite, createServerStamp } from "../core/audit"
import { addWrites, getOrganizationScope, readDocument } from "../core/documents"

export interface OrganizationChange {
  /** For the audit entry. */
  functionName: string
  actor: Pick<User, "id" | "displayName" | "orgId">
  summary: string
  writes: DocumentWrite[]
}

export async function requireOrganization(
  orgId: string,
  transaction?: Transaction,
): Promise<Organization> {
  const organization = await readDocument(getOrganizationScope(orgId), "orgs", orgId, transaction)
  if (!organization) throw new Error(`No organisation has orgId ${orgId}`)
  return organization
}

/** Adds the writes of `change` to the actor's organisation, with an audit entry. */
export function addOrganizationChange(
  transaction: Transaction,
  { functionName, actor, summary, writes }: OrganizationChange,
): void {
  const stamp = createServerStamp()
  const subjectIds = writes.map((write) => write.documentId)
  const auditWrite = buildAuditWrite(functionName, actor, stamp, { subjectIds, summary })
  addWrites(transaction, getOrganizationScope(actor.orgId), [...writes, auditWrite], stamp)
}
