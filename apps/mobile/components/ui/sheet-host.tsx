import { PortalHost } from "@rn-primitives/portal"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { useHasOpenSheet } from "./open-sheets"

/** Android's default for the longest gap between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300

/** Covers the screens briefly after the last sheet closes, so that a double tap cannot reach them. */
function TouchBlocker(): ReactNode {
  const hasOpenSheet = useHasOpenSheet()
  const [isBlocking, setIsBlocking] = useState(false)
  if (hasOpenSheet && !isBlocking) setIsBlocking(true)

  useEffect(() => {
    if (hasOpenSheet) return undefined
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [hasOpenSheet])

  if (!isBlocking) return null
  return <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />
}

/**
 * Draws the open sheets above `children` and hides those from screen readers meanwhile. A dialog's
 * `aria-modal` does not: React Native's View ignores it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {/* If the view were collapsable, each change of `aria-hidden` would reparent the screens. */}
      <View collapsable={false} aria-hidden={useHasOpenSheet()} className="flex-1">
        {children}
      </View>
      <TouchBlocker />
      <PortalHost />
    </>
  )
}
