import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { COUNTY_CENTER } from "../../dev/seed/demo-projects"
import { PRAIRIE_GATE_TURBINES } from "../../dev/seed/operation/demo-assets"
import { seedPlant } from "../../dev/seed/operation/seed-plant"
import { seedSite } from "../../dev/seed/screening/seed-site"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { addDroneImages, buildScadaExport, logInspection } from "../support/operation-page"
import { expect, test } from "../support/screenshot-fixtures"
import { chooseFile } from "../support/transfer-page"

const PLANT_PATH = "/projects/prairie-gate"

test("asset list and detail", async ({ app, demo, captureScreen }) => {
  const chart = app.page.getByRole("slider")
  await app.signIn(demo.members.operator)
  await app.openPath(`${PLANT_PATH}/assets`)
  await expect(app.getButton(/^T09.*Output/)).toBeVisible()
  await captureScreen("assets")
  await app.pressButton("Add assets")
  await captureScreen("assets-add")
  await app.pressButton("Close")
  await app.getField("Search assets").fill("harbour")
  await captureScreen("assets-no-match")
  await app.pressButton("Show all assets")

  await app.pressButton(/^T17/)
  await expect(chart).toBeVisible()
  await captureScreen("asset")
  await app.chooseOption("Year")
  await chart.click()
  await captureScreen("asset-year")
  await app.page.mouse.wheel(0, 2000)
  await captureScreen("asset-history")
  await app.pressButton("Back")

  await app.pressButton(/^T09/)
  await app.chooseOption("Power")
  await app.chooseOption("Day")
  await chart.click()
  await captureScreen("asset-low-output")
  await app.pressButton("More actions")
  await captureScreen("asset-menu")
  await app.pressButton("Close")

  await app.openPath(`${PLANT_PATH}/assets/t05`)
  await expect(app.getText(/^Readings cover/)).toBeVisible()
  await app.page.setViewportSize({ width: 1280, height: 800 })
  await captureScreen("asset-desktop")
  await app.page.setViewportSize({ width: 820, height: 1180 })
  await captureScreen("asset-tablet")
  await app.page.setViewportSize({ width: 320, height: 640 })
  await captureScreen("asset-gap-small-phone")
  await app.goOffline()
  await app.chooseOption("Day")
  await expect(app.getButton("Try again")).toBeVisible()
  await captureScreen("asset-offline-small-phone")
})

test("a viewer's asset, and its deletion", async ({ app, organization, captureScreen }) => {
  const scope = await seedPlant(organization)
  await app.signIn(organization.members.viewer)
  await app.openPath(`/projects/${scope.projectId}/assets/t01`)
  await expect(app.getText(/^You cannot log inspections/)).toBeVisible()
  await captureScreen("asset-read-only")

  await seedDocuments(scope, [buildDelete("assets", "t01")])
  await expect(app.getText("No readings yet")).toBeHidden()
  await captureScreen("asset-deleted")
})

test("a backdated inspection", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedPlant(organization)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${projectId}/assets/t01`)
  await logInspection(app, "Fault", "Yaw motor seized")
  await app.pressButton("Log inspection")
  await app.chooseOption("Yesterday")
  await expect(app.getText(/^This goes into the history only/)).toBeVisible()
  await expect(app.getText("Record saved")).toBeHidden()
  await captureScreen("inspection-backdated")
})

test("adding assets", async ({ app, organization, captureScreen }) => {
  const scope = await seedProject(organization, { phase: "permitting" })
  await seedSite(scope, organization.members.owner.id)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${scope.projectId}/assets`)
  await expect(app.getText("Nothing is built yet")).toBeVisible()
  await captureScreen("assets-before-construction")

  await seedDocuments(scope, [buildUpdate("projects", scope.projectId, { phase: "construction" })])
  await expect(app.getText("No assets yet")).toBeVisible()
  await captureScreen("assets-empty")

  await app.pressButton("Add assets")
  await app.pressButton(/^Use a site’s layout/)
  await expect(app.getButton(/^Add \d+ turbines/)).toBeVisible()
  await captureScreen("assets-from-site")
  await app.pressButton(/^Add \d+ turbines/)

  await app.pressButton("Add assets")
  await app.pressButton(/^Drop a pin/)
  await app.pressButton("Use this location")
  await app.getField("Label").fill("t01")
  await app.pressButton("Save asset")
  await expect(app.getText("Another asset has this label")).toBeVisible()
  await captureScreen("asset-editor")
  await app
    .getField("Label")
    .fill("A prototype turbine on the north ridge, next to the old Halvorsen grain elevator")
  await app.pressButton("Save asset")
  await app.pressButton(/^A prototype/)
  await captureScreen("asset-new")
  await app.pressButton("Enter a reading")
  await app.chooseOption("Power")
  await app.pressButton("Save reading")
  await captureScreen("reading-editor")
})

