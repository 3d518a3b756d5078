import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { LOCATION_TIMEOUT_MS, trackLocation } from "./location-tracker"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function startTracker(clocks = [Date.now]) {
  const tracker = {}
  const service = {
    watchLocation(listener) {
      tracker.listener = listener
      return () => {}
    },
  }
  tracker.stop = trackLocation(service, clocks, (state) => (tracker.state = state))
  return tracker
}

function buildFix(overrides) {
  return { latitude: 41.2, longitude: -98.31, accuracyM: 4, measuredAt: Date.now(), ...overrides }
}

test("accepts a fresh and accurate fix", () => {
  const tracker = startTracker()

  tracker.listener.onFix(buildFix())

  expect(tracker.state).toEqual({ status: "accurate", fix: buildFix() })
})

test("ignores a 20-minute-old fix", () => {
  const tracker = startTracker()

  tracker.listener.onFix(buildFix({ measuredAt: Date.now() - 20 * 60_000 }))

  expect(tracker.state).toEqual({ status: "searching", fix: null })
})

test.each([800, null])("keeps searching after a fix with accuracyM %s", (accuracyM) => {
  const tracker = startTracker()

  tracker.listener.onFix(buildFix({ accuracyM }))

  expect(tracker.state).toEqual({ status: "searching", fix: buildFix({ accuracyM }) })
})

test("accepts a fix in satellite time while the device clock says 1970", () => {
  const tracker = startTracker([() => 0, Date.now])

  tracker.listener.onFix(buildFix())

  expect(tracker.state.status).toBe("accurate")
})

test("times out although inaccurate fixes keep arriving", () => {
  const tracker = startTracker()

  vi.advanceTimersByTime(LOCATION_TIMEOUT_MS - 1)
  tracker.listener.onFix(buildFix({ accuracyM: 800 }))
  vi.advanceTimersByTime(1)

  expect(tracker.state.status).toBe("timedOut")
})

test("accepts a fix that arrives after the timeout", () => {
  const tracker = startTracker()
  vi.advanceTimersByTime(LOCATION_TIMEOUT_MS)

  tracker.listener.onFix(buildFix())

  expect(tracker.state.status).toBe("accurate")
})

test.each(["denied", "disabled"])("keeps the status %s past the timeout", (cause) => {
  const tracker = startTracker()

  tracker.listener.onUnavailable(cause)
  vi.advanceTimersByTime(LOCATION_TIMEOUT_MS)

  expect(tracker.state.status).toBe(cause)
})

test("leaves no timer after it is stopped", () => {
  startTracker().stop()

  expect(vi.getTimerCount()).toBe(0)
})
