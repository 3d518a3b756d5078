import { screen, waitFor } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { openPath, pressButton, pressControl, renderApp } from "@/test-support/render-app"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
  await seedProject(organization, { name: "Cedar Ridge", capacityMw: 180, phase: "development" })
  await seedProject(organization, { name: "Willow Flats", capacityMw: 75, technology: "solar" })
})

test("the totals are shown after a restart in airplane mode", async () => {
  const app = await renderApp(organization.members.viewer)
  await pressButton("Portfolio")
  await screen.findByText("Total capacity")

  setAirplaneMode(true)
  await app.restartApp()
  await pressButton("Portfolio")

  expect(await screen.findByText("255 MW in 2 projects")).toBeOnTheScreen()
})

test("a phase opens the list of its projects", async () => {
  await renderApp(organization.members.viewer)
  await pressButton("Portfolio")

  await pressButton(/^Development: 180 MW/)

  expect(await screen.findByText("1 project · 180 MW")).toBeOnTheScreen()
})

test("a link with an unknown filter lists every project", async () => {
  await renderApp(organization.members.viewer)
  await screen.findByText("Cedar Ridge")

  await openPath("/portfolio/projects?problem=overdue")

  expect(await screen.findByText("2 projects · 255 MW")).toBeOnTheScreen()
})

test("the shared CSV holds the projects of the selected technology", async () => {
  await renderApp(organization.members.viewer)
  await pressButton("Portfolio")
  await pressControl("radio", "Solar")

  await pressButton("Export as CSV")

  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [, ...rows] = (await new File(shareAsync.mock.lastCall[0]).text()).trim().split("\r\n")
  expect(rows).toEqual([expect.stringContaining('"Willow Flats","Solar",75,"Screening"')])
})
