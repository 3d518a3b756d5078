import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/screenshot-fixtures"

test("project list", async ({ app, demo, captureScreen }) => {
  await app.signIn(demo.members.owner)
  await app.pressButton(/Cedar Ridge/)
  await app.openTab("Field")
  await expect(app.page.getByRole("progressbar", { name: "Loading" })).toBeHidden()
  await app.pressButton("Back")
  await captureScreen("projects")

  await app.getField("Search projects").fill("harbour")
  await captureScreen("projects-no-match")
  await app.pressButton("Show all projects")

  await app.goOffline()
  await expect(app.getButton(/Offline/)).toBeVisible()
  await captureScreen("projects-offline")
  await app.pressButton(/Offline/)
  await captureScreen("sync-queue-empty")
})

test("project with a name of 80 characters", async ({ app, organization, captureScreen }) => {
  const name = "Upper Sandhills Wind and Solar Energy Centre, Phase II (North and East Extension)"
  const { projectId } = await seedProject(organization, {
    name: name.slice(0, 80),
    openIssueCount: 128,
  })
  await app.page.setViewportSize({ width: 320, height: 640 })
  await app.signIn(organization.members.owner)
  await expect(app.getButton(/Upper Sandhills/)).toBeVisible()
  await captureScreen("projects-long-name")

  await app.pressButton(/Upper Sandhills/)
  await app.openTab("Map")
  await app.pressButton("Map tools")
  await captureScreen("map-tools-long-name")
  await app.pressButton("Close")

  await app.openPath(`/project-editor/${projectId}`)
  await expect(app.getButton("Save changes")).toBeVisible()
  await captureScreen("project-edit-long-name")
})

test("empty project list", async ({ app, organization, captureScreen }) => {
  await app.signIn(organization.members.owner)
  await expect(app.getText("Create your first project")).toBeVisible()
  await captureScreen("projects-empty")
})
