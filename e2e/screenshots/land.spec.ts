import { formatISO, subDays } from "date-fns"
import { seedIssue } from "../../dev/seed/issues/seed-issue"
import { listDemoParcels } from "../../dev/seed/land/demo-parcels"
import { seedParcel } from "../../dev/seed/land/seed-parcel"
import { seedProject } from "../../dev/seed/seed-project"
import { FormPage } from "../support/form-page"
import { expect, test } from "../support/screenshot-fixtures"

const PARCELS_PATH = "/projects/cedar-ridge/parcels"
const LONG_NAME =
  "Estate of Wilhelmina Vandersteen-Kowalczyk and the Heirs of Bartholomew Kowalczyk"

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

  await app.pressButton("Assignee")
  await captureScreen("parcels-assignee-filter")
  await app.chooseOption(/^Unassigned/)
  await app.pressButton("Select parcels")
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

test("one owner with several parcels", async ({ app, organization, captureScreen }) => {
  const { landman } = organization.members
  const scope = await seedProject(organization)
  const followUpDate = formatISO(subDays(Date.now(), 3), { representation: "date" })
  for (const parcelNumber of ["14-220", "14-221", "14-222", "14-223", "14-224", "14-225"])
    await seedParcel(scope, { createdBy: landman.id, parcelNumber, followUpDate })
  await app.signIn(landman)
  await app.openPath(`/projects/${scope.projectId}/parcels`)

  for (const name of ["Select parcels", "Select all", "Set status"]) await app.pressButton(name)
  await app.chooseOption("Contacted")
  await captureScreen("parcels-confirm-status")
  await app.pressButton("Change status")
  await app.pressButton(/14-220.*Contacted/)
  await expect(app.getText("6 parcels marked as contacted")).toBeHidden()
  await app.pressButton(/^Lease status/)
  await captureScreen("parcel-status")
  await app.pressButton("Close")

  await app.pressButton("Log a visit")
  await new FormPage(app).setGpsPosition()
  await captureScreen("form-visit-follow-up")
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

  await app.pressButton("Select issues")
  await app.pressButton("Select all")
  await captureScreen("issues-selection")
  await app.pressButton("Stop selecting")
  await app.getField("Search issues").fill("harbour")
  await captureScreen("issues-no-match")
  await app.pressButton("Show all issues")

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

test("long names offline on a narrow phone", async ({ app, organization, captureScreen }) => {
  const { landman } = organization.members
  const scope = await seedProject(organization)
  const fields = { createdBy: landman.id }
  await seedParcel(scope, { ...fields, parcelNumber: "14-220-0".repeat(10), ownerRef: LONG_NAME })
  await seedIssue(scope, { ...fields, assigneeId: landman.id, title: LONG_NAME })
  await app.page.setViewportSize({ width: 320, height: 692 })
  await app.signIn(landman)
  await app.openPath(`/projects/${scope.projectId}/parcels`)
  await expect(app.getText("Capacity under signed lease")).toBeVisible()
  await app.pressButton(/14-220/)
  await expect(app.page.locator("[data-map-loading=false]")).toBeVisible()
  await app.goOffline()

  await app.pressButton(/^Follow-up date/)
  await app.chooseOption("In a week")
  await captureScreen("parcel-offline")
  await app.pressButton("Back")
  await captureScreen("parcels-offline")

  await app.openPath("/my-work")
  await expect(app.getText("Follow-ups")).toBeVisible()
  await captureScreen("my-work-offline")
  await app.pressButton(/^Estate of/)
  await app.pressButton("Ready for review")
  await expect(app.getButton("Send back")).toBeEnabled()
  await captureScreen("issue-offline")
  await app.pressButton("Send back")
  await captureScreen("issue-send-back")
})
