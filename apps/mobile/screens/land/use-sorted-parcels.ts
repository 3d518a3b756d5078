import type { GeoPoint } from "@acrewatt/domain/geometry"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { useIsFocused } from "@react-navigation/native"
import { useMemo, useState } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { useParcelCapacities } from "@/hooks/use-lease-capacity"
import { useLocation } from "@/hooks/use-location"
import type { LocationState } from "@/lib/location-tracker"
import { listParcelItems, type ParcelItem, type ParcelOrder } from "./parcel-order"

/** A shorter movement does not sort again, so that GPS noise does not reorder the rows. */
const MIN_MOVEMENT_M = 100

interface SortedParcels {
  items: ParcelItem[]
  isRanking: boolean
  /** Set while the order needs a position and has none. */
  locationStatus: LocationState["status"] | null
}

export function useSortedParcels(projectId: string, order: ParcelOrder): SortedParcels {
  const parcels = useDocuments(projectId, "parcels")
  const capacities = useParcelCapacities(projectId)
  const needsPosition = order === "distance"
  const { status, fix } = useLocation(useIsFocused() && needsPosition)
  const [lastPosition, setLastPosition] = useState<GeoPoint | null>(null)
  if (fix && (!lastPosition || getDistanceM(lastPosition, fix) >= MIN_MOVEMENT_M))
    setLastPosition(fix)

  const position = needsPosition ? lastPosition : null
  const items = useMemo(
    () => listParcelItems(parcels, order, capacities, position),
    [parcels, order, capacities, position],
  )
  return {
    items,
    isRanking: capacities === null,
    locationStatus: needsPosition && !position ? status : null,
  }
}
