import { canBeSuccessor } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { UNCLOSED_ISSUE_STATUSES } from "@acrewatt/domain/issues/issue"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { sum } from "es-toolkit"
import { FieldPath, getFirestore, type Query } from "firebase-admin/firestore"
import { buildAuditWrite, createServerStamp } from "../../core/audit"
import {
  addWrites,
  getCollection,
  getOrganizationScope,
  type Scope,
  toFirestoreData,
} from "../../core/documents"
import { requireColleague } from "./member-reads"

/** The options of a function that reassigns work, which can be tens of thousands of documents. */
export const REASSIGNMENT_OPTIONS = { timeoutSeconds: 540 }

const DOCUMENTS_PER_TRANSACTION = 400

type UserField = "createdBy" | "assigneeId"

/** Records, issues, comments and media keep their author, since they state who observed what. */
const REASSIGNED_FIELDS: { field: UserField; collections: CollectionName[] }[] = [
  {
    field: "createdBy",
    collections: [
      "projects",
      "sites",
      "constraintLayers",
      "parcels",
      "documents",
      "assets",
      "droneFlights",
    ],
  },
  { field: "assigneeId", collections: ["parcels", "issues"] },
]

interface Reassignment {
  actor: User
  member: User
  successor: User
}

export async function requireSuccessor(actor: User, member: User, userId: string): Promise<User> {
  const successor = await requireColleague(actor, userId)
  if (successor.id === member.id || !canBeSuccessor(successor)) {
    throw new UserFacingError("Choose the owner or another admin to take over this work.")
  }
  return successor
}

function queryReassignable(scope: Scope, collection: CollectionName): Query {
  const liveDocuments = getCollection(scope, collection).where("deletedAt", "==", null)
  switch (collection) {
    case "projects":
      return liveDocuments.where(FieldPath.documentId(), "==", scope.projectId)
    case "issues":
      return liveDocuments.where("status", "in", UNCLOSED_ISSUE_STATUSES)
    default:
      return liveDocuments
  }
}

/** Returns the number of changed documents. A changed one no longer matches, so it needs no cursor. */
async function replaceUserId(
  documents: Query,
  field: UserField,
  { member, successor }: Reassignment,
): Promise<number> {
  const page = documents.where(field, "==", member.id).select().limit(DOCUMENTS_PER_TRANSACTION)
  let changedCount = 0
  let pageSize: number
  do {
    pageSize = await getFirestore().runTransaction(async (transaction) => {
      const { docs } = await transaction.get(page)
      const change = toFirestoreData({ [field]: successor.id })
      for (const { ref } of docs) transaction.update(ref, change)
      return docs.length
    })
    changedCount += pageSize
  } while (pageSize === DOCUMENTS_PER_TRANSACTION)
  return changedCount
}

/** Returns the number of changes, and logs them in the project's history. It can be repeated. */
export async function reassignProjectWork(
  scope: Scope,
  reassignment: Reassignment,
): Promise<number> {
  let changeCount = 0
  // One field at a time, because both can lock the same parcels.
  for (const { field, collections } of REASSIGNED_FIELDS) {
    const replacements = collections.map((collection) =>
      replaceUserId(queryReassignable(scope, collection), field, reassignment),
    )
    changeCount += sum(await Promise.all(replacements))
  }
  if (changeCount === 0) return 0

  const { actor, member, successor } = reassignment
  const stamp = createServerStamp()
  const auditWrite = buildAuditWrite("reassignDocuments", actor, stamp, {
    subjectIds: [scope.projectId],
    summary: `Handed the work of ${member.displayName} to ${successor.displayName}`,
    details: { changeCount },
  })
  await getFirestore().runTransaction(async (transaction) =>
    addWrites(transaction, scope, [auditWrite], stamp),
  )
  return changeCount
}

export async function reassignAllWork(reassignment: Reassignment): Promise<number> {
  const { orgId } = reassignment.actor
  const projects = getCollection(getOrganizationScope(orgId), "projects")
  const { docs } = await projects.where("deletedAt", "==", null).select().get()
  return sum(
    await Promise.all(
      docs.map(({ id }) => reassignProjectWork({ orgId, projectId: id }, reassignment)),
    ),
  )
}