test("importing readings", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedPlant(organization)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${projectId}/import-readings`)
  await chooseFile(app, "layout.csv", "Name,Latitude\nT01,41.2")
  await expect(app.getText(/^No column of this file holds dates/)).toBeVisible()
  await captureScreen("reading-import-refused")

  await chooseFile(app, "status-log.csv", "Time (UTC),Code\n2025-01-02 08:42,10")
  await expect(app.getText(/^No column is named like a reading/)).toBeVisible()
  await captureScreen("reading-import-no-columns")
  await app.pressButton("Back")

  await chooseFile(app, "scada-january.csv", buildScadaExport(["T-1", "T-2", "WTG 3"]))
  await app.chooseOption(/^Month first/)
  await captureScreen("reading-import-date-order")
  await app.pressButton("Continue")
  await app.chooseOption(/^Local time at the plant/)
  await captureScreen("reading-import-time-zone")
  await app.pressButton("Continue")
  await app.chooseOption("kW")
  await captureScreen("reading-import-columns")
  await app.getButton(/^Asset for WTG 3/).scrollIntoViewIfNeeded()
  await captureScreen("reading-import-assets")
  await app.pressButton("Continue")
  await expect(app.getText("Left out")).toBeVisible()
  await captureScreen("reading-import-review")
})

test("readings that wait to sync", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedPlant(organization)
  const meterExport = "Date,Meter (MWh)\n2025-01-01,9000\n2025-01-02,9041\n2025-01-03,9070"
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${projectId}/assets/t01`)
  await app.pressButton("Import readings")
  await chooseFile(app, "meter.csv", meterExport)
  await app.pressButton("Continue")
  await app.chooseOption(/^At the end of each day/)
  await captureScreen("reading-import-meter")
  await app.pressButton("Continue")
  await app.goOffline()
  await app.pressButton("Import 2 readings")
  await expect(app.getText("2 readings waiting to sync")).toBeVisible()
  await captureScreen("asset-first-readings-waiting")

  await app.goOnline()
  await expect(app.getText("70 MWh")).toBeVisible()
  await app.goOffline()
  await app.pressButton("More actions")
  await app.pressButton("Enter a reading")
  await app.getField("Total for the day").fill("35")
  await app.pressButton("Save reading")
  await expect(app.getText(/^1 reading is waiting to sync/)).toBeVisible()
  await captureScreen("asset-readings-waiting")
})

test("drone flights", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.operator)
  await app.openPath("/projects/willow-flats/flights")
  await expect(app.getText("No flights yet")).toBeVisible()
  await captureScreen("flights-empty")

  await app.openPath(`${PLANT_PATH}/flights`)
  await expect(app.getButton(/^3 assets are due/)).toBeVisible()
  await captureScreen("flights")
  await app.pressButton(/23 assets/)
  await expect(app.getButton(/T06 from above/).locator("img")).toBeVisible()
  await captureScreen("flight")
  await app.pressButton(/T06 from above/)
  await app.pressButton("Next image")
  await expect(app.page.getByRole("heading", { name: "T07" })).toBeVisible()
  await captureScreen("flight-image")
  await app.pressButton("Back")
  await app.pressButton("Show on map")
  await captureScreen("flight-map")
  await app.pressButton("Show images")
  await app.chooseOption("T17")
  await app.pressButton("Compare flights")
  await expect(app.getButton(/T17 from the south/).locator("img")).toHaveCount(2)
  await captureScreen("flight-comparison")

  await app.openPath(`${PLANT_PATH}/edit-flight`)
  const nearbyPoints = PRAIRIE_GATE_TURBINES.slice(21, 23).map(({ location }) => ({
    ...location,
    latitude: location.latitude + 0.0004,
  }))
  await addDroneImages(app, [...nearbyPoints, COUNTY_CENTER, COUNTY_CENTER])
  await expect(app.getText(/^2 of 4 images matched/)).toBeVisible()
  await captureScreen("flight-editor")
  await app.pressButton(/^Asset in the unmatched images/)
  await app.chooseOption(/^T03/)
  await expect(app.getText(/^4 of 4 images matched/)).toBeVisible()
})
