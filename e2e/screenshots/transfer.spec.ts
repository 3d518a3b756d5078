import { range } from "es-toolkit"
import { toCountyPolygon } from "../../dev/seed/demo-projects"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/screenshot-fixtures"
import { buildLandKmz, chooseFile, chooseLayer } from "../support/transfer-page"

const OTHER_VIEWPORTS = {
  narrow: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
}

async function captureOtherViewports({ page }, captureScreen, name) {
  const phoneViewport = page.viewportSize()
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport)
    await captureScreen(`${name}-${viewportName}`)
  }
  await page.setViewportSize(phoneViewport)
}

test("import and export of parcels", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.landman)
  await app.openPath(`/projects/${projectId}/import/parcels`)
  await expect(app.getButton("Choose file")).toBeVisible()
  await app.goOffline()
  await captureScreen("import-file")
  await chooseFile(app, "Plat.pdf", "%PDF-1.7")
  await expect(app.getText(/not supported/)).toBeVisible()
  await captureScreen("import-refused")

  await chooseFile(app, "Cedar Ridge land.kmz", buildLandKmz(28))
  await app.page.getByRole("checkbox", { name: /Leases/ }).click()
  await captureScreen("import-layers")
  await app.pressButton("Continue")
  await captureScreen("import-columns")
  await app.pressButton(/^Landowner/)
  await captureScreen("import-column-sheet")
  await app.chooseOption(/^OWNER/)
  await app.pressButton("Preview")
  await expect(app.getButton("Import 28 parcels")).toBeVisible()
  await captureScreen("import-preview")
  await captureOtherViewports(app, captureScreen, "import-preview")
  await app.pressButton("Import 28 parcels")
  await expect(app.getText("28 parcels imported")).toBeVisible()
  await expect(app.getText("28 parcels imported")).toBeHidden()

  await app.openPath(`/projects/${projectId}/export`)
  await expect(app.getButton("Export project")).toBeVisible()
  await captureScreen("export-project")
  await captureOtherViewports(app, captureScreen, "export-project")
  await app.chooseOption(/^Parcels/)
  await captureScreen("export-parcels")
  await app.openPath("/sync/export")
  await expect(app.getButton("Export unsent work")).toBeVisible()
  await captureScreen("export-unsent")
})

test("import questions", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization, { phase: "construction" })
  const rows = range(9).map(
    (index) =>
      `Pe\xf1a ${index + 1}\t${556_200 + (index % 3) * 1500}\t${4_560_000 + index * 330}\t4200`,
  )
  await app.signIn(organization.members.owner)
  await app.openPath(`/projects/${projectId}/import/assets`)
  await chooseFile(app, "Layout.txt", Buffer.from(rows.join("\n"), "latin1"))
  await expect(app.getText("Which language is it in?")).toBeVisible()
  await captureScreen("import-encoding")
  await app.pressButton("Continue")
  await app.pressButton(/^Easting/)
  await app.chooseOption(/^Column 2/)
  await app.pressButton(/^Northing/)
  await app.chooseOption(/^Column 3/)
  await captureScreen("import-coordinate-columns")
  await app.pressButton("Continue")
  await app.chooseOption(/^UTM/)
  await app.getField("UTM zone").fill("14")
  await captureScreen("import-coordinate-system")
  await app.pressButton("Continue")
  await app.pressButton(/^Rated power/)
  await app.chooseOption(/^Column 4/)
  await captureScreen("import-asset-columns")
  await app.pressButton("Preview")
  await expect(app.getText("Peña 1")).toBeVisible()
  await captureScreen("import-asset-preview")

  await app.openPath(`/projects/${projectId}/import/constraints`)
  await chooseFile(app, "Cedar Ridge land.kmz", buildLandKmz(2))
  await chooseLayer(app, /Homes/)
  await captureScreen("import-constraints")

  // oxfmt-ignore
  const remoteSite = toCountyPolygon([[40, 0], [41, 0], [41, 1]])
  await app.openPath(`/projects/${projectId}/import/sites`)
  await expect(app.getText("Import sites")).toBeVisible()
  await chooseFile(app, "Other county.geojson", JSON.stringify(remoteSite))
  await app.pressButton("Preview")
  await expect(app.getText("Nothing new to import")).toBeVisible()
  await captureScreen("import-all-skipped")

  const outline = range(900).map((index) => {
    const angle = (index / 450) * Math.PI
    const radiusKm = 2.4 + 0.3 * Math.sin(angle * 5)
    return [radiusKm * Math.cos(angle), radiusKm * Math.sin(angle)]
  })
  await app.openPath("/import-boundary")
  await expect(app.getText("Import boundary")).toBeVisible()
  await chooseFile(app, "Study area.geojson", JSON.stringify(toCountyPolygon(outline)))
  await expect(app.getButton("Use simplified boundary")).toBeVisible()
  await captureScreen("import-boundary")
})

test("import without access", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.viewer)
  await app.openPath(`/projects/${projectId}/import/sites`)
  await expect(app.getText(/^Only the owner/)).toBeVisible()
  await captureScreen("import-no-access")
})
