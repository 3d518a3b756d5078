import Plus from "lucide-react-native/icons/plus"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button, type ButtonProps } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"

interface SketchToolbarProps {
  canUndo: boolean
  onUndo: () => void
  onAddPoint: () => void
  finishButton: ButtonProps
}

export function SketchToolbar({
  canUndo,
  onUndo,
  onAddPoint,
  finishButton,
}: SketchToolbarProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="filled"
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        isRepeatable
        onPress={onUndo}
        className="size-13 rounded-xl"
      />
      <Button
        variant="secondary"
        icon={Plus}
        label="Add point"
        onPress={onAddPoint}
        className="flex-auto px-3"
      />
      <Button className="flex-auto px-3" {...finishButton} />
    </View>
  )
}
