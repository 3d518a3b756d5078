import { MEMBER_REMOVED_MESSAGE } from "@acrewatt/domain/accounts/access"
import { getPlanStatus, isPlanWritable } from "@acrewatt/domain/accounts/plan"
import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { groupBy, sortBy, sumBy, uniqBy } from "es-toolkit"
import { isRemoteError } from "@/services/remote-error"
import type { Mutation } from "@/stores/mutation-store"
import type { Upload } from "@/stores/upload-store"
import { listCreatedMediaIds, removeMediaFiles } from "./local-media"
import { isProjectDeleted } from "./sync-context"
import { isWaitingForWifi } from "./uploads"
import type { Workspace } from "./workspace"

export type QueueItemState =
  | { status: "waiting" | "waitingForWifi" | "sending" | "retrying" }
  | { status: "refused"; reason: string }

/** One piece of the user's work, such as a record with its photos. */
export interface QueueItem extends Pick<Mutation, "groupId" | "projectId" | "label"> {
  state: QueueItemState
  /** Files that have not been uploaded yet. */
  fileCount: number
  /** How much of the remaining files has been sent, from 0 to 1. */
  uploadProgress: number
}

export function isRefusal(error: unknown): boolean {
  return error instanceof UserFacingError || isRemoteError(error, "refused")
}

/** Returns why nothing in `projectId` can be sent. The rules give no reason, so the phone does. */
function getBlockingReason(
  { connection, view, clock, orgId }: Workspace,
  projectId: string,
): string | null {
  if (connection.getState().isRemoved) return MEMBER_REMOVED_MESSAGE
  if (isProjectDeleted({ view }, projectId)) return PROJECT_DELETED_MESSAGE
  const organization = view.getDocument(ORG_SCOPE, "orgs", orgId)
  if (organization && !isPlanWritable(getPlanStatus(organization, clock.getTimeMs()))) {
    return "The subscription has ended. This will be sent when it is renewed."
  }
  return null
}

function getItemState(
  workspace: Workspace,
  projectId: string,
  mutations: Mutation[],
  uploads: Upload[],
): QueueItemState {
  const blockingReason = getBlockingReason(workspace, projectId)
  if (blockingReason) return { status: "refused", reason: blockingReason }

  const tasks = [
    ...mutations.map(({ id }) => ({ id, runner: workspace.pushRunner.getState() })),
    ...uploads.map(({ id }) => ({ id, runner: workspace.uploadRunner.getState() })),
  ]
  const errors = tasks.flatMap(({ id, runner }) => runner.failures.get(id)?.error ?? [])
  const refusal = errors.find(isRefusal)
  if (refusal instanceof UserFacingError) return { status: "refused", reason: refusal.message }
  if (refusal)
    return { status: "refused", reason: "You no longer have permission to make this change." }

  const { status, isCellular } = workspace.connection.getState()
  if (status !== "online") return { status: "waiting" }
  if (tasks.some(({ id, runner }) => runner.progress.has(id))) return { status: "sending" }
  if (errors.length > 0) return { status: "retrying" }
  const { isVideoWifiOnly } = workspace.preferences.getState()
  const needsWifi = uploads.some((upload) => isWaitingForWifi(upload, isVideoWifiOnly, isCellular))
  return { status: needsWifi ? "waitingForWifi" : "waiting" }
}

/** Lists the unsent work, oldest first. Without a MediaStore, originals do not count as waiting. */
export function listQueueItems(workspace: Workspace): QueueItem[] {
  const hasMediaStore = workspace.services.mediaStore !== null
  const allMutations = workspace.mutations.listItems()
  const allUploads = workspace.uploads
    .listItems()
    .filter(
      (upload) =>
        hasMediaStore || upload.isPreviewPending || isProjectDeleted(workspace, upload.projectId),
    )
  const mutationsByGroup = groupBy(allMutations, (mutation) => mutation.groupId)
  const uploadsByGroup = groupBy(allUploads, (upload) => upload.groupId)
  const firstEntries = uniqBy(
    sortBy([...allUploads, ...allMutations], ["sequence"]),
    (entry) => entry.groupId,
  )
  const { progress } = workspace.uploadRunner.getState()

  return firstEntries.map(({ groupId, projectId, label }) => {
    const mutations = mutationsByGroup[groupId] ?? []
    const uploads = uploadsByGroup[groupId] ?? []
    const sentBytes = sumBy(uploads, ({ id, sizeBytes }) => sizeBytes * (progress.get(id) ?? 0))
    return {
      groupId,
      projectId,
      label,
      state: getItemState(workspace, projectId, mutations, uploads),
      fileCount: new Set([
        ...uploads.map(({ id }) => id),
        ...mutations.flatMap(listCreatedMediaIds),
      ]).size,
      uploadProgress:
        sentBytes === 0 ? 0 : sentBytes / sumBy(uploads, (upload) => upload.sizeBytes),
    }
  })
}

/** Gives up the unsent work of one queue item, with its files. */
export async function discardQueueItem(
  workspace: Workspace,
  { groupId, projectId }: QueueItem,
): Promise<void> {
  const mutations = workspace.mutations
    .listItems()
    .filter((mutation) => mutation.groupId === groupId)
  const uploads = workspace.uploads.listItems().filter((upload) => upload.groupId === groupId)
  for (const { id } of mutations) await workspace.mutations.removeItem(id)
  for (const { id } of uploads) await workspace.uploads.removeItem(id)
  const mediaIds = new Set([
    ...uploads.map(({ id }) => id),
    ...mutations.flatMap(listCreatedMediaIds),
  ])
  await removeMediaFiles(workspace.files, projectId, (mediaId) => mediaIds.has(mediaId))
}
