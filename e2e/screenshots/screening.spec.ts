import { toCountyPosition } from "../../dev/seed/demo-projects"
import { seedSite, UNCOVERED_OUTLINE } from "../../dev/seed/screening/seed-site"
import { seedProject } from "../../dev/seed/seed-project"
import { MapPage } from "../support/map-page"
import { expect, test } from "../support/screenshot-fixtures"

test("site screening", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/cedar-ridge/sites/east-bench")
  await expect(app.getText(/of 3 sites/)).toBeVisible()
  await captureScreen("site")

  await app.pressButton(/^Wind speed/)
  await captureScreen("site-metric")
  await app.pressButton("Close")
  await app.pressButton("Reject")
  await captureScreen("site-reject")
  await app.pressButton("Close")
  await app.getButton("Add a home").scrollIntoViewIfNeeded()
  await captureScreen("site-constraints")

  await app.pressButton("Add a home")
  await captureScreen("site-add-home")
  await app.pressButton("Cancel")

  await app.pressButton(/^Weights/)
  await app.getButton("Increase Wind speed weight").click({ clickCount: 3 })
  await captureScreen("site-weights")
  await app.pressButton("Use the project's defaults")
  await app.pressButton("Back")

  await app.pressButton(/^Setbacks and turbines/)
  await app.getField("Homes setback").fill("780")
  await app.pressButton("Increase Homes setback")
  await captureScreen("buildable-area")
  await app.page.getByRole("switch", { name: "Leave out steep land" }).click()
  await app.getField("Slope limit").fill("2")
  await app.getField("Spacing").fill("1")
  await app.getText(/^The estimate is/).scrollIntoViewIfNeeded()
  await captureScreen("buildable-area-turbines")
})

test("site list", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/north-fork/sites")
  await expect(app.getText("6 of 6 metrics").first()).toBeVisible()
  await captureScreen("sites")

  await app.pressButton("Compare sites")
  await captureScreen("sites-comparison")
  await app.pressButton("Back")

  for (const [action, name] of [
    ["Default weights", "sites-default-weights"],
    ["Constraint layers", "constraint-layers"],
  ]) {
    await app.pressButton("More actions")
    await app.pressButton(action)
    await captureScreen(name)
    await app.pressButton("Back")
  }

  await app.pressButton(/Marsh Edge/)
  await captureScreen("site-hybrid")
  await app.pressButton(/^Setbacks and array/)
  await captureScreen("buildable-area-solar")
  await app.openPath("/projects/north-fork/sites/crane-meadow")
  await captureScreen("site-rejected")
})

test("screening on large displays", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  for (const [display, width, height] of [
    ["tablet", 820, 1180],
    ["desktop", 1280, 800],
  ] as const) {
    await app.page.setViewportSize({ width, height })
    await app.openPath("/projects/cedar-ridge/map")
    await app.pressButton("East Bench")
    await expect(app.getText("Estimate")).toBeVisible()
    await captureScreen(`map-${display}`)

    await app.pressButton("Details")
    await expect(app.getText(/of 3 sites/)).toBeVisible()
    await captureScreen(`site-${display}`)
  }
})

test("failed constraint download", async ({ app, organization, captureScreen }) => {
  const scope = await seedProject(organization)
  await seedSite(scope, organization.members.owner.id)
  await app.page.route("**/getProjectConstraints", (route) => route.abort())
  await app.signIn(organization.members.owner)
  await app.openPath(`/projects/${scope.projectId}/sites`)
  await expect(app.getButton(/could not be downloaded/)).toBeVisible()
  await captureScreen("sites-download-failed")

  await app.pressButton(/could not be downloaded/)
  await captureScreen("constraint-layers-download-failed")

  await app.page.unroute("**/getProjectConstraints")
  await app.pressButton("Refresh data")
  await expect(app.getText("The data is up to date")).toBeVisible()
})

test("site drawing", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  const map = new MapPage(app)
  await app.signIn(organization.members.surveyor)
  await app.openPath(`/projects/${projectId}/sites`)
  await expect(app.getText("No candidate sites yet")).toBeVisible()
  await captureScreen("sites-empty")

  await app.pressButton("Draw a site")
  // oxfmt-ignore
  await map.addPoints([[1, 1], [1, -1], [2.8, -1], [3.8, 1]].map(toCountyPosition))
  await captureScreen("site-editor-outside")

  await app.pressButton("Undo")
  await app.goOffline()
  await app.pressButton("Save")
  await expect(app.getText("5 of 5 metrics")).toBeVisible()
  await captureScreen("site-offline")

  await app.openPath("/sync")
  await expect(app.getText("Outline of Site 1")).toBeVisible()
  await captureScreen("sync-outline")
})

test("site without data on a small phone", async ({ app, organization, captureScreen }) => {
  const { owner, viewer } = organization.members
  const scope = await seedProject(organization, { boundary: UNCOVERED_OUTLINE })
  const name = "The south half of section 14 and the whole of the old Vandenberg family ranch"
  const siteId = await seedSite(scope, owner.id, { geometry: UNCOVERED_OUTLINE, name })
  await app.page.setViewportSize({ width: 320, height: 640 })
  await app.signIn(viewer)
  await app.openPath(`/projects/${scope.projectId}/sites/${siteId}`)
  await expect(app.getText("Not enough data")).toBeVisible()
  await captureScreen("site-no-data")

  await app.pressButton("Map of the buildable area")
  await app.pressButton("Increase Protected land setback")
  await captureScreen("buildable-area-trial")
})
