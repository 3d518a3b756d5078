import type { Access } from "@acrewatt/domain/accounts/access"
import type { Action } from "@acrewatt/domain/accounts/permissions"
import { useAccess, useActor } from "@/hooks/use-access"
import { useMemberName } from "@/hooks/use-documents"

/** Like `useAccess`, for a document that only its creator may edit. */
export function useCreatorAccess(action: Action, createdBy: string | undefined): Access {
  const access = useAccess(action)
  const actorId = useActor().id
  const creatorId = createdBy ?? actorId
  const creatorName = useMemberName(creatorId)
  if (!access.isAllowed || creatorId === actorId) return access
  return {
    isAllowed: false,
    cause: "role",
    reason: `${creatorName} added this, and only they can edit or delete it.`,
  }
}
