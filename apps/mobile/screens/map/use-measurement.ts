import type { GeoPoint } from "@acrewatt/domain/geometry"
import { useMemo, useState } from "react"
import { createSketchOverlay } from "@/components/map/overlays/sketch-overlay"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { playSelectionHaptic } from "@/lib/haptics"
import type { MapOverlay } from "@/services/map-services"
import { type Measurement, type MeasurementKind, measurePoints } from "./measurement"

export interface MeasurementState extends Measurement {
  kind: MeasurementKind
  pointCount: number
  overlay: MapOverlay
  setKind: (kind: MeasurementKind) => void
  addPoint: (point: GeoPoint) => void
  removeLastPoint: () => void
}

/** The points are discarded when `isActive` becomes false. */
export function useMeasurement(isActive: boolean): MeasurementState {
  const colors = useThemeColors()
  const [kind, setKind] = useState<MeasurementKind>("distance")
  const [points, setPoints] = useState<GeoPoint[]>([])
  if (!isActive && points.length > 0) setPoints([])
  const measurement = useMemo(() => measurePoints(kind, points), [kind, points])
  const { polygon, problem } = measurement
  const overlay = useMemo(
    () =>
      createSketchOverlay(
        {
          lines: [points],
          area: polygon,
          isInvalid: problem !== null,
          highlight: problem?.position,
        },
        colors,
      ),
    [points, polygon, problem, colors],
  )

  return {
    ...measurement,
    kind,
    pointCount: points.length,
    overlay,
    setKind,
    addPoint(point) {
      playSelectionHaptic()
      setPoints((previousPoints) => [...previousPoints, point])
    },
    removeLastPoint: () => setPoints((previousPoints) => previousPoints.slice(0, -1)),
  }
}
