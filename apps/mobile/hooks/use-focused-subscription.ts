import { NavigationContext } from "@react-navigation/native"
import { use, useCallback } from "react"

type Subscribe = (listener: () => void) => () => void

/**
 * Returns `subscribe` for `useSyncExternalStore`, muted while the screen is covered by another. An
 * import would otherwise recompute every screen in the stack for each of its batches.
 */
export function useFocusedSubscription(subscribe: Subscribe): Subscribe {
  const navigation = use(NavigationContext)
  return useCallback(
    (listener) => {
      if (!navigation) return subscribe(listener)
      const unsubscribe = subscribe(() => navigation.isFocused() && listener())
      const removeFocusListener = navigation.addListener("focus", listener)
      return () => {
        unsubscribe()
        removeFocusListener()
      }
    },
    [navigation, subscribe],
  )
}
