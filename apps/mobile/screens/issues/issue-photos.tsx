import type { Issue } from "@acrewatt/domain/issues/issue"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import type { Project } from "@acrewatt/domain/projects/project"
import { sortBy } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { AddMediaSheet } from "@/components/media/add-media-sheet"
import { AddMediaTile } from "@/components/media/add-media-tile"
import { MediaGrid } from "@/components/media/media-grid"
import { UploadPanel } from "@/components/media/upload-status"
import { FieldError } from "@/components/ui/form-field"
import { Section } from "@/components/ui/section"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import type { PickedFile } from "@/services/file-picker"

/** The photos of the issue report, followed by those that were added to the issue later. */
export function IssuePhotos({ project, issue }: { project: Project; issue: Issue }): ReactNode {
  const { id, projectId, recordId } = issue
  const { writer, clock, userId } = useWorkspace()
  const canAddPhotos = useAccess("addMedia").isAllowed
  const attachFiles = useAttachFiles(project)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [errorMessages, setErrorMessages] = useState<string[]>([])
  const allMediaItems = useDocuments(projectId, "media")
  const mediaItems = useMemo(
    () =>
      sortBy(
        allMediaItems.filter(({ ownerId }) => ownerId === id || ownerId === recordId),
        ["createdAt", "capturedAt"],
      ),
    [allMediaItems, id, recordId],
  )

  const addPhotos = useAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const result = await attachFiles(await pickFiles(), "photo")
    setErrorMessages(result.errorMessages)
    const writes = result.attachments.map((attachment) =>
      buildMediaCreate(attachment, {
        projectId,
        ownerType: "issue",
        ownerId: id,
        createdBy: userId,
        createdAt: clock.getTimeMs(),
      }),
    )
    if (writes.length > 0)
      await writer.saveWrites({ projectId, label: `Photos of “${issue.title}”`, writes })
  })

  if (mediaItems.length === 0 && !canAddPhotos) return null
  return (
    <Section title="Photos">
      <MediaGrid mediaItems={mediaItems}>
        {canAddPhotos && (
          <AddMediaTile
            accessibilityLabel="Add photos"
            isLoading={addPhotos.isPending}
            onPress={() => setIsSheetOpen(true)}
            className="size-28"
          />
        )}
      </MediaGrid>
      {errorMessages.length > 0 && <FieldError message={errorMessages.join("\n")} />}
      {mediaItems.some((media) => media.uploadState !== "done") && (
        <UploadPanel mediaItems={mediaItems} />
      )}
      <AddMediaSheet
        type="photo"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelectSource={addPhotos.run}
      />
    </Section>
  )
}
