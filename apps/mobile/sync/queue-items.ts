import { MEMBER_REMOVED_MESSAGE } from "@acrewatt/domain/accounts/access"
import { getPlanStatus, isPlanWritable } from "@acrewatt/domain/accounts/plan"
import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { dropWhile, groupBy, sortBy, sumBy, union, uniqBy } from "es-toolkit"
import { isRemoteError } from "@/services/remote-error"
import { listInQueueOrder, type Mutation } from "@/stores/mutation-store"
import type { Upload } from "@/stores/upload-store"
import { StorageError } from "@/stores/versioned-file"
import { listCreatedMediaIds, removeMediaFiles } from "./local-media"
import { listReadyMutations } from "./push-order"
import { isProjectDeleted } from "./sync-context"
import type { TaskRunner } from "./task-runner"
import type { UploadProgress } from "./upload-status"
import { isWaitingForWifi } from "./uploads"
import type { Workspace } from "./workspace"

export type QueueItemState =
  | {
      status:
        | "waiting"
        | "waitingForWifi"
        | "waitingForStorage"
        | "blocked"
        | "sending"
        | "retrying"
    }
  | { status: "refused"; reason: string }

/** One piece of the user's work, such as a record with its photos. */
export interface QueueItem extends Pick<Mutation, "groupId" | "projectId" | "label" | "editedAt"> {
  state: QueueItemState
  /** Null if no original is left to upload, or the build has no MediaStore. */
  uploadProgress: UploadProgress | null
}

/**
 * Refused work can be discarded. A `StorageError` is not a refusal, because a retry can succeed.
 */
export function isRefusal(error: unknown): boolean {
  if (error instanceof StorageError) return false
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

/** Returns true if each queued mutation has been refused, or depends on one that has. */
function isQueueBlocked({ mutations, pushRunner }: Workspace): boolean {
  const { failures } = pushRunner.getState()
  if (failures.size === 0) return false
  const readyMutations = [...listReadyMutations(listInQueueOrder(mutations))]
  return readyMutations.every(({ id }) => isRefusal(failures.get(id)?.error))
}

function getItemState(
  workspace: Workspace,
  projectId: string,
  mutations: Mutation[],
  uploads: Upload[],
  isBlocked: boolean,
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

  if (isBlocked && mutations.length > 0) return { status: "blocked" }

  const { status, isCellular } = workspace.connection.getState()
  if (status !== "online") return { status: "waiting" }
  if (tasks.some(({ id, runner }) => runner.progress.has(id))) return { status: "sending" }
  if (errors.some((error) => error instanceof StorageError)) return { status: "waitingForStorage" }
  if (errors.length > 0) return { status: "retrying" }
  const { isVideoWifiOnly } = workspace.preferences.getState()
  const needsWifi = uploads.some((upload) => isWaitingForWifi(upload, isVideoWifiOnly, isCellular))
  return { status: needsWifi ? "waitingForWifi" : "waiting" }
}

function listUnsentMediaIds(mutations: Mutation[], uploads: Upload[]): string[] {
  return union(
    mutations.flatMap(listCreatedMediaIds),
    uploads.map(({ id }) => id),
  )
}

function getUploadProgress(
  { uploadRunner }: Workspace,
  mutations: Mutation[],
  uploads: Upload[],
): UploadProgress | null {
  const unsentCount = listUnsentMediaIds(mutations, uploads).length
  if (unsentCount === 0) return null
  const fileCount = uploads[0]?.mutationFileCount ?? unsentCount
  const uploadedCount = fileCount - unsentCount
  const runningProgress = sumBy(uploads, ({ id }) => uploadRunner.getState().progress.get(id) ?? 0)
  return { fileCount, uploadedCount, progress: (uploadedCount + runningProgress) / fileCount }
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
  const isBlocked = isQueueBlocked(workspace)

  return firstEntries.map(({ groupId, projectId, label, editedAt }) => {
    const mutations = mutationsByGroup[groupId] ?? []
    const uploads = uploadsByGroup[groupId] ?? []
    return {
      groupId,
      projectId,
      label,
      editedAt,
      state: getItemState(workspace, projectId, mutations, uploads, isBlocked),
      uploadProgress: hasMediaStore ? getUploadProgress(workspace, mutations, uploads) : null,
    }
  })
}

/** Removes what cannot be sent of one queue item. A file that can still be uploaded is kept. */
export async function discardQueueItem(
  workspace: Workspace,
  { groupId, projectId }: QueueItem,
): Promise<void> {
  const isBlocked = getBlockingReason(workspace, projectId) !== null
  const isRefused = (runner: TaskRunner, id: string): boolean =>
    isBlocked || isRefusal(runner.getState().failures.get(id)?.error)

  // The mutations after a refused one depend on it.
  const mutations = dropWhile(
    listInQueueOrder(workspace.mutations).filter((mutation) => mutation.groupId === groupId),
    ({ id }) => !isRefused(workspace.pushRunner, id),
  )
  const uploads = workspace.uploads
    .listItems()
    .filter((upload) => upload.groupId === groupId && isRefused(workspace.uploadRunner, upload.id))

  // Last first, because a removal starts the next mutation of the group.
  for (const { id } of [...mutations].reverse()) await workspace.mutations.removeItem(id)
  for (const { id } of uploads) await workspace.uploads.removeItem(id)
  const mediaIds = listUnsentMediaIds(mutations, uploads)
  await removeMediaFiles(workspace.files, projectId, (mediaId) => mediaIds.includes(mediaId))
}
