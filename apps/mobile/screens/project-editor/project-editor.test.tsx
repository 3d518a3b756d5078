import { NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { screen, waitFor } from "@testing-library/react-native"
import { getFirestore } from "firebase-admin/firestore"
import { nativeLocation } from "@/test-support/native-modules/expo-location"
import { nativeMap } from "@/test-support/native-modules/maplibre"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import {
  type CountyOffset,
  toCountyPolygon,
  toCountyPosition,
} from "../../../../dev/seed/demo-projects"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function pressMapAt(...offsets: CountyOffset[]) {
  for (const offset of offsets) await nativeMap.press(toGeoPoint(toCountyPosition(offset)))
}

async function openNewProject() {
  const organization = await seedOrganization()
  await renderApp(organization.members.owner)
  await pressButton("New project")
  return organization
}

async function startDrawing() {
  await pressButton("Draw boundary")
  await nativeMap.moveTo(toGeoPoint(toCountyPosition([0, 0])))
}

async function readStoredProjects(orgId: string) {
  const snapshot = await getFirestore().collection(`orgs/${orgId}/projects`).get()
  return snapshot.docs.map((document) => document.data())
}

test("creates a solar project at the screening phase, in the time zone of its boundary", async () => {
  const { orgId } = await openNewProject()
  await typeText("Name", "  Sand Creek ")
  await pressControl("radio", "Solar")
  await typeText("Capacity target", "12,5")
  await startDrawing()
  await pressMapAt([0, 0], [1, 0], [1, 1], [0, 1])
  await pressButton("Finish")

  await pressButton("Create project")
  await pressButton("Back")

  expect(await screen.findByRole("button", { name: /Sand Creek/ })).toHaveTextContent(/Screening/)
  await waitFor(async () =>
    expect(await readStoredProjects(orgId)).toMatchObject([
      {
        name: "Sand Creek",
        technology: "solar",
        capacityMw: 12.5,
        phase: "screening",
        timeZone: "America/Chicago",
      },
    ]),
  )
})

test("blocks a crossed outline until the crossing point is undone", async () => {
  await openNewProject()
  await startDrawing()

  await pressMapAt([0, 0], [1, 1], [1, 0], [0, 1])

  expect(screen.getByText("The outline crosses itself.")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled()

  await pressButton("Undo")

  expect(screen.getByText("50 ha")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Finish" })).toBeEnabled()
})

test("moves the crosshair to the phone's position", async () => {
  nativeLocation.fix = { latitude: 50.77, longitude: 6.08 }
  await openNewProject()
  await startDrawing()

  await pressButton("Go to my position")

  await waitFor(() =>
    expect(nativeMap.getCamera().center).toEqual({ latitude: 50.77, longitude: 6.08 }),
  )
})

test("refuses a boundary edit that leaves a site outside, and names the site", async () => {
  const organization = await seedOrganization()
  const scope = await seedProject(organization)
  await seedDocuments(scope, [
    buildCreate("sites", "south-east", {
      ...NEW_SITE_STATE,
      projectId: scope.projectId,
      name: "Long Draw",
      // oxfmt-ignore
      geometry: toCountyPolygon([[2, -2], [3, -2], [3, -1], [2, -1]]),
      areaHa: 100,
      createdBy: organization.members.surveyor.id,
      createdAt: Date.now(),
    }),
  ])
  await renderApp(organization.members.owner)
  await openPath(`/project-editor/${scope.projectId}`)
  await pressButton("Edit boundary")

  await pressMapAt([3.2, -2.4])
  await nativeMap.moveTo(toGeoPoint(toCountyPosition([1, -1])))
  await pressButton("Move here")

  expect(
    await screen.findByText("The site “Long Draw” would be outside the boundary."),
  ).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Finish" })).toBeDisabled()
})

test("saves a boundary from which a vertex was removed", async () => {
  const organization = await seedOrganization()
  const { projectId } = await seedProject(organization)
  await renderApp(organization.members.owner)
  // A boundary change is refused until the project has been pulled, which this empty state shows.
  await openPath(`/projects/${projectId}/field`)
  await screen.findByText("No field records yet")
  await openPath(`/project-editor/${projectId}`)
  await pressButton("Edit boundary")

  await pressMapAt([1.6, 3.2])
  await pressButton("Remove")
  await pressButton("Finish")
  await pressButton("Save changes")

  // oxfmt-ignore
  const expectedBoundary = toCountyPolygon([[-3.2, -2.4], [3.2, -2.4], [3.2, 1.6], [-3.2, 3.2]])
  await waitFor(async () => {
    const [project] = await readStoredProjects(organization.orgId)
    expect(JSON.parse(project!.boundary)).toEqual(expectedBoundary)
  })
})
