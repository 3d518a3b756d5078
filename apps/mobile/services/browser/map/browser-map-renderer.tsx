import "maplibre-gl/dist/maplibre-gl.css"
import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { MapCamera } from "@acrewatt/domain/maps/viewport"
import { toGeoPoint, toPosition } from "@acrewatt/geo/positions"
import {
  AttributionControl,
  Layer,
  type LayerProps,
  Map as BrowserMap,
  type MapLayerMouseEvent,
  type MapProps,
  type MapRef,
  type MapStyleDataEvent,
  Marker,
  Source,
  type ViewState,
} from "@vis.gl/react-maplibre"
import maplibre, { type LngLat, type Marker as MarkerInstance } from "maplibre-gl"
import { memo, type ReactElement, useImperativeHandle, useRef, useState } from "react"
import type { MapOverlay, MapRendererProps } from "@/services/map-services"
import { useLongPress } from "./use-long-press"

function toMapCamera({ latitude, longitude, zoom }: ViewState): MapCamera {
  return { center: toWrappedPoint(new maplibre.LngLat(longitude, latitude)), zoom }
}

/** maplibre-gl repeats the world, and reports longitudes beyond ±180 on the copies. */
function toWrappedPoint(lngLat: LngLat): GeoPoint {
  return toGeoPoint(lngLat.wrap().toArray())
}

/** Unless these are set, maplibre-gl makes the marker a button named "Map marker". */
function removeMarkerRole(marker: MarkerInstance | null): void {
  marker?.getElement().setAttribute("role", "none")
  marker?.getElement().setAttribute("aria-label", "")
}

// The two map libraries declare the style specification in different package versions, hence the
// type assertions on layers and the style.
const OverlaySource = memo(function OverlaySource({ overlay }: { overlay: MapOverlay }) {
  return (
    <Source id={overlay.id} type="geojson" data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </Source>
  )
})

export function BrowserMapRenderer({ ref, ...props }: MapRendererProps): ReactElement {
  const mapRef = useRef<MapRef>(null)
  const isStyleLoadedRef = useRef(false)
  const [isIdle, setIsIdle] = useState(false)
  const longPress = useLongPress(props.onLongPress)

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, duration) =>
      mapRef.current?.easeTo({ center: toPosition(center), zoom, duration }),
  }))

  function handleClick({ target: map, point, lngLat }: MapLayerMouseEvent): void {
    if (longPress.hasFired()) return
    const features = map
      .queryRenderedFeatures(point)
      .filter((feature) => props.overlays.some((overlay) => overlay.id === feature.source))
    props.onPress({ point: toWrappedPoint(lngLat), features })
  }

  function handleStyleData({ target: map }: MapStyleDataEvent): void {
    if (isStyleLoadedRef.current) return
    isStyleLoadedRef.current = true
    map.touchZoomRotate.disableRotation()
    map.keyboard.disableRotation()
    props.onStyleLoad()
  }

  function handleError(): void {
    // Later errors are tiles that cannot be fetched, which is normal without a connection.
    if (!isStyleLoadedRef.current) props.onStyleError()
  }

  return (
    <div
      data-map-loading={!isIdle}
      style={{ position: "absolute", inset: 0, isolation: "isolate" }}
    >
      <BrowserMap
        ref={mapRef}
        mapLib={maplibre}
        mapStyle={props.mapStyle as MapProps["mapStyle"]}
        initialViewState={{ ...props.initialCamera.center, zoom: props.initialCamera.zoom }}
        interactive={props.isInteractive}
        dragRotate={false}
        maxPitch={0}
        attributionControl={false}
        onClick={handleClick}
        onMouseDown={(event) => longPress.start(toWrappedPoint(event.lngLat))}
        onTouchStart={(event) =>
          event.points.length === 1
            ? longPress.start(toWrappedPoint(event.lngLat))
            : longPress.cancel()
        }
        onMouseUp={longPress.cancel}
        onTouchEnd={(event) => {
          longPress.cancel()
          // The click that follows would land on the sheet that the long press has opened.
          if (longPress.hasFired()) event.originalEvent.preventDefault()
        }}
        onTouchCancel={longPress.cancel}
        onMoveStart={() => {
          longPress.cancel()
          setIsIdle(false)
        }}
        onMove={(event) => props.onCameraMove(toMapCamera(event.viewState))}
        onMoveEnd={(event) => props.onCameraIdle(toMapCamera(event.viewState))}
        onStyleData={handleStyleData}
        onIdle={() => setIsIdle(true)}
        onError={handleError}
      >
        <AttributionControl
          compact={false}
          style={{
            marginBottom: props.attributionInset + 2,
            marginRight: 8,
            background: "var(--color-card)",
            borderRadius: "6px",
            color: props.attributionColor,
            fontFamily: "var(--font-normal)",
            fontSize: 10,
          }}
        />
        {props.overlays.map((overlay) => (
          <OverlaySource key={overlay.id} overlay={overlay} />
        ))}
        {props.markers.map((marker) => (
          <Marker
            key={marker.id}
            ref={removeMarkerRole}
            longitude={marker.point.longitude}
            latitude={marker.point.latitude}
            offset={[0, marker.offsetY]}
            onClick={(event) => {
              if (!marker.onPress) return
              event.originalEvent.stopPropagation()
              marker.onPress()
            }}
          >
            {marker.content}
          </Marker>
        ))}
      </BrowserMap>
    </div>
  )
}
