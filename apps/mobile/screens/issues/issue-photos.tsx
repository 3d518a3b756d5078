import type { Issue } from "@acrewatt/domain/issues/issue"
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
import { useDocuments } from "@/hooks/use-documents"
import { useAddIssuePhotos } from "./use-add-issue-photos"

/** The photos of the issue report, followed by those that were added to the issue later. */
export function IssuePhotos({ project, issue }: { project: Project; issue: Issue }): ReactNode {
  const { id, projectId, recordId } = issue
  const canAddPhotos = useAccess("addMedia").isAllowed
  const addPhotos = useAddIssuePhotos(project, issue)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const allMediaItems = useDocuments(projectId, "media")
  const mediaItems = useMemo(
    () =>
      sortBy(
        allMediaItems.filter(({ ownerId }) => ownerId === id || ownerId === recordId),
        ["createdAt", "capturedAt"],
      ),
    [allMediaItems, id, recordId],
  )

  if (mediaItems.length === 0 && !canAddPhotos) return null
  return (
    <Section title="Photos">
      <MediaGrid mediaItems={mediaItems}>
        {canAddPhotos && (
          <AddMediaTile
            accessibilityLabel="Add photos"
            isLoading={addPhotos.isPending}
            onPress={() => setIsSheetOpen(true)}
            className="aspect-square w-full"
          />
        )}
      </MediaGrid>
      {addPhotos.errorMessages.length > 0 && (
        <FieldError message={addPhotos.errorMessages.join("\n")} />
      )}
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
