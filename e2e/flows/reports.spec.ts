import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { subDays } from "date-fns"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedOrganization } from "../../dev/seed/seed-organization"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { ReportPage } from "../support/report-page"

const ISSUE_TITLE = "Gap <b>under</b> 5 mm & rising"

async function seedPunchList(organization) {
  const scope = await seedProject(organization)
  await seedDocuments(scope, [
    buildCreate("issues", "issue", {
      ...NEW_ISSUE_STATE,
      projectId: scope.projectId,
      createdBy: organization.members.contractor.id,
      createdAt: Date.now(),
      title: ISSUE_TITLE,
      description: "",
      priority: "high",
      location: null,
      assetId: null,
      recordId: null,
    }),
  ])
  return scope.projectId
}

/** Offline, no pull can cause the preview to render again. */
async function openPunchListOffline(app, organization) {
  const report = new ReportPage(app)
  const projectId = await seedPunchList(organization)
  await app.signIn(organization.members.viewer)
  await report.openReport(projectId, "status")
  await app.goOffline()
  await report.openReport(projectId, "punchList")
  return report
}

test("offline and with an expired plan, a punch list shows its text as typed", async ({ app }) => {
  const organization = await seedOrganization({ planExpiresAt: subDays(Date.now(), 8).getTime() })

  const report = await openPunchListOffline(app, organization)

  await expect(report.getPreview().getByText(ISSUE_TITLE)).toBeVisible()
})

test("the share action prints the previewed page under the report's name", async ({
  app,
  organization,
}) => {
  await openPunchListOffline(app, organization)
  await app.page
    .getByTitle("Report preview")
    .filter({ visible: true })
    .evaluate((frame) => {
      frame.contentWindow.print = () => (document.body.dataset.printedTitle = document.title)
    })

  await app.pressButton("Print or save as PDF")

  await expect(app.page.locator("body")).toHaveAttribute(
    "data-printed-title",
    /^Cedar Ridge punch list/,
  )
})
