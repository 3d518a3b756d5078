// Replaces @maplibre/maplibre-react-native. Tests operate the last mounted map through `nativeMap`.
import type { GeoPoint } from "@acrewatt/domain/geometry"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { isSamePoint, toGeoPoint, toPosition } from "@acrewatt/geo/positions"
import type {
  CameraProps,
  GeoJSONSourceProps,
  LngLat,
  MarkerProps,
} from "@maplibre/maplibre-react-native"
import { act, fireEvent, screen } from "@testing-library/react-native"
import type { Feature, FeatureCollection } from "geojson"
import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react"
import { Pressable, View } from "react-native"

export { OfflineManager } from "./maplibre-offline"

interface ViewState {
  center: LngLat
  zoom: number
}

interface NativeMapProps {
  ref: Ref<unknown>
  mapStyle: string | object
  children: ReactNode
  onRegionIsChanging: (event: { nativeEvent: ViewState }) => void
  onRegionDidChange: (event: { nativeEvent: ViewState }) => void
  onDidFinishLoadingStyle: () => void
  onDidFailLoadingMap: () => void
}

interface MapState {
  viewState: ViewState
  sources: Record<string, FeatureCollection>
  moveCamera: (viewState: ViewState) => void
}

/** A style URL that is neither cached nor reachable. */
export const UNREACHABLE_STYLE_URL = "https://maps.acrewatt.test/unreachable.json"

const MapContext = createContext<MapState | null>(null)

function isFeatureAtPoint({ geometry }: Feature, point: GeoPoint) {
  if (geometry.type === "Point") return isSamePoint(toGeoPoint(geometry.coordinates), point)
  if (geometry.type === "Polygon" || geometry.type === "MultiPolygon") {
    return isPointInArea(point, geometry)
  }
  return false
}

function NativeMap({ ref, ...props }: NativeMapProps) {
  const [sources] = useState<MapState["sources"]>({})
  const [viewState] = useState<ViewState>({ center: [0, 0], zoom: 0 })
  const mapState: MapState = {
    sources,
    viewState,
    moveCamera(nextViewState) {
      Object.assign(viewState, nextViewState)
      props.onRegionIsChanging({ nativeEvent: nextViewState })
      props.onRegionDidChange({ nativeEvent: nextViewState })
    },
  }
  const loadStyle = useEffectEvent(() =>
    props.mapStyle === UNREACHABLE_STYLE_URL
      ? props.onDidFailLoadingMap()
      : props.onDidFinishLoadingStyle(),
  )

  useEffect(() => loadStyle(), [])

  // The mock's pixel coordinates are longitude and latitude.
  useImperativeHandle(ref, () => ({
    queryRenderedFeatures: async (pixel: LngLat) =>
      Object.values(sources)
        .flatMap((source) => source.features)
        .filter((feature) => isFeatureAtPoint(feature, toGeoPoint(pixel))),
  }))

  return (
    <MapContext value={mapState}>
      <View testID="native-map" {...props} {...{ mapState }} />
    </MapContext>
  )
}

export { NativeMap as Map }

export function Camera({
  ref,
  initialViewState,
}: Omit<CameraProps, "ref"> & { ref: Ref<unknown> }) {
  const { viewState, moveCamera } = use(MapContext)!
  useEffect(() => void Object.assign(viewState, initialViewState), [viewState, initialViewState])
  useImperativeHandle(ref, () => ({ easeTo: moveCamera }))
  return null
}

export function GeoJSONSource({ id = "", data }: GeoJSONSourceProps) {
  const { sources } = use(MapContext)!
  useEffect(() => {
    Reflect.set(sources, id, data)
    return () => void Reflect.deleteProperty(sources, id)
  }, [sources, id, data])
  return null
}

export function Layer() {
  return null
}

export function Marker({
  onPress,
  children,
}: Pick<MarkerProps, "children"> & { onPress: (event: object) => void }) {
  return (
    <Pressable accessible={false} onPress={() => onPress({ stopPropagation() {} })}>
      {children}
    </Pressable>
  )
}

function getMap() {
  const { props } = screen.getAllByTestId("native-map").at(-1)!
  return { props, state: props.mapState as MapState }
}

/** The app mounts the native map once its container is measured, which Jest does not do itself. */
async function waitUntilMounted() {
  const container = (await screen.findAllByTestId("map-container")).at(-1)!
  fireEvent(container, "layout", { nativeEvent: { layout: { width: 390, height: 640 } } })
}

async function emitPress(handlerName: "onPress" | "onLongPress", point: GeoPoint) {
  await waitUntilMounted()
  const nativeEvent = { lngLat: toPosition(point), point: toPosition(point) }
  await act(async () => getMap().props[handlerName]({ nativeEvent }))
}

export const nativeMap = {
  waitUntilMounted,
  press: (point: GeoPoint) => emitPress("onPress", point),
  longPress: (point: GeoPoint) => emitPress("onLongPress", point),
  /** Pans the map until `center` is under the crosshair. */
  async moveTo(center: GeoPoint, zoom = 15) {
    await waitUntilMounted()
    await act(async () => getMap().state.moveCamera({ center: toPosition(center), zoom }))
  },
  getCamera() {
    const { center, zoom } = getMap().state.viewState
    return { center: toGeoPoint(center), zoom }
  },
  getFeatures: (sourceId: string) => getMap().state.sources[sourceId]?.features,
  getStyle: () => getMap().props.mapStyle,
}
