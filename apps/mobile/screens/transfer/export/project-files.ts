import type { FeatureProperties } from "@acrewatt/formats/features/feature-layer"
import { attemptAsync } from "es-toolkit"
import { getErrorMessage } from "@/lib/error-message"
import { getOriginalPath } from "@/stores/local-paths"
import { downloadOriginal } from "@/sync/original-files"
import {
  type ArchiveStep,
  combineSteps,
  createFileStep,
  createTableStep,
  getAttachmentPath,
} from "./archive-steps"
import { type ExportContext, formatInstant, getMemberName } from "./export-context"

/** Adds each original, and a table of all files. `onMissing` is called for each one left out. */
export function createMediaStep(context: ExportContext, onMissing: () => void): ArchiveStep {
  const { workspace, projectId } = context
  const rows: FeatureProperties[] = []
  const fileSteps = workspace.view
    .listDocuments(projectId, "media")
    .filter((media) => media.storageKey !== "")
    .map((media): ArchiveStep => async (zip, onProgress) => {
      const path = getAttachmentPath(media)
      const [error] = await attemptAsync(() => downloadOriginal(workspace, media))
      if (error) onMissing()
      else
        await createFileStep(
          path,
          workspace.files,
          getOriginalPath(projectId, media.storageKey),
        )(zip, onProgress)
      rows.push({
        "File name": media.fileName,
        "In this archive": error ? `No. ${getErrorMessage(error)}` : path,
        Caption: media.caption,
        "Added by": getMemberName(context, media.createdBy),
        "Taken at (UTC)": formatInstant(media.capturedAt),
        "Attached to": media.ownerType,
        "Attached to ID": media.ownerId,
      })
    })
  return combineSteps([
    ...fileSteps,
    (zip, onProgress) => createTableStep("", "Files", rows)(zip, onProgress),
  ])
}
