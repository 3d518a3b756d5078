import type { ProjectDocument } from "@acrewatt/domain/documents/document"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatBytes } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import type { PickedFile } from "@/services/file-picker"
import { queueDocumentUpload, removeUnqueuedFiles } from "@/sync/document-uploads"
import { FileSourceSheet } from "./file-source-sheet"

interface NewVersionButtonProps {
  project: Project
  document: ProjectDocument
  onQueued: (versionId: string) => void
}

export function NewVersionButton({
  project,
  document,
  onQueued,
}: NewVersionButtonProps): ReactNode {
  const workspace = useWorkspace()
  const attachFiles = useAttachFiles(project)
  const canApprove = useAccess("approveDocuments").isAllowed
  const [isOpen, setIsOpen] = useState(false)

  const upload = useAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const pickedFiles = await pickFiles()
    if (pickedFiles.length > 1)
      throw new UserFacingError("A version has one file. Choose a single photo.")
    const {
      attachments: [attachment],
      errorMessages: [errorMessage],
    } = await attachFiles(pickedFiles, "document")
    if (errorMessage) throw new UserFacingError(errorMessage)
    if (!attachment) return

    const isConfirmed = await requestConfirmation({
      title: "Add a new version?",
      message: `${attachment.fileName} (${formatBytes(attachment.sizeBytes)}) will be added to ${document.title} as a draft. A version cannot be removed.`,
      confirmLabel: "Add version",
    })
    if (!isConfirmed) return removeUnqueuedFiles(workspace, project.id, [attachment])
    await queueDocumentUpload(workspace, document, attachment)
    playSuccessHaptic()
    onQueued(attachment.id)
  })

  return (
    <>
      <Button
        label="New version"
        variant={canApprove ? "secondary" : "primary"}
        isLoading={upload.isPending}
        onPress={() => setIsOpen(true)}
        className="flex-1 px-2"
      />
      <FileSourceSheet
        title="Upload a new version"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelectSource={upload.run}
      />
    </>
  )
}
