import { queryDocuments, readDocument } from "../../apps/backend/src/core/documents"
import { COUNTY_CENTER } from "../../dev/seed/demo-projects"
import { PRAIRIE_GATE_TURBINES } from "../../dev/seed/operation/demo-assets"
import { seedPlant } from "../../dev/seed/operation/seed-plant"
import { expect, test } from "../support/fixtures"
import { addDroneImages, buildScadaExport, logInspection } from "../support/operation-page"
import { chooseFile } from "../support/transfer-page"

test(
  "an operator's inspection appears in the asset's history and updates its health",
  { tag: "@acceptance-08" },
  async ({ app, organization }) => {
    const scope = await seedPlant(organization)
    await app.signIn(organization.members.operator)
    await app.pressButton(/Prairie Gate/)
    await app.pressButton(/^Assets/)
    await app.pressButton(/^T02/)

    await logInspection(app, "Fault", "Yaw motor seized")

    await expect(app.getButton(/^Fault since the inspection on/)).toBeVisible()
    await expect(app.getButton(/^Turbine inspection.*Yaw motor seized.*Fault/)).toBeVisible()
    await expect
      .poll(async () => (await readDocument(scope, "assets", "t02"))?.health)
      .toBe("fault")
  },
)

test("imported readings give an asset's energy, also after a restart with no signal", async ({
  app,
  organization,
}) => {
  const { projectId } = await seedPlant(organization)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${projectId}/assets/t01`)

  await app.pressButton("Import readings")
  await chooseFile(app, "scada.csv", buildScadaExport(["T-1"]))
  for (const answer of [/^Month first/, /^Local time at the plant/, "kW"]) {
    await app.chooseOption(answer)
    await app.pressButton("Continue")
  }
  await expect(app.getText(/^1 duplicate timestamp/)).toBeVisible()
  await app.goOffline()
  await app.pressButton("Import 96 readings")
  await expect(app.getText("96 readings waiting to sync")).toBeVisible()
  await app.goOnline()
  await expect(app.getText("96 MWh")).toBeVisible()
  await app.goOffline()
  await app.page.reload()

  await expect(app.getText("96 MWh")).toBeVisible()
  await expect(app.getText("50 %")).toBeVisible()
})

test("a flight's images are saved with their EXIF time and the reviewed assets", async ({
  app,
  organization,
}) => {
  const scope = await seedPlant(organization)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${scope.projectId}/flights`)

  await app.pressButton("New flight")
  await addDroneImages(app, [PRAIRIE_GATE_TURBINES[1].location, COUNTY_CENTER])
  await app.pressButton("Asset in DJI_0002.JPG: No asset")
  await app.chooseOption(/^T03/)
  await app.pressButton("Save flight")

  await expect(app.getButton(/3 Jun 2025.*2 images · 2 assets/)).toBeVisible()
  await expect
    .poll(async () => {
      const images = await queryDocuments(scope, "media", { field: "kind", value: "drone" })
      return Object.fromEntries(images.map(({ ownerId, capturedAt }) => [ownerId, capturedAt]))
    })
    .toEqual({
      t02: Date.parse("2025-06-03T10:10-05:00"),
      t03: Date.parse("2025-06-03T10:11-05:00"),
    })
})

test("editing a flight deletes the removed image and moves the reassigned one", async ({
  app,
  organization,
}) => {
  const scope = await seedPlant(organization)
  await app.signIn(organization.members.operator)
  await app.openPath(`/projects/${scope.projectId}/flights`)
  await app.pressButton("New flight")
  await addDroneImages(app, [PRAIRIE_GATE_TURBINES[1].location, COUNTY_CENTER, COUNTY_CENTER])
  await expect(app.getText(/of 3 images/)).toBeVisible()
  await app.pressButton("Save flight")

  await app.pressButton(/3 Jun 2025.*3 images/)
  await app.pressButton("More actions")
  await app.pressButton(/^Edit flight/)
  await app.pressButton("Remove DJI_0003.JPG")
  await app.pressButton("Asset in DJI_0002.JPG: No asset")
  await app.chooseOption(/^T03/)
  await app.pressButton("Save flight")

  await expect
    .poll(async () => {
      const images = await queryDocuments(scope, "media", { field: "kind", value: "drone" })
      const liveImages = images.filter(({ deletedAt }) => !deletedAt)
      return liveImages.map(({ ownerId }) => ownerId).sort()
    })
    .toEqual(["t02", "t03"])
})
