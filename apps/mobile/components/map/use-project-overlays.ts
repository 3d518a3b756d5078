import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { type Constraints, getVectorLayers } from "@acrewatt/domain/screening/constraints"
import { useMemo } from "react"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { getAssessmentTone } from "@/lib/score-tone"
import type { MapOverlay } from "@/services/map-services"
import { getLayerOpacity, type MapSettings } from "./map-layers"
import { createAssetOverlay } from "./overlays/asset-overlay"
import { createBoundaryOverlay } from "./overlays/boundary-overlay"
import { createConstraintOverlay } from "./overlays/constraint-overlay"
import { applyOpacity } from "./overlays/overlay-opacity"
import { createParcelOverlay } from "./overlays/parcel-overlay"
import { createSiteOverlay } from "./overlays/site-overlay"
import type { MapData } from "./use-map-data"

function useFadedOverlay(overlay: MapOverlay, opacity: number): MapOverlay {
  return useMemo(() => applyOpacity(overlay, opacity), [overlay, opacity])
}

function useConstraintOverlay(
  kind: ConstraintKind,
  constraints: Constraints,
  settings: MapSettings,
): MapOverlay {
  const colors = useThemeColors()
  const overlay = useMemo(() => {
    const features = getVectorLayers(constraints, kind).flatMap((layer) => layer.features)
    return createConstraintOverlay(kind, features, colors)
  }, [kind, constraints, colors])
  return useFadedOverlay(overlay, getLayerOpacity(settings, kind))
}

/** Returns the project's overlays, bottom first. A change to one collection rebuilds only its own. */
export function useProjectOverlays(
  boundary: AreaGeometry,
  { sites, parcels, assets, constraints }: MapData,
  settings: MapSettings,
): MapOverlay[] {
  const colors = useThemeColors()
  const siteOverlay = useMemo(
    () =>
      createSiteOverlay(
        sites.map((site) => ({
          ...site,
          tone: site.assessment && getAssessmentTone(site.assessment),
        })),
        colors,
      ),
    [sites, colors],
  )
  const parcelOverlay = useMemo(() => createParcelOverlay(parcels, colors), [parcels, colors])
  const boundaryOverlay = useMemo(() => createBoundaryOverlay(boundary, colors), [boundary, colors])
  const assetOverlay = useMemo(() => createAssetOverlay(assets, colors), [assets, colors])

  return [
    useConstraintOverlay("protectedAreas", constraints, settings),
    useConstraintOverlay("dwellings", constraints, settings),
    useConstraintOverlay("roads", constraints, settings),
    useConstraintOverlay("powerLines", constraints, settings),
    useConstraintOverlay("exclusions", constraints, settings),
    useFadedOverlay(parcelOverlay, getLayerOpacity(settings, "parcels")),
    useFadedOverlay(siteOverlay, getLayerOpacity(settings, "sites")),
    boundaryOverlay,
    useFadedOverlay(assetOverlay, getLayerOpacity(settings, "assets")),
  ]
}
