import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { seedWidgets } from "../../dev/seed/dashboard/seed-widgets"
import { seedDocuments } from "../../dev/seed/seed-documents"
import { seedProject } from "../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../dev/seed/survey-record"
import type { AppPage } from "../support/app-page"
import { expect, test } from "../support/fixtures"
import { FormPage } from "../support/form-page"

async function openDashboard(app: AppPage) {
  await app.pressButton(/Cedar Ridge/)
  await app.openTab("Dashboard")
}

async function answerIssueReport(form: FormPage) {
  await form.startRecord("Issue report")
  await form.setGpsPosition()
  await form.app.getField("Title").fill("Silt fence down")
  await form.chooseAnswer("Priority", "High")
}

/** Retries, because the grid ignores a drag that starts before it has measured its rows. */
async function dragToTop(app: AppPage, title: string) {
  const { mouse } = app.page
  const moveUpButton = app.getButton(`Move up: ${title}`)
  await expect(async () => {
    const firstHandle = (await app.page.getByTestId("drag-handle").first().boundingBox())!
    const { y, height } = (await moveUpButton.boundingBox())!
    const x = firstHandle.x + firstHandle.width / 2
    await mouse.move(x, y + height / 2)
    await mouse.down()
    await mouse.move(x, firstHandle.y, { steps: 120 })
    await mouse.up()
    await expect(moveUpButton).toBeDisabled({ timeout: 3000 })
  }).toPass({ timeout: 40_000 })
}

test(
  "counts records by status as the Field tab does, drafts and queued ones included",
  { tag: "@acceptance-11" },
  async ({ app, organization }) => {
    const { surveyor } = organization.members
    const scope = await seedProject(organization)
    const record = buildSurveyRecord(scope.projectId, surveyor.id)
    const statuses = ["submitted", "submitted", "submitted", "reviewed", "reviewed"] as const
    await seedDocuments(
      scope,
      statuses.map((status, index) =>
        buildCreate("records", `record-${index}`, { ...record, status }),
      ),
    )
    const form = new FormPage(app)
    await app.signIn(surveyor)
    await openDashboard(app)
    await expect(app.getText("Set up your dashboard")).toBeVisible()
    await app.goOffline()
    await app.openTab("Field")
    await answerIssueReport(form)
    await form.submit()
    await form.startRecord("Site survey")
    await form.chooseAnswer("Ground condition", "Wet")
    await app.pressButton("Save draft")
    await app.getField("Search records").fill("an earlier search")

    await app.openTab("Dashboard")
    await app.pressButton("Add widget")
    await app.chooseOption("Status breakdown")
    await app.pressButton("Field records by status")
    await app.pressButton("Add to dashboard")

    await expect(app.getButton("Edit dashboard")).toBeVisible()
    await expect(app.getButton("All: 7")).toBeVisible()
    const expectedCounts = { Reviewed: 2, Submitted: 3, "Waiting to sync": 1, Draft: 1 }
    for (const [label, count] of Object.entries(expectedCounts)) {
      await app.pressButton(`${label}: ${count}`)
      await expect(app.page.getByRole("radio", { name: `${label} · ${count}` })).toBeChecked()
      await expect(app.getButton(/^(Site survey|Issue report)/)).toHaveCount(count)
      await app.openTab("Dashboard")
    }
  },
)

test("updates a widget when a record is submitted on another phone", async ({
  app,
  organization,
  openSecondApp,
}) => {
  const { owner, contractor } = organization.members
  const scope = await seedProject(organization)
  await seedWidgets(scope, owner.id, [{ kind: "status_breakdown", source: "records" }])
  await app.signIn(owner)
  await openDashboard(app)
  await expect(app.getText(/^No field records yet/)).toBeVisible()

  const form = new FormPage(await openSecondApp())
  await form.app.signIn(contractor)
  await form.openFieldTab()
  await answerIssueReport(form)
  await form.submit()

  await expect(app.getButton("Submitted: 1")).toBeVisible()
})

test("keeps a dragged order across a restart", async ({ app, organization }) => {
  const { viewer } = organization.members
  await seedProject(organization)
  await app.signIn(viewer)
  await openDashboard(app)
  await app.pressButton("Use this set")
  await app.pressButton("Edit dashboard")

  await dragToTop(app, "Sites by status")
  await app.restartApp()
  await openDashboard(app)
  await app.pressButton("Edit dashboard")

  await expect(app.getButton("Move up: Sites by status")).toBeDisabled()
})
