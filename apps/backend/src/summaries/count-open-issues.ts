import { UNCLOSED_ISSUE_STATUSES } from "@acrewatt/domain/issues/issue"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import { onDocumentWritten } from "firebase-functions/v2/firestore"
import { getCollection } from "../core/documents"
import { countDocuments, saveTotals } from "./save-totals"

function isCountedIssue(snapshot: DocumentSnapshot | undefined): boolean {
  return snapshot?.get("deletedAt") === null && snapshot.get("status") !== "closed"
}

export const countOpenIssues = onDocumentWritten(
  { document: "orgs/{orgId}/projects/{projectId}/issues/{issueId}", retry: true },
  async ({ data, params: scope }) => {
    if (isCountedIssue(data?.before) === isCountedIssue(data?.after)) return
    const openIssues = getCollection(scope, "issues")
      .where("deletedAt", "==", null)
      .where("status", "in", UNCLOSED_ISSUE_STATUSES)
    await saveTotals(scope, async () => ({ openIssueCount: await countDocuments(openIssues) }))
  },
)
