import { expect, test } from "vitest"
import { applyInspections, getAssetHealth } from "./asset-health"

const TIME_ZONE = "America/Chicago"

/** `time` is a day of January 2027 and a time in `TIME_ZONE`, such as "08T09:00". */
function parseTime(time) {
  return Date.parse(`2027-01-${time}-06:00`)
}

function buildRecord(filingTime, condition, overrides) {
  return {
    id: filingTime,
    createdAt: parseTime(filingTime),
    recordDate: `2027-01-${filingTime.slice(0, 2)}`,
    assetId: "t1",
    values: { condition },
    correctsRecordId: null,
    ...overrides,
  }
}

function buildCorrection(original, recordDate = original.recordDate) {
  return buildRecord("08T09:00", "Watch", { correctsRecordId: original.id, recordDate })
}

function getHealth(...records) {
  return getAssetHealth("t1", records, TIME_ZONE).health
}

const OLDER = buildRecord("04T09:00", "OK")
const NEWER = buildRecord("06T23:30", "Fault")

test("follows the newest inspection, whatever the upload order", () => {
  expect(getAssetHealth("t1", [NEWER, OLDER, buildRecord("06T08:00", "OK")], TIME_ZONE)).toEqual({
    health: "fault",
    healthSource: { recordId: NEWER.id, observedAt: NEWER.createdAt },
  })
})

test("ignores a record whose condition is not a health state", () => {
  expect(getHealth(NEWER, buildRecord("08T09:00", "Muddy"))).toBe("fault")
})

test("follows a backdated inspection that is the newest, from the start of its day", () => {
  const backdated = buildRecord("08T09:00", "Watch", { recordDate: "2027-01-07" })

  expect(getAssetHealth("t1", [NEWER, backdated], TIME_ZONE)).toEqual({
    health: "watch",
    healthSource: { recordId: backdated.id, observedAt: parseTime("07T00:00") },
  })
})

test.each(["2027-01-05", "2027-01-06"])(
  "keeps the result of 6 January when an inspection is backdated to %s",
  (recordDate) => {
    expect(getHealth(NEWER, buildRecord("08T09:00", "OK", { recordDate }))).toBe("fault")
  },
)

test("follows the later filed of two inspections that are backdated to one day", () => {
  const first = buildRecord("08T09:00", "Fault", { recordDate: "2027-01-07" })
  const second = buildRecord("08T09:10", "Watch", { recordDate: "2027-01-07" })

  expect(getHealth(second, first)).toBe("watch")
})

test("follows a correction of the newest inspection, at the original's time", () => {
  expect(getAssetHealth("t1", [NEWER, buildCorrection(NEWER)], TIME_ZONE)).toMatchObject({
    health: "watch",
    healthSource: { observedAt: NEWER.createdAt },
  })
})

test("keeps a newer result when an older inspection is corrected", () => {
  expect(getHealth(OLDER, NEWER, buildCorrection(OLDER))).toBe("fault")
})

test("follows the other inspection when a correction dates the newest before it", () => {
  expect(getHealth(OLDER, NEWER, buildCorrection(NEWER, "2027-01-03"))).toBe("ok")
})

test.each([
  ["its previous inspection", [OLDER, NEWER], { recordId: OLDER.id }],
  ["no inspection", [NEWER], null],
])("returns an asset to %s when a correction names another asset", (_, records, healthSource) => {
  const assets = [
    { id: "t1", health: "fault", healthSource: { recordId: NEWER.id } },
    { id: "t2", health: "ok", healthSource: null },
  ]
  const correction = { ...buildCorrection(NEWER), assetId: "t2" }

  expect(applyInspections(assets, [...records, correction], TIME_ZONE)).toMatchObject([
    { health: "ok", healthSource },
    { health: "watch", healthSource: { observedAt: NEWER.createdAt } },
  ])
})

test("ignores a correction with no asset, which the rules accept from any contributor", () => {
  expect(getHealth(NEWER, { ...buildCorrection(NEWER), assetId: null })).toBe("fault")
})

test("keeps the server's health while the phone lacks the inspection behind it", () => {
  const asset = { id: "t1", ...getAssetHealth("t1", [NEWER], TIME_ZONE) }

  expect(applyInspections([asset], [OLDER], TIME_ZONE)).toEqual([asset])
})
