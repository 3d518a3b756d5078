import * as Dialog from "@rn-primitives/dialog"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, Platform, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { cn } from "@/lib/cn"
import { toastStore } from "@/lib/toast"
import { Icon } from "./icon"
import { Text } from "./text"

const MESSAGE_DURATION_MS = 3000
const ERROR_DURATION_MS = 7000
const HEADER_HEIGHT = 56

/**
 * Shows the current toast under the header, where neither the keyboard nor a sheet covers it. It is
 * large enough to cover a status banner there completely.
 */
export function ToastHost(): ReactNode {
  const { toast } = useStore(toastStore)
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const durationMs = toast.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS
    const timer = setTimeout(() => toastStore.setState({ toast: null }), durationMs)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const content = (
    <View
      className="pointer-events-none absolute inset-x-4 z-10 items-center"
      style={{ top: top + HEADER_HEIGHT }}
    >
      <Animated.View
        key={toast.message}
        entering={FadeInUp.duration(180)}
        style={{ width: "100%" }}
      >
        <View
          role={toast.isError ? "alert" : "status"}
          className={cn(
            "min-h-14 w-full max-w-184 flex-row items-center gap-2.5 self-center rounded-xl px-3.5 py-3 shadow-lg",
            toast.isError ? "bg-danger-text" : "bg-foreground",
          )}
        >
          <Icon as={toast.isError ? CircleAlert : CircleCheck} className="text-background" />
          <Text className="shrink text-sm font-medium text-background">{toast.message}</Text>
        </View>
      </Animated.View>
    </View>
  )

  if (Platform.OS !== "web") return content
  // A browser draws sheets in the document's body, above the whole app.
  return (
    <Dialog.Root open>
      <Dialog.Portal>{content}</Dialog.Portal>
    </Dialog.Root>
  )
}
