import type { Parcel } from "@acrewatt/domain/land/parcel"
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBox,
} from "@acrewatt/geo/bounding-box"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useMemo } from "react"
import { MapCard } from "@/components/map/map-card"
import { createParcelOverlay } from "@/components/map/overlays/parcel-overlay"
import { createSelectionOverlay } from "@/components/map/overlays/selection-overlay"
import { useDocuments } from "@/hooks/use-documents"
import { useThemeColors } from "@/hooks/use-theme-colors"

const MARGIN_M = 200
const NEIGHBOR_DISTANCE_M = 3000

export function ParcelMapCard({
  parcel: { id, projectId, geometry },
}: {
  parcel: Parcel
}): ReactNode {
  const navigation = useNavigation()
  const colors = useThemeColors()
  const parcels = useDocuments(projectId, "parcels")
  const overlays = useMemo(() => {
    const neighborBox = expandBoundingBox(getBoundingBox(geometry), NEIGHBOR_DISTANCE_M)
    const neighbors = parcels.filter((other) =>
      doBoundingBoxesIntersect(neighborBox, getBoundingBox(other.geometry)),
    )
    return [createParcelOverlay(neighbors, colors), createSelectionOverlay(geometry, colors)]
  }, [parcels, geometry, colors])

  return (
    <MapCard
      label="Show on the map"
      bounds={expandBoundingBox(getBoundingBox(geometry), MARGIN_M)}
      overlays={overlays}
      onPress={() =>
        navigation.navigate("ProjectHome", {
          projectId,
          screen: "Map",
          params: { kind: "parcel", id },
        })
      }
      className="h-44"
    />
  )
}
