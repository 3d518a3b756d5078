import { PortalHost } from "@rn-primitives/portal"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useHasOpenSheet } from "./open-sheets"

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
      <PortalHost />
    </>
  )
}
