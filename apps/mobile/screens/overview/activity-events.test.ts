import { expect, test } from "vitest"
import { listActivityEvents } from "./activity-events"

test("returns only the latest maxCount events, newest first", () => {
  const auditEntries = [5, 80, 20, 60, 10].map((at) => ({ at }))
  const records = [90, 30, 70, 40, 50].map((createdAt) => ({ createdAt }))

  const events = listActivityEvents({ createdAt: 1 }, auditEntries, records, 3)

  expect(events.map(({ at }) => at)).toEqual([90, 80, 70])
})
