import type { Access } from "@acrewatt/domain/accounts/access"
import { assignParcels } from "@acrewatt/domain/land/assign-parcels"
import type { LeaseFields, Parcel } from "@acrewatt/domain/land/parcel"
import {
  canUpdateLease,
  LEASE_ACCESS_MESSAGE,
  updateLease,
} from "@acrewatt/domain/land/update-lease"
import { splitIntoCalls } from "@acrewatt/domain/sync/split-into-calls"
import { isEqual, pickBy } from "es-toolkit"
import { useAccess, useActor } from "@/hooks/use-access"
import { useWorkspace } from "@/hooks/use-workspace"
import { saveEach } from "@/lib/save-each"

export function useLeaseAccess(parcel: Parcel): Access {
  const access = useAccess("updateLeases")
  const isResponsible = canUpdateLease(useActor(), parcel)
  return !access.isAllowed || isResponsible
    ? access
    : { isAllowed: false, cause: "role", reason: LEASE_ACCESS_MESSAGE }
}

/** Each parcel is its own call, so that a conflict or refusal on one does not affect the others. */
export function useSaveLeases(): (
  parcels: Parcel[],
  fields: Partial<LeaseFields>,
) => Promise<void> {
  const { writer } = useWorkspace()
  return (parcels, fields) =>
    saveEach(parcels, async (parcel) => {
      // An unchanged field is not sent, since it would replace a colleague's edit.
      const changes = pickBy(fields, (value, name) => !isEqual(value, parcel[name]))
      if (Object.keys(changes).length === 0) return
      const update = { parcelId: parcel.id, recordId: null, changes }
      await writer.saveTransition(updateLease, parcel.projectId, update)
    })
}

export function useSaveAssignment(
  projectId: string,
): (parcelIds: string[], assigneeId: string | null) => Promise<void> {
  const { view, writer } = useWorkspace()
  return async function saveAssignment(allParcelIds, assigneeId) {
    const parcels = allParcelIds.flatMap((id) => view.getDocument(projectId, "parcels", id) ?? [])
    for (const parcelIds of splitIntoCalls(parcels)) {
      await writer.saveTransition(assignParcels, projectId, { parcelIds, assigneeId })
    }
  }
}
