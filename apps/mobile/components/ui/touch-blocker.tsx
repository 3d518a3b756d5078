import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"

/** Android's default for the longest gap between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300

/**
 * Blocks touches on its parent until that has been mounted and uncovered for the timeout. A double
 * tap that opens or closes a sheet would otherwise press the button that appears under the finger.
 */
export function TouchBlocker({ isCovered }: { isCovered: boolean }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true)
  if (isCovered && !isBlocking) setIsBlocking(true)

  useEffect(() => {
    if (isCovered) return undefined
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [isCovered])

  if (!isBlocking) return null
  return (
    <View
      testID="touch-blocker"
      collapsable={false}
      className="absolute inset-0 web:pointer-events-auto"
    />
  )
}
