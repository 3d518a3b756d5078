import { seedIssue } from "../../dev/seed/issues/seed-issue"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"

test("a colleague's issue appears in the open portfolio, which leads to it", async ({
  app,
  organization,
}) => {
  const scope = await seedProject(organization)
  await app.signIn(organization.members.owner)
  await app.pressButton("Portfolio")
  await expect(app.getButton("Open issues 0")).toBeVisible()

  await seedIssue(scope, { createdBy: organization.members.contractor.id, title: "Gate left open" })

  await app.pressButton("Open issues 1")
  await app.pressButton(/Cedar Ridge.*1 open issue/)
  await expect(app.getText("Gate left open")).toBeVisible()
})

test("a press on a project's circle on the portfolio map leads to the project", async ({
  app,
  organization,
}) => {
  await seedProject(organization)
  await app.signIn(organization.members.viewer)
  await app.pressButton("Portfolio")
  await app.pressButton("Open the map of the projects")
  await expect(app.getButton("Cedar Ridge")).toBeVisible()
  await expect(app.page.locator("[data-map-loading=true]:visible")).toHaveCount(0)

  const label = (await app.getButton("Cedar Ridge").boundingBox())!
  await app.page.mouse.click(label.x + label.width / 2, label.y - 15)
  await app.pressButton(/Cedar Ridge 180 MW/)

  await expect(app.page.getByRole("tab", { name: "Overview" })).toBeVisible()
})
