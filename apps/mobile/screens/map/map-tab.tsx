import type { GeoPoint } from "@acrewatt/domain/geometry"
import { fitCamera, getVisibleBounds } from "@acrewatt/domain/maps/viewport"
import { getBoundingBox, getPositionsBoundingBox } from "@acrewatt/geo/bounding-box"
import { toPosition } from "@acrewatt/geo/positions"
import { useRoute } from "@react-navigation/native"
import Layers from "lucide-react-native/icons/layers"
import { type ReactNode, useCallback, useMemo, useRef, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Crosshair } from "@/components/map/crosshair"
import { MAP_HEADER_HEIGHT, MapHeader } from "@/components/map/map-header"
import { getDefaultMapSettings } from "@/components/map/map-layers"
import { createOwnPositionOverlay } from "@/components/map/overlays/own-position-overlay"
import { PassThroughView } from "@/components/map/pass-through-view"
import type { MapPin } from "@/components/map/pin-clusters"
import { type MapHandle, ThemedMap } from "@/components/map/themed-map"
import { useMapData } from "@/components/map/use-map-data"
import { useProjectLabels, useProjectPins } from "@/components/map/use-project-markers"
import { useProjectOverlays } from "@/components/map/use-project-overlays"
import type { ProjectTabProps } from "@/components/project-tab-header"
import { IconButton } from "@/components/ui/icon-button"
import { BackButton } from "@/components/ui/screen-header"
import { useSavedViews, type ViewContent } from "@/hooks/use-saved-views"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { playSelectionHaptic } from "@/lib/haptics"
import type { LocationFix } from "@/services/location"
import type { MapPress } from "@/services/map-services"
import { AddSheet } from "./add-sheet"
import { ItemPreview } from "./item-preview"
import { LayersPanel } from "./layers-panel"
import { MapControls } from "./map-controls"
import { findItem, findPressedKey, type MapItemKey } from "./map-selection"
import { MapStatus } from "./map-status"
import { MeasurePanel } from "./measure-panel"
import { PinListPanel } from "./pin-list-panel"
import { useMapMode } from "./use-map-mode"
import { useMeasurement } from "./use-measurement"
import { useSelectionOverlay } from "./use-selection-overlay"
import { ViewsPanel } from "./views-panel"

const MIN_BOTTOM_PADDING = 140
const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 }
/** Pins that need this zoom to fill the view are listed, since they would not separate. */
const MAX_CLUSTER_ZOOM = 19
/** From this window width, the scale bar, attribution and controls fit beside a panel. */
const WIDE_MIN_WIDTH = 1120

