import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createMapServices } from "@/services/device/map/create-map-services"
import { nativeMap, UNREACHABLE_STYLE_URL } from "@/test-support/native-modules/maplibre"
import { offlinePacks } from "@/test-support/native-modules/maplibre-offline"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import {
  type CountyOffset,
  toCountyPolygon,
  toCountyPosition,
} from "../../../../dev/seed/demo-projects"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { type SeededOrganization, seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

const STREET_URL = "https://maps.acrewatt.test/street.json"
const SATELLITE_URL = "https://maps.acrewatt.test/satellite.json"

let organization: SeededOrganization
let projectId: string

function toPoint(offset: CountyOffset) {
  return toGeoPoint(toCountyPosition(offset))
}

async function openMap(member = organization.members.landman, street = STREET_URL) {
  await renderApp(member, {
    map: createMapServices({ street, streetDark: undefined, satellite: SATELLITE_URL }),
  })
  await openPath(`/projects/${projectId}/map`)
  await nativeMap.waitUntilMounted()
  await waitFor(() => expect(screen.queryAllByText("Loading the project…").length).toBe(0))
}

beforeAll(async () => {
  organization = await seedOrganization()
  const scope = await seedProject(organization)
  projectId = scope.projectId
  const commonFields = {
    projectId,
    createdBy: organization.members.owner.id,
    createdAt: Date.now(),
  }
  await seedDocuments(scope, [
    buildCreate("parcels", "parcel", {
      ...NEW_PARCEL_STATE,
      ...commonFields,
      parcelNumber: "14-220",
      ownerRef: "Hansen Farms",
      leaseStatus: "negotiating",
      // oxfmt-ignore
      geometry: toCountyPolygon([[0, 0], [0.8, 0], [0.8, 0.8], [0, 0.8]]),
    }),
    ...["Blocked culvert", "Broken gate"].map((title, index) =>
      buildCreate("issues", `issue-${index}`, {
        ...NEW_ISSUE_STATE,
        ...commonFields,
        title,
        description: "",
        priority: "low",
        location: toPoint([-2, -1]),
        assetId: null,
        recordId: null,
      }),
    ),
  ])
})

test("previews a pressed parcel with its lease status, owner and area", async () => {
  await openMap()

  await nativeMap.press(toPoint([0.4, 0.4]))

  expect(screen.getByText("Parcel 14-220")).toBeOnTheScreen()
  expect(screen.getByText("Negotiating")).toBeOnTheScreen()
  expect(screen.getByText("Owned by Hansen Farms")).toBeOnTheScreen()
  expect(screen.getByText("64 ha")).toBeOnTheScreen()
})

test("lists the items of a cluster whose pins are at one position", async () => {
  await openMap()

  await pressButton("2 issues")

  expect(await screen.findByText("Blocked culvert")).toBeOnTheScreen()
  expect(screen.getByText("Broken gate")).toBeOnTheScreen()
})

test("offers a contractor a record but no site after a long press", async () => {
  await openMap(organization.members.contractor)

  await nativeMap.longPress(toPoint([0, 0]))

  expect(await screen.findByText("Field record")).toBeOnTheScreen()
  expect(screen.queryByText("Candidate site")).toBeNull()
  expect(screen.getByText(/Only the owner, admins, landmen and surveyors/)).toBeOnTheScreen()
})

test("measures a distance on the bundled map when the style cannot be loaded", async () => {
  await openMap(organization.members.viewer, UNREACHABLE_STYLE_URL)
  await pressButton("Measure")

  await nativeMap.press(toPoint([0, 0]))
  await nativeMap.moveTo(toPoint([0.3, 0.4]))
  await pressButton("Add point")

  expect(screen.getByText("No base map")).toBeOnTheScreen()
  expect(screen.getByText("500 m")).toBeOnTheScreen()
})

test("restores the camera, base map and layers of a saved view", async () => {
  await openMap()
  await nativeMap.moveTo({ latitude: 41.21, longitude: -98.3 }, 14)
  await pressButton("Layers")
  await pressControl("radio", "Satellite")
  fireEvent(screen.getByLabelText("Parcels"), "valueChange", false)
  await pressButton("Done")
  await pressButton("Map tools")
  await pressButton("Saved views")
  await pressButton("Save this view")
  await typeText("View name", "North gate")
  await pressButton("Save view")
  await screen.findByText("North gate")
  await pressButton("Back")
  await openPath(`/projects/${projectId}/map`)
  await nativeMap.waitUntilMounted()

  await pressButton("Map tools")
  await pressButton("Saved views")
  await pressButton(/^North gate/)

  expect(nativeMap.getCamera()).toEqual({
    center: { latitude: expect.closeTo(41.21, 6), longitude: expect.closeTo(-98.3, 6) },
    zoom: expect.closeTo(14),
  })
  expect(nativeMap.getStyle()).toBe(SATELLITE_URL)
  expect(nativeMap.getFeatures("project-parcels")).toEqual([])
})

afterEach(() => offlinePacks.clear())

async function downloadProject() {
  await openMap()
  await pressButton("Map tools")
  await pressButton("Download for offline")

  await pressButton("Download")
  await waitFor(() => expect(offlinePacks.size).toBe(1))
  const [pack] = offlinePacks.values()
  await act(async () =>
    pack!.emitStatus({ state: "complete", percentage: 100, completedResourceSize: 12_400_000 }),
  )
  await screen.findByText("Ready for offline")
}

test("downloads a project with its base map", async () => {
  await downloadProject()

  expect(screen.getAllByText("12.4 MB")).not.toHaveLength(0)
})

test("removes a downloaded project with its base map", async () => {
  await downloadProject()

  await pressButton("Remove")
  await pressButton("Remove download")

  expect(await screen.findByText("Not ready for offline")).toBeOnTheScreen()
  expect(offlinePacks.size).toBe(0)
})

test("offers the organisation's own issue form", async () => {
  await renderApp(organization.members.admin)
  await openPath("/template-editor?sourceId=issue-report")
  await pressButton("Publish")
  await screen.findByRole("button", { name: /^Issue report \(copy\)/ })
  await openPath(`/projects/${projectId}/map`)
  await nativeMap.waitUntilMounted()

  await pressButton("Add")
  await pressButton(/^Issue/)

  expect(await screen.findByText("Choose a form")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /^Issue report \(copy\)/ })).toBeOnTheScreen()
})
