// A developer's path from an empty organisation to a shortlist and the next phase.
import { range } from "es-toolkit"
import { toCountyPolygon } from "../../dev/seed/demo-projects"
import { ReportPage } from "../support/report-page"
import { expect, test } from "../support/screenshot-fixtures"
import { chooseFile, downloadExport } from "../support/transfer-page"

const LONG_NAME = "The south half of section 14 and the whole of the old Vandenberg family ranch II"

function buildRectangle(west, south, widthKm, heightKm) {
  const [east, north] = [west + widthKm, south + heightKm]
  // oxfmt-ignore
  return toCountyPolygon([[west, south], [east, south], [east, north], [west, north]])
}

const SITE_FEATURES = range(30).map((index) => ({
  type: "Feature",
  properties: { name: index === 0 ? LONG_NAME : `Prospect ${index + 1}` },
  geometry: buildRectangle(
    (index % 6) * 1.6 - 4.8,
    Math.floor(index / 6) * 1.6 - 4,
    1 + (index % 4) * 0.15,
    0.9 + (index % 5) * 0.15,
  ),
}))

test("thirty imported sites", async ({ app, organization, captureScreen }) => {
  const toggleRow = (name) => app.page.getByRole("checkbox", { name }).click()
  await app.signIn(organization.members.owner)

  await test.step("create the project", async () => {
    await app.pressButton("New project")
    await app.getField("Name").fill("Elk Meadow")
    await app.chooseOption("Wind")
    await app.getField("Capacity target").fill("150")
    await app.pressButton(/^Import/)
    await chooseFile(app, "Study area.geojson", JSON.stringify(buildRectangle(-5, -4.2, 10, 8.4)))
    await app.pressButton(/^Use .*boundary/)
    await app.pressButton("Create project")
  })

  await test.step("import the sites", async () => {
    await expect(app.getText("0 of 4 done")).toBeVisible()
    await captureScreen("project-created")
    await app.pressButton(/^Sites/)
    await app.pressButton("Import sites")
    const file = JSON.stringify({ type: "FeatureCollection", features: SITE_FEATURES })
    await chooseFile(app, "Prospects.geojson", file)
    await app.pressButton("Preview")
    await expect(app.getButton("Import 30 sites")).toBeVisible()
    await captureScreen("import-sites-preview")
    await app.pressButton("Import 30 sites")
    await expect(app.getText("5 of 5 metrics").first()).toBeVisible()
    await captureScreen("sites-imported")
  })

  await test.step("change the weights and a setback", async () => {
    await app.pressButton("More actions")
    await app.pressButton("Default weights")
    await app.getField("Wind speed weight").fill("3")
    await app.pressButton("Save defaults")
    await app.pressButton("More actions")
    await app.pressButton("Setbacks and equipment")
    await app.getField("Homes setback").fill("600")
    await app.pressButton("Save for all sites")
    await expect(app.getButton("Reset")).toBeHidden()
    await app.page.setViewportSize({ width: 320, height: 844 })
    await captureScreen("buildable-area-narrow")
    await app.page.setViewportSize({ width: 390, height: 844 })
    await app.pressButton("Back")
  })

  await test.step("delete two", async () => {
    await app.pressButton("Select")
    await app.getField("Search sites").fill("Prospect 3")
    await toggleRow(/^Prospect 3 /)
    await toggleRow(/^Prospect 30 /)
    await app.pressButton("Delete")
    await captureScreen("sites-delete")
    await app.pressButton("Delete sites")
    await app.getField("Search sites").clear()
    await expect(app.getText("28 sites")).toBeVisible()
  })

  await test.step("compare and shortlist two", async () => {
    await app.pressButton(/^Sort/)
    await app.chooseOption("Name")
    await app.pressButton("Select")
    await toggleRow(/^Prospect 2 /)
    await toggleRow(/^Prospect 4 /)
    await captureScreen("sites-selected")
    await app.pressButton("Compare")
    await expect(app.getText("Estimated capacity")).toBeVisible()
    await app.pressButton("Back")
    await app.pressButton("Shortlist")
    await expect(app.getText(/^[1-9][\d.]*\sMW shortlisted$/)).toBeVisible()
  })

  await test.step("reject the others", async () => {
    await app.pressButton("Select")
    await app.chooseOption("Candidate")
    await app.pressButton("Select all")
    await app.pressButton("Reject")
    await app.getField("Reason (optional)").fill("Too far from the substation")
    await captureScreen("sites-reject")
    await app.pressButton("Reject sites")
    await expect(app.getText("No matching sites")).toBeVisible()
    await captureScreen("sites-no-match")
    await app.pressButton("Show all sites")
    await app.getField("Search sites").fill("4")
    await captureScreen("sites-decided")
  })

  await test.step("export and report", async () => {
    await app.pressButton("More actions")
    await captureScreen("sites-menu")
    await app.pressButton("Export sites")
    const csv = String(await downloadExport(app, "Export sites"))
    expect(csv.match(/Too far from the substation/g)).toHaveLength(26)
    await app.pressButton("Close")
    await app.pressButton("More actions")
    await app.pressButton("PDF report")
    await expect(new ReportPage(app).getPreview().getByRole("heading", { level: 1 })).toBeVisible()
    await captureScreen("sites-report")
    await app.pressButton("Back")
    await app.pressButton("Back")
  })

  await test.step("advance the phase", async () => {
    for (const item of [/^Resource/, /^Grid options/, /^Fatal-flaw/, /^Site visit/])
      await toggleRow(item)
    await app.pressButton("Advance phase")
    await app.pressButton("Advance")
    await expect(app.page.getByRole("heading", { name: "Development", exact: true })).toBeVisible()
    await app.openTab("Map")
    await captureScreen("map-many-sites")
  })
})
