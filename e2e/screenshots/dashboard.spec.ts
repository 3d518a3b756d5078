import { seedWidgets } from "../../dev/seed/dashboard/seed-widgets"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/screenshot-fixtures"

async function scrollToText(app, text) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: "start" }))
}

test("dashboards of each phase", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/cedar-ridge/dashboard")
  await expect(app.getButton(/^Capacity under signed lease/)).toBeVisible()
  await captureScreen("dashboard")
  await scrollToText(app, "Area surveyed")
  await captureScreen("dashboard-series")
  await app.pressButton("Area surveyed")
  await captureScreen("dashboard-records")
  await app.pressButton("Back")
  await app.pressButton("Edit dashboard")
  await captureScreen("dashboard-editor")
  await app.pressButton("Done")

  for (const [projectName, phase] of [
    ["North Fork", "screening"],
    ["Willow Flats", "construction"],
    ["Prairie Gate", "operation"],
    ["Sand Creek", "permitting"],
  ] as const) {
    await app.pressButton("Back")
    await app.pressButton(new RegExp(projectName))
    await app.openTab("Dashboard")
    await expect(app.getButton("Edit dashboard")).toBeVisible()
    await captureScreen(`dashboard-${phase}`)
  }

  await app.pressButton("Longest in review")
  await captureScreen("document-analytics")
})

test("a landman's dashboard", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.landman)
  await app.openPath("/projects/cedar-ridge/dashboard")
  await expect(app.getButton(/^Capacity under signed lease/)).toBeVisible()
  await captureScreen("dashboard-saved-view")
  await app.pressButton("Open Leasing progress on the map")
  await captureScreen("dashboard-saved-view-opened")
  await app.openTab("Dashboard")
  await scrollToText(app, "Attitude to the project")
  await captureScreen("dashboard-choices")

  await app.page.setViewportSize({ width: 320, height: 640 })
  await scrollToText(app, "Parcels by lease status")
  await captureScreen("dashboard-narrow")
  await app.pressButton("Edit dashboard")
  await captureScreen("dashboard-editor-narrow")
})

test("adding widgets", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.viewer)
  await app.openPath("/projects/willow-flats/dashboard")
  await expect(app.getButton("Use this set")).toBeVisible()
  await captureScreen("dashboard-empty")
  await app.pressButton("Add widget")
  await captureScreen("widget-picker")
  await app.chooseOption("Time series")
  await app.getField("Search widgets").fill("harbour")
  await captureScreen("widget-picker-no-match")
  await app.getField("Search widgets").fill("crew")
  await app.pressButton("Crew on site")
  await captureScreen("widget-preview")
})

test("widgets without data", async ({ app, organization, captureScreen }) => {
  const { owner } = organization.members
  const scope = await seedProject(organization)
  await seedWidgets(scope, owner.id, [
    { kind: "counter", source: "sites/shortlisted" },
    { kind: "counter", source: "answers/site-survey/surveyedHa/sum" },
    { kind: "status_breakdown", source: "records" },
    { kind: "timeseries", source: "issues/open" },
    { kind: "map_snapshot", source: "views/deleted" },
  ])
  await app.signIn(owner)
  await app.openPath(`/projects/${scope.projectId}/dashboard`)
  await expect(app.getText("Unavailable widget")).toBeVisible()
  await captureScreen("dashboard-no-data")
  await app.goOffline()
  await app.pressButton("Edit dashboard")
  await app.pressButton("Move up: Area surveyed")
  await captureScreen("dashboard-editor-offline")
})
