import { seedProject } from "../../dev/seed/seed-project"
import { FormPage } from "../support/form-page"
import { expect, test } from "../support/screenshot-fixtures"

test("field records and review", async ({ app, demo, captureScreen }) => {
  const form = new FormPage(app)
  await app.signIn(demo.members.admin)
  await form.openFieldTab("Willow Flats")
  await expect(
    app
      .getButton(/^Daily construction report/)
      .first()
      .locator("img"),
  ).toBeVisible()
  await captureScreen("field-records")

  await app.getField("Search records").fill("harbour")
  await captureScreen("field-no-match")
  await app.pressButton("Back")

  await app.openPath("/projects/cedar-ridge/records/cedar-ridge-survey-0")
  await expect(app.getButton("Photo: Control point").locator("img")).toBeVisible()
  await captureScreen("record")
  await app.getText(/^Version 1 of this form/).scrollIntoViewIfNeeded()
  await captureScreen("record-location")
  await app.pressButton("Ask for correction")
  await app.pressButton("Send request")
  await captureScreen("record-ask-correction")
})

test("form fill", async ({ app, demo, captureScreen }) => {
  const form = new FormPage(app)
  await app.page.context().grantPermissions([])
  await app.signIn(demo.members.surveyor)
  await form.openFieldTab()
  await expect(app.getField("Search records")).toBeVisible()
  await app.pressButton("New record")
  await captureScreen("template-picker")

  await app.pressButton(/^Site survey/)
  await expect(app.getText("Location access is off")).toBeVisible()
  await captureScreen("form-location-denied")
  await form.setGpsPosition({ latitude: 41.20418, longitude: -98.3117 }, 800)
  await captureScreen("form-rough-fix")
  await form.setGpsPosition({ latitude: 41.20418, longitude: -98.3117 })
  await app.chooseOption("Firm")
  await form.addPhotos("Site photos", 2)
  await app.getField("Access road width").fill("64")
  await app.pressButton("Submit")
  await captureScreen("form-first-error")
  await app.getText(/^Start from my previous/).scrollIntoViewIfNeeded()
  await captureScreen("form-fill")

  await app.pressButton("Photo: IMG_1.jpg")
  await app.getField("Caption").fill("North gate")
  await captureScreen("form-caption")
  await app.pressButton("Done")
  await app.getField("Access road width").fill("6,4")
  await app.getField("Revisit date").fill("2027-03-02")
  await form.drawSignature()
  await captureScreen("form-signature")
  await app.pressButton("Done")
  await captureScreen("form-end")

  await app.goOffline()
  await form.submit()
  await expect(app.getText(/^Saved\./)).toBeHidden()
  await captureScreen("field-queued")
  await app.pressButton(/^Site survey.*Waiting to sync/)
  await captureScreen("record-queued")
})

test("correction and daily report", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.contractor)
  await app.openPath("/projects/willow-flats/records/willow-flats-daily-construction-report-3")
  await expect(app.getButton("File a correction")).toBeVisible()
  await captureScreen("record-correction-requested")
  await app.pressButton("File a correction")
  await captureScreen("form-correction")
  await app.pressButton("Close")

  await app.page.setViewportSize({ width: 320, height: 640 })
  await app.openPath("/projects/cedar-ridge/form?templateId=lease&latitude=41.204&longitude=-98.3")
  await expect(app.getText(/^This record will not change the parcel/)).toBeVisible()
  await captureScreen("form-lease-narrow")
  await app.pressButton(/^Parcel /)
  await captureScreen("form-choose-parcel")
})

test("templates", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.admin)
  await app.openPath("/templates")
  await expect(app.getButton(/^Toolbox talk/)).toBeVisible()
  await captureScreen("templates")
  await app.pressButton(/^Toolbox talk/)
  await captureScreen("template")
  await app.pressButton("Edit")
  await app.pressButton("Move Concerns up")
  await captureScreen("template-editor")
  await app.pressButton(/^Attendees/)
  await captureScreen("template-field-editor")
})

test("empty Field tab", async ({ app, organization, captureScreen }) => {
  await seedProject(organization)
  await app.signIn(organization.members.surveyor)
  await new FormPage(app).openFieldTab()
  await expect(app.getText("No field records yet")).toBeVisible()
  await captureScreen("field-empty")
})
