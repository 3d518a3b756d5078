// How the capacity totals are labelled when their data is incomplete.
import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { toMerged } from "es-toolkit"
import { seedParcel } from "../../dev/seed/land/seed-parcel"
import { DEFAULT_OUTLINE, seedSite, UNCOVERED_OUTLINE } from "../../dev/seed/screening/seed-site"
import { seedProject } from "../../dev/seed/seed-project"
import { ReportPage } from "../support/report-page"
import { expect, test } from "../support/screenshot-fixtures"

const SLOPE_LIMIT_SETTINGS = toMerged(DEFAULT_SCREENING_SETTINGS, { wind: { maxSlopePct: 10 } })

/** Creates a project with a shortlisted site and a signed parcel for each of `outlines`. */
async function seedLeasedSites(organization, outlines, projectFields) {
  const createdBy = organization.members.owner.id
  const scope = await seedProject(organization, projectFields)
  for (const [index, geometry] of outlines.entries()) {
    const name = `Prospect ${index + 1}`
    await seedSite(scope, createdBy, { geometry, name, status: "shortlisted" })
    const parcelNumber = `14-22${index}`
    await seedParcel(scope, { createdBy, geometry, parcelNumber, leaseStatus: "signed" })
  }
  return scope.projectId
}

/** Answers as the server does for a large project, and fails the download of its slope windows. */
async function simulateSparseSlopes(page) {
  await page.route("**/getSlopeWindows", (route) => route.abort())
  await page.route("**/getProjectConstraints", async (route) => {
    const response = await route.fetch()
    const { result } = await response.json()
    const constraints = JSON.parse(result.constraintsJson)
    for (const layer of constraints.rasterLayers) layer.isSubsampled = layer.kind === "elevation"
    const constraintsJson = JSON.stringify(constraints)
    await route.fulfill({ response, json: { result: { ...result, constraintsJson } } })
  })
}

for (const { name, label, outlines, projectFields } of [
  {
    name: "rough",
    label: "Rough estimate",
    outlines: [DEFAULT_OUTLINE],
    projectFields: { screening: SLOPE_LIMIT_SETTINGS },
  },
  { name: "upper", label: "Upper estimate", outlines: [UNCOVERED_OUTLINE] },
  {
    name: "rough-upper",
    label: "Rough upper estimate",
    outlines: [DEFAULT_OUTLINE, UNCOVERED_OUTLINE],
    projectFields: { screening: SLOPE_LIMIT_SETTINGS },
  },
]) {
  test(`totals labelled "${label}"`, async ({ app, organization, captureScreen }) => {
    const projectId = await seedLeasedSites(organization, outlines, projectFields)
    const report = new ReportPage(app)
    await simulateSparseSlopes(app.page)
    await app.signIn(organization.members.owner)

    await app.openPath(`/projects/${projectId}/sites`)
    await expect(app.getText(`${label} · overlapping land counts once`)).toBeVisible()
    await captureScreen(`sites-${name}-estimate`)

    await app.openPath(`/projects/${projectId}/parcels`)
    await app.pressButton(new RegExp(`${label} · the sites hold`))
    await captureScreen(`lease-${name}-estimate`)
    await app.pressButton("Close")

    await report.openReport(projectId, "status")
    await expect(report.getPreview().getByText(`${label}, `)).toBeVisible()
    await captureScreen(`report-status-${name}-estimate`)
  })
}