export function MapTab({ project }: ProjectTabProps): ReactNode {
  const mapRef = useRef<MapHandle>(null)
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const data = useMapData(project.id)
  const [mode, setMode] = useMapMode()
  const { viewId }: { viewId?: string } = useRoute().params ?? {}
  const initialView = useSavedViews(project.id).views.find(({ id }) => id === viewId)
  const [settings, setSettings] = useState(initialView ?? getDefaultMapSettings(project.phase))
  const [addTarget, setAddTarget] = useState<{ point: GeoPoint | null }>()
  const [ownPosition, setOwnPosition] = useState<LocationFix | null>(null)
  const [panelHeight, setPanelHeight] = useState(0)

  const isMeasuring = mode.name === "measure"
  const cornerInset = useWindowDimensions().width < WIDE_MIN_WIDTH ? panelHeight : 0
  // These panels are tall, so the map slides up to keep its middle in view.
  const mapShift = ["layers", "views", "measure"].includes(mode.name) ? cornerInset / 2 : 0
  const item = mode.name === "preview" ? findItem(data, mode.key) : null
  const projectBounds = getBoundingBox(project.boundary)
  const padding = {
    top: insets.top + MAP_HEADER_HEIGHT + 24,
    bottom: Math.max(panelHeight + 24, MIN_BOTTOM_PADDING),
    horizontal: 32,
  }
  const selectItem = useCallback((key: MapItemKey) => setMode({ name: "preview", key }), [setMode])
  const closePanel = (): void => setMode({ name: "browse" })

  const measurement = useMeasurement(isMeasuring)
  const projectOverlays = useProjectOverlays(project.boundary, data, settings)
  const selectionOverlay = useSelectionOverlay(item, mapRef, padding)
  const ownPositionOverlay = useMemo(
    () => createOwnPositionOverlay(ownPosition, colors),
    [ownPosition, colors],
  )
  const pins = useProjectPins(data, settings)
  const labels = useProjectLabels(data, settings, selectItem)

  function handlePress(press: MapPress): void {
    if (isMeasuring) return measurement.addPoint(press.point)
    const key = findPressedKey(data, press)
    if (key) selectItem(key)
    else closePanel()
  }

  function handleLongPress(point: GeoPoint): void {
    playSelectionHaptic()
    setAddTarget({ point })
  }

  function handlePinsPress(pressedPins: MapPin[]): void {
    const [firstPin] = pressedPins
    if (!firstPin || !mapRef.current) return
    if (pressedPins.length === 1) return selectItem(firstPin)
    const bounds = getPositionsBoundingBox(pressedPins.map((pin) => toPosition(pin.point)))
    const camera = fitCamera(bounds, mapRef.current.getViewport(), padding, MAX_CLUSTER_ZOOM)
    if (camera.zoom < MAX_CLUSTER_ZOOM) mapRef.current.easeTo(camera)
    else setMode({ name: "pinList", pins: pressedPins })
  }

  function getCurrentView(): ViewContent {
    const viewport = mapRef.current?.getViewport()
    const { baseStyle, layerOpacities } = settings
    return {
      baseStyle,
      layerOpacities,
      bounds: viewport ? getVisibleBounds(viewport, 0) : projectBounds,
    }
  }

  function openView({ bounds, baseStyle, layerOpacities }: ViewContent): void {
    setSettings({ baseStyle, layerOpacities })
    mapRef.current?.fitBounds(bounds, NO_PADDING)
    closePanel()
  }

  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-1" style={{ top: -mapShift }}>
        <ThemedMap
          ref={mapRef}
          initialBounds={initialView?.bounds ?? projectBounds}
          padding={padding}
          baseStyle={settings.baseStyle}
          overlays={[...projectOverlays, selectionOverlay, measurement.overlay, ownPositionOverlay]}
          bottomInset={cornerInset - mapShift}
          onPress={handlePress}
          // Markers would intercept the taps that add points to a measurement.
          {...(!isMeasuring && {
            pins,
            labels,
            onPinsPress: handlePinsPress,
            onLongPress: handleLongPress,
          })}
        />
        {isMeasuring && <Crosshair />}
      </View>
      <MapControls
        project={project}
        mapRef={mapRef}
        hasPanel={panelHeight > 0}
        bottomInset={cornerInset}
        onOwnPositionChange={setOwnPosition}
        onOpenPanel={(name) => setMode({ name })}
        onAdd={() => setAddTarget({ point: null })}
      />
      <MapHeader
        title={project.name}
        leading={<BackButton variant="floating" />}
        trailing={
          <IconButton
            variant="floating"
            icon={Layers}
            label="Layers"
            onPress={() => setMode({ name: "layers" })}
          />
        }
      >
        <MapStatus projectId={project.id} />
      </MapHeader>
      <PassThroughView
        className="absolute inset-x-0 bottom-0"
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {item && <ItemPreview item={item} onClose={closePanel} />}
        {mode.name === "pinList" && (
          <PinListPanel project={project} pins={mode.pins} onClose={closePanel} />
        )}
        {mode.name === "layers" && (
          <LayersPanel
            data={data}
            settings={settings}
            onChange={setSettings}
            onClose={closePanel}
          />
        )}
        {mode.name === "views" && (
          <ViewsPanel
            projectId={project.id}
            getCurrentView={getCurrentView}
            onOpenView={openView}
            onClose={closePanel}
          />
        )}
        {isMeasuring && (
          <MeasurePanel
            measurement={measurement}
            onAddCrosshairPoint={() =>
              mapRef.current && measurement.addPoint(mapRef.current.getViewport().center)
            }
            onClose={closePanel}
          />
        )}
      </PassThroughView>
      {addTarget && (
        <AddSheet
          project={project}
          point={addTarget.point}
          onClose={() => setAddTarget(undefined)}
        />
      )}
    </View>
  )
}
