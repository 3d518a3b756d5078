import { seedCompletedChecklist } from "../../dev/seed/lifecycle/seed-checklist"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { FormPage } from "../support/form-page"

test(
  "an open checklist item disables Advance phase until it is done",
  { tag: "@acceptance-07" },
  async ({ app, organization }) => {
    const { projectId } = await seedProject(organization)
    await seedCompletedChecklist(organization, projectId, ["site-visit"])
    await app.signIn(organization.members.owner)
    await app.pressButton(/Cedar Ridge/)

    await expect(app.getText("Still open: Site visit.")).toBeVisible()
    await expect(app.getButton("Advance phase")).toBeDisabled()

    await app.page.getByRole("checkbox", { name: "Site visit" }).click()
    await app.pressButton("Advance phase")
    await app.pressButton("Advance")

    await expect(app.page.getByRole("heading", { name: "Development", exact: true })).toBeVisible()
  },
)

test("a colleague whose record was queued for a deleted project is told why and offered export", async ({
  app,
  openSecondApp,
  organization,
}) => {
  await seedProject(organization)
  const form = new FormPage(app)
  await app.signIn(organization.members.contractor)
  await form.openFieldTab("Cedar Ridge")
  await form.startRecord("Issue report")
  await form.setGpsPosition()
  await app.getField("Title").fill("Gate is broken")
  await form.chooseAnswer("Priority", "High")
  await app.goOffline()
  await form.submit()

  const ownerApp = await openSecondApp()
  await ownerApp.signIn(organization.members.owner)
  await ownerApp.pressButton(/Cedar Ridge/)
  await ownerApp.pressButton("More actions")
  await ownerApp.pressButton("Delete project")
  await expect(ownerApp.getButton("Delete for everyone")).toBeDisabled()
  await ownerApp.getField("Project name").fill("Cedar Ridge")
  await ownerApp.pressButton("Delete for everyone")
  await expect(ownerApp.getText("Create your first project")).toBeVisible()

  await app.goOnline()
  await app.pressButton("Go back")
  await app.pressButton(/needs your attention/)
  await expect(app.getText(/This project has been deleted/)).toBeVisible()
  await expect(app.getButton("Export")).toBeVisible()
})
