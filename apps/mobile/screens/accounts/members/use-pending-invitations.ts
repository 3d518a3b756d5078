import type { Invitation } from "@acrewatt/domain/accounts/invitation"
import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { getCollectionPath, ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useIsFocused } from "@react-navigation/native"
import { useActor } from "@/hooks/use-access"
import { useMembers } from "@/hooks/use-documents"
import { useDownloadedValue } from "@/hooks/use-downloaded-value"
import { useWorkspace } from "@/hooks/use-workspace"

/** Includes expired ones, which can be sent again. Only the owner and admins see any. */
export function usePendingInvitations(): { invitations: Invitation[]; reload: () => void } {
  const { orgId, services } = useWorkspace()
  const canRead = hasPermission(useActor().role, "manageMembers")
  const isFocused = useIsFocused()
  const memberCount = useMembers().length
  const path = getCollectionPath(orgId, ORG_SCOPE, "invitations")

  const { value, reload } = useDownloadedValue({
    scopeId: ORG_SCOPE,
    key: canRead ? "invitations" : null,
    fetchValue: () => services.database.queryDocuments(path, [["status", "==", "pending"]]),
    revision: `${isFocused}/${memberCount}`,
  })
  return { invitations: (value ?? []) as Invitation[], reload }
}
