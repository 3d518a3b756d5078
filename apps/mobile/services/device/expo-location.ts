import * as Location from "expo-location"
import pLimit from "p-limit"
import { AppState, type NativeEventSubscription, Platform } from "react-native"
import type { LocationListener, LocationService } from "@/services/location"

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog asks for network location, which a site without signal does not have.
  mayShowUserSettingsDialog: false,
}

/** Android's quick settings can switch location on, and opening them does not change the app state. */
function subscribeToAppFocus(onFocus: () => void): NativeEventSubscription {
  return Platform.OS === "android"
    ? AppState.addEventListener("focus", onFocus)
    : AppState.addEventListener("change", (state) => state === "active" && onFocus())
}

function watchLocation(listener: LocationListener): () => void {
  const runSerially = pLimit(1)
  let subscription: Location.LocationSubscription | undefined
  let isStopped = false

  function removeSubscription(): void {
    subscription?.remove()
    subscription = undefined
  }

  function reportFix({ coords, timestamp }: Location.LocationObject): void {
    const { latitude, longitude, accuracy } = coords
    if (!isStopped)
      listener.onFix({ latitude, longitude, accuracyM: accuracy, measuredAt: timestamp })
  }

  async function startWatching(readPermission: () => Promise<{ granted: boolean }>): Promise<void> {
    removeSubscription()
    // iOS reports the permission as denied while location services are off.
    const isEnabled = await Location.hasServicesEnabledAsync()
    const isGranted = isEnabled && (await readPermission()).granted
    if (isStopped) return
    if (!isGranted) return listener.onUnavailable(isEnabled ? "denied" : "disabled")
    listener.onStart()
    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportFix)
  }

  function restartWatch(readPermission: () => Promise<{ granted: boolean }>): void {
    runSerially(startWatching, readPermission).catch(() => {
      if (!isStopped) listener.onUnavailable("disabled")
    })
  }

  restartWatch(Location.requestForegroundPermissionsAsync)
  // The permission dialog also takes the focus, so a second request here would loop.
  const focusSubscription = subscribeToAppFocus(() =>
    restartWatch(Location.getForegroundPermissionsAsync),
  )

  return () => {
    isStopped = true
    focusSubscription.remove()
    void runSerially(removeSubscription)
  }
}

export const expoLocation: LocationService = { watchLocation }
