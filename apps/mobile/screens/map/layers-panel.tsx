import { uniq } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { getLayerOpacity, MAP_LAYERS, type MapSettings } from "@/components/map/map-layers"
import { hasLayerContent, type MapData } from "@/components/map/use-map-data"
import { Button } from "@/components/ui/button"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { LayerRow } from "./layer-row"
import { MapPanel, PanelScrollView } from "./map-panel"

const BASE_STYLE_OPTIONS = toPillOptions({ street: "Street", satellite: "Satellite" })

interface LayersPanelProps {
  data: MapData
  settings: MapSettings
  onChange: (settings: MapSettings) => void
  onClose: () => void
}

export function LayersPanel({ data, settings, onChange, onClose }: LayersPanelProps): ReactNode {
  const hasSatelliteStyle = Boolean(useServices().map.styleUrls.satellite)
  const layers = MAP_LAYERS.filter((layer) => hasLayerContent(data, layer.name))
  const sourceNames = uniq(data.constraints.vectorLayers.map((layer) => layer.source.name))

  return (
    <MapPanel
      title="Layers"
      trailing={
        <Button
          variant="ghost"
          size="small"
          label="Done"
          onPress={onClose}
          className="-my-2 -mr-3"
        />
      }
      onClose={onClose}
    >
      <PanelScrollView className="gap-0 px-0">
        {hasSatelliteStyle && (
          <View className="px-4 pb-2">
            <ChoicePills
              label="Base map"
              options={BASE_STYLE_OPTIONS}
              value={settings.baseStyle}
              onChange={(baseStyle) => onChange({ ...settings, baseStyle })}
            />
          </View>
        )}
        {layers.map((layer) => (
          <LayerRow
            key={layer.name}
            layer={layer}
            opacity={getLayerOpacity(settings, layer.name)}
            onOpacityChange={(opacity) =>
              onChange({
                ...settings,
                layerOpacities: { ...settings.layerOpacities, [layer.name]: opacity },
              })
            }
          />
        ))}
        {layers.length === 0 && (
          <Text variant="secondary" className="px-4">
            Sites, parcels, records and constraints are listed here once the project has them.
          </Text>
        )}
        {sourceNames.length > 0 && (
          <Text
            variant="caption"
            className="px-4 pt-2"
          >{`Constraints: ${sourceNames.join("; ")}`}</Text>
        )}
      </PanelScrollView>
    </MapPanel>
  )
}
