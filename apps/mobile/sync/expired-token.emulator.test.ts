import { addDays } from "date-fns"
import { range } from "es-toolkit"
import { expect, onTestFinished, test, vi } from "vitest"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"

test("sends the records of seven days offline, with daily restarts and an expired token", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("surveyor", {
    overrideServices: () => ({ getDeviceTimeMs: () => Date.now() }),
  })
  onTestFinished(() => void vi.useRealTimers())
  client.goOffline()
  for (const _ of range(7)) {
    // The Auth SDK reads this clock too, so it finds its ID token expired.
    vi.setSystemTime(addDays(Date.now(), 1))
    await client.restartApp()
    await queueRecord(client.workspace, projectId)
  }

  client.goOnline()
  await client.waitUntilSynced()

  expect(await listServerDocuments("records")).toHaveLength(7)
})
