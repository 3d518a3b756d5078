import { seedCompletedChecklist } from "../../dev/seed/lifecycle/seed-checklist"
import { seedProject } from "../../dev/seed/seed-project"
import type { AppPage } from "../support/app-page"
import { expect, test } from "../support/screenshot-fixtures"

function scrollToHeading(app: AppPage, name: string) {
  return app.page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView())
}

test("overview", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton(/Cedar Ridge/)
  await expect(app.getText(/under lease/)).toBeVisible()
  await captureScreen("overview")
  await scrollToHeading(app, "Checklist")
  await captureScreen("overview-checklist")
  await scrollToHeading(app, "Video and 3D")
  await captureScreen("overview-media")
  await scrollToHeading(app, "Team")
  await captureScreen("overview-team")

  await app.pressButton("See all activity")
  await captureScreen("activity")
  await app.chooseOption("Assets")
  await captureScreen("activity-no-match")
  await app.pressButton("Back")

  await app.pressButton("All phases")
  await app.chooseOption("Screening")
  await captureScreen("checklists")
  await app.pressButton("Options for Site visit")
  await captureScreen("checklist-item-options")
  await app.pressButton(/^Edit item/)
  await captureScreen("checklist-item-editor")
  await app.pressButton("Close")
  await app.pressButton("Back")

  await app.pressButton("More actions")
  await captureScreen("project-menu")
  await app.pressButton("Move back a phase")
  await app.pressButton("Move back")
  await captureScreen("revert-phase")
  await app.pressButton("Close")
  await app.pressButton("More actions")
  await app.pressButton("Delete project")
  await captureScreen("delete-project")
})

test("overview of a viewer", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.viewer)
  await app.pressButton(/Willow Flats/)
  await expect(app.getButton(/^Issues.*(open|none yet)/)).toBeVisible()
  await captureScreen("overview-viewer")
  await app.pressButton("Back")
  await app.pressButton(/Prairie Gate/)
  await expect(app.getButton(/^Issues.*(open|none yet)/)).toBeVisible()
  await captureScreen("overview-operation")
  await scrollToHeading(app, "Plant")
  await captureScreen("overview-plant")
  await scrollToHeading(app, "More")
  await captureScreen("overview-end-of-life")
})

test("overview of a new project on a small phone", async ({ app, organization, captureScreen }) => {
  const name = "Upper Cottonwood Creek and Northern Sandhills Community Wind Energy Centre No. 2"
  const { projectId } = await seedProject(organization, { name })
  await seedCompletedChecklist(organization, projectId)
  await app.page.setViewportSize({ width: 320, height: 692 })
  await app.signIn(organization.members.owner)
  await app.pressButton(/Upper Cottonwood/)
  await expect(app.getButton("Add a video")).toBeVisible()
  await captureScreen("overview-new")
  await scrollToHeading(app, "Checklist")
  await captureScreen("overview-ready")
  await app.goOffline()
  await expect(app.getText("Advancing the phase needs a connection.")).toBeVisible()
  await captureScreen("overview-offline")
})
