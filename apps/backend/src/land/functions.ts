import { assignParcels } from "./assign-parcels"
import { updateLease } from "./update-lease"

export function createLandFunctions(): object {
  return { assignParcels, updateLease }
}
