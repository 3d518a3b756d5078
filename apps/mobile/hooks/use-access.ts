import { type Access, getAccess } from "@acrewatt/domain/accounts/access"
import type { Organization, PlanStatus } from "@acrewatt/domain/accounts/organization"
import type { Action } from "@acrewatt/domain/accounts/permissions"
import { getPlanStatus } from "@acrewatt/domain/accounts/plan"
import type { Actor } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useMemo } from "react"
import { useStore } from "zustand"
import { useDocument } from "./use-documents"
import { useNow } from "./use-now"
import { useWorkspace } from "./use-workspace"

/** Returns the signed-in member's id and role. */
export function useActor(): Actor {
  const { userId, connection } = useWorkspace()
  const role = useStore(connection, (state) => state.role)
  return useMemo(() => ({ id: userId, role }), [userId, role])
}

/** Returns undefined until the first pull after signing in. */
export function useOrganization(): Organization | undefined {
  return useDocument(ORG_SCOPE, "orgs", useWorkspace().orgId)
}

export function usePlanStatus(): PlanStatus | undefined {
  const organization = useOrganization()
  const nowMs = useNow()
  return organization && getPlanStatus(organization, nowMs)
}

/** Returns whether to offer `action`, and otherwise the reason to show. */
export function useAccess(action: Action): Access {
  const { role, isRemoved, status, connectionCount } = useStore(useWorkspace().connection)
  // An unknown `planStatus` counts as active, so field work is not blocked. The server enforces it.
  const planStatus = usePlanStatus() ?? "active"
  const isAuthUnreachable = status === "offline" && connectionCount === 0
  return getAccess(action, { role, isRemoved, planStatus, isAuthUnreachable })
}
