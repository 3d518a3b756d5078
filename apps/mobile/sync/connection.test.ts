import { expect, onTestFinished, test, vi } from "vitest"
import { openConnection } from "./connection"

test("connects when the network is back although no event reported it", async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const user = { id: "luis", membership: { orgId: "org", role: "landman" } }
  const getState = vi
    .fn()
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValue({ isConnected: true })
  const services = {
    network: { getState, subscribe: () => () => {} },
    auth: { refreshUser: async () => ({ user }) },
  }
  const context = { services, userId: "luis", orgId: "org", clock: { calibrate: async () => {} } }
  const connection = openConnection(context, { onUserRefreshed: () => {} })
  onTestFinished(connection.close)

  await vi.advanceTimersByTimeAsync(30_000)

  expect(connection.getState().status).toBe("online")
})

test("rejects a calibration that ends after the user has signed out", async () => {
  const services = {
    network: { getState: async () => ({ isConnected: false }), subscribe: () => () => {} },
    auth: { refreshUser: async () => ({ user: { id: "luis" } }) },
  }
  const clock = { isCalibrated: () => false, calibrate: async () => {} }
  const connection = openConnection({ services, userId: "luis", clock }, {})

  const calibration = connection.ensureCalibrated()
  connection.close()

  await expect(calibration).rejects.toThrow("is closed")
})
