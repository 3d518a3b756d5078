import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { buildReportData, buildScreening, getReportText } from "@/test-support/report-fixtures"
import { renderSitesReport } from "./sites-report"

const DECIDED_SITES = [
  { name: "Long Draw", status: "shortlisted" },
  { name: "Dry Fork", status: "candidate" },
  { name: "Crane Meadow", status: "rejected" },
]

function renderText(siteFields, dataFields = {}, filter = { isShortlistOnly: false }) {
  return getReportText(
    renderSitesReport(buildReportData(dataFields), buildScreening(siteFields), filter),
  )
}

test("a score is shown with its metric count", () => {
  const manualMetrics = { slopePct: 5, gridDistanceKm: 10, protectedOverlapPct: 0 }

  expect(renderText([{ manualMetrics }])).toContain("78 3 of 5 metrics")
})

test("a score is shown with its blocking finding", () => {
  const manualMetrics = { slopePct: 0, protectedOverlapPct: 100 }

  expect(renderText([{ manualMetrics }])).toContain("50 2 of 5 metrics Fully protected")
})

test("a site with no metrics has no score", () => {
  expect(renderText([{}])).toContain("Not enough data 0 of 5 metrics")
})

test("a missing metric is not shown as zero", () => {
  expect(renderText([{}])).toContain("Homes within 500 m No data –")
})

test("capacity without constraint data is an upper bound", () => {
  expect(renderText([{}])).toContain("Solar estimate Up to 59 MW on 100 ha")
})

test("the assumptions state the density behind the capacity", () => {
  expect(renderText([{}])).toContain("0.59 MWdc per buildable hectare")
})

test.each(["247 ac", "Distance to grid 6.2 mi", "Homes 98 ft"])("US units give %s", (expected) => {
  const sites = [{ manualMetrics: { gridDistanceKm: 10 } }]

  expect(renderText(sites, { unitSystem: "us" })).toContain(expected)
})

test("a site's name and rejection reason stay text", () => {
  const text = renderText([{ name: "<East> Bench", rejectionReason: "Slope <b>15%</b>" }])

  expect(text).toMatch(/<East> Bench.*Rejected: Slope <b>15%<\/b>/)
})

test("the overview plan shows no buildable land on a rejected site", () => {
  const [overviewText] = renderText([{ status: "rejected" }]).split("Ranking")

  expect(overviewText).toContain("Rejected sites")
  expect(overviewText).not.toContain("Buildable land")
})

test("a shortlist report names only the shortlisted sites", () => {
  const text = renderText(DECIDED_SITES, {}, { isShortlistOnly: true })

  expect(text).toContain("1. Long Draw")
  expect(text).not.toMatch(/Dry Fork|Crane Meadow|Rejected sites/)
})

test("a shortlist report states how many sites were screened", () => {
  expect(renderText(DECIDED_SITES, {}, { isShortlistOnly: true })).toContain(
    "Shortlist: 1 of 3 sites",
  )
})

test("sites beyond the detailed ones are counted", () => {
  expect(renderText(range(31).map(() => ({})))).toContain("The first 30 of 31 sites are shown.")
})
