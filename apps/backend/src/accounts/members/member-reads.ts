import type { User } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth } from "firebase-admin/auth"
import type { Transaction } from "firebase-admin/firestore"
import { buildRefusal } from "../../core/callable"
import { getCollection, getOrganizationScope, readDocument } from "../../core/documents"
import { ignoreMissingUser } from "../auth-users"
import { getServerDocument } from "../server-collections"

async function findMember(
  orgId: string,
  userId: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const member = await readDocument(getOrganizationScope(orgId), "users", userId, transaction)
  return member?.deletedAt === null ? member : undefined
}

export async function countMembers(orgId: string, transaction: Transaction): Promise<number> {
  const members = getCollection(getOrganizationScope(orgId), "users").where("deletedAt", "==", null)
  return (await transaction.get(members.count())).data().count
}

/** Returns a present member of the actor's organisation. */
export async function requireColleague(
  actor: User,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const member = await findMember(actor.orgId, userId, transaction)
  if (!member) throw buildRefusal("not-found", "This person is not a member of your organisation.")
  return member
}

/** Refuses if a concurrent call has changed the role with which `actor` was authorised. */
export async function requireUnchangedRole(actor: User, transaction: Transaction): Promise<void> {
  if ((await findMember(actor.orgId, actor.id, transaction))?.role !== actor.role) {
    throw buildRefusal("permission-denied", "Your role has just changed. Try again.")
  }
}

/** Returns the user's document in the organisation that they belong to, whatever their token says. */
export async function findMembership(
  userId: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const reference = getServerDocument("memberships", userId)
  const membership = (await (transaction ? transaction.get(reference) : reference.get())).data()
  // An account that was provisioned with the Admin SDK has only its claims.
  const orgId: string | undefined =
    membership?.orgId ??
    (await getAuth().getUser(userId).catch(ignoreMissingUser))?.customClaims?.orgId
  return orgId === undefined ? undefined : findMember(orgId, userId, transaction)
}

export async function requireNoMembership(userId: string, transaction: Transaction): Promise<void> {
  if (await findMembership(userId, transaction)) {
    throw new UserFacingError("You already belong to an organisation. Leave it first.")
  }
}
