// Also saves each report as a PDF beside the screenshots.
import path from "node:path"
import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { createDemoPhoto } from "../../dev/seed/photos/demo-photos"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../dev/seed/survey-record"
import { ReportPage } from "../support/report-page"
import { expect, test } from "../support/screenshot-fixtures"

const LONG_NAME =
  "Upper Sandhills <Wind & Solar> Energy Centre, Phase II (North and East Extension)"
const LONG_TEXT =
  `${"The culvert at the <north> gate is under 600 mm & needs widening. ".repeat(12)}\n\n`.repeat(
    10,
  ) + "x".repeat(300)

function getPdfPath(name) {
  return path.join(process.env.SCREENSHOT_DIRECTORY!, `${name}.pdf`)
}

async function seedLongContent(organization) {
  const scope = await seedProject(organization, { name: LONG_NAME.slice(0, 80) })
  const createdBy = organization.members.surveyor.id
  const record = buildSurveyRecord(scope.projectId, createdBy)
  const photoIds = range(13).map((index) => `photo-${index}`)
  const photoWrites = await Promise.all(
    photoIds.map((id, index) =>
      createDemoPhoto(scope, {
        id,
        createdBy,
        scene: index % 2 === 0 ? "survey" : "wetland",
        ownerType: "record",
        ownerId: "long",
        capturedAt: record.createdAt,
        location: record.location,
        caption: LONG_TEXT.slice(0, index === 1 ? 500 : 32),
      }),
    ),
  )
  const signature = { path: "M40 150q40-160 70-20t60-10t70 0t200-30", width: 500, height: 200 }
  await seedDocuments(scope, [
    ...photoWrites.flat(),
    buildCreate("records", "long", {
      ...record,
      values: { ...record.values, notes: LONG_TEXT, photos: photoIds, signature },
    }),
    buildCreate("issues", "long", {
      ...NEW_ISSUE_STATE,
      projectId: scope.projectId,
      createdBy,
      createdAt: record.createdAt,
      title: LONG_TEXT.slice(0, 200),
      description: LONG_TEXT,
      priority: "high",
      location: record.location,
      assetId: null,
      recordId: "long",
    }),
  ])
  return scope.projectId
}

test("reports of the demo projects", async ({ app, demo, captureScreen }) => {
  const report = new ReportPage(app)
  await app.signIn(demo.members.owner)
  await app.openPath("/projects/willow-flats/reports")
  await expect(app.getButton(/^Punch list/)).toBeVisible()
  await captureScreen("reports")

  await app.pressButton(/^Field record/)
  await expect(app.getButton(/^Daily/).first()).toBeVisible()
  await captureScreen("report-record-choice")
  await app
    .getButton(/^Daily/)
    .nth(2)
    .click()
  await report.printToPdf(getPdfPath("report-record"))
  await captureScreen("report-record")

  for (const [name, projectId, kind] of [
    ["report-punch-list", "willow-flats", "punchList"],
    ["report-status", "cedar-ridge", "status"],
    ["report-status-operation", "prairie-gate", "status"],
    ["report-status-construction", "willow-flats", "status"],
    ["report-sites", "north-fork", "sites"],
  ]) {
    await report.openReport(projectId, kind)
    await captureScreen(name)
    await report.printToPdf(getPdfPath(name))
  }

  await app.page.getByRole("radio", { name: "Shortlisted only" }).click()
  await expect(report.getPreview().getByText(/Shortlist: 1 of 6 sites/)).toBeVisible()
  await captureScreen("report-sites-shortlist")
})

test("a report that cannot be saved", async ({ app, organization, captureScreen }) => {
  const { projectId } = await seedProject(organization)
  await app.signIn(organization.members.viewer)
  await app.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError")
    }
  })
  await app.openPath(`/projects/${projectId}/reports/status`)
  await expect(app.getText("The report could not be made")).toBeVisible()
  await captureScreen("report-failed")
})

test("reports with long text and many photos", async ({ app, organization, captureScreen }) => {
  const report = new ReportPage(app)
  const projectId = await seedLongContent(organization)
  await app.page.setViewportSize({ width: 320, height: 692 })
  await app.signIn(organization.members.viewer)
  await app.openPath(`/projects/${projectId}/reports/sites`)
  await expect(app.getText("No sites to compare")).toBeVisible()
  await captureScreen("report-empty")

  await app.goOffline()
  await report.openReport(projectId, "punchList")
  await captureScreen("report-offline")
  await report.printToPdf(getPdfPath("report-long-punch-list"))

  await report.openReport(projectId, "record?recordId=long")
  await app.goOnline()
  await expect(report.getPreview().getByAltText("Photo")).toHaveCount(13)
  await expect(report.getPreview().getByText(/^Based on data/)).toBeHidden()
  await report.printToPdf(getPdfPath("report-long-record"))

  await report.openReport(projectId, "status")
  await report.printToPdf(getPdfPath("report-long-status"))
})
