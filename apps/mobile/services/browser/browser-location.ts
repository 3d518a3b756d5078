import type { LocationListener, LocationService } from "@/services/location"

function startWatch(listener: LocationListener): number {
  listener.onStart()
  return navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy }, timestamp }) =>
      listener.onFix({ latitude, longitude, accuracyM: accuracy, measuredAt: timestamp }),
    (error) =>
      listener.onUnavailable(error.code === error.PERMISSION_DENIED ? "denied" : "disabled"),
    { enableHighAccuracy: true },
  )
}

/** expo-location reports no errors of a watch in a browser, so this uses the Geolocation API. */
export const browserLocation: LocationService = {
  watchLocation(listener) {
    const abortController = new AbortController()
    let watchId = startWatch(listener)

    function restartWatch(): void {
      navigator.geolocation.clearWatch(watchId)
      watchId = startWatch(listener)
    }

    void navigator.permissions
      .query({ name: "geolocation" })
      .then((permission) =>
        permission.addEventListener("change", restartWatch, { signal: abortController.signal }),
      )

    return () => {
      abortController.abort()
      navigator.geolocation.clearWatch(watchId)
    }
  },
}
