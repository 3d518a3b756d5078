import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { LayerDescription } from "@/components/map/map-layers"
import { Text } from "@/components/ui/text"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"

const OPACITY_STEP = 0.1

interface LayerRowProps {
  layer: LayerDescription
  opacity: number
  onOpacityChange: (opacity: number) => void
}

function Swatch({ color, isLinear }: { color: string; isLinear?: boolean }): ReactNode {
  return (
    <View
      className={isLinear ? "h-0.5 w-3" : "size-3 rounded-full"}
      style={{ backgroundColor: color }}
    />
  )
}

export function LayerRow({ layer, opacity, onOpacityChange }: LayerRowProps): ReactNode {
  const colors = useThemeColors()
  const isVisible = opacity > 0

  return (
    <View className="border-t border-border">
      <SwitchRow
        title={layer.label}
        leading={
          layer.colorName && <Swatch color={colors[layer.colorName]} isLinear={layer.isLinear} />
        }
        isChecked={isVisible}
        onChange={(isChecked) => onOpacityChange(isChecked ? 1 : 0)}
        className="min-h-12 py-2"
      />
      {isVisible && layer.legend && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 px-4 pb-2">
          {layer.legend.map(({ label, tone }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <Swatch color={getToneColor(colors, tone)} />
              <Text variant="caption">{label}</Text>
            </View>
          ))}
        </View>
      )}
      {isVisible && layer.hasOpacity && (
        <View className="-mt-2 flex-row items-center gap-3 px-4">
          <Text variant="caption">Opacity</Text>
          <Slider
            accessibilityLabel={`${layer.label} opacity`}
            aria-valuenow={opacity}
            value={opacity}
            minimumValue={OPACITY_STEP}
            maximumValue={1}
            step={OPACITY_STEP}
            onSlidingComplete={onOpacityChange}
            minimumTrackTintColor={colors.foreground}
            maximumTrackTintColor={colors.input}
            thumbTintColor={colors.foreground}
            style={{ flex: 1, height: 48 }}
          />
          <Text
            variant="caption"
            className="min-w-9 text-right tabular-nums"
          >{`${Math.round(opacity * 100)}%`}</Text>
        </View>
      )}
    </View>
  )
}
