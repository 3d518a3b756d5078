import { getVisibleBounds, type MapViewport } from "@acrewatt/domain/maps/viewport"
import { useMemo } from "react"
import type { MapMarker } from "@/services/map-services"
import { LabelMarker } from "./label-marker"
import { layOutLabels, type MapLabel } from "./map-labels"
import { indexPins, type MapPin } from "./pin-clusters"
import { PinMarker } from "./pin-marker"

export interface MarkerContent {
  /** Memoise this. Where labels overlap, the earlier one is shown. */
  labels?: readonly MapLabel[]
  /** Memoise this. Overlapping pins are clustered. */
  pins?: readonly MapPin[]
  onPinsPress?: (pins: MapPin[]) => void
}

/** Pins this far outside the view, in points, are already there when a pan reveals them. */
const PIN_MARGIN = 120

export function useMapMarkers(
  { labels, pins, onPinsPress }: MarkerContent,
  viewport: MapViewport,
): MapMarker[] {
  const zoomLevel = Math.max(Math.floor(viewport.zoom), 0)
  const queryClusters = useMemo(() => indexPins(pins ?? [], zoomLevel), [pins, zoomLevel])
  const clusters = useMemo(
    () => queryClusters(getVisibleBounds(viewport, PIN_MARGIN)),
    [queryClusters, viewport],
  )
  const visibleLabels = useMemo(
    () =>
      layOutLabels(
        labels ?? [],
        clusters.map(({ point, offsetY }) => ({ ...point, offsetY })),
        viewport,
      ),
    [labels, clusters, viewport],
  )

  return [
    ...clusters.map(({ id, point, offsetY = 0, recordCount, issueCount, listPins }) => ({
      id,
      point,
      offsetY,
      content: <PinMarker recordCount={recordCount} issueCount={issueCount} />,
      onPress: () => onPinsPress?.(listPins()),
    })),
    ...visibleLabels.map((label) => ({
      id: `label-${label.id}`,
      point: label.point,
      offsetY: label.offsetY,
      content: <LabelMarker label={label} />,
      onPress: label.onPress,
    })),
  ]
}
