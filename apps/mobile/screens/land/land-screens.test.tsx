import { toGeoPoint } from "@acrewatt/geo/positions"
import { screen } from "@testing-library/react-native"
import { Linking } from "react-native"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { nativeMap } from "@/test-support/native-modules/maplibre"
import { buildTestPhoto, nativePickers } from "@/test-support/native-modules/pickers"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { suspendCalls } from "@/test-support/suspend-calls"
import { createRectangle } from "../../../../dev/county/county-geometry"
import { toCountyPosition } from "../../../../dev/seed/demo-projects"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function seedEmptyProject() {
  const organization = await seedOrganization()
  const scope = await seedProject(organization)
  return { ...organization.members, scope, projectPath: `/projects/${scope.projectId}` }
}

async function drawParcel(parcelNumber, northKm = 2) {
  await pressButton("Draw parcel")
  await nativeMap.waitUntilMounted()
  // oxfmt-ignore
  const corners = [[0, 0], [2, 0], [2, northKm], [0, northKm]]
  for (const corner of corners) await nativeMap.press(toGeoPoint(toCountyPosition(corner)))
  await pressButton("Finish")
  await typeText("Parcel number", parcelNumber)
  await pressButton("Save parcel")
}

test("opens a drawn parcel with its area", async () => {
  const { landman, projectPath } = await seedEmptyProject()
  await renderApp(landman)
  await openPath(`${projectPath}/parcels`)

  await drawParcel("7-100")

  expect(await screen.findByText("Parcel 7-100")).toBeOnTheScreen()
  expect(screen.getByText("400 ha")).toBeOnTheScreen()
})

test("closes the gap between a drawn parcel and its neighbour", async () => {
  const { landman, scope, projectPath } = await seedEmptyProject()
  await seedParcel(scope, { createdBy: landman.id, geometry: createRectangle([0, 2], 2, 1) })
  await renderApp(landman)
  await openPath(`${projectPath}/parcels`)
  await screen.findByText("Parcel 14-220")

  await drawParcel("7-100", 1.95)

  await screen.findByText("Parcel 7-100")
  expect(screen.getByText("400 ha")).toBeOnTheScreen()
})

test("refuses a parcel number that the project already has", async () => {
  const { landman, scope, projectPath } = await seedEmptyProject()
  await seedParcel(scope, { createdBy: landman.id, parcelNumber: "14-A" })
  await renderApp(landman)
  await openPath(`${projectPath}/parcels`)
  await screen.findByText("Parcel 14-A")

  await drawParcel(" 14-a")

  expect(
    await screen.findByText("This project already has a parcel with this number"),
  ).toBeOnTheScreen()
})

test("assigns only the parcels that pass the filter", async () => {
  const { admin, scope, projectPath } = await seedEmptyProject()
  await seedParcel(scope, { createdBy: admin.id, ownerRef: "Novak", leaseStatus: "contacted" })
  await seedParcel(scope, { createdBy: admin.id, ownerRef: "Voss" })
  await renderApp(admin)
  await openPath(`${projectPath}/parcels?leaseStatus=contacted`)

  for (const name of ["Select parcels", "Select all", "Assign"]) await pressButton(name)
  await pressControl("radio", /Ray Kowalski/)
  await pressControl("radio", "All")

  expect(await screen.findByRole("button", { name: "Ray Kowalski" })).toHaveTextContent(/Novak/)
  expect(screen.getByRole("button", { name: "Unassigned" })).toHaveTextContent(/Voss/)
})

test("sets the status of each selected parcel that the landman may update", async () => {
  const { admin, landman, scope, projectPath } = await seedEmptyProject()
  for (const { id } of [landman, landman, admin]) await seedParcel(scope, { createdBy: id })
  await renderApp(landman)
  await openPath(`${projectPath}/parcels?leaseStatus=unknown`)
  await screen.findByText(/^3 parcels/)

  for (const name of ["Select parcels", "Select all", "Set status"]) await pressButton(name)
  await pressControl("radio", "Signed")

  expect(await screen.findByText(/^1 of 3 parcels/)).toBeOnTheScreen()
})

test("dials the number of a saved contact", async () => {
  const { landman, scope, projectPath } = await seedEmptyProject()
  const parcelId = await seedParcel(scope, { createdBy: landman.id })
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true)
  await renderApp(landman)
  await openPath(`${projectPath}/parcels/${parcelId}`)
  await pressButton("Add contact")
  await typeText("Phone", "(308) 555-0142")
  await pressButton("Save")

  await pressButton(/555-0142/)

  expect(openUrl).toHaveBeenCalledWith("tel:3085550142")
})

test("lets the reporter change an issue's priority", async () => {
  const { contractor, scope, projectPath } = await seedEmptyProject()
  const issueId = await seedIssue(scope, { createdBy: contractor.id })
  await renderApp(contractor)
  await openPath(`${projectPath}/issues/${issueId}`)

  await pressButton("More actions")
  await pressButton("Edit issue")
  await pressControl("radio", "Critical")
  await pressButton("Save")

  await screen.findByRole("button", { name: "Close issue" })
  expect(screen.getByText("Critical")).toBeOnTheScreen()
})

test("adds to its issue a photo that was taken while the app was terminated", async () => {
  const { contractor, scope, projectPath } = await seedEmptyProject()
  const issuePath = `${projectPath}/issues/${await seedIssue(scope, { createdBy: contractor.id })}`
  const app = await renderApp(contractor)
  await openPath(issuePath)
  nativePickers.isCameraSuspended = true
  await pressButton("Add photos")
  await pressButton("Take a photo")

  nativePickers.pendingFiles = [buildTestPhoto("pending.jpg")]
  await app.restartApp()
  await screen.findByText("Cedar Ridge")
  await openPath(issuePath)

  expect(await screen.findByLabelText("Photo: pending.jpg")).toBeOnTheScreen()
})

test("keeps my work from a project that was never downloaded after a restart in airplane mode", async () => {
  const { admin, contractor, scope } = await seedEmptyProject()
  await seedIssue(scope, { createdBy: admin.id, assigneeId: contractor.id })
  const app = await renderApp(contractor)
  await pressButton("My work")
  await screen.findByText("Silt fence down")

  setAirplaneMode(true)
  await app.restartApp()
  await screen.findByText("Not downloaded")
  await pressButton("My work")

  expect(await screen.findByText("Silt fence down")).toBeOnTheScreen()
})

test("reports an issue's photo that is refused after the user has left the issue", async () => {
  const { contractor, scope, projectPath } = await seedEmptyProject()
  const issueId = await seedIssue(scope, { createdBy: contractor.id })
  const { services } = await renderApp(contractor)
  await openPath(`${projectPath}/issues/${issueId}`)
  nativePickers.nextFiles = [{ ...buildTestPhoto(), content: null }]
  const resumeCopy = suspendCalls(services.fileSystem, "copyFromUri")
  await pressButton("Add photos")
  await pressButton("Choose from library")

  await pressButton("Back")
  await resumeCopy()

  expect(await screen.findByText(/^photo.jpg could not be added/)).toBeOnTheScreen()
})
