import {
  buildDbf,
  buildShp,
  buildSquare,
  buildZipFile,
  WGS84_PRJ,
} from "@acrewatt/formats/test-support/sample-files"
import { subDays } from "date-fns"
import { strFromU8, unzipSync } from "fflate"
import { queryDocuments } from "../../apps/backend/src/core/documents"
import { seedOrganization } from "../../dev/seed/seed-organization"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { buildLandKmz, chooseFile, chooseLayer, downloadExport } from "../support/transfer-page"

test("a KMZ imported offline lists its skipped placemark and syncs its parcels later", async ({
  app,
  organization,
}) => {
  const scope = await seedProject(organization)
  const { landman } = organization.members
  await app.signIn(landman)
  await app.openPath(`/projects/${scope.projectId}/import/parcels`)
  await expect(app.getButton("Choose file")).toBeVisible()
  await app.goOffline()

  await chooseFile(app, "land.kmz", buildLandKmz(3))
  await chooseLayer(app, /Leases/)
  await app.pressButton("Preview")
  await expect(app.getText("It has no position or shape.")).toBeVisible()
  await app.pressButton("Import 3 parcels")
  await expect(app.getText("3 parcels imported")).toBeVisible()
  await app.goOnline()

  await expect
    .poll(() => queryDocuments(scope, "parcels", { field: "createdBy", value: landman.id }))
    .toHaveLength(3)
})

test("importing the CSV export of a shapefile's parcels changes nothing", async ({
  app,
  organization,
}) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.landman)
  await app.openPath(`/projects/${projectId}/import/parcels`)
  const { bytes } = buildZipFile("parcels.zip", {
    "parcels.shp": buildShp([[buildSquare(-98.31, 41.2, 0.01).reverse()]]),
    "parcels.dbf": buildDbf(["14-203"]),
    "parcels.prj": WGS84_PRJ,
  })
  await chooseFile(app, "parcels.zip", bytes)
  await app.pressButton("Preview")
  await app.pressButton("Import 1 parcel")
  await expect(app.getText("1 parcel imported")).toBeVisible()

  await app.openPath(`/projects/${projectId}/export?subject=parcels`)
  const csv = await downloadExport(app, "Export parcels")
  await app.openPath(`/projects/${projectId}/import/parcels`)
  await chooseFile(app, "parcels.csv", csv)
  await app.pressButton("Preview")

  await expect(app.getText("14-203")).toBeVisible()
  await expect(app.getText("Nothing new to import")).toBeVisible()

  await app.pressButton("Choose another file")
  await expect(app.getButton("Choose file")).toBeVisible()
})

test("a viewer exports the whole project after the subscription has ended", async ({ app }) => {
  const organization = await seedOrganization({ planExpiresAt: subDays(Date.now(), 30).getTime() })
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.viewer)
  await app.openPath(`/projects/${projectId}/export`)

  const files = unzipSync(await downloadExport(app, "Export project"))

  expect(strFromU8(files["Boundary.kml"])).toContain("<name>Cedar Ridge</name>")
})
