import type { DocumentVersion } from "@acrewatt/domain/documents/document"
import type { ReactNode } from "react"
import { DocumentStatusChip } from "@/components/documents/document-status-chip"
import { SyncBadge } from "@/components/sync-badge"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useMemberName } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { formatBytes } from "@/lib/format-number"

interface VersionRowProps {
  version: DocumentVersion
  isSelected: boolean
  onSelect: () => void
}

export function VersionRow({ version, isSelected, onSelect }: VersionRowProps): ReactNode {
  const uploaderName = useMemberName(version.uploadedBy)
  return (
    <CheckRow
      role="radio"
      title={`Version ${version.version}`}
      subtitle={uploaderName}
      trailing={<DocumentStatusChip status={version.status} />}
      isChecked={isSelected}
      onChange={onSelect}
    >
      <Text variant="caption">{`${formatDate(version.uploadedAt)} · ${formatBytes(version.sizeBytes)}`}</Text>
      <SyncBadge
        projectId={version.projectId}
        collection="documentVersions"
        id={version.id}
        className="mt-1 self-start"
      />
    </CheckRow>
  )
}
