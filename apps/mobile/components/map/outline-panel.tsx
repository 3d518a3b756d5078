import { sumBy } from "es-toolkit"
import Trash2 from "lucide-react-native/icons/trash-2"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button, type ButtonProps } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { getAreaQuantity } from "@/lib/units"
import { SketchToolbar } from "./sketch-toolbar"
import type { OutlineDraftState } from "./use-outline-draft"

interface OutlinePanelProps {
  outline: OutlineDraftState
  /** Null while the outline is incomplete or crosses itself. */
  areaHa: number | null
  onApplyCrosshair: () => void
  finishButton: ButtonProps
}

function getInstruction(vertexCount: number, hasSelection: boolean): string {
  if (hasSelection) return "Tap its new place, or use the crosshair."
  return vertexCount < 3
    ? "Tap at least 3 corners, or use the crosshair."
    : "Tap a point to move or remove it."
}

export function OutlinePanel({
  outline,
  areaHa,
  onApplyCrosshair,
  finishButton,
}: OutlinePanelProps): ReactNode {
  const unitSystem = useUnitSystem()
  const vertexCount = sumBy(outline.draft, (ring) => ring.points.length)
  const area = areaHa === null ? { value: "–" } : getAreaQuantity(areaHa, unitSystem)

  return (
    <>
      <View className="gap-1">
        <View className="flex-row">
          <Stat label="Area" {...area} className="flex-1" />
          <Stat label="Points" value={formatNumber(vertexCount)} className="flex-1" />
        </View>
        <Text variant="secondary">
          {getInstruction(vertexCount, outline.selectedVertex !== null)}
        </Text>
      </View>
      {outline.selectedVertex ? (
        <View className="flex-row gap-2">
          <IconButton
            variant="filled"
            icon={X}
            label="Deselect point"
            onPress={() => outline.selectVertex(null)}
            className="size-13 rounded-xl"
          />
          <Button
            variant="destructive"
            icon={Trash2}
            label="Remove"
            onPress={outline.removeSelectedVertex}
            className="flex-auto px-2"
          />
          <Button label="Move here" onPress={onApplyCrosshair} className="flex-auto px-2" />
        </View>
      ) : (
        <SketchToolbar
          canUndo={outline.hasEdits}
          onUndo={outline.undoEdit}
          onAddPoint={onApplyCrosshair}
          finishButton={finishButton}
        />
      )}
    </>
  )
}
