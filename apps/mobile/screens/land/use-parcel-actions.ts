import type { Access } from "@acrewatt/domain/accounts/access"
import { assignParcels, MAX_PARCELS_PER_ASSIGNMENT } from "@acrewatt/domain/land/assign-parcels"
import type { LeaseFields, Parcel } from "@acrewatt/domain/land/parcel"
import {
  canUpdateLease,
  LEASE_ACCESS_MESSAGE,
  updateLease,
} from "@acrewatt/domain/land/update-lease"
import { chunk } from "es-toolkit"
import { useAccess, useActor } from "@/hooks/use-access"
import { useWorkspace } from "@/hooks/use-workspace"

export function useLeaseAccess(parcel: Parcel): Access {
  const access = useAccess("updateLeases")
  const isResponsible = canUpdateLease(useActor(), parcel)
  return !access.isAllowed || isResponsible
    ? access
    : { isAllowed: false, cause: "role", reason: LEASE_ACCESS_MESSAGE }
}

export function useSaveLease({
  id,
  projectId,
}: Parcel): (changes: Partial<LeaseFields>) => Promise<void> {
  const { writer } = useWorkspace()
  return (changes) =>
    writer.saveTransition(updateLease, projectId, { parcelId: id, recordId: null, changes })
}

export function useSaveAssignment(
  projectId: string,
): (parcelIds: string[], assigneeId: string | null) => Promise<void> {
  const { writer } = useWorkspace()
  return async function saveAssignment(allParcelIds, assigneeId) {
    for (const parcelIds of chunk(allParcelIds, MAX_PARCELS_PER_ASSIGNMENT)) {
      await writer.saveTransition(assignParcels, projectId, { parcelIds, assigneeId })
    }
  }
}
