import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused()
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled || !isFocused) return undefined
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled, isFocused])
}
