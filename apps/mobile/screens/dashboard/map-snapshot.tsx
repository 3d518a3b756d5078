import type { MapView } from "@acrewatt/domain/maps/map-view"
import type { Project } from "@acrewatt/domain/projects/project"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { noop, omit } from "es-toolkit"
import { type ReactNode, useMemo } from "react"
import { MapCard } from "@/components/map/map-card"
import { getDefaultMapSettings } from "@/components/map/map-layers"
import { useMapData } from "@/components/map/use-map-data"
import { useProjectLabels, useProjectPins } from "@/components/map/use-project-markers"
import { useProjectOverlays } from "@/components/map/use-project-overlays"

interface MapSnapshotProps {
  project: Project
  view: MapView | null
  onPress: () => void
}

/** Shows the project's current data with the extent and layers of `view`. */
export function MapSnapshot({ project, view, onPress }: MapSnapshotProps): ReactNode {
  const data = useMapData(project.id)
  const settings = useMemo(
    () => view ?? getDefaultMapSettings(project.phase),
    [view, project.phase],
  )
  const overlays = useProjectOverlays(project.boundary, data, settings)
  const pins = useProjectPins(data, settings)
  // The card is too small for the labels of healthy assets.
  const assets = useMemo(() => data.assets.filter(({ health }) => health !== "ok"), [data.assets])
  const pressableLabels = useProjectLabels({ ...data, assets }, settings, noop)
  const labels = useMemo(
    () => pressableLabels.map((label) => omit(label, ["onPress"])),
    [pressableLabels],
  )

  return (
    <MapCard
      label={`Open ${view?.name ?? project.name} on the map`}
      bounds={view?.bounds ?? getBoundingBox(project.boundary)}
      baseStyle={settings.baseStyle}
      overlays={overlays}
      pins={pins}
      labels={labels}
      onPress={onPress}
      className="h-64"
    />
  )
}
