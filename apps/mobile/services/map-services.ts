import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import type { MapCamera } from "@acrewatt/domain/maps/viewport"
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-react-native"
import type { Feature, FeatureCollection } from "geojson"
import type { ComponentType, ReactElement, Ref } from "react"

/** Style URLs of the configured map provider. Without `street`, the bundled fallback is shown. */
export interface MapStyleUrls {
  street: string | undefined
  streetDark: string | undefined
  satellite: string | undefined
}

export type MapLayer =
  | Omit<FillLayerSpecification, "source">
  | Omit<LineLayerSpecification, "source">
  | Omit<CircleLayerSpecification, "source">

/** A GeoJSON source with its style-spec layers, bottom first. */
export interface MapOverlay {
  id: string
  data: FeatureCollection
  layers: MapLayer[]
}

/** A view centred on a position. Text is drawn this way, since symbol layers need a glyph server. */
export interface MapMarker {
  id: string
  point: GeoPoint
  /** The distance below `point`, in points. */
  offsetY: number
  content: ReactElement
  /** Without it, a press on the marker is reported as a press on the map. */
  onPress?: () => void
}

export interface MapPress {
  point: GeoPoint
  /** The overlay features under the press, in no defined order. */
  features: Feature[]
}

export interface MapRendererHandle {
  moveCamera: (camera: MapCamera, durationMs: number) => void
}

export interface MapRendererProps {
  ref: Ref<MapRendererHandle>
  /** Constant while mounted: after a style change, Android re-adds sources in arbitrary order. */
  mapStyle: string | StyleSpecification
  initialCamera: MapCamera
  /** Drawn in the order in which they were first rendered. */
  overlays: MapOverlay[]
  markers: MapMarker[]
  isInteractive: boolean
  attributionColor: string
  /** The distance of the attribution from the bottom edge, in points. */
  attributionInset: number
  onPress: (press: MapPress) => void
  onLongPress: ((point: GeoPoint) => void) | undefined
  /** Called on every frame of a camera movement. */
  onCameraMove: (camera: MapCamera) => void
  onCameraIdle: (camera: MapCamera) => void
  onStyleLoad: () => void
  onStyleError: () => void
}

export interface OfflineMapRequest {
  projectId: string
  styleUrls: string[]
  bounds: BoundingBox
  maxZoom: number
}

export interface OfflineMapStatus {
  /** From 0 to 1. It is 1 only when every resource is stored. */
  progress: number
  sizeBytes: number
}

/** Base map tiles stored on the device, by project. */
export interface OfflineMaps {
  /** Replaces the project's stored map. An earlier one is kept if this rejects or is aborted. */
  download: (
    request: OfflineMapRequest,
    onProgress: (status: OfflineMapStatus) => void,
    signal: AbortSignal,
  ) => Promise<void>
  /** Resolves with null if nothing is stored for `projectId`. */
  getStatus: (projectId: string) => Promise<OfflineMapStatus | null>
  remove: (projectId: string) => Promise<void>
}

export interface MapServices {
  MapRenderer: ComponentType<MapRendererProps>
  /** Null where the platform cannot store tiles. */
  offlineMaps: OfflineMaps | null
  styleUrls: MapStyleUrls
}
