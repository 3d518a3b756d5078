import type { BoundingBox } from "@acrewatt/domain/geometry"
import { fitCamera, type MapPadding, toViewPixel } from "@acrewatt/domain/maps/viewport"
import { getBoundingBox, getBoundingBoxCenter } from "@acrewatt/geo/bounding-box"
import { type RefObject, useEffect, useEffectEvent, useMemo } from "react"
import { createSelectionOverlay } from "@/components/map/overlays/selection-overlay"
import type { MapHandle } from "@/components/map/themed-map"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"
import { getItemGeometry, type MapItem } from "./map-selection"

/** Moves the map only if the middle of `bounds` is off screen, or under the header or the panel. */
function revealBounds(map: MapHandle, bounds: BoundingBox, padding: MapPadding): void {
  const viewport = map.getViewport()
  const { x, y } = toViewPixel(getBoundingBoxCenter(bounds), viewport)
  const isVisible =
    x > 0 && x < viewport.width && y > padding.top && y < viewport.height - padding.bottom
  if (!isVisible) map.easeTo(fitCamera(bounds, viewport, padding, viewport.zoom))
}

/** Returns the overlay that marks `item`, and brings a newly selected item into view. */
export function useSelectionOverlay(
  item: MapItem | null,
  mapRef: RefObject<MapHandle | null>,
  padding: MapPadding,
): MapOverlay {
  const colors = useThemeColors()
  const document = item?.document
  const geometry = useMemo(() => (document ? getItemGeometry(document) : null), [document])

  const revealSelection = useEffectEvent(() => {
    if (mapRef.current && geometry) revealBounds(mapRef.current, getBoundingBox(geometry), padding)
  })
  useEffect(() => revealSelection(), [document?.id, padding.bottom])

  // The mark covers an asset's dot, so it takes over the colour of its health.
  const centerColor =
    item?.kind === "asset"
      ? getToneColor(colors, ASSET_HEALTH_TONES[item.document.health])
      : undefined
  return useMemo(
    () => createSelectionOverlay(geometry, colors, centerColor),
    [geometry, colors, centerColor],
  )
}
