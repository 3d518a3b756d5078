import type { ReactNode } from "react"
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { Text } from "@/components/ui/text"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { cn } from "@/lib/cn"

const DISMISS_DISTANCE = 40
const MAX_HEIGHT_FRACTION = 0.58

interface MapPanelProps {
  title: string
  subtitle?: string
  /** A chip or a button beside the title. */
  trailing?: ReactNode
  children?: ReactNode
  /** Buttons that stay visible under the content. Give each `flex-1`. */
  footer?: ReactNode
  onClose: () => void
}

/** A bottom sheet that leaves the map usable. It closes by drag, its handle and Android's back button. */
export function MapPanel({
  title,
  subtitle,
  trailing,
  children,
  footer,
  onClose,
}: MapPanelProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose()
    })
  useHardwareBack(true, onClose)

  return (
    <View
      className="w-full max-w-xl self-center rounded-t-3xl border border-b-0 border-border bg-card"
      style={{ maxHeight }}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="px-4 pb-3">
          <Pressable
            role="button"
            aria-label="Close panel"
            hitSlop={14}
            onPress={() => onClose()}
            className="h-5 items-center justify-center active:opacity-50"
          >
            <View className="h-1 w-10 rounded-full bg-input" />
          </Pressable>
          <View className="flex-row items-center justify-between gap-3">
            <Text role="heading" numberOfLines={2} className="shrink text-lg font-bold">
              {title}
            </Text>
            {trailing}
          </View>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      {children}
      {footer ? <View className="flex-row gap-3 px-4 pt-1 pb-4">{footer}</View> : null}
    </View>
  )
}

export function PanelScrollView({
  children,
  className,
}: {
  children: ReactNode
  className?: string
}): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} className="grow-0">
      <View className={cn("gap-3 px-4 pb-3", className)}>{children}</View>
    </ScrollView>
  )
}
