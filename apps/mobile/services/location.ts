import type { GeoPoint } from "@acrewatt/domain/geometry"

export interface LocationFix extends GeoPoint {
  /** The radius of uncertainty, or null if the device does not report it. */
  accuracyM: number | null
  /** When the position was measured. The first fix of a watch may come from the system's cache. */
  measuredAt: number
}

export interface LocationListener {
  /** Called when access has been confirmed, also after an earlier `onUnavailable`. */
  onStart: () => void
  onFix: (fix: LocationFix) => void
  onUnavailable: (cause: "denied" | "disabled") => void
}

export interface LocationService {
  /**
   * Asks for permission once and reports fixes until the returned function is called. The
   * permission is read again when the user returns from Settings.
   */
  watchLocation: (listener: LocationListener) => () => void
}
