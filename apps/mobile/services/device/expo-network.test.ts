import { addNetworkStateListener } from "expo-network"
import { expect, test, vi } from "vitest"
import { expoNetwork } from "./expo-network"

vi.mock("react-native", () => ({ AppState: { addEventListener: vi.fn() } }))
vi.mock("expo-network", () => ({
  NetworkStateType: { CELLULAR: "CELLULAR" },
  addNetworkStateListener: vi.fn(),
}))

const WIFI_EVENT = { type: "WIFI", isConnected: true, isInternetReachable: true }

function countNotifications(events) {
  const listener = vi.fn()
  expoNetwork.subscribe(listener)
  const [emitEvent] = vi.mocked(addNetworkStateListener).mock.lastCall
  for (const event of events) emitEvent({ ...event })
  return listener.mock.calls.length
}

test("ignores a repeated state, which would restart the pull", () => {
  expect(countNotifications([WIFI_EVENT, WIFI_EVENT, WIFI_EVENT])).toBe(1)
})

test("reports that a network has gained internet access", () => {
  expect(countNotifications([{ ...WIFI_EVENT, isInternetReachable: false }, WIFI_EVENT])).toBe(2)
})
