import { expect, test } from "vitest"
import { DEFAULT_CHECKLIST } from "./default-checklist"
import { buildPhaseAdvance, buildPhaseRevert } from "./phase-change"

const PROJECT = { id: "cedar", phase: "screening", phaseStartTimes: {} }

function buildDoneItems(overridesById = {}) {
  return DEFAULT_CHECKLIST.map((item) => ({
    ...item,
    done: true,
    deletedAt: null,
    ...overridesById[item.id],
  }))
}

test("advances one step and records when the phase began", () => {
  const { writes } = buildPhaseAdvance(PROJECT, buildDoneItems(), 500)

  expect(writes[0].fields).toEqual({ phase: "development", phaseStartTimes: { development: 500 } })
})

test("refuses to advance and names each open item", () => {
  const items = buildDoneItems({ resource: { done: false }, "site-visit": { done: false } })

  expect(() => buildPhaseAdvance(PROJECT, items, 500)).toThrow(
    "Still open: Resource assessed, Site visit.",
  )
})

test("refuses to advance before the checklist has been seeded", () => {
  expect(() => buildPhaseAdvance(PROJECT, [], 500)).toThrow("Still open")
})

test("a removed item does not block the advance", () => {
  const items = buildDoneItems({ resource: { done: false, deletedAt: 1 } })

  expect(buildPhaseAdvance(PROJECT, items, 500).details.toPhase).toBe("development")
})

test("an open item of another phase does not block the advance", () => {
  const items = buildDoneItems({ permits: { done: false } })

  expect(buildPhaseAdvance(PROJECT, items, 500).details.toPhase).toBe("development")
})

test("refuses to advance past the last phase", () => {
  expect(() => buildPhaseAdvance({ ...PROJECT, phase: "decommissioned" }, [], 500)).toThrow(
    "last phase",
  )
})

test("moving back drops only the start time of the phase that is left", () => {
  const project = {
    ...PROJECT,
    phase: "permitting",
    phaseStartTimes: { development: 1, permitting: 2 },
  }

  const { writes } = buildPhaseRevert(project, "Layout changed")

  expect(writes[0].fields).toEqual({ phase: "development", phaseStartTimes: { development: 1 } })
})

test("refuses to move back from the first phase", () => {
  expect(() => buildPhaseRevert(PROJECT, "Layout changed")).toThrow("first phase")
})
