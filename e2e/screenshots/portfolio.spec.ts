import { DEMO_PROJECTS } from "../../dev/seed/demo-projects"
import { getTimeDaysAgo } from "../../dev/seed/demo-values"
import { seedProject } from "../../dev/seed/seed-project"
import type { AppPage } from "../support/app-page"
import { expect, test } from "../support/screenshot-fixtures"

function scrollToButton(app: AppPage, name: string | RegExp) {
  return app.getButton(name).evaluate((element) => element.scrollIntoView())
}

test("portfolio", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton("Portfolio")
  await expect(app.getButton(/^Unhealthy assets [1-9]/)).toBeVisible()
  await captureScreen("portfolio")
  await scrollToButton(app, /^Screening:/)
  await captureScreen("portfolio-phases")
  await scrollToButton(app, "Sort: Phase")
  await captureScreen("portfolio-projects")

  await app.pressButton("Open the map of the projects")
  await expect(app.getButton("Prairie Gate")).toBeVisible()
  await captureScreen("portfolio-map")
  await app.pressButton("Prairie Gate")
  await captureScreen("portfolio-map-project")
  await app.pressButton("Close")
  await app.pressButton("Back")

  await app.pressButton(/^Open issues/)
  await captureScreen("portfolio-open-issues")
})

test("empty and extreme portfolio", async ({ app, organization, captureScreen }) => {
  await app.signIn(organization.members.owner)
  await app.pressButton("Portfolio")
  await expect(app.getText("No projects yet")).toBeVisible()
  await captureScreen("portfolio-empty")

  await seedProject(organization, {
    name: "Upper Little Blue River Community Wind and Storage Repowering Project, Phase III",
    capacityMw: 5000,
    openIssueCount: 1204,
  })
  await seedProject(organization, { ...DEMO_PROJECTS.sandCreek, capacityMw: 0.1 })
  await seedProject(organization, {
    ...DEMO_PROJECTS.prairieGate,
    phase: "decommissioned",
    phaseStartTimes: { decommissioned: getTimeDaysAgo(900) },
  })
  await expect(app.getButton(/^Decommissioned:/)).toBeVisible()
  await app.page.setViewportSize({ width: 320, height: 692 })
  await app.goOffline()
  await expect(app.getButton(/Offline/)).toBeVisible()
  await captureScreen("portfolio-narrow-offline")
  await scrollToButton(app, "Sort: Phase")
  await captureScreen("portfolio-narrow-projects")
  await app.pressButton(/^Unhealthy assets/)
  await captureScreen("portfolio-no-unhealthy-assets")
})

test("project search", async ({ app, demo, captureScreen }) => {
  const searchField = app.getField("Search this project")
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/prairie-gate/search")
  await expect(searchField).toBeFocused()
  await captureScreen("search-start")
  await searchField.fill("harbour")
  await expect(app.getText("Nothing found")).toBeVisible()
  await captureScreen("search-no-match")
  await searchField.fill("t17")
  await captureScreen("search-asset")

  await app.openPath("/projects/cedar-ridge/search")
  await expect(app.getText("Cedar Ridge")).toBeVisible()
  await searchField.fill("east")
  await expect(app.getButton(/East Bench.*metrics/)).toBeVisible()
  await captureScreen("search-results")
  await searchField.fill("lease")
  await captureScreen("search-documents")

  await app.goOffline()
  await app.openPath("/projects/sand-creek/search")
  await expect(app.getText("Sand Creek")).toBeVisible()
  await searchField.fill("permit")
  await expect(app.getText("Not on this phone yet")).toBeVisible()
  await captureScreen("search-not-downloaded")
})
