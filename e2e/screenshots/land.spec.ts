import { listDemoParcels } from "../../dev/seed/land/demo-parcels"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/screenshot-fixtures"

const PARCELS_PATH = "/projects/cedar-ridge/parcels"

function getNegotiatedParcelPath(demo) {
  const parcel = listDemoParcels(demo).find(
    ({ leaseStatus, assigneeId }) =>
      leaseStatus === "negotiating" && assigneeId === demo.members.landman.id,
  )
  return `${PARCELS_PATH}/${parcel.id}`
}

test("parcel list", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.admin)
  await app.openPath(PARCELS_PATH)
  await expect(app.getText(/^\d+ parcels$/)).toBeVisible()
  await captureScreen("parcels")

  await app.pressButton(/Capacity under signed lease/)
  await captureScreen("parcels-assumptions")
  await app.pressButton("Close")

  await app.pressButton("More actions")
  await app.pressButton("Assign parcels")
  await app.page
    .getByRole("checkbox", { name: /^Parcel/ })
    .first()
    .click()
  await captureScreen("parcels-selection")
  await app.pressButton("Assign")
  await captureScreen("parcels-assignee")
  await app.pressButton("Close")
  await app.pressButton("Stop selecting")

  await app.pressButton(/^Sort/)
  await app.chooseOption("Nearest first")
  await captureScreen("parcels-no-position")

  await app.getField("Search number or landowner").fill("harbour")
  await captureScreen("parcels-no-match")

  await app.openPath(getNegotiatedParcelPath(demo))
  await expect(app.getButton("Log a visit")).toBeVisible()
  await app.pressButton("More actions")
  await app.pressButton("Edit parcel")
  await captureScreen("parcel-editor")
  await app.pressButton(/Edit outline/)
  await captureScreen("parcel-outline")
})

test("parcel", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.landman)
  await app.openPath(getNegotiatedParcelPath(demo))
  await expect(app.getText("Buildable")).toBeVisible()
  await captureScreen("parcel")

  await app.pressButton(/^Follow-up date/)
  await captureScreen("parcel-follow-up")
  await app.pressButton("Close")

  await app.getText("Landowner").evaluate((heading) => heading.scrollIntoView())
  await captureScreen("parcel-landowner")
  await app.getText("Parcel added").scrollIntoViewIfNeeded()
  await captureScreen("parcel-history")

  await app.pressButton("Edit contact and access notes")
  await app.getField("Email").fill("dale@")
  await app.pressButton("Save")
  await captureScreen("parcel-contact")
})

test("empty parcel and issue lists", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.landman)
  await app.pressButton("My work")
  await expect(app.getText("Nothing is waiting for you")).toBeVisible()
  await captureScreen("my-work-empty")

  await app.openPath(`/projects/${projectId}/parcels`)
  await expect(app.getText("No parcels yet")).toBeVisible()
  await captureScreen("parcels-empty")

  await app.openPath(`/projects/${projectId}/issues`)
  await expect(app.getText("No issues yet")).toBeVisible()
  await captureScreen("issues-empty")
})

test("issues and my work", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton("My work")
  await expect(app.getButton(/Silt fence/)).toBeVisible()
  await captureScreen("my-work")

  await app.openPath("/projects/willow-flats/issues")
  await expect(app.getButton(/Pile refusal/)).toBeVisible()
  await captureScreen("issues")

  await app.pressButton(/Silt fence/)
  await expect(
    app
      .getButton(/^Photo/)
      .first()
      .locator("img"),
  ).toBeVisible()
  await captureScreen("issue")
  await app.getField("Add a comment").scrollIntoViewIfNeeded()
  await captureScreen("issue-activity")

  await app.pressButton("More actions")
  await app.pressButton("Edit issue")
  await captureScreen("issue-editor")
})

test("land and issues for a viewer on a narrow phone", async ({ app, demo, captureScreen }) => {
  await app.page.setViewportSize({ width: 320, height: 692 })
  await app.signIn(demo.members.viewer)
  await app.openPath(PARCELS_PATH)
  await expect(app.getText(/^\d+ parcels$/)).toBeVisible()
  await app.page.context().grantPermissions(["geolocation"])
  await app.page.context().setGeolocation({ latitude: 41.202, longitude: -98.307, accuracy: 4 })
  await app.pressButton(/^Sort/)
  await app.chooseOption("Nearest first")
  await expect(app.getText("m").first()).toBeVisible()
  await captureScreen("parcels-nearest")

  await app.openPath(getNegotiatedParcelPath(demo))
  await expect(app.getText("Buildable")).toBeVisible()
  await captureScreen("parcel-read-only")

  await app.openPath("/projects/willow-flats/issues/issue-drain-tile")
  await expect(app.getText("Drain tile cut by the trencher")).toBeVisible()
  await captureScreen("issue-read-only")
})
