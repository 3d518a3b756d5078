import { toCountyPolygon } from "../../dev/seed/demo-projects"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { MapPage } from "../support/map-page"
import { chooseFile } from "../support/transfer-page"

test(
  "a new solar project appears in the list at the screening phase",
  { tag: "@acceptance-01" },
  async ({ app, organization, openSecondApp }) => {
    const map = new MapPage(app)
    await app.signIn(organization.members.owner)
    await expect(app.getText("Create your first project")).toBeVisible()

    await app.pressButton("New project")
    await app.getField("Name").fill("Sand Creek")
    await app.chooseOption("Solar")
    await app.getField("Capacity target").fill("120")
    await app.pressButton("Draw boundary")
    await map.goToCoordinates({ latitude: 41.14, longitude: -98.42 })
    await map.tap(80, 220)
    await map.tap(300, 220)
    await map.tap(300, 450)
    await map.tap(80, 450)
    await app.pressButton("Finish")
    await expect(app.getText(/^26\d ha · 4 points$/)).toBeVisible()
    await app.pressButton("Create project")
    await expect(app.page.getByRole("tab", { name: "Overview" })).toBeVisible()
    await app.pressButton("Back")

    const rowName = /Sand Creek.*Solar · 120 MW.*Screening/
    await expect(app.getButton(rowName)).toBeVisible()
    const colleagueApp = await openSecondApp()
    await colleagueApp.signIn(organization.members.viewer)
    await expect(colleagueApp.getButton(rowName)).toBeVisible()
  },
)

test("a boundary can be drawn when the map style cannot be loaded", async ({
  app,
  organization,
}) => {
  const map = new MapPage(app)
  await seedProject(organization)
  await app.page.route("**/light.json", (route) => route.abort())
  await app.signIn(organization.members.owner)
  await app.pressButton("New project")

  await app.pressButton("Draw boundary")
  await expect(app.getText("No base map")).toBeVisible()
  await map.tap(80, 220)
  await map.tap(300, 220)
  await map.tap(300, 450)
  await app.pressButton("Finish")

  await expect(app.getText(/ha · 3 points$/)).toBeVisible()
})

test("an imported boundary returns to the form of a new project", async ({ app, organization }) => {
  // oxfmt-ignore
  const boundary = toCountyPolygon([[0, 0], [2, 0], [2, 2], [1, 3], [0, 2]])
  await app.signIn(organization.members.owner)
  await app.pressButton("New project")

  await app.pressButton("Import file")
  await chooseFile(app, "Study area.geojson", JSON.stringify(boundary))
  await app.pressButton("Use this boundary")

  await expect(app.getText(/ha · 5 points$/)).toBeVisible()
})

test("a long press on the map starts a candidate site", async ({ app, organization }) => {
  await seedProject(organization)
  await app.signIn(organization.members.surveyor)
  await app.pressButton(/Cedar Ridge/)
  await app.openTab("Map")

  await new MapPage(app).longPress(195, 260)
  await app.pressButton(/^Candidate site/)

  await expect(app.getButton("Add point")).toBeVisible()
})
