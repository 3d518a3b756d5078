import type { DocumentStatus, DocumentVersion } from "@acrewatt/domain/documents/document"
import { listAllowedStatuses } from "@acrewatt/domain/documents/document-versions"
import { setDocumentVersionStatus } from "@acrewatt/domain/documents/version-transitions"
import Archive from "lucide-react-native/icons/archive"
import BadgeCheck from "lucide-react-native/icons/badge-check"
import Eye from "lucide-react-native/icons/eye"
import Undo2 from "lucide-react-native/icons/undo-2"
import { type ReactNode, useState } from "react"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { useAccess, useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"

const STATUS_ACTIONS = [
  {
    status: "approved",
    label: "Approve",
    description: "The team opens it by default",
    icon: BadgeCheck,
  },
  {
    status: "in_review",
    label: "Send for review",
    description: "It is ready for a decision",
    icon: Eye,
  },
  { status: "draft", label: "Return to draft", description: "It needs more work", icon: Undo2 },
  {
    status: "superseded",
    label: "Mark as superseded",
    description: "Keep it only for the record",
    icon: Archive,
  },
] as const

interface StatusButtonProps {
  version: DocumentVersion
  approvedVersion: DocumentVersion | undefined
}

export function StatusButton({ version, approvedVersion }: StatusButtonProps): ReactNode {
  const { writer } = useWorkspace()
  const allowedStatuses = listAllowedStatuses(useActor(), version)
  const canApprove = useAccess("approveDocuments").isAllowed
  const [isOpen, setIsOpen] = useState(false)

  const change = useAction(async (status: DocumentStatus) => {
    const input = { documentId: version.documentId, versionId: version.id, status }
    await writer.saveTransition(setDocumentVersionStatus, version.projectId, input)
    playSuccessHaptic()
  })

  function getNote(): string | undefined {
    if (!canApprove)
      return "You can send your own uploads for review. Only the owner and admins can approve or supersede a version."
    if (!approvedVersion || approvedVersion.id === version.id) return undefined
    return `Approving this version supersedes version ${approvedVersion.version}.`
  }

  const actions = STATUS_ACTIONS.filter(
    ({ status }) => status !== version.status && allowedStatuses.includes(status),
  )
  return (
    <>
      <Button
        label="Change status"
        variant={canApprove ? "primary" : "secondary"}
        onPress={() => setIsOpen(true)}
        className="flex-1 px-2"
      />
      <ActionSheet
        title={`Version ${version.version}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        note={getNote()}
        actions={actions.map(({ status, ...action }) => ({
          ...action,
          onPress: () => change.run(status),
        }))}
      />
    </>
  )
}
