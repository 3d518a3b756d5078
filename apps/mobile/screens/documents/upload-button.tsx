import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import type { DocumentDetails, ProjectDocument } from "@acrewatt/domain/documents/document"
import type { Discipline } from "@acrewatt/domain/forms/template"
import { isSameName } from "@acrewatt/domain/lifecycle/typed-name"
import type { Attachment } from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import Upload from "lucide-react-native/icons/upload"
import { type ReactNode, useState } from "react"
import { FloatingButton } from "@/components/ui/floating-button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import type { DiscardPrompt } from "@/lib/confirmation"
import { suggestTitle } from "@/lib/document-entries"
import { formatBytes, formatCount } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { showErrorToast } from "@/lib/toast"
import type { PickedFile } from "@/services/file-picker"
import { queueDocumentUpload, removeUnqueuedFiles } from "@/sync/document-uploads"
import { DetailsForm } from "./details-form"
import { FileSourceSheet } from "./file-source-sheet"

interface UploadButtonProps {
  project: Project
  defaultDiscipline: Discipline | null
  onQueued: (discipline: Discipline) => void
}

function getDiscardPrompt(attachments: Attachment[]): DiscardPrompt {
  const hasPhoto = attachments.some(
    (file) => getDisplayType({ ...file, viewerUrl: null }) === "image",
  )
  const photoWarning = hasPhoto ? " A photo taken here is not saved anywhere else." : ""
  return {
    title: "Discard this upload?",
    message: `${formatCount(attachments.length, "file")} will not be added.${photoWarning}`,
  }
}

/** Picks files and asks for the title and discipline of each in turn. */
export function UploadButton({
  project,
  defaultDiscipline,
  onQueued,
}: UploadButtonProps): ReactNode {
  const workspace = useWorkspace()
  const documents = useDocuments(project.id, "documents")
  const attachFiles = useAttachFiles(project)
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const [attachments, setAttachments] = useState<Attachment[]>([])
  const [attachment, ...laterAttachments] = attachments

  const pick = useAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const result = await attachFiles(await pickFiles(), "document")
    if (result.errorMessages.length > 0) showErrorToast(result.errorMessages.join("\n"))
    setAttachments(result.attachments)
  })
  useDiscardPrompt(pick.isPending)

  const cancel = useAction(async () => {
    setAttachments([])
    await removeUnqueuedFiles(workspace, project.id, attachments)
  })

  function findDocument({
    title = "",
    discipline,
  }: Partial<DocumentDetails>): ProjectDocument | undefined {
    return documents.find(
      (document) => document.discipline === discipline && isSameName(title, document.title),
    )
  }

  async function queueUpload(file: Attachment, details: DocumentDetails): Promise<void> {
    await queueDocumentUpload(
      workspace,
      findDocument(details) ?? { ...details, projectId: project.id },
      file,
    )
    playSuccessHaptic()
    onQueued(details.discipline)
    setAttachments(laterAttachments)
  }

  return (
    <>
      <FloatingButton
        label="Upload"
        icon={Upload}
        isLoading={pick.isPending}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      <FileSourceSheet
        title="Upload a document"
        allowsMultiple
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelectSource={pick.run}
      />
      {attachment && (
        <Sheet
          isOpen
          title="New document"
          discardPrompt={getDiscardPrompt(attachments)}
          onClose={() => cancel.run()}
        >
          <Text
            variant="secondary"
            numberOfLines={2}
          >{`${attachment.fileName} · ${formatBytes(attachment.sizeBytes)}`}</Text>
          <DetailsForm
            key={attachment.id}
            defaultValues={{
              title: suggestTitle(attachment.fileName),
              discipline: defaultDiscipline ?? undefined,
            }}
            submitLabel={laterAttachments.length > 0 ? "Add and go to next file" : "Add document"}
            onSubmit={(details) => queueUpload(attachment, details)}
            getNotice={(details) =>
              findDocument(details) &&
              "This folder has a document with this title. The file will be its next version."
            }
          />
        </Sheet>
      )}
    </>
  )
}
