import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { createOutlineSnapper } from "@acrewatt/geo/outline/outline-snapping"
import { type ReactNode, useMemo } from "react"
import { OutlineEditor } from "@/components/map/outline-editor"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { createParcelOverlay } from "@/components/map/overlays/parcel-overlay"
import { useThemeColors } from "@/hooks/use-theme-colors"

interface ParcelOutlineEditorProps {
  geometry: AreaGeometry | null
  boundary: AreaGeometry
  otherParcels: Parcel[]
  onFinish: (geometry: AreaGeometry) => void
  onCancel: () => void
}

/** A parcel may reach beyond `boundary`, as real ones do. */
export function ParcelOutlineEditor({
  geometry,
  boundary,
  otherParcels,
  ...handlers
}: ParcelOutlineEditorProps): ReactNode {
  const colors = useThemeColors()
  const overlays = useMemo(
    () => [createParcelOverlay(otherParcels, colors), createBoundaryOverlay(boundary, colors)],
    [otherParcels, boundary, colors],
  )
  const snapPoint = useMemo(
    () => createOutlineSnapper(otherParcels.map((parcel) => parcel.geometry)),
    [otherParcels],
  )
  return (
    <OutlineEditor
      title="Parcel outline"
      initialGeometry={geometry}
      initialBounds={getBoundingBox(geometry ?? boundary)}
      overlays={overlays}
      snapPoint={snapPoint}
      {...handlers}
    />
  )
}
