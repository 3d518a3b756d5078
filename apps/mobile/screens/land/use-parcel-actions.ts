import type { Access } from "@acrewatt/domain/accounts/access"
import { assignParcels } from "@acrewatt/domain/land/assign-parcels"
import type { LeaseFields, Parcel } from "@acrewatt/domain/land/parcel"
import {
  canUpdateLease,
  LEASE_ACCESS_MESSAGE,
  updateLease,
} from "@acrewatt/domain/land/update-lease"
import { splitIntoCalls } from "@acrewatt/domain/sync/split-into-calls"
import { isEmptyObject, isEqual, pickBy } from "es-toolkit"
import { useAccess, useActor } from "@/hooks/use-access"
import { useWorkspace } from "@/hooks/use-workspace"

export function useLeaseAccess(parcel: Parcel): Access {
  const access = useAccess("updateLeases")
  const isResponsible = canUpdateLease(useActor(), parcel)
  return !access.isAllowed || isResponsible
    ? access
    : { isAllowed: false, cause: "role", reason: LEASE_ACCESS_MESSAGE }
}

/** Each parcel is its own call, so that a conflict or refusal on one does not affect the others. */
export function useSaveLeases(
  projectId: string,
): (parcels: Parcel[], fields: Partial<LeaseFields>) => Promise<void> {
  const { writer } = useWorkspace()
  return function saveLeases(parcels, fields) {
    const updates = parcels.flatMap((parcel) => {
      // An unchanged field is not sent, since it would replace a colleague's edit.
      const changes = pickBy(fields, (value, name) => !isEqual(value, parcel[name]))
      return isEmptyObject(changes) ? [] : { parcelId: parcel.id, recordId: null, changes }
    })
    return writer.saveTransitions(updateLease, projectId, updates)
  }
}

export function useSaveAssignment(
  projectId: string,
): (parcelIds: string[], assigneeId: string | null) => Promise<void> {
  const { view, writer } = useWorkspace()
  return function saveAssignment(allParcelIds, assigneeId) {
    const parcels = allParcelIds.flatMap((id) => view.getDocument(projectId, "parcels", id) ?? [])
    const inputs = splitIntoCalls(parcels).map((parcelIds) => ({ parcelIds, assigneeId }))
    return writer.saveTransitions(assignParcels, projectId, inputs)
  }
}
