import type { LocationFix, LocationService } from "@/services/location"

const MAX_FIX_AGE_MS = 30_000
const MAX_ACCURACY_M = 50
export const LOCATION_TIMEOUT_MS = 20_000

export interface LocationState {
  /**
   * `searching` and `timedOut` mean that there is no accurate fix yet. The watch continues after
   * the timeout, and resumes when access is granted.
   */
  status: "idle" | "searching" | "timedOut" | "accurate" | "denied" | "disabled"
  /** The latest fix that was fresh on arrival. It is accurate only if `status` says so. */
  fix: LocationFix | null
}

export const IDLE_LOCATION_STATE: LocationState = { status: "idle", fix: null }

export function isAccurate({ accuracyM }: Pick<LocationFix, "accuracyM">): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M
}

/**
 * Classifies the fixes of a watch until the returned function is called. A fix is stamped by the
 * device clock or by satellite time, so it is fresh if any of `clocks` agrees with it.
 */
export function trackLocation(
  service: LocationService,
  clocks: (() => number)[],
  onChange: (state: LocationState) => void,
): () => void {
  let state = IDLE_LOCATION_STATE
  let timer: ReturnType<typeof setTimeout> | undefined

  function setState(nextState: LocationState): void {
    if (nextState.status !== state.status) {
      clearTimeout(timer)
      if (nextState.status === "searching") {
        timer = setTimeout(() => setState({ ...state, status: "timedOut" }), LOCATION_TIMEOUT_MS)
      }
    }
    state = nextState
    onChange(state)
  }

  function handleFix(fix: LocationFix): void {
    const isFresh = clocks.some(
      (getTimeMs) => Math.abs(getTimeMs() - fix.measuredAt) <= MAX_FIX_AGE_MS,
    )
    if (!isFresh) return
    if (isAccurate(fix)) setState({ status: "accurate", fix })
    else setState({ status: state.status === "timedOut" ? "timedOut" : "searching", fix })
  }

  const startSearch = (): void => setState({ status: "searching", fix: null })
  startSearch()
  const stopWatch = service.watchLocation({
    onStart: startSearch,
    onFix: handleFix,
    onUnavailable: (cause) => setState({ status: cause, fix: null }),
  })

  return () => {
    clearTimeout(timer)
    stopWatch()
  }
}
