import type { ReactNode, Ref } from "react"
import { Platform, View } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { cn } from "@/lib/cn"
import { useBottomInset } from "./use-bottom-inset"

/** Keeps a focused field and its error above `BottomBar` while the keyboard is open. */
const KEYBOARD_CLEARANCE = 130

interface ContainerProps {
  children: ReactNode
  className?: string
}

/** The root of a screen: clear of the status bar, and at a readable width on large displays. */
export function Screen({ children, className }: ContainerProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={cn("w-full max-w-3xl flex-1 self-center", className)}>{children}</View>
    </View>
  )
}

/** Scrolling content with the gutter. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  className,
  ref,
}: ContainerProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      // A browser's keyboard can then scroll content that has no control.
      tabIndex={Platform.select({ web: 0 })}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() }}
    >
      <View className={cn("grow gap-6 px-4 pt-2 pb-8", className)}>{children}</View>
    </KeyboardAwareScrollView>
  )
}

/** Holds a screen's main buttons above the keyboard and the system bar. Give each `flex-1`. */
export function BottomBar({ children, className }: ContainerProps): ReactNode {
  const bottomInset = useBottomInset()
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom: bottomInset }}>
        <View className={cn("flex-row gap-3 px-4 py-3", className)}>{children}</View>
      </View>
    </KeyboardStickyView>
  )
}
