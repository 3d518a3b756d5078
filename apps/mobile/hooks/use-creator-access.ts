import type { Access } from "@acrewatt/domain/accounts/access"
import type { Action } from "@acrewatt/domain/accounts/permissions"
import { useAccess, useActor } from "./use-access"
import { useMemberName } from "./use-documents"

/** Returns whether the user may edit a document directly. `createdBy` is undefined for a new one. */
export function useCreatorAccess(action: Action, createdBy: string | undefined): Access {
  const access = useAccess(action)
  const actor = useActor()
  const creatorId = createdBy ?? actor.id
  const reason = `Only ${useMemberName(creatorId)}, who added this, can edit or delete it.`
  if (!access.isAllowed && access.cause === "plan") return access
  return creatorId === actor.id ? access : { isAllowed: false, cause: "role", reason }
}
