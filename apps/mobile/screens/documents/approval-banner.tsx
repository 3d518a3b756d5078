import type { DocumentVersion } from "@acrewatt/domain/documents/document"
import BadgeCheck from "lucide-react-native/icons/badge-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { useMemberName } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"

interface ApprovalBannerProps {
  shownVersion: DocumentVersion
  approvedVersion: DocumentVersion | undefined
  onSelectVersion: (versionId: string) => void
}

/** States whether `shownVersion` is the approved version. */
export function ApprovalBanner({
  shownVersion,
  approvedVersion,
  onSelectVersion,
}: ApprovalBannerProps): ReactNode {
  const approverName = useMemberName(approvedVersion?.approvedBy ?? "")
  const { id, version, statusChangedAt } = shownVersion

  if (!approvedVersion)
    return <Banner message={`This is version ${version}. No version is approved.`} />
  if (approvedVersion.id === id) {
    const message = `Version ${version} is approved\n${approverName} · ${formatDate(statusChangedAt)}`
    return <Banner tone="success" icon={BadgeCheck} message={message} />
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={`This is version ${version}. The approved one is version ${approvedVersion.version}.`}
      onPress={() => onSelectVersion(approvedVersion.id)}
    />
  )
}
