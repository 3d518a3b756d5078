import { assignParcels } from "./assign-parcels"
import { listMyWork } from "./list-my-work"
import { updateLease } from "./update-lease"

export function createLandFunctions(): object {
  return { assignParcels, listMyWork, updateLease }
}
