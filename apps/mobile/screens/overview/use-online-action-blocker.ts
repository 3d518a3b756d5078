import type { Action } from "@acrewatt/domain/accounts/permissions"
import { useAccess } from "@/hooks/use-access"
import { useIsOffline } from "@/hooks/use-workspace"

/** Returns why `action`, which is never queued, cannot be done now, or null. */
export function useOnlineActionBlocker(action: Action): string | null {
  const access = useAccess(action)
  const isOffline = useIsOffline()
  if (!access.isAllowed) return access.reason
  return isOffline ? "This needs a connection." : null
}
