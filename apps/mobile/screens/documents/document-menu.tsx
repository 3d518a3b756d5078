import type { DocumentDetails, ProjectDocument } from "@acrewatt/domain/documents/document"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { MenuButton } from "@/components/ui/action-sheet"
import { Sheet } from "@/components/ui/sheet"
import { useAccess } from "@/hooks/use-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { useWorkspace } from "@/hooks/use-workspace"
import { DetailsForm } from "./details-form"

/** The actions of the document's creator. */
export function DocumentMenu({ document }: { document: ProjectDocument }): ReactNode {
  const { id, projectId, title, discipline } = document
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const [isEditing, setIsEditing] = useState(false)
  // firestore.rules repeats this condition.
  const canDelete =
    useAccess("approveDocuments").isAllowed ||
    (document.currentVersion <= 1 && document.status === "draft")

  async function saveDetails(details: DocumentDetails): Promise<void> {
    await writer.saveWrites({
      projectId,
      label: details.title,
      writes: [buildUpdate("documents", id, details)],
    })
    setIsEditing(false)
  }

  const deleteDocument = useDeleteDocument({
    projectId,
    collection: "documents",
    id,
    label: `Deleted ${title}`,
    title: `Delete ${title}?`,
    message: "The document and all its versions will be removed for the whole team.",
    onDeleted: () => navigation.goBack(),
  })

  return (
    <>
      <MenuButton
        title={title}
        note={canDelete ? undefined : "You can delete a document only while it is a first draft."}
        actions={[
          { label: "Rename or move", icon: Pencil, onPress: () => setIsEditing(true) },
          canDelete && {
            label: "Delete document",
            icon: Trash,
            isDestructive: true,
            onPress: deleteDocument,
          },
        ]}
      />
      <Sheet title="Rename or move" isOpen={isEditing} onClose={() => setIsEditing(false)}>
        <DetailsForm
          defaultValues={{ title, discipline }}
          submitLabel="Save"
          onSubmit={saveDetails}
        />
      </Sheet>
    </>
  )
}
