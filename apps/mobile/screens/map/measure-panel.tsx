import type { ReactNode } from "react"
import { View } from "react-native"
import { SketchToolbar } from "@/components/map/sketch-toolbar"
import { FieldError } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { getAreaQuantity, getDistanceQuantity } from "@/lib/units"
import { MapPanel, PanelScrollView } from "./map-panel"
import type { MeasurementState } from "./use-measurement"

const KIND_OPTIONS = toPillOptions({ distance: "Distance", area: "Area" })

interface MeasurePanelProps {
  measurement: MeasurementState
  onAddCrosshairPoint: () => void
  onClose: () => void
}

export function MeasurePanel({
  measurement,
  onAddCrosshairPoint,
  onClose,
}: MeasurePanelProps): ReactNode {
  const unitSystem = useUnitSystem()
  const { kind, areaHa, lengthM, problem } = measurement
  const area = areaHa === null ? { value: "–" } : getAreaQuantity(areaHa, unitSystem)

  return (
    <MapPanel
      title="Measure"
      trailing={
        <ChoicePills
          label="What to measure"
          options={KIND_OPTIONS}
          value={kind}
          onChange={measurement.setKind}
        />
      }
      onClose={onClose}
    >
      <PanelScrollView className="pb-4">
        <View className="gap-1">
          <View className="flex-row">
            {kind === "area" && <Stat label="Enclosed area" {...area} className="flex-1" />}
            <Stat
              label={kind === "area" ? "Perimeter" : "Length"}
              {...getDistanceQuantity(lengthM, unitSystem)}
              className="flex-1"
            />
          </View>
          {problem ? (
            <FieldError message={problem.message} />
          ) : (
            <Text variant="secondary">Tap the map, or use the crosshair.</Text>
          )}
        </View>
        <SketchToolbar
          canUndo={measurement.pointCount > 0}
          onUndo={measurement.removeLastPoint}
          onAddPoint={onAddCrosshairPoint}
          finishButton={{ label: "Done", onPress: onClose }}
        />
      </PanelScrollView>
    </MapPanel>
  )
}
