import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { beforeAll, describe, expect, test, vi } from "vitest"
import { buildInspection } from "../../../../dev/seed/operation/asset-writes"
import { PRAIRIE_GATE_TURBINES } from "../../../../dev/seed/operation/demo-assets"
import { seedPlant } from "../../../../dev/seed/operation/seed-plant"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { getCollection, queryDocuments, readDocument } from "../../src/core/documents"
import { deleteReadings } from "../../src/operation/delete-readings"
import { importReadings } from "../../src/operation/import-readings"
import { setFlightInterval } from "../../src/operation/set-flight-interval"
import { updateAssetHealth } from "../../src/operation/update-asset-health"
import { buildTransitionRequest, callFunction } from "../support/call-function"

const MS_PER_HOUR = 3_600_000
const MIDNIGHT = Date.parse("2025-01-01T00:00-06:00")
const SERIES = { assetId: "t01", metric: "power" }
const READINGS = { ...SERIES, runs: [[MIDNIGHT, MS_PER_HOUR, [100, 300]]] }
const DELETION = { ...SERIES, startDate: "2025-01-01", endDate: "2025-01-01" }

let organization
let otherOrganization

beforeAll(async () => {
  ;[organization, otherOrganization] = await Promise.all([seedOrganization(), seedOrganization()])
})

function callAs(caller, callable, { projectId }, input) {
  return callFunction(callable, caller, buildTransitionRequest(projectId, input))
}

function callAsOperator(callable, scope, input) {
  return callAs(organization.members.operator, callable, scope, input)
}

async function readDailyPower(scope) {
  return JSON.parse((await readDocument(scope, "readingBlocks", "t01_power_2025")).values)
}

describe.each([
  ["importReadings", importReadings, READINGS, { ...READINGS, runs: [["noon", 1, [1]]] }],
  ["deleteReadings", deleteReadings, DELETION, { ...DELETION, endDate: "2024-01-01" }],
  ["setFlightInterval", setFlightInterval, { intervalDays: 90 }, { intervalDays: -1 }],
])("%s refuses", (_, callable, input, malformedInput) => {
  let scope

  beforeAll(async () => {
    scope = await seedPlant(organization)
  })

  test("a signed-out caller", async () => {
    await expect(callAs(null, callable, scope, input)).rejects.toMatchObject({
      code: "unauthenticated",
    })
  })

  test("a landman", async () => {
    await expect(
      callAs(organization.members.landman, callable, scope, input),
    ).rejects.toMatchObject({ code: "permission-denied" })
  })

  test("an operator of another organisation", async () => {
    await expect(
      callAs(otherOrganization.members.operator, callable, scope, input),
    ).rejects.toMatchObject({ code: "not-found" })
  })

  test("malformed input", async () => {
    await expect(callAsOperator(callable, scope, malformedInput)).rejects.toMatchObject({
      code: "invalid-argument",
    })
  })
})

test("importing the same readings again changes no block", async () => {
  const scope = await seedPlant(organization)
  const listBlocks = () =>
    queryDocuments(scope, "readingBlocks", { field: "assetId", value: "t01" })
  await callAsOperator(importReadings, scope, READINGS)
  const blocks = await listBlocks()

  await callAsOperator(importReadings, scope, READINGS)

  expect(blocks).toHaveLength(2)
  expect(await listBlocks()).toEqual(blocks)
})

test("two concurrent imports into one day are both kept", async () => {
  const scope = await seedPlant(organization)
  const laterReadings = { ...SERIES, runs: [[MIDNIGHT + 2 * MS_PER_HOUR, MS_PER_HOUR, [500]]] }

  await Promise.all(
    [READINGS, laterReadings].map((input) => callAsOperator(importReadings, scope, input)),
  )

  expect(await readDailyPower(scope)).toEqual({ "2025-01-01": [300, 3] })
})

