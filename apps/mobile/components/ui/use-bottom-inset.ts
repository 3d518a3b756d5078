import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Returns the height of the system bar that overlaps this screen. A tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) ? 0 : bottom
}
