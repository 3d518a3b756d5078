import { UNCLOSED_ISSUE_STATUSES } from "@acrewatt/domain/issues/issue"
import { type DocumentSnapshot, getFirestore } from "firebase-admin/firestore"
import { onDocumentWritten } from "firebase-functions/v2/firestore"
import { getCollection, readDocument, type Scope, toFirestoreData } from "../core/documents"

function isOpenIssue(snapshot: DocumentSnapshot | undefined): boolean {
  return snapshot?.get("deletedAt") === null && snapshot.get("status") !== "closed"
}

/** Counts the stored issues instead of applying a difference, so repeated or late events are harmless. */
async function saveOpenIssueCount(scope: Scope): Promise<void> {
  const countQuery = getCollection(scope, "issues")
    .where("deletedAt", "==", null)
    .where("status", "in", UNCLOSED_ISSUE_STATUSES)
    .count()

  await getFirestore().runTransaction(async (transaction) => {
    const project = await readDocument(scope, "projects", scope.projectId, transaction)
    if (project?.deletedAt !== null) return
    const openIssueCount = (await transaction.get(countQuery)).data().count
    if (openIssueCount === project.openIssueCount) return
    transaction.update(
      getCollection(scope, "projects").doc(project.id),
      toFirestoreData({ openIssueCount }),
    )
  })
}

export const countOpenIssues = onDocumentWritten(
  { document: "orgs/{orgId}/projects/{projectId}/issues/{issueId}", retry: true },
  async ({ data, params: { orgId, projectId } }) => {
    if (isOpenIssue(data?.before) !== isOpenIssue(data?.after)) {
      await saveOpenIssueCount({ orgId, projectId })
    }
  },
)
