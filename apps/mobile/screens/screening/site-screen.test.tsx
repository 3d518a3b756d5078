import { toGeoPoint } from "@acrewatt/geo/positions"
import { screen, waitFor } from "@testing-library/react-native"
import { delay } from "es-toolkit"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { nativeMap } from "@/test-support/native-modules/maplibre"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { toCountyPosition } from "../../../../dev/seed/demo-projects"
import { seedSite, UNCOVERED_OUTLINE } from "../../../../dev/seed/screening/seed-site"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { queryDocuments, readDocument } from "../../../backend/src/core/documents"

/** An upper bound for one site. */
const ANALYSIS_DURATION_MS = 1500

const UNCOVERED = {
  projectFields: { boundary: UNCOVERED_OUTLINE },
  siteFields: { geometry: UNCOVERED_OUTLINE },
}

async function openSite(role, { projectFields = {}, siteFields = {} } = {}) {
  const organization = await seedOrganization()
  const scope = await seedProject(organization, projectFields)
  const siteId = await seedSite(scope, organization.members.owner.id, siteFields)
  const app = await renderApp(organization.members[role])
  const sitePath = `/projects/${scope.projectId}/sites/${siteId}`
  await openPath(sitePath)
  await screen.findByText("Nearest constraints")
  return { app, scope, siteId, sitePath }
}

test("replaces Not enough data with a score once a metric is entered by hand", async () => {
  await openSite("surveyor", UNCOVERED)
  expect(screen.getByText("Not enough data")).toBeOnTheScreen()

  await pressButton("Wind speed, No data")
  await typeText("Your own value", "7,4")
  await pressButton("Save value")

  expect(await screen.findByLabelText("Score 60 of 100")).toBeOnTheScreen()
})

test("lets a viewer try other weights without saving them", async () => {
  const siteFields = { ...UNCOVERED.siteFields, manualMetrics: { slopePct: 0, windSpeedMs: 7 } }
  await openSite("viewer", { ...UNCOVERED, siteFields })

  await pressButton(/^Weights/)
  await typeText("Slope weight", "4")

  expect(await screen.findByLabelText("Score 90 of 100")).toBeOnTheScreen()
  expect(screen.queryByText("Save for this site")).not.toBeOnTheScreen()
})

test("counts a home that is added after a restart in airplane mode", async () => {
  const { app, sitePath } = await openSite("landman")
  setAirplaneMode(true)
  await app.restartApp()
  await screen.findByText("Projects")
  await openPath(sitePath)

  await pressButton("Add a home")
  await nativeMap.moveTo(toGeoPoint(toCountyPosition([1.5, 0.9])))
  await pressButton("Use this location")

  expect(await screen.findByLabelText("Homes within 500 m, 1, scores 90")).toBeOnTheScreen()
})

test("reports no buildable land after a setback that covers the site is saved", async () => {
  await openSite("owner")

  await pressButton(/^Setbacks and turbines/)
  await typeText("Roads setback", "2000")
  await pressButton("Save for all sites")
  await screen.findByText("Saved for all sites of Cedar Ridge")
  await pressButton("Back")

  expect(await screen.findByText("No buildable land")).toBeOnTheScreen()
})

test("shows no score while the project's own layers are downloading", async () => {
  const organization = await seedOrganization()
  const scope = await seedProject(organization)
  const siteId = await seedSite(scope, organization.members.owner.id)
  const { database, functions } = (await renderApp(organization.members.viewer)).services
  const { getChanges } = database
  database.getChanges = (path, ...rest) =>
    path.endsWith("/constraintLayers") ? new Promise(() => {}) : getChanges(path, ...rest)
  const callFunction = jest.spyOn(functions, "call")

  await openPath(`/projects/${scope.projectId}/sites/${siteId}`)
  await waitFor(() => expect(callFunction.mock.lastCall?.[0]).toBe("getProjectConstraints"))
  await callFunction.mock.results.at(-1).value
  await delay(ANALYSIS_DURATION_MS)

  expect(screen.queryByLabelText(/^Score /)).not.toBeOnTheScreen()
})

test("has the server screen a site that was never screened", async () => {
  const { scope, siteId } = await openSite("owner")

  await waitFor(async () =>
    expect((await readDocument(scope, "sites", siteId)).score).toEqual(expect.any(Number)),
  )
})

test("returns to the map after a site is shortlisted", async () => {
  await openSite("admin")

  await pressButton("Shortlist")

  expect(await screen.findByRole(/tab|button/, { name: /^Map/, selected: true })).toBeOnTheScreen()
})

test("rejects all selected sites with one reason", async () => {
  const organization = await seedOrganization()
  const { owner } = organization.members
  const scope = await seedProject(organization)
  for (const name of ["East Bench", "West Bench", "Hilltop"])
    await seedSite(scope, owner.id, { name })
  await renderApp(owner)
  await openPath(`/projects/${scope.projectId}/sites`)
  await pressButton("Select")
  await pressButton("Select all")
  await pressControl("checkbox", /Hilltop/)

  await pressButton("Reject")
  await typeText("Reason (optional)", "No access")
  await pressButton("Reject sites")

  await waitFor(async () => {
    const filter = { field: "rejectionReason", value: "No access" }
    const sites = await queryDocuments(scope, "sites", filter)
    expect(sites.map(({ name }) => name).sort()).toEqual(["East Bench", "West Bench"])
  })
})
