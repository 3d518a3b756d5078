import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { subDays } from "date-fns"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../dev/seed/survey-record"
import { FormPage } from "../support/form-page"
import { expect, test } from "../support/screenshot-fixtures"

const LONG_NAME = "Cedar Ridge Wind and Storage, Phase II, North of the Alder County Line Extension"

const VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
}

test("display sizes and a long name", async ({ app, organization, captureScreen }) => {
  async function captureSizes(name: string) {
    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
      await app.page.setViewportSize(viewport)
      await captureScreen(`${name}-${sizeName}`)
    }
  }

  const scope = await seedProject(organization, { name: LONG_NAME })
  await seedProject(organization, { name: "Willow Flats", technology: "solar" })
  const record = buildSurveyRecord(scope.projectId, organization.members.surveyor.id)
  await seedDocuments(scope, [buildCreate("records", "survey", record)])
  const form = new FormPage(app)
  await app.signIn(organization.members.admin)
  await expect(app.getText("Willow Flats")).toBeVisible()
  await captureSizes("projects")

  await form.openFieldTab()
  await expect(app.getButton(/^Site survey/)).toBeVisible()
  await captureSizes("field")
  await app.pressButton(/^Site survey/)
  await captureSizes("record")
  await app.pressButton("Back")
  await form.startRecord("Daily construction report")
  await form.setGpsPosition()
  await captureSizes("form-daily-report")
})

test("missing data", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.surveyor)
  await expect(app.getText("Cedar Ridge")).toBeVisible()
  await app.goOffline()
  await new FormPage(app).openFieldTab()
  await expect(app.getButton("New record")).toBeVisible()
  await captureScreen("field-not-downloaded")

  await app.goOnline()
  await expect(app.getText("No field records yet")).toBeVisible()
  await captureScreen("field-empty")
  await app.openPath(`/projects/${projectId}/records/deleted`)
  await expect(app.getText("This record is no longer here")).toBeVisible()
  await captureScreen("record-missing")
})

test("backdated report, refused file and full storage", async ({
  app,
  organization,
  captureScreen,
}) => {
  await seedProject(organization)
  const form = new FormPage(app)
  await app.signIn(organization.members.contractor)
  await form.openFieldTab()
  await expect(app.getText("No field records yet")).toBeVisible()
  await form.startRecord("Daily construction report")
  await form.setGpsPosition()
  await app.chooseOption("Yesterday")
  await app.page.getByRole("checkbox", { name: "Piles" }).click()
  await app.getField("Crew on site").fill("42")
  await app.getField("Shift length").fill("10")
  await app.chooseOption("Clear")
  await form.chooseAnswer("Any safety incident or near miss?", "No")

  const emptyFile = { name: "IMG_1.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(0) }
  await form.pickFromLibrary("Progress photos", [emptyFile])
  await app.getText(/IMG_1\.jpg/).scrollIntoViewIfNeeded()
  await captureScreen("form-file-refused")
  await form.submit()
  await expect(app.getButton(/^Daily construction report.*Filed.*Submitted/)).toBeVisible()
  await expect(app.getText("Record saved")).toBeHidden()
  await captureScreen("field-backdated")

  await form.startRecord("Daily construction report")
  await app.page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException("Storage is full", "QuotaExceededError"))
  })
  await app.chooseOption("Earlier")
  await expect(app.page.getByRole("alert")).toBeVisible()
  await captureScreen("form-save-failed")
})

test("viewer", async ({ app, organization, captureScreen }) => {
  const scope = await seedProject(organization)
  const record = buildSurveyRecord(scope.projectId, organization.members.surveyor.id)
  await seedDocuments(scope, [buildCreate("records", "survey", record)])
  await app.signIn(organization.members.viewer)
  await new FormPage(app).openFieldTab()
  await expect(app.getButton(/^Site survey/)).toBeVisible()
  await captureScreen("field-viewer")
  await app.openPath("/templates")
  await expect(app.getText(/^You cannot edit templates/)).toBeVisible()
  await captureScreen("templates-viewer")
})

test("expired plan", async ({ app, organization, captureScreen }) => {
  const { orgId } = await seedProject(organization)
  const form = new FormPage(app)
  await app.signIn(organization.members.contractor)
  await form.openFieldTab()
  await expect(app.getText("No field records yet")).toBeVisible()
  await form.startRecord("Issue report")
  await app.getField("Title").fill("Loose bolt")
  await app.pressButton("Save draft")
  await expect(app.getText("Draft saved")).toHaveCount(0)

  const plan = { planStatus: "expired", planExpiresAt: subDays(Date.now(), 8).getTime() } as const
  await seedDocuments({ orgId, projectId: ORG_SCOPE }, [buildUpdate("orgs", orgId, plan)])
  await expect(app.getButton("New record")).toBeHidden()
  await captureScreen("field-expired")
  await app.pressButton(/^Issue report/)
  await captureScreen("form-expired")
})
