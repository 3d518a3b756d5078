import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { subDays } from "date-fns"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { FormPage } from "../support/form-page"
import { expect, test } from "../support/screenshot-fixtures"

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
