import { PortalHost } from "@rn-primitives/portal"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useHasOpenSheet } from "./open-sheets"
import { TouchBlocker } from "./touch-blocker"

/**
 * Draws the open sheets above `children` and hides those from screen readers meanwhile. A dialog's
 * `aria-modal` does not: React Native's View ignores it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useHasOpenSheet()
  return (
    <>
      {/* If the view were collapsable, each change of `aria-hidden` would reparent the screens. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
        {children}
      </View>
      <TouchBlocker isCovered={hasOpenSheet} />
      <PortalHost />
    </>
  )
}
