import { canBeSuccessor } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { UNCLOSED_ISSUE_STATUSES } from "@acrewatt/domain/issues/issue"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { mapAsync, sum } from "es-toolkit"
import { FieldPath, getFirestore, type Query } from "firebase-admin/firestore"
import { buildAuditWrite, createServerStamp } from "../../core/audit"
import { addWrites, getCollection, getOrganizationScope, type Scope } from "../../core/documents"
import { updateMatches } from "../../core/update-matches"
import { requireColleague } from "./member-reads"

/** The options of a function that reassigns work, which can be tens of thousands of documents. */
export const REASSIGNMENT_OPTIONS = { timeoutSeconds: 540 }

const PROJECT_CONCURRENCY = 10

type UserField = "createdBy" | "assigneeId"

/** Records, issues, comments and media keep their author, since they state who observed what. */
export const REASSIGNED_FIELDS: [CollectionName, UserField[]][] = [
  ["projects", ["createdBy"]],
  ["sites", ["createdBy"]],
  ["constraintLayers", ["createdBy"]],
  ["parcels", ["createdBy", "assigneeId"]],
  ["documents", ["createdBy"]],
  ["assets", ["createdBy"]],
  ["droneFlights", ["createdBy"]],
  ["issues", ["assigneeId"]],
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

/** Returns the number of changes, and logs them in the project's history. It can be repeated. */
export async function reassignProjectWork(
  scope: Scope,
  { actor, member, successor }: Reassignment,
): Promise<number> {
  let changeCount = 0
  await mapAsync(REASSIGNED_FIELDS, async ([collection, fields]) => {
    // One field at a time, because both can change the same document.
    for (const field of fields) {
      const matches = queryReassignable(scope, collection).where(field, "==", member.id)
      const updatedCount = await updateMatches(matches, { [field]: successor.id })
      changeCount += updatedCount
    }
  })
  if (changeCount === 0) return 0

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
    await mapAsync(docs, ({ id }) => reassignProjectWork({ orgId, projectId: id }, reassignment), {
      concurrency: PROJECT_CONCURRENCY,
    }),
  )
}
