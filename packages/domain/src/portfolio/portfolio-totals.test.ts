import { subDays } from "date-fns"
import { expect, test } from "vitest"
import { countChecklistItems } from "../dashboard/project-summary"
import { getPortfolioTotals } from "./portfolio-totals"
import { buildEntry, NOW_MS } from "./test-support/build-entry"

test("the capacity of a phase is split by technology", () => {
  const { phases } = getPortfolioTotals([
    buildEntry({ capacityMw: 180 }),
    buildEntry({ capacityMw: 20 }),
    buildEntry({ capacityMw: 75, technology: "solar" }),
    buildEntry({ capacityMw: 96, phase: "operation" }),
  ])

  expect(phases[0]).toMatchObject({
    phase: "screening",
    projectCount: 3,
    capacityMw: 275,
    technologies: [
      { technology: "wind", capacityMw: 200 },
      { technology: "solar", capacityMw: 75 },
    ],
  })
})

test("a decommissioned project counts in its phase but not in the total", () => {
  const { active, phases } = getPortfolioTotals([
    buildEntry({ capacityMw: 96, phase: "operation" }),
    buildEntry({ capacityMw: 30, phase: "decommissioned" }),
  ])

  expect(active).toMatchObject({ projectCount: 1, capacityMw: 96 })
  expect(phases.at(-1)).toMatchObject({ phase: "decommissioned", capacityMw: 30 })
})

test("time in phase is the median of the phase's projects", () => {
  const entries = [10, 30, 900].map((dayCount) =>
    buildEntry({ createdAt: subDays(NOW_MS, dayCount).getTime() }),
  )

  expect(getPortfolioTotals(entries).phases[0].medianDayCount).toBe(30)
})

test("a phase without projects is left out", () => {
  expect(getPortfolioTotals([buildEntry()]).phases).toMatchObject([{ phase: "screening" }])
})

test("issues and assets are summed over the projects", () => {
  const summary = { checklists: countChecklistItems([]), assetCount: 24, unhealthyAssetCount: 3 }
  const entry = buildEntry({ phase: "operation", openIssueCount: 2, summary })

  expect(getPortfolioTotals([entry, entry])).toMatchObject({
    openIssueCount: 4,
    assetCount: 48,
    unhealthyAssetCount: 6,
  })
})