test("deleting an asset's only readings leaves it with no metrics", async () => {
  const scope = await seedPlant(organization)
  await callAsOperator(importReadings, scope, READINGS)

  await callAsOperator(deleteReadings, scope, DELETION)

  expect((await readDocument(scope, "assets", "t01")).readingSummary.lastDates).toEqual({})
})

test("an operator sets the flight interval of the owner's project", async () => {
  const scope = await seedPlant(organization)

  await callAsOperator(setFlightInterval, scope, { intervalDays: 90 })

  expect((await readDocument(scope, "projects", scope.projectId)).flightIntervalDays).toBe(90)
})

test("setFlightInterval returns the whole project, for the phone's cache", async () => {
  const scope = await seedPlant(organization)

  const { documents } = await callAsOperator(setFlightInterval, scope, { intervalDays: 90 })

  expect(documents[0].document).toMatchObject({ phase: "operation", flightIntervalDays: 90 })
})

describe("updateAssetHealth", () => {
  function seedInspection(scope, id, condition, createdAt, overrides) {
    const authorship = {
      projectId: scope.projectId,
      createdBy: organization.members.operator.id,
      createdAt,
    }
    return seedDocuments(scope, [
      buildCreate("records", id, {
        ...buildInspection(PRAIRIE_GATE_TURBINES[0], { condition }, authorship),
        ...overrides,
      }),
    ])
  }

  async function runTrigger(scope, recordId) {
    const data = await getCollection(scope, "records").doc(recordId).get()
    await updateAssetHealth.run({ params: scope, data })
  }

  test("sets the health when an inspection arrives", async () => {
    const scope = await seedPlant(organization)

    await seedInspection(scope, "inspection", "Fault", MIDNIGHT)

    await vi.waitFor(
      async () => expect((await readDocument(scope, "assets", "t01")).health).toBe("fault"),
      { timeout: 50_000, interval: 250 },
    )
  })

  test.each([
    ["syncs late", MIDNIGHT, "2025-01-01"],
    ["is filed later", MIDNIGHT + 48 * MS_PER_HOUR, "2024-12-30"],
  ])("keeps a newer result when an older inspection %s", async (_, createdAt, recordDate) => {
    const scope = await seedPlant(organization)
    await seedInspection(scope, "newer", "Fault", MIDNIGHT + MS_PER_HOUR)
    await seedInspection(scope, "older", "OK", createdAt, { recordDate })

    await runTrigger(scope, "older")

    expect(await readDocument(scope, "assets", "t01")).toMatchObject({
      health: "fault",
      healthSource: { recordId: "newer" },
    })
  })

  test("moves the result to the asset that a correction names", async () => {
    const scope = await seedPlant(organization)
    await seedInspection(scope, "original", "Fault", MIDNIGHT + MS_PER_HOUR)
    await runTrigger(scope, "original")
    await seedInspection(scope, "correction", "Fault", MIDNIGHT + 2 * MS_PER_HOUR, {
      assetId: "t02",
      correctsRecordId: "original",
    })

    await runTrigger(scope, "correction")

    const assets = await Promise.all(["t01", "t02"].map((id) => readDocument(scope, "assets", id)))
    expect(assets).toMatchObject([
      { health: "ok", healthSource: null },
      { health: "fault", healthSource: { observedAt: MIDNIGHT + MS_PER_HOUR } },
    ])
  })

  test("clears the asset of a correction that a later one of the same record replaces", async () => {
    const scope = await seedPlant(organization)
    await seedInspection(scope, "original", "Fault", MIDNIGHT + MS_PER_HOUR)
    await seedInspection(scope, "earlier", "Fault", MIDNIGHT + 2 * MS_PER_HOUR, {
      assetId: "t02",
      correctsRecordId: "original",
    })
    await runTrigger(scope, "earlier")
    await seedInspection(scope, "later", "Fault", MIDNIGHT + 3 * MS_PER_HOUR, {
      correctsRecordId: "original",
    })

    await runTrigger(scope, "later")

    expect(await readDocument(scope, "assets", "t02")).toMatchObject({
      health: "ok",
      healthSource: null,
    })
  })
})
