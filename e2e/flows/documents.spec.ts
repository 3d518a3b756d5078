import { seedVersionedDocument } from "../../dev/seed/documents/seed-document"
import { SAMPLE_MEDIA_DIRECTORY } from "../../dev/seed/lifecycle/demo-project-media"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { MediaPage } from "../support/media-page"

test.beforeEach(async ({ app, organization }) => {
  const { projectId } = await seedProject(organization)
  await seedVersionedDocument(organization, projectId, { title: "Site layout" })
  await app.signIn(organization.members.admin)
  await app.pressButton(/Cedar Ridge/)
})

test("approving version 2 supersedes version 1", { tag: "@acceptance-06" }, async ({ app }) => {
  const getVersionRow = (version: number) =>
    app.page.getByRole("radio", { name: `Version ${version}` })
  await app.openTab("Documents")
  await app.pressButton(/^Site layout/)
  await expect(getVersionRow(1)).toContainText("Approved")

  await app.pressButton("New version")
  await new MediaPage(app).chooseFile(/^Choose a file/, `${SAMPLE_MEDIA_DIRECTORY}/wind-layout.jpg`)
  await app.pressButton("Add version")
  await expect(getVersionRow(2)).toBeChecked()
  await app.pressButton("Change status")
  await app.pressButton(/^Approve/)

  await expect(app.getText(/^Version 2 is approved/)).toBeVisible()
  await expect(app.getText(/^(Waiting to sync|Not sent)$/)).toHaveCount(0)
  await expect(getVersionRow(2)).toContainText("Approved")
  await expect(getVersionRow(1)).toContainText("Superseded")
})

test("a PDF page is drawn", async ({ app }) => {
  await app.openTab("Documents")
  await app.pressButton(/^Site layout/)

  await app.pressButton("Open full screen")

  await expect(app.getText("Page 1 of 2")).toBeVisible()
  await expect.poll(() => new MediaPage(app).countCenterColors()).toBeGreaterThan(20)
})

test("an added video plays from Overview", async ({ app }) => {
  await app.pressButton("Add a video")
  await new MediaPage(app).chooseFile(
    "Choose from library",
    `${SAMPLE_MEDIA_DIRECTORY}/wind-flyover.mp4`,
  )
  await expect(app.getButton("Video: wind-flyover.mp4").locator("img")).toBeVisible()
  await app.pressButton("Back")

  await app.pressButton(/^wind-flyover.mp4/)

  await expect
    .poll(() => app.page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5)
})

test("an added GLB model is drawn", async ({ app }) => {
  const media = new MediaPage(app)
  await app.pressButton("Add a 3D model")
  await media.chooseFile(/^3D model/, `${SAMPLE_MEDIA_DIRECTORY}/solar-layout.glb`)

  await app.pressButton("3D model: solar-layout.glb")
  await media.waitUntilModelLoaded()

  await expect.poll(() => media.countCenterColors()).toBeGreaterThan(20)
})
