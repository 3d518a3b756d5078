import { getProjectSummary, type ProjectSummary } from "@acrewatt/domain/dashboard/project-summary"
import type { Project } from "@acrewatt/domain/projects/project"
import { isEqual } from "es-toolkit"
import type { Query } from "firebase-admin/firestore"
import { getCollection, type Scope, toFirestoreData } from "../core/documents"
import { ignoreFailedPrecondition } from "../core/update-matches"

type ProjectTotals = ProjectSummary & Pick<Project, "openIssueCount">

/** Firestore bills a count as one read for each 1,000 matches. */
export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count
}

/**
 * Stores the result of `countTotals` on the project, and returns once a fresh count equals what is
 * stored. Repeated, late and concurrent calls therefore end in the same state. A transaction would
 * lock the counted collection, and hold up the import that caused the calls.
 */
export async function saveTotals(
  scope: Scope,
  countTotals: () => Promise<Partial<ProjectTotals>>,
): Promise<void> {
  const reference = getCollection(scope, "projects").doc(scope.projectId)
  for (;;) {
    const snapshot = await reference.get()
    if (snapshot.get("deletedAt") !== null) return

    const project = snapshot.data() as Pick<Project, "summary" | "openIssueCount">
    const storedTotals = { ...getProjectSummary(project), openIssueCount: project.openIssueCount }
    const totals = { ...storedTotals, ...(await countTotals()) }
    if (isEqual(totals, storedTotals)) return

    const { openIssueCount, ...summary } = totals
    await reference
      .update(toFirestoreData({ openIssueCount, summary }), { lastUpdateTime: snapshot.updateTime })
      .catch(ignoreFailedPrecondition)
  }
}
