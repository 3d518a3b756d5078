import { useEffect, useEffectEvent, useState } from "react"
import { IDLE_LOCATION_STATE, type LocationState, trackLocation } from "@/lib/location-tracker"
import type { LocationFix } from "@/services/location"
import { useServices } from "./use-services"
import { useWorkspace } from "./use-workspace"

/**
 * Watches the device's position while `isEnabled`, asking for permission if needed.
 * `onAccurateFix` receives each fix that is fresh and accurate enough to record without
 * confirmation.
 */
export function useLocation(
  isEnabled: boolean,
  onAccurateFix?: (fix: LocationFix) => void,
): LocationState {
  const { location, getDeviceTimeMs } = useServices()
  const { clock } = useWorkspace()
  const [state, setState] = useState(IDLE_LOCATION_STATE)

  const handleChange = useEffectEvent((nextState: LocationState) => {
    setState(nextState)
    if (nextState.status === "accurate" && nextState.fix) onAccurateFix?.(nextState.fix)
  })

  useEffect(() => {
    if (!isEnabled) return undefined
    const stopTracking = trackLocation(location, [getDeviceTimeMs, clock.getTimeMs], (nextState) =>
      handleChange(nextState),
    )
    return () => {
      stopTracking()
      setState(IDLE_LOCATION_STATE)
    }
  }, [isEnabled, location, getDeviceTimeMs, clock])

  return state
}
