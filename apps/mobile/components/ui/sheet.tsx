import * as Dialog from "@rn-primitives/dialog"
import X from "lucide-react-native/icons/x"
import { type ReactNode, type Ref, useEffect, useId, useRef, useState } from "react"
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"
import { useConfirmDiscard } from "@/hooks/use-confirm-discard"
import { cn } from "@/lib/cn"
import type { DiscardPrompt } from "@/lib/confirmation"
import { IconButton } from "./icon-button"
import { UnsavedFieldsContext, useIsSheetCovered } from "./open-sheets"
import { Text } from "./text"
import { TouchBlocker } from "./touch-blocker"

const SPRING = { duration: 250, dampingRatio: 1 }
const ENTRY_OFFSET = 400
const DISMISS_DISTANCE = 80
/** The part of the screen that stays visible above a tall sheet. */
const TOP_GAP = 32

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  /**
   * Scrolls when it is tall. On a phone it renders in a portal, outside the caller's contexts and
   * one render late, so keep the state of text fields in a component inside the sheet.
   */
  children: ReactNode
  /** Buttons that stay visible under the content. */
  footer?: ReactNode
  /** Applies to the content. Use `gap-0 px-0` for list rows. */
  className?: string
  /** Is asked before every dismissal, in place of the default prompt about unsaved text. */
  discardPrompt?: DiscardPrompt
}

interface SheetBackdropProps {
  children: ReactNode
  requestClose: () => Promise<boolean>
  /** `Dialog.Portal` passes it in a browser. */
  ref?: Ref<View>
}

/** Takes the screen reader's focus. `Dialog.Content` requests it too, but is not focusable. */
function SheetTitle({ title }: { title: string }): ReactNode {
  const titleRef = useRef<Dialog.TitleRef>(null)

  useEffect(() => {
    if (Platform.OS === "web") return undefined
    // A view takes the focus only once it is on screen.
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus")
    }, SPRING.duration)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Dialog.Title ref={titleRef} asChild numberOfLines={3}>
      <Text variant="heading">{title}</Text>
    </Dialog.Title>
  )
}

function SheetBackdrop({ children, requestClose, ref }: SheetBackdropProps): ReactNode {
  // A tap that is meant to dismiss the keyboard must not dismiss the sheet.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const isCovered = useIsSheetCovered(requestClose)
  return (
    <View
      ref={ref}
      collapsable={false}
      aria-hidden={isCovered}
      className="absolute inset-0 justify-end overflow-hidden bg-black/50"
    >
      <Dialog.Overlay
        tabIndex={-1}
        closeOnPress={false}
        onPress={isKeyboardVisible ? Keyboard.dismiss : () => void requestClose()}
        style={StyleSheet.absoluteFill}
      />
      {children}
      <TouchBlocker isCovered={isCovered} />
    </View>
  )
}

function SheetPanel({ onClose, title, children, footer, className }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const maxHeight = useWindowDimensions().height - insets.top - TOP_GAP - keyboardHeight
  const offset = useSharedValue(ENTRY_OFFSET)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset])

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose)
      offset.set(withSpring(0, SPRING))
    })

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Animated.View style={slideStyle}>
        <Dialog.Content
          aria-label={title}
          // By default it becomes the touch responder, which blocks scrolling on a phone.
          onStartShouldSetResponder={undefined}
          // In a browser, a press on the touch blocker would otherwise close the sheet.
          onPointerDownOutside={(event) => event.preventDefault()}
        >
          <View
            className="w-full max-w-xl self-center rounded-t-3xl bg-card"
            style={{ maxHeight, paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <View className="min-h-14 justify-center py-2 pr-16 pl-4">
                  <SheetTitle title={title} />
                </View>
              </View>
            </GestureDetector>
            <IconButton
              icon={X}
              label="Close"
              onPress={onClose}
              className="absolute top-4 right-1 web:outline-none"
            />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              className="grow-0"
            >
              <View className={cn("gap-4 px-4 pb-4", className)}>{children}</View>
            </ScrollView>
            {footer ? <View className="flex-row gap-3 px-4 pt-2 pb-4">{footer}</View> : null}
          </View>
        </Dialog.Content>
      </Animated.View>
    </KeyboardStickyView>
  )
}

/**
 * A modal bottom sheet. It closes by drag, backdrop, close button and Android's back button, and
 * asks first if a field reports unsaved text through `useUnsavedSheetText`.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, discardPrompt } = props
  const confirmDiscard = useConfirmDiscard(isOpen)
  const [unsavedFieldIds] = useState(() => new Set<string>())
  // The portal host has no keys, so a sheet would inherit the back handler of the one it replaces.
  const portalKey = useId()

  // A keyboard that the screen beneath has opened would cover the sheet.
  useEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss()
  }, [isOpen])

  async function requestClose(): Promise<boolean> {
    const needsConfirmation = discardPrompt !== undefined || unsavedFieldIds.size > 0
    if (needsConfirmation && !(await confirmDiscard(discardPrompt))) return false
    onClose()
    return true
  }

  if (!isOpen) return null
  return (
    <Dialog.Root open onOpenChange={() => void requestClose()} style={styles.root}>
      <Dialog.Portal>
        <SheetBackdrop key={portalKey} requestClose={requestClose}>
          <UnsavedFieldsContext value={unsavedFieldIds}>
            <SheetPanel {...props} onClose={() => void requestClose()} />
          </UnsavedFieldsContext>
        </SheetBackdrop>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

/** The root is an empty view, which must not take part in its parent's layout. */
const styles = StyleSheet.create({ root: { position: "absolute" } })
