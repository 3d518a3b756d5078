import { randomUUID } from "node:crypto"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { getOriginalPath, getPreviewPath } from "@/stores/local-paths"
import type { Workspace } from "@/sync/workspace"
import { buildSurveyRecord } from "../../../dev/seed/survey-record"

/** Queues a site survey of the workspace's user, with `photoCount` photos and their previews. */
export async function queueRecord(
  workspace: Workspace,
  projectId: string,
  photoCount = 0,
  mediaFields = {},
) {
  const { files, orgId, userId, writer } = workspace
  const recordId = randomUUID()
  const mediaIds = range(photoCount).map(() => randomUUID())
  const writes = [buildCreate("records", recordId, buildSurveyRecord(projectId, userId))]

  for (const mediaId of mediaIds) {
    const storageKey = `${orgId}/${projectId}/${mediaId}.jpg`
    await files.writeFile(getOriginalPath(projectId, storageKey), "original")
    await files.writeFile(getPreviewPath(projectId, mediaId), "preview")
    writes.push(
      buildCreate("media", mediaId, {
        projectId,
        createdBy: userId,
        createdAt: 1,
        ownerType: "record",
        ownerId: recordId,
        kind: "photo",
        storageKey,
        viewerUrl: null,
        sizeBytes: "original".length,
        fileName: "photo.jpg",
        mimeType: "image/jpeg",
        caption: "",
        capturedAt: 1,
        location: null,
        hasPreview: true,
        uploadState: "pending",
        ...mediaFields,
      }),
    )
  }

  await writer.saveWrites({ mutationId: recordId, projectId, label: "Site survey", writes })
  return { recordId, mediaIds }
}
