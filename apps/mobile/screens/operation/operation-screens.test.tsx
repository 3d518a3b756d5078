import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { act, screen, waitFor } from "@testing-library/react-native"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { nativeMap } from "@/test-support/native-modules/maplibre"
import { buildTestPhoto, nativePickers } from "@/test-support/native-modules/pickers"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { suspendCalls } from "@/test-support/suspend-calls"
import { PRAIRIE_GATE_TURBINES } from "../../../../dev/seed/operation/demo-assets"
import { seedPlant } from "../../../../dev/seed/operation/seed-plant"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { queryDocuments } from "../../../backend/src/core/documents"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

async function openPlant(role, { projectId }, path) {
  const { services } = await renderApp(organization.members[role])
  await openPath(`/projects/${projectId}/${path}`)
  return services
}

async function logInspection(condition, findings) {
  await pressButton("Log inspection")
  await pressControl("radio", condition)
  await typeText("Findings", findings)
  await pressButton("Submit")
}

test("refuses assets before construction", async () => {
  await openPlant("owner", await seedPlant(organization, "permitting"), "assets")

  expect(
    await screen.findByText("Assets open when the project reaches construction."),
  ).toBeOnTheScreen()
})

test("lists the asset in the worst health first", async () => {
  const scope = await seedPlant(organization)
  await seedDocuments(scope, [buildUpdate("assets", "t03", { health: "fault" })])

  await openPlant("viewer", scope, "assets")

  await waitFor(() =>
    expect(screen.getAllByText(/^T0\d$/).map(({ props }) => props.children)).toEqual([
      "T03",
      "T01",
      "T02",
    ]),
  )
})

test("tells a landman who can log inspections", async () => {
  await openPlant("landman", await seedPlant(organization), "assets/t01")

  expect(await screen.findByText(/^You cannot log inspections/)).toBeOnTheScreen()
})

test("an inspection changes the asset's health at once with no signal", async () => {
  await openPlant("operator", await seedPlant(organization), "assets")
  await pressButton(/^T03/)
  await act(async () => setAirplaneMode(true))

  await logInspection("Watch", "Oil on the tower")

  const inspectionRow = await screen.findByRole("button", { name: /^Turbine inspection/ })
  expect(inspectionRow).toHaveTextContent(/Waiting to sync/)
  await pressButton("Back")
  expect(await screen.findByRole("button", { name: /^T03/ })).toHaveTextContent(/Watch/)
})

test("a correction moves an inspection and its pin to another asset", async () => {
  const scope = await seedPlant(organization)
  await openPlant("operator", scope, "assets/t01")
  await logInspection("Fault", "Yaw motor seized")
  for (const name of [/^Turbine inspection/, "More actions", "File a correction"])
    await pressButton(name)

  await pressButton(/^T01/)
  await pressControl("radio", /^T02/)
  await pressButton("Submit")

  await waitFor(async () =>
    expect(
      await queryDocuments(scope, "records", { field: "assetId", value: "t02" }),
    ).toMatchObject([{ location: PRAIRIE_GATE_TURBINES[1].location }]),
  )
  await openPath(`/projects/${scope.projectId}/assets/t01`)
  const inspectionRow = await screen.findByRole("button", { name: /^Turbine inspection/ })
  expect(inspectionRow).toHaveTextContent(/Corrected$/)
})

test("names the colleague who can edit a flight", async () => {
  const scope = await seedPlant(organization)
  await seedDocuments(scope, [
    buildCreate("droneFlights", "june", {
      projectId: scope.projectId,
      createdBy: organization.members.operator.id,
      flownAt: "2025-06-03",
      notes: "",
      mediaIds: [],
    }),
  ])

  await openPlant("contractor", scope, "flights/june")

  expect(await screen.findByText(/who added this, can edit or delete it/)).toBeOnTheScreen()
})

test("uploads the images of a flight whose editor is closed during the save", async () => {
  const scope = await seedPlant(organization)
  const { fileSystem } = await openPlant("operator", scope, "edit-flight")
  nativePickers.nextFiles = [buildTestPhoto()]
  await pressButton("From files")
  await screen.findByText(/^0 of 1 image matched/)
  const resumeWrites = suspendCalls(fileSystem, "writeFile")

  await pressButton("Save flight")
  await pressButton("Close")
  await pressButton("Discard")
  await resumeWrites()

  await waitFor(async () => {
    const images = await queryDocuments(scope, "media", { field: "kind", value: "drone" })
    expect(images).toMatchObject([{ uploadState: "done" }])
  })
})

test("saves an asset that is placed with a pin", async () => {
  const scope = await seedPlant(organization)
  await openPlant("operator", scope, "assets")

  await pressButton("Add assets")
  await pressButton(/^Drop a pin/)
  await nativeMap.waitUntilMounted()
  await pressButton("Use this location")
  await typeText("Label", " T04 ")
  await typeText("Rated power", "4200,5")
  await pressButton("Save asset")

  await waitFor(async () =>
    expect(await queryDocuments(scope, "assets", { field: "label", value: "T04" })).toMatchObject([
      { ratedPowerKw: 4200.5 },
    ]),
  )
})

test("shows the capacity factor of a day's energy that is entered by hand", async () => {
  await openPlant("operator", await seedPlant(organization), "assets/t01")

  await pressButton("Enter a reading")
  await pressControl("radio", "MWh")
  await typeText("Total for the day", "24")
  await pressButton("Save reading")

  expect(await screen.findByText("25 %")).toBeOnTheScreen()
})
