import { screen } from "@testing-library/react-native"
import { pressButton, renderApp, typeText } from "@/test-support/render-app"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function openOverview(role, phase) {
  const organization = await seedOrganization()
  await seedProject(organization, { phase })
  await renderApp(organization.members[role])
  await pressButton(/Cedar Ridge/)
}

test("Mark all done completes every open item of the phase", async () => {
  await openOverview("owner", "screening")

  await pressButton("Mark all done")
  await pressButton("Mark as done")

  expect(await screen.findByText("Ready for Development.")).toBeOnTheScreen()
})

test("an admin moves a project back, and the activity shows the reason", async () => {
  await openOverview("admin", "development")

  await pressButton("More actions")
  await pressButton("Move back a phase")
  await typeText("Reason", "The grid study was withdrawn")
  await pressButton("Move back")

  expect(await screen.findByRole("heading", { name: "Screening" })).toBeOnTheScreen()
  expect(await screen.findByText("“The grid study was withdrawn”")).toBeOnTheScreen()
})
