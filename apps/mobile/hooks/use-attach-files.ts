import type { Attachment, MediaKind } from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import { getErrorMessage } from "@/lib/error-message"
import type { PickedFile } from "@/services/file-picker"
import { createAttachment } from "@/sync/attachments"
import { useServices } from "./use-services"
import { useWorkspace } from "./use-workspace"

interface AttachResult {
  attachments: Attachment[]
  /** One message for each refused file. Show them all. */
  errorMessages: string[]
}

/** Returns a function that copies picked files into the project. A refused file does not stop the rest. */
export function useAttachFiles(
  project: Project,
): (pickedFiles: PickedFile[], kind: MediaKind) => Promise<AttachResult> {
  const { createId, encodePreview, extractVideoFrame } = useServices()
  const { files, clock } = useWorkspace()
  const context = {
    files,
    project,
    createId,
    encodePreview,
    extractVideoFrame,
    getTimeMs: clock.getTimeMs,
  }

  return async function attachFiles(pickedFiles, kind) {
    const result: AttachResult = { attachments: [], errorMessages: [] }
    // One at a time: a decoded 48-megapixel photo takes 190 MB.
    for (const file of pickedFiles) {
      try {
        result.attachments.push(await createAttachment(context, file, kind))
      } catch (error) {
        result.errorMessages.push(getErrorMessage(error))
      }
    }
    return result
  }
}
