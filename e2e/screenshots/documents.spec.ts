import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { storeDemoFile } from "../../dev/seed/documents/demo-file"
import { SAMPLE_MEDIA_DIRECTORY } from "../../dev/seed/lifecycle/demo-project-media"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { MediaPage } from "../support/media-page"
import { expect, test } from "../support/screenshot-fixtures"

test("documents", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton(/Cedar Ridge/)
  await app.openTab("Documents")
  await expect(app.getButton(/^Turbine and access layout/)).toBeVisible()
  await captureScreen("documents")
  await app.getField("Search documents").fill("noise")
  await captureScreen("documents-no-match")
  await app.pressButton("Show all documents")
  await app.pressButton(/^Civil/)
  await captureScreen("documents-folder")

  await app.pressButton(/^Turbine and access layout/)
  await expect(app.page.getByRole("img", { name: "Page 1" })).toBeVisible()
  await captureScreen("document")
  await app.chooseOption(/^Version 3/)
  await app.pressButton("Change status")
  await captureScreen("document-status")
  await app.pressButton("Close")
  await app.getButton("Link records").evaluate((button) => button.scrollIntoView())
  await app.page.getByRole("switch", { name: "Keep offline" }).click()
  await captureScreen("document-records")
  await app.pressButton("Link records")
  await captureScreen("document-link-records")
  await app.pressButton("Close")
  await app.pressButton("Open full screen")
  await expect(app.page.getByRole("img", { name: "Page 2" })).toBeVisible()
  await captureScreen("viewer-pdf")
})

test("first document", async ({ app, organization, captureScreen }) => {
  await seedProject(organization)
  await app.signIn(organization.members.contractor)
  await app.pressButton(/Cedar Ridge/)
  await app.pressButton("Gallery")
  await expect(app.getText("No photos or video yet")).toBeVisible()
  await captureScreen("gallery-empty")
  await app.chooseOption(/^Video/)
  await captureScreen("gallery-no-match")
  await app.pressButton("Back")
  await app.openTab("Documents")
  await captureScreen("documents-empty")

  await app.goOffline()
  await app.pressButton("Upload")
  await new MediaPage(app).chooseFile(
    /^Choose a file/,
    `${SAMPLE_MEDIA_DIRECTORY}/solar-layout.jpg`,
  )
  await app.pressButton("Add document")
  await captureScreen("document-upload")
  await app.chooseOption("Civil")
  await app.pressButton("Add document")
  await app.pressButton(/^solar-layout/)
  await captureScreen("document-offline")

  await app.toggleDevSwitch("Uploads fail")
  await app.goOnline()
  await expect(app.getText("Upload failed")).toBeVisible()
  await captureScreen("document-upload-failed")
  await app.toggleDevSwitch("Uploads fail")
  await app.pressButton("Retry upload")
  await expect(app.getText("Saved on this phone")).toBeHidden()
})

test("damaged files", async ({ app, organization, captureScreen }) => {
  const scope = await seedProject(organization)
  const origin = {
    ownerType: "project",
    ownerId: scope.projectId,
    createdBy: organization.members.surveyor.id,
    createdAt: Date.now(),
  } as const
  await app.signIn(organization.members.viewer)

  for (const [id, kind, fileName, mimeType, expectedMessage] of [
    ["video", "video", "Flyover.mp4", "video/mp4", /^The video could not be played/],
    ["pdf", "document", "Permit.pdf", "application/pdf", /^This PDF may be protected/],
  ] as const) {
    const file = { ...origin, id, kind, fileName, mimeType }
    const media = await storeDemoFile(scope, file, new Uint8Array(2000))
    await seedDocuments(scope, [buildCreate("media", id, media)])
    await app.openPath(`/projects/${scope.projectId}/media/${id}`)
    await expect(app.getText(expectedMessage)).toBeVisible()
    await captureScreen(`viewer-${id}-damaged`)
  }
})

test("gallery and viewers", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton(/Cedar Ridge/)
  await app.pressButton("Gallery")
  await expect(app.getButton("Video: Site flyover").locator("img")).toBeVisible()
  await captureScreen("gallery")
  await app
    .getButton(/^Photo:/)
    .first()
    .click()
  await app.pressButton("Next image")
  await captureScreen("viewer-photo")
  await app.pressButton("Back")
  await app.pressButton("Video: Site flyover")
  await captureScreen("viewer-video")
  await app.pressButton("Back")
  await app.pressButton("3D model: Layout concept")
  await new MediaPage(app).waitUntilModelLoaded()
  await captureScreen("viewer-model")
  await app.pressButton("Back")

  await app.pressButton("Add")
  await captureScreen("gallery-add")
  await app.pressButton(/^Viewer link/)
  await app.getField("Link").fill("http://viewer.acrewatt.test/models/7")
  await app.pressButton("Add link")
  await captureScreen("gallery-add-link")
  await app.pressButton("Close")
  await app.pressButton("Discard")
  await app.goOffline()
  await app.pressButton("Video: Site flyover")
  await expect(app.getText("This cannot be shown")).toBeVisible()
  await captureScreen("viewer-offline")
})
