import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import { useNavigation } from "@react-navigation/native"
import FileImage from "lucide-react-native/icons/file-image"
import FileText from "lucide-react-native/icons/file-text"
import type { ReactNode } from "react"
import { View } from "react-native"
import { UploadChip } from "@/components/media/upload-status"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useDocument } from "@/hooks/use-documents"
import type { DocumentEntry } from "@/lib/document-entries"
import { formatDate } from "@/lib/format-date"
import { DocumentStatusChip } from "./document-status-chip"

export function DocumentRow({ entry }: { entry: DocumentEntry }): ReactNode {
  const { document, latestVersion, approvedVersion, changedAt } = entry
  const { id, projectId } = document
  const navigation = useNavigation()
  const media = useDocument(projectId, "media", latestVersion?.mediaId)
  const isImage = media !== undefined && getDisplayType(media) === "image"
  const versionLabel = latestVersion ? `Version ${latestVersion.version}` : "No file yet"

  return (
    <ListRow
      title={document.title}
      subtitle={`${DISCIPLINE_LABELS[document.discipline]} · ${versionLabel} · ${formatDate(changedAt)}`}
      leading={<IconTile icon={isImage ? FileImage : FileText} />}
      onPress={() => navigation.navigate("Document", { projectId, documentId: id })}
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <DocumentStatusChip status={document.status} />
        {approvedVersion && approvedVersion !== latestVersion && (
          <Chip label={`Version ${approvedVersion.version} approved`} tone="success" />
        )}
        <SyncBadge projectId={projectId} collection="documents" id={id} />
        {media && <UploadChip mediaItems={[media]} />}
      </View>
    </ListRow>
  )
}
