import { MAX_PREVIEW_BYTES } from "@acrewatt/domain/media/media-item"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import sharp from "sharp"
import { queryDocuments, type Scope } from "../../apps/backend/src/core/documents"
import { seedParcel } from "../../dev/seed/land/seed-parcel"
import { createPortraitPhoto, PORTRAIT_PHOTO_METADATA } from "../../dev/seed/photos/portrait-photo"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { FormPage } from "../support/form-page"
import { MapPage } from "../support/map-page"

const POINT_IN_PARCEL = { latitude: 41.205, longitude: -98.303 }

async function waitForDocument<Collection extends CollectionName>(
  scope: Scope,
  collection: Collection,
) {
  const listDocuments = () =>
    queryDocuments(scope, collection, { field: "projectId", value: scope.projectId })
  await expect.poll(listDocuments).toHaveLength(1)
  return (await listDocuments())[0]!
}

test(
  "delivers a survey filed offline across a restart",
  { tag: "@acceptance-04" },
  async ({ app, organization, openSecondApp }) => {
    await seedProject(organization)
    const form = new FormPage(app)
    await app.signIn(organization.members.surveyor)
    await form.openFieldTab()
    await expect(app.getText("No field records yet")).toBeVisible()

    await app.goOffline()
    await form.answerSurvey()
    await form.addPhotos("Site photos", 2)
    await form.submit()
    await app.restartApp()
    await form.openFieldTab()
    await app.pressButton(/^Site survey.*Waiting to sync/)
    await app.goOnline()

    await expect(app.getText("Submitted")).toBeVisible()
    await expect(app.getText("2 of 2 files uploaded")).toBeVisible()

    const officeApp = await openSecondApp()
    await officeApp.signIn(organization.members.owner)
    await new FormPage(officeApp).openFieldTab()
    await officeApp.pressButton(/^Site survey.*Submitted/)

    await expect(officeApp.getText("12.05 m")).toBeVisible()
    await expect(
      officeApp.getButton(/^Photo: /).locator('img[src^="data:image/jpeg"]'),
    ).toHaveCount(2)
  },
)

test(
  "scrolls to a required photo field and does not submit",
  { tag: "@acceptance-05" },
  async ({ app, organization }) => {
    await seedProject(organization)
    const form = new FormPage(app)
    await app.signIn(organization.members.surveyor)
    await form.openFieldTab()
    await form.answerSurvey()

    await app.pressButton("Submit")

    await expect(app.getText("Add at least 1 photo")).toBeInViewport()
    await app.pressButton("Close")
    await expect(app.getButton(/^Site survey/)).toHaveText(/Draft$/)
  },
)

test(
  "saves a manual pin and its parcel when location is denied",
  { tag: "@acceptance-10" },
  async ({ app, organization }) => {
    const scope = await seedProject(organization)
    const parcelId = await seedParcel(scope, { createdBy: organization.members.landman.id })
    const form = new FormPage(app)
    await app.page.context().grantPermissions([])
    await app.signIn(organization.members.landman)
    await form.openFieldTab()
    await expect(app.getText("No field records yet")).toBeVisible()

    // Offline, the map has no tiles.
    await app.goOffline()
    await form.startRecord("Landowner visit")
    await expect(app.getText("Location access is off")).toBeVisible()
    await app.pressButton("Drop a pin: Location")
    await new MapPage(app).goToCoordinates(POINT_IN_PARCEL)
    await app.pressButton("Use this location")
    await form.chooseAnswer("Contact", "In person")
    await form.submit()
    await app.goOnline()

    expect(await waitForDocument(scope, "records")).toMatchObject({
      parcelId,
      location: {
        source: "manual",
        latitude: expect.closeTo(POINT_IN_PARCEL.latitude, 5),
        longitude: expect.closeTo(POINT_IN_PARCEL.longitude, 5),
      },
    })
  },
)

test("keeps a portrait photo upright, with its own time, position and caption", async ({
  app,
  organization,
}) => {
  const scope = await seedProject(organization)
  const form = new FormPage(app)
  await app.signIn(organization.members.surveyor)
  await form.openFieldTab()
  await form.answerSurvey()

  await form.pickFromLibrary("Site photos", [
    { name: "gate.jpg", mimeType: "image/jpeg", buffer: await createPortraitPhoto() },
  ])
  await app.pressButton("Photo: gate.jpg")
  await app.getField("Caption").fill("North gate")
  await app.pressButton("Done")
  await form.submit()

  const preview = Buffer.from((await waitForDocument(scope, "mediaPreviews")).jpegBase64, "base64")
  const { width, height } = await sharp(preview).metadata()
  expect(height).toBeGreaterThan(width)
  expect(preview.length).toBeLessThanOrEqual(MAX_PREVIEW_BYTES)
  expect(await waitForDocument(scope, "media")).toMatchObject({
    ...PORTRAIT_PHOTO_METADATA,
    caption: "North gate",
  })
})
