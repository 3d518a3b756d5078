import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import { getNaturalSortKey } from "@acrewatt/domain/natural-sort-key"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import type { ParcelCapacity } from "@acrewatt/geo/lease/lease-capacity"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { getInteriorPoint, isPointInArea } from "@acrewatt/geo/point-in-area"
import { round } from "es-toolkit"
import { getParcelSearchText } from "@/lib/search-texts"

export const PARCEL_ORDER_LABELS = {
  addedMw: "Most MW added",
  distance: "Nearest first",
  followUp: "Follow-up date",
  number: "Parcel number",
}

export type ParcelOrder = keyof typeof PARCEL_ORDER_LABELS

export interface ParcelItem {
  parcel: Parcel
  searchText: string
  /** Undefined until the ranking is computed. */
  capacity: ParcelCapacity | undefined
  /** To the middle of the parcel, or 0 inside it. Undefined without a position. */
  distanceM: number | undefined
}

function getParcelDistanceM({ geometry }: Parcel, position: GeoPoint): number {
  return isPointInArea(position, geometry) ? 0 : getDistanceM(position, getInteriorPoint(geometry))
}

/** Returns the primary and the secondary sort key. Both ascend. */
function getSortKeys(
  { parcel, capacity, distanceM }: ParcelItem,
  order: ParcelOrder,
): [number, number] {
  switch (order) {
    case "addedMw":
      return parcel.leaseStatus === "signed"
        ? [Infinity, 0]
        : [-(capacity?.addedMw ?? 0), -round(capacity?.buildableHa ?? 0, 1)]
    case "distance":
      return [distanceM ?? Infinity, 0]
    case "followUp":
      return [parcel.followUpDate ? Date.parse(parcel.followUpDate) : Infinity, 0]
    case "number":
      return [0, 0]
  }
}

/** Sorts `parcels` by `order`, and ties by parcel number, with 9 before 10. */
export function listParcelItems(
  parcels: readonly Parcel[],
  order: ParcelOrder,
  capacities: ReadonlyMap<string, ParcelCapacity> | null,
  position: GeoPoint | null,
): ParcelItem[] {
  const items = parcels.map((parcel) => ({
    parcel,
    searchText: getParcelSearchText(parcel),
    capacity: capacities?.get(parcel.id),
    distanceM: position ? getParcelDistanceM(parcel, position) : undefined,
  }))
  return sortByKeys(items, (item) => [
    ...getSortKeys(item, order),
    getNaturalSortKey(item.parcel.parcelNumber),
  ])
}
