import { expect, test } from "vitest"
import { applyInspections, getAssetHealth } from "./asset-health"

function buildRecord(createdAt, condition, correctsRecordId = null) {
  return { id: `record-${createdAt}`, createdAt, values: { condition }, correctsRecordId }
}

test("follows the newest inspection, whatever the upload order", () => {
  expect(getAssetHealth([buildRecord(2, "Fault"), buildRecord(1, "OK")])).toEqual({
    health: "fault",
    healthSource: { recordId: "record-2", observedAt: 2 },
  })
})

test("ignores a record whose condition is not a health state", () => {
  expect(getAssetHealth([buildRecord(1, "Watch"), buildRecord(2, "Muddy")]).health).toBe("watch")
})

test("follows a correction of the newest inspection", () => {
  expect(getAssetHealth([buildRecord(1, "OK"), buildRecord(2, "Watch", "record-1")]).health).toBe(
    "watch",
  )
})

test("keeps a newer result when an older inspection is corrected", () => {
  const records = [
    buildRecord(1, "OK"),
    buildRecord(2, "Fault"),
    buildRecord(3, "Watch", "record-1"),
  ]

  expect(getAssetHealth(records).health).toBe("fault")
})

test("keeps the server's health while the phone lacks the inspection behind it", () => {
  const asset = { id: "t1", health: "fault", healthSource: { recordId: "record-2", observedAt: 2 } }

  expect(applyInspections([asset], [{ ...buildRecord(1, "OK"), assetId: "t1" }])).toEqual([asset])
})
