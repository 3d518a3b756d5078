import { MapPage } from "../support/map-page"
import { expect, test } from "../support/screenshot-fixtures"

test("project editor", async ({ app, organization, captureScreen }) => {
  const map = new MapPage(app)
  await app.signIn(organization.members.owner)
  await app.pressButton("New project")
  await app.pressButton("Create project")
  await captureScreen("project-new-errors")

  await app.getField("Name").fill("Elk Meadow")
  await app.chooseOption("Solar")
  await app.getField("Capacity target").fill("90")
  await app.pressButton("Draw boundary")
  await app.pressButton("Go to coordinates")
  await app.getField("Latitude and longitude").fill("-98.34, 41.178")
  await app.pressButton("Go")
  await captureScreen("boundary-coordinates")

  await app.getField("Latitude and longitude").fill("41.178, -98.34")
  await app.pressButton("Go")
  await map.tap(130, 200)
  await map.tap(330, 180)
  await map.tap(150, 390)
  await map.tap(320, 410)
  await captureScreen("boundary-crossing")

  await map.tap(150, 390)
  await captureScreen("boundary-point-selected")

  await app.pressButton("Remove")
  await map.tap(150, 390)
  await captureScreen("boundary-drawing")

  await app.pressButton("Finish")
  await captureScreen("project-new")
})

test("map previews", async ({ app, demo, captureScreen }) => {
  const map = new MapPage(app)
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/cedar-ridge/map")
  await expect(app.getButton("East Bench")).toBeVisible()
  await expect(app.getText("Loading the project…")).toBeHidden()
  await captureScreen("map")

  await app.pressButton("East Bench")
  await expect(app.getText("Estimate")).toBeVisible()
  await captureScreen("map-site")

  await app.pressButton("Layers")
  await captureScreen("map-layers")

  await app.pressButton("Done")
  await app.pressButton("Map tools")
  await app.pressButton("Saved views")
  await captureScreen("map-saved-views")

  await app.pressButton("Leasing progress")
  await map.tap(250, 290)
  await expect(app.getText("Buildable")).toBeVisible()
  await captureScreen("map-parcel")

  await app.openPath("/projects/cedar-ridge/map?kind=record&id=cedar-ridge-survey-0")
  await expect(app.getText("Site survey")).toBeVisible()
  await captureScreen("map-record")
})

test("map tools", async ({ app, demo, captureScreen }) => {
  const map = new MapPage(app)
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/north-fork/map")
  await map.waitUntilIdle()
  await expect(app.getText("Loading the project…")).toBeHidden()
  await app.pressButton("Add")
  await captureScreen("map-add")

  await app.pressButton("Close")
  await app.pressButton("Measure")
  await app.chooseOption("Area")
  await map.tap(100, 260)
  await map.tap(270, 230)
  await map.tap(240, 440)
  await captureScreen("map-measure")

  await app.pressButton("Done")
  await app.pressButton("Map tools")
  await app.pressButton("Download for offline")
  await app.pressButton("Download")
  await expect(app.getText("Ready for offline")).toBeVisible()
  await captureScreen("offline-download")

  // An open map keeps the style that it has loaded.
  await app.openPath("/")
  await app.page.context().grantPermissions(["geolocation"])
  await app.goOffline()
  await app.openPath("/projects/north-fork/map")
  await expect(app.getText("No base map")).toBeVisible()
  await captureScreen("map-without-tiles")

  await app.goOnline()
  await app.page.context().setGeolocation({ latitude: 41.285, longitude: -98.42, accuracy: 160 })
  await app.pressButton("Go to my position")
  await captureScreen("map-own-position")
})

test("map of a plant", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.operator)
  await app.openPath("/projects/prairie-gate/map?kind=asset&id=t17")
  await expect(app.getButton("Details")).toBeVisible()
  await expect(app.getText("Loading the project…")).toBeHidden()
  await captureScreen("map-asset")

  await app.pressButton("Log inspection")
  await expect(app.getButton("Submit")).toBeVisible()
})

test("map on a small phone", async ({ app, demo, captureScreen }) => {
  await app.page.setViewportSize({ width: 320, height: 568 })
  await app.signIn(demo.members.landman)
  await app.openPath("/projects/cedar-ridge/map")
  await app.pressButton("Cedar Crest")
  await expect(app.getText("Loading the project…")).toBeHidden()
  await expect(app.getText("Estimate")).toBeVisible()
  await captureScreen("map-site-small")

  await app.pressButton("Close panel")
  await app.pressButton("Measure")
  await captureScreen("map-measure-small")

  await app.page.context().grantPermissions([])
  await app.pressButton("Go to my position")
  await expect(app.getText("Location access is off")).toBeVisible()
  await captureScreen("map-location-denied")
})
