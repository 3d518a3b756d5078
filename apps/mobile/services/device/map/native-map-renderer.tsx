import type { MapCamera } from "@acrewatt/domain/maps/viewport"
import { toGeoPoint, toPosition } from "@acrewatt/geo/positions"
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  type MapRef,
  Marker,
  type PressEvent,
  type ViewState,
} from "@maplibre/maplibre-react-native"
import { memo, type ReactElement, useImperativeHandle, useRef, useState } from "react"
import type { MapOverlay, MapRendererProps } from "@/services/map-services"

const ATTRIBUTION_MARGIN = 8

function toMapCamera({ center, zoom }: ViewState): MapCamera {
  return { center: toGeoPoint(center), zoom }
}

/** Memoised, because GeoJSONSource serialises its data on every render. */
const OverlaySource = memo(function OverlaySource({ overlay }: { overlay: MapOverlay }) {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  )
})

export function NativeMapRenderer({ ref, ...props }: MapRendererProps): ReactElement {
  const mapRef = useRef<MapRef>(null)
  const cameraRef = useRef<CameraRef>(null)
  // Given an object, the library would serialise it again on every render.
  const [mapStyle] = useState(() =>
    typeof props.mapStyle === "string" ? props.mapStyle : JSON.stringify(props.mapStyle),
  )
  const [initialViewState] = useState({
    center: toPosition(props.initialCamera.center),
    zoom: props.initialCamera.zoom,
  })
  // iOS selects a pressed marker, and reports the later removal of a selected marker as a press on
  // the map. A deselection through the `selected` prop is not reported.
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null)

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, duration) =>
      cameraRef.current?.easeTo({ center: toPosition(center), zoom, duration }),
  }))

  async function handlePress({ lngLat, point }: PressEvent): Promise<void> {
    const layers = props.overlays.flatMap((overlay) => overlay.layers.map((layer) => layer.id))
    const features = await mapRef.current?.queryRenderedFeatures(point, { layers })
    props.onPress({ point: toGeoPoint(lngLat), features: features ?? [] })
  }

  return (
    <NativeMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      dragPan={props.isInteractive}
      touchZoom={props.isInteractive}
      doubleTapZoom={props.isInteractive}
      doubleTapHoldZoom={props.isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution
      attributionPosition={{
        bottom: props.attributionInset + ATTRIBUTION_MARGIN,
        right: ATTRIBUTION_MARGIN,
      }}
      tintColor={props.attributionColor}
      onPress={(event) => void handlePress(event.nativeEvent)}
      onLongPress={(event) => props.onLongPress?.(toGeoPoint(event.nativeEvent.lngLat))}
      onRegionWillChange={() => setSelectedMarkerId(null)}
      onRegionIsChanging={(event) => props.onCameraMove(toMapCamera(event.nativeEvent))}
      onRegionDidChange={(event) => props.onCameraIdle(toMapCamera(event.nativeEvent))}
      onDidFinishLoadingStyle={props.onStyleLoad}
      onDidFailLoadingMap={props.onStyleError}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      {props.overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} />
      ))}
      {props.markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={toPosition(marker.point)}
          offset={[0, marker.offsetY]}
          selected={marker.id === selectedMarkerId}
          onPress={(event) => {
            event.stopPropagation()
            setSelectedMarkerId(marker.id)
            // The library reports no map press under a marker. On iOS `nativeEvent` has its anchor.
            if (marker.onPress) marker.onPress()
            else void handlePress(event.nativeEvent)
          }}
        >
          {marker.content}
        </Marker>
      ))}
    </NativeMap>
  )
}
