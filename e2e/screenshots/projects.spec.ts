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

test("empty project list", async ({ app, organization, captureScreen }) => {
  await app.signIn(organization.members.owner)
  await expect(app.getText("Create your first project")).toBeVisible()
  await captureScreen("projects-empty")
})
