import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import type { Role, User } from "@acrewatt/domain/accounts/user"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { getAuth } from "firebase-admin/auth"
import { getFirestore, type Transaction } from "firebase-admin/firestore"
import { ignoreMissingUser } from "../auth-users"
import { planRevocations } from "../invitations/plan-revocations"
import { addOrganizationChange, type OrganizationChange } from "../organization-writes"
import { getServerDocument } from "../server-collections"
import { findMembership } from "./member-reads"

interface MembershipChange extends OrganizationChange {
  /** The role that `writes` gives each user. Null ends their membership. */
  rolesByUserId: Record<string, Role | null>
  /** Adds writes to server-only collections. It is called after the transaction's last read. */
  addServerWrites?: () => void
}

export async function setClaims(
  userId: string,
  member?: Pick<User, "orgId" | "role">,
): Promise<void> {
  const claims = member ? { orgId: member.orgId, role: member.role } : null
  await getAuth().setCustomUserClaims(userId, claims).catch(ignoreMissingUser)
}

/** Revokes the invitations of a removed or demoted admin, who could otherwise rejoin with one. */
async function planInviterRevocations(
  { actor, rolesByUserId }: MembershipChange,
  transaction: Transaction,
): Promise<DocumentWrite[]> {
  const revocations = Object.entries(rolesByUserId)
    .filter(([, role]) => role === null || !hasPermission(role, "manageMembers"))
    .map(([value]) => planRevocations(actor.orgId, { field: "createdBy", value }, transaction))
  return (await Promise.all(revocations)).flat()
}

/**
 * Commits the change that `planChange` returns. Claims are set before the commit, because a phone
 * refreshes its token as soon as its user document changes. Afterwards they are set from Firestore,
 * since the commit can fail and a concurrent `reconcileAccount` can restore the previous claims.
 * If the process ends in between, the phone calls `reconcileAccount`.
 */
export async function commitMembershipChange(
  planChange: (transaction: Transaction) => Promise<MembershipChange>,
): Promise<void> {
  const changedUserIds = new Set<string>()
  try {
    await getFirestore().runTransaction(async (transaction) => {
      const change = await planChange(transaction)
      const revocations = await planInviterRevocations(change, transaction)
      const { orgId } = change.actor
      for (const [userId, role] of Object.entries(change.rolesByUserId)) {
        changedUserIds.add(userId)
        await setClaims(userId, role ? { orgId, role } : undefined)
        const membership = getServerDocument("memberships", userId)
        if (role) transaction.set(membership, { orgId })
        else transaction.delete(membership)
      }
      addOrganizationChange(transaction, { ...change, writes: [...change.writes, ...revocations] })
      change.addServerWrites?.()
    })
  } finally {
    for (const userId of changedUserIds) await setClaims(userId, await findMembership(userId))
  }
}
