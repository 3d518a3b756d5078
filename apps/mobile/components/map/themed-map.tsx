import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import type { BaseStyle } from "@acrewatt/domain/maps/map-view"
import {
  fitCamera,
  type MapCamera,
  type MapPadding,
  type MapSize,
  type MapViewport,
} from "@acrewatt/domain/maps/viewport"
import { noop } from "es-toolkit"
import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react"
import { type LayoutChangeEvent, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { createStore } from "zustand"
import { Chip } from "@/components/ui/chip"
import { useServices } from "@/hooks/use-services"
import { useThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay, MapPress, MapRendererHandle } from "@/services/map-services"
import { createGridOverlay } from "./overlays/grid-overlay"
import { ScaleBar } from "./scale-bar"
import { type MarkerContent, useMapMarkers } from "./use-map-markers"
import { useMapStyle } from "./use-map-style"

const DEFAULT_PADDING: MapPadding = { top: 24, bottom: 24, horizontal: 24 }
const MAX_INITIAL_ZOOM = 15
const MIN_POINT_ZOOM = 13
const MAX_FIT_ZOOM = 20
const MOVE_DURATION_MS = 300

export interface MapHandle {
  getViewport: () => MapViewport
  jumpTo: (camera: MapCamera) => void
  easeTo: (camera: MapCamera) => void
  /** Centres `point`, at a zoom of at least `MIN_POINT_ZOOM`. */
  goToPoint: (point: GeoPoint) => void
  /** `padding` defaults to that of the map. */
  fitBounds: (bounds: BoundingBox, padding?: MapPadding) => void
}

export interface ThemedMapProps extends MarkerContent {
  ref?: Ref<MapHandle>
  initialBounds: BoundingBox
  padding?: MapPadding
  /** Bottom first. Memoise each, and keep the list's order: empty an overlay instead of omitting it. */
  overlays: MapOverlay[]
  baseStyle?: BaseStyle
  isInteractive?: boolean
  /** The height of whatever covers the bottom of the map, in points. */
  bottomInset?: number
  onPress?: (press: MapPress) => void
  onLongPress?: (point: GeoPoint) => void
  /** Must be stable. Called with the initial camera, and then on every frame of a movement. */
  onCameraChange?: (camera: MapCamera) => void
}

function MeasuredMap({
  ref,
  size,
  initialBounds,
  padding = DEFAULT_PADDING,
  overlays,
  baseStyle = "street",
  isInteractive = true,
  bottomInset = 0,
  onPress = noop,
  onLongPress,
  onCameraChange = noop,
  ...markerContent
}: ThemedMapProps & { size: MapSize }): ReactNode {
  const { MapRenderer } = useServices().map
  const colors = useThemeColors()
  const style = useMapStyle(baseStyle)
  const easeDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS
  const rendererRef = useRef<MapRendererHandle>(null)
  const [idleCamera, setIdleCamera] = useState(() =>
    fitCamera(initialBounds, size, padding, MAX_INITIAL_ZOOM),
  )
  const [cameraStore] = useState(() => createStore(() => idleCamera))
  const viewport = useMemo(() => ({ ...idleCamera, ...size }), [idleCamera, size])
  const markers = useMapMarkers(markerContent, viewport)
  const gridOverlay = useMemo(
    () => style.isFallback && createGridOverlay(viewport, colors),
    [style.isFallback, viewport, colors],
  )

  function handleCameraMove(camera: MapCamera): void {
    // Until the style has loaded, Android reports its default camera.
    if (style.isLoaded) cameraStore.setState(camera)
  }

  function handleCameraIdle(camera: MapCamera): void {
    handleCameraMove(camera)
    setIdleCamera(cameraStore.getState())
  }

  function handleStyleLoad(): void {
    style.markLoaded()
    // Android ignores a camera movement that was requested earlier.
    rendererRef.current?.moveCamera(cameraStore.getState(), 0)
  }

  function jumpTo(camera: MapCamera): void {
    rendererRef.current?.moveCamera(camera, 0)
    cameraStore.setState(camera)
    setIdleCamera(camera)
  }

  function easeTo(camera: MapCamera): void {
    if (style.isLoaded) rendererRef.current?.moveCamera(camera, easeDurationMs)
    else jumpTo(camera)
  }

  useImperativeHandle(ref, () => ({
    getViewport: () => ({ ...cameraStore.getState(), ...size }),
    jumpTo,
    easeTo,
    goToPoint: ({ latitude, longitude }) =>
      jumpTo({
        center: { latitude, longitude },
        zoom: Math.max(cameraStore.getState().zoom, MIN_POINT_ZOOM),
      }),
    fitBounds: (bounds, fitPadding = padding) =>
      jumpTo(fitCamera(bounds, size, fitPadding, MAX_FIT_ZOOM)),
  }))

  useEffect(() => {
    onCameraChange(cameraStore.getState())
    return cameraStore.subscribe((camera) => onCameraChange(camera))
  }, [cameraStore, onCameraChange])

  return (
    <>
      <MapRenderer
        key={style.styleKey}
        ref={rendererRef}
        mapStyle={style.mapStyle}
        initialCamera={idleCamera}
        overlays={gridOverlay ? [gridOverlay, ...overlays] : overlays}
        markers={markers}
        isInteractive={isInteractive}
        attributionColor={colors.foreground}
        attributionInset={bottomInset}
        onPress={onPress}
        onLongPress={onLongPress}
        onCameraMove={handleCameraMove}
        onCameraIdle={handleCameraIdle}
        onStyleLoad={handleStyleLoad}
        onStyleError={style.markFailed}
      />
      {isInteractive && (
        <View
          className="pointer-events-none absolute left-3 flex-row items-end gap-2"
          style={{ bottom: bottomInset + 8 }}
        >
          {style.isFallback && (
            <Chip label="No base map" className="border border-border bg-card" />
          )}
          <ScaleBar cameraStore={cameraStore} />
        </View>
      )}
    </>
  )
}

/** A map that fills its parent, follows the theme, and works without tiles. */
export function ThemedMap(props: ThemedMapProps): ReactNode {
  const [size, setSize] = useState<MapSize>()

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout
    // A screen that another one covers can measure as empty.
    if (width > 0 && height > 0) setSize({ width, height })
  }

  return (
    <View testID="map-container" className="flex-1 bg-map-land" onLayout={handleLayout}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  )
}
