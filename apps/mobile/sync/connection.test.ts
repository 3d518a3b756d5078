import { expect, onTestFinished, test, vi } from "vitest"
import { openConnection } from "./connection"

test("connects when the network is back although no event reported it", async () => {
  vi.useFakeTimers()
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
