import { screen, waitFor } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { nativePickers } from "@/test-support/native-modules/pickers"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

const UTM_LAYOUT = "Name;Easting;Northing\nT01;557856;4561187"

async function pickAssetFile(content) {
  const organization = await seedOrganization()
  const { projectId } = await seedProject(organization, { phase: "operation" })
  await renderApp(organization.members.operator)
  await openPath(`/projects/${projectId}/import/assets`)
  nativePickers.nextFiles = [{ name: "layout.csv", mimeType: "text/csv", content }]
  await pressButton("Choose file")
  return projectId
}

async function previewInUtmZone(zone) {
  await pressControl("radio", /^UTM/)
  await typeText("UTM zone", zone)
  await pressButton("Continue")
  await pressButton("Preview")
}

test("an empty file is refused with the cause", async () => {
  await pickAssetFile("")

  expect(await screen.findByText("This file is empty.")).toBeOnTheScreen()
})

test("the preview warns when the chosen UTM zone puts the assets far from the project", async () => {
  await pickAssetFile(UTM_LAYOUT)

  await previewInUtmZone("15")

  expect(await screen.findByText(/from the project\. Check the file/)).toBeOnTheScreen()
})

test("imported assets can be exported through the share sheet", async () => {
  const projectId = await pickAssetFile(UTM_LAYOUT)
  await previewInUtmZone("14")
  await pressButton("Import 1 asset")
  await screen.findByText("1 asset imported")

  await openPath(`/projects/${projectId}/export?subject=assets`)
  await pressButton("Export assets")

  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [uri] = jest.mocked(shareAsync).mock.lastCall
  expect(await new File(uri).text()).toMatch(/"T01","Turbine",.*,41\.\d+,-98\.3\d+/)
})
