import { subDays } from "date-fns"
import { expect, test } from "vitest"
import { countChecklistItems } from "../dashboard/project-summary"
import { filterPortfolioEntries, sortPortfolioEntries } from "./portfolio-entry"
import { buildEntry, NOW_MS } from "./test-support/build-entry"

const SUMMARY = {
  checklists: countChecklistItems([
    { id: "title", phase: "development", done: true, deletedAt: null },
  ]),
  assetCount: 24,
  unhealthyAssetCount: 3,
}

const getTimeDaysAgo = (dayCount) => subDays(NOW_MS, dayCount).getTime()
const listNames = (entries) => entries.map(({ project }) => project.name)

test("time in screening counts from the creation of the project", () => {
  expect(buildEntry({ createdAt: getTimeDaysAgo(46) }).phaseDayCount).toBe(46)
})

test("time in a later phase counts from the start of that phase", () => {
  const entry = buildEntry({
    phase: "development",
    createdAt: getTimeDaysAgo(320),
    phaseStartTimes: { development: getTimeDaysAgo(190) },
  })

  expect(entry.phaseDayCount).toBe(190)
})

test("time in phase is 0 on a device whose clock is behind", () => {
  expect(buildEntry({ createdAt: getTimeDaysAgo(-3) }).phaseDayCount).toBe(0)
})

test("a project without a summary has the default checklist open", () => {
  expect(buildEntry().checklist).toEqual({ doneCount: 0, itemCount: 4 })
})

test("checklist progress is that of the current phase", () => {
  const entry = buildEntry({ phase: "development", summary: SUMMARY })

  expect(entry.checklist).toEqual({ doneCount: 1, itemCount: 5 })
})

test("assets do not count after a move back to permitting", () => {
  const entry = buildEntry({ phase: "permitting", summary: SUMMARY })

  expect(entry).toMatchObject({ assetCount: 0, unhealthyAssetCount: 0 })
})

const ENTRIES = [
  buildEntry({ name: "A", phase: "decommissioned" }),
  buildEntry({ name: "B", phase: "operation", technology: "solar", summary: SUMMARY }),
  buildEntry({ name: "C", phase: "development", capacityMw: 240, summary: SUMMARY }),
  buildEntry({ name: "D", openIssueCount: 2, createdAt: getTimeDaysAgo(9) }),
]

test.each([
  [{ phase: "development" }, ["C"]],
  [{ phase: "active", technology: "wind" }, ["C", "D"]],
  [{ problem: "openIssues" }, ["D"]],
  [{ problem: "unhealthyAssets" }, ["B"]],
])("the filter %j selects %j", (filter, expectedNames) => {
  expect(listNames(filterPortfolioEntries(ENTRIES, filter))).toEqual(expectedNames)
})

test.each([
  ["phase", ["D", "C", "B", "A"]],
  ["capacity", ["C", "A", "B", "D"]],
  ["phaseDuration", ["D", "A", "B", "C"]],
  ["checklist", ["C", "A", "B", "D"]],
  ["openIssues", ["D", "A", "B", "C"]],
  ["unhealthyAssets", ["B", "A", "C", "D"]],
])("the order %s gives %j", (order, expectedNames) => {
  expect(listNames(sortPortfolioEntries(ENTRIES, order))).toEqual(expectedNames)
})

test("names sort naturally, whatever their case and accents", () => {
  const entries = ["Zeta 10", "zeta 2", "Éole"].map((name) => buildEntry({ name }))

  expect(listNames(sortPortfolioEntries(entries, "name"))).toEqual(["Éole", "zeta 2", "Zeta 10"])
})
