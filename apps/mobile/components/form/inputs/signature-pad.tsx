import type { Signature } from "@acrewatt/domain/forms/field-record"
import { clamp } from "es-toolkit"
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { SignatureStrokes } from "@/components/form/signature-image"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"

const PAD_SIZE = { width: 600, height: 340 }
/** About 40 seconds of drawing. It keeps a record with several signatures within the sync limit. */
const MAX_PATH_LENGTH = 20_000

interface SignaturePadProps {
  initialPath: string
  /** Called after each stroke, and with null when the pad is cleared. */
  onChange: (signature: Signature | null) => void
  onDone: () => void
}

export function SignaturePad({ initialPath, onChange, onDone }: SignaturePadProps): ReactNode {
  const [path, setPath] = useState(initialPath)
  const [isDrawing, setIsDrawing] = useState(false)
  const [viewWidth, setViewWidth] = useState(PAD_SIZE.width)

  // A `path` without an "L" command has only taps, and is not a signature.
  const reportPath = useEffectEvent(() =>
    onChange(path.includes("L") ? { path, ...PAD_SIZE } : null),
  )
  useEffect(() => {
    if (!isDrawing) reportPath()
  }, [path, isDrawing])

  const drawGesture = useMemo(() => {
    function appendPoint(command: "M" | "L", { x, y }: { x: number; y: number }): void {
      const scale = PAD_SIZE.width / viewWidth
      const point = [clamp(x * scale, 0, PAD_SIZE.width), clamp(y * scale, 0, PAD_SIZE.height)].map(
        Math.round,
      )
      setIsDrawing(true)
      setPath((current) =>
        current.length < MAX_PATH_LENGTH ? current + command + point.join(" ") : current,
      )
    }

    return Gesture.Pan()
      .withTestId("signature-pad")
      .runOnJS(true)
      .minDistance(1)
      .maxPointers(1)
      .onBegin((event) => appendPoint("M", event))
      .onUpdate((event) => appendPoint("L", event))
      .onFinalize(() => setIsDrawing(false))
  }, [viewWidth])

  return (
    <>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
          className="rounded-xl bg-muted"
          style={{ aspectRatio: PAD_SIZE.width / PAD_SIZE.height }}
        >
          <View className="absolute inset-x-5 bottom-3 border-t border-input pt-2">
            <Text variant="caption">Sign above the line</Text>
          </View>
          <SignatureStrokes signature={{ path, ...PAD_SIZE }} />
        </View>
      </GestureDetector>
      <View className="flex-row gap-3">
        <Button label="Clear" variant="secondary" onPress={() => setPath("")} className="flex-1" />
        <Button label="Done" onPress={onDone} className="flex-1" />
      </View>
    </>
  )
}
