import { listRecordsAwaitingReview } from "@acrewatt/domain/forms/review-record"
import {
  type MyWork,
  type ProjectWork,
  selectProjectWork,
} from "@acrewatt/domain/my-work/project-work"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { Workspace } from "./workspace"

/** Returns true if the phone's copy of a project describes the user's work better than `serverWork`. */
function isLocalCopyPreferred(
  workspace: Workspace,
  projectId: string,
  serverWork: MyWork | undefined,
): boolean {
  const { cursors, mutations, pull, connection } = workspace
  const cursor = cursors.getItem(projectId)
  const hasUnsentChanges = mutations
    .listItems()
    .some((mutation) => mutation.projectId === projectId)
  if (!cursor)
    return hasUnsentChanges && !serverWork?.projects.some((work) => work.projectId === projectId)

  return (
    hasUnsentChanges ||
    connection.getState().status === "offline" ||
    pull.getState().statuses[projectId] === "live" ||
    Math.max(cursor.pullStartedAt, cursor.lastSyncedAt ?? 0) > (serverWork?.queriedAt ?? 0)
  )
}

async function readProjectWork(
  { cache, view, pull, connection, userId }: Workspace,
  projectId: string,
): Promise<ProjectWork> {
  await cache.loadScope(projectId)
  const records = view.listDocuments(projectId, "records")
  const work = selectProjectWork(
    projectId,
    { id: userId, role: connection.getState().role },
    {
      parcels: view.listDocuments(projectId, "parcels"),
      issues: view.listDocuments(projectId, "issues"),
      records,
      submittedRecordCount: listRecordsAwaitingReview(records).filter(
        ({ id }) => !view.getPendingMutations(projectId, "records").has(id),
      ).length,
    },
  )
  if (!(projectId in pull.getState().statuses)) await cache.unloadScope(projectId)
  return work
}

/**
 * Returns the user's work in each project for which the phone has the better copy. It makes no
 * request, and holds one project that is not open in memory at a time. Calls must not overlap.
 * The result is incomplete once `signal` has aborted.
 */
export async function readLocalWork(
  workspace: Workspace,
  serverWork: MyWork | undefined,
  signal?: AbortSignal,
): Promise<ProjectWork[]> {
  const localWork: ProjectWork[] = []
  for (const { id } of workspace.view.listDocuments(ORG_SCOPE, "projects")) {
    if (signal?.aborted) break
    if (isLocalCopyPreferred(workspace, id, serverWork))
      localWork.push(await readProjectWork(workspace, id))
  }
  return localWork
}
