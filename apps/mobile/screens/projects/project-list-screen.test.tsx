import { screen } from "@testing-library/react-native"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { renderApp, typeText } from "@/test-support/render-app"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

test("invites the owner of an empty organisation to create a project", async () => {
  const { members } = await seedOrganization()

  await renderApp(members.owner)

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen()
})

test("lists only the projects that match the search", async () => {
  const organization = await seedOrganization()
  await seedProject(organization, { name: "Cedar Ridge" })
  await seedProject(organization, { name: "Willow Flats" })
  await renderApp(organization.members.viewer)

  await typeText("Search projects", "willow")

  expect(await screen.findByText("Willow Flats")).toBeOnTheScreen()
  expect(screen.queryByText("Cedar Ridge")).not.toBeOnTheScreen()
})

test("lists the cached projects after a restart in airplane mode", async () => {
  const organization = await seedOrganization()
  await seedProject(organization, { name: "Cedar Ridge" })
  const app = await renderApp(organization.members.surveyor)
  await screen.findByText("Cedar Ridge")

  setAirplaneMode(true)
  await app.restartApp()

  expect(await screen.findByText("Cedar Ridge")).toBeOnTheScreen()
})
