import type { ReactNode } from "react"
import { View } from "react-native"

/**
 * Keeps `children` mounted and laid out while they are hidden. With `display: none`, a list would
 * measure its rows as empty and mount all of them.
 */
export function RetainedView({
  isVisible,
  children,
}: {
  isVisible: boolean
  children: ReactNode
}): ReactNode {
  return (
    <View
      aria-hidden={!isVisible}
      className={
        isVisible ? "flex-1" : "pointer-events-none absolute inset-0 opacity-0 web:invisible"
      }
    >
      {children}
    </View>
  )
}
