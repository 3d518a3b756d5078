import { expect, test } from "vitest"
import { listSiteItems } from "./site-order"

function buildAssessment(name, capacityMw, blockingFindings = []) {
  const site = { id: name, name, status: "candidate" }
  return { site, capacityMw, blockingFindings, score: 80, knownMetricCount: 0, breakdown: [] }
}

const ASSESSMENTS = [
  buildAssessment("Site 10", 11),
  buildAssessment("Site 9", 22),
  buildAssessment("Site 2", 33, ["Too steep"]),
]
const SITES = ASSESSMENTS.map(({ site }) => site)

function listNames(order) {
  return listSiteItems(SITES, ASSESSMENTS, order).map(({ site }) => site.name)
}

test("keeps a site with a blocking finding last when sorting by capacity", () => {
  expect(listNames("capacity")).toEqual(["Site 9", "Site 10", "Site 2"])
})

test("returns the current status of a site whose assessment is stale", () => {
  const sites = SITES.map((site) => ({ ...site, status: "shortlisted" }))

  expect(listSiteItems(sites, ASSESSMENTS, "score")[0].site.status).toBe("shortlisted")
})

test("sorts the numbers in names by value", () => {
  expect(listNames("name")).toEqual(["Site 2", "Site 9", "Site 10"])
})
