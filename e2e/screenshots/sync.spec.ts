import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { seedParcel } from "../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { FormPage } from "../support/form-page"
import { expect, test } from "../support/screenshot-fixtures"

async function submitVisit(form: FormPage, projectId: string, parcelId: string) {
  const query = `templateId=landowner-visit&parcelId=${parcelId}&latitude=41.2&longitude=-98.3`
  await form.app.openPath(`/projects/${projectId}/form?${query}`)
  await expect(form.app.getButton(/^Parcel 14-/)).toBeVisible()
  await form.app.chooseOption("Phone")
  await form.app.chooseOption("Negotiating")
  await form.submit()
}

test("uploads", async ({ app, organization, captureScreen }) => {
  await seedProject(organization)
  const form = new FormPage(app)
  await app.signIn(organization.members.surveyor)
  await form.openFieldTab()
  await expect(app.getText("No field records yet")).toBeVisible()
  await app.toggleDevSwitch("Offline")
  await form.answerSurvey()
  await form.addPhotos("Site photos", 20)
  await form.submit()
  await app.pressButton("1 item waiting to sync")
  await expect(app.getText(/^Saved\./)).toBeHidden()
  await captureScreen("sync-waiting")

  await app.toggleDevSwitch("Uploads are slow")
  await app.toggleDevSwitch("Offline")
  await expect(app.getText(/^[3-9] of 20 files uploaded/)).toBeVisible()
  await captureScreen("sync-sending")

  await app.toggleDevSwitch("Uploads fail")
  await app.toggleDevSwitch("Uploads are slow")
  await expect(app.getButton("Retry: Site survey")).toBeVisible()
  await captureScreen("sync-failed")
  await app.pressButton("Back")
  await app.pressButton(/^Site survey/)
  await expect(app.getButton("Retry upload")).toBeVisible()
  await captureScreen("record-upload-failed")
})

test("a long queue", async ({ app, organization, captureScreen }) => {
  const { admin } = organization.members
  const scope = await seedProject(organization)
  for (const index of range(9))
    await seedParcel(scope, { createdBy: admin.id, parcelNumber: `14-22${index}` })
  await app.page.setViewportSize({ width: 320, height: 640 })
  await app.signIn(admin)
  await app.openPath(`/projects/${scope.projectId}/parcels`)
  await expect(app.getText("9 parcels")).toBeVisible()
  await app.goOffline()

  for (const name of ["Select parcels", "Select all"]) await app.pressButton(name)
  await captureScreen("parcels-selection-narrow")
  await app.pressButton("Follow up")
  await app.chooseOption("In a week")
  await app.pressButton("9 items waiting to sync")
  await expect(app.getText("Follow-up set for 9 parcels")).toBeHidden()
  await captureScreen("sync-long-queue")

  await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
  await app.goOnline()
  await expect(app.getText(/^Not sent\./).first()).toBeVisible()
  await app.pressButton("More actions")
  await app.pressButton(/^Discard all.*9 items/)
  await captureScreen("sync-discard-all")
  await app.pressButton("Discard")
  await expect(app.getText("Nothing is waiting")).toBeVisible()
})

test("refusals and notices", async ({ app, organization, captureScreen }) => {
  const { admin, landman } = organization.members
  const scope = await seedProject(organization)
  const parcel = { createdBy: admin.id, assigneeId: landman.id }
  const reassignedId = await seedParcel(scope, parcel)
  const deletedId = await seedParcel(scope, { ...parcel, parcelNumber: "14-221" })
  const form = new FormPage(app)
  await app.signIn(landman)
  await form.openFieldTab()
  await expect(app.getText("No field records yet")).toBeVisible()
  await form.startRecord("Issue report")
  await app.pressButton("Save draft")
  await expect(app.getButton(/^Issue report/)).toBeVisible()

  await app.goOffline()
  await submitVisit(form, scope.projectId, reassignedId)
  await submitVisit(form, scope.projectId, deletedId)
  await seedDocuments(scope, [
    buildUpdate("parcels", reassignedId, { assigneeId: admin.id }),
    buildDelete("parcels", deletedId),
  ])
  await app.goOnline()
  await app.pressButton("2 items need your attention")
  await expect(app.getText("1 item not sent")).toBeVisible()
  await expect(app.getText(/^Saved\./)).toBeHidden()
  await captureScreen("sync-refused")
  await app.pressButton(/^Discard: /)
  await captureScreen("sync-discard")
  await app.pressButton("Cancel")

  await app.page.setViewportSize({ width: 320, height: 640 })
  await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
  await expect(app.getText("Draft: Issue report")).toBeVisible()
  await captureScreen("sync-project-deleted-narrow")
})
