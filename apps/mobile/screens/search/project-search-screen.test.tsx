import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { buildAssetCreate } from "../../../../dev/seed/operation/asset-writes"
import { PRAIRIE_GATE_TURBINES } from "../../../../dev/seed/operation/demo-assets"
import { seedSite } from "../../../../dev/seed/screening/seed-site"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../../../dev/seed/survey-record"

let organization
let scope

// Each of these items mentions "north".
beforeAll(async () => {
  organization = await seedOrganization()
  scope = await seedProject(organization, { phase: "operation" })
  const { projectId } = scope
  const createdBy = organization.members.owner.id
  const authorship = { projectId, createdBy, createdAt: Date.now() }
  await seedSite(scope, createdBy, { name: "North Bench" })
  await seedParcel(scope, { createdBy, ownerRef: "Northcutt Farms" })
  await seedIssue(scope, { createdBy, description: "Along the north ditch" })
  await seedDocuments(scope, [
    buildAssetCreate({ ...PRAIRIE_GATE_TURBINES[0], label: "North 1" }, authorship),
    buildCreate("documents", "permit", {
      ...authorship,
      title: "North road permit",
      discipline: "civil",
      status: "draft",
      currentVersion: 0,
      linkedRecordIds: [],
    }),
    ...range(4).map((index) =>
      buildCreate("records", `survey-${index}`, buildSurveyRecord(projectId, createdBy)),
    ),
  ])
})

async function searchProject(query) {
  await screen.findByText("Cedar Ridge")
  await openPath(`/projects/${scope.projectId}/search`)
  // This state appears only once the project has been downloaded in full.
  await typeText("Search this project", "harbour")
  await screen.findByText("Nothing found")
  await typeText("Search this project", query)
}

test("all six kinds are found after a restart in airplane mode", async () => {
  const app = await renderApp(organization.members.viewer)
  await searchProject("north")

  setAirplaneMode(true)
  await app.restartApp()
  await searchProject("north")

  await screen.findByRole("radio", { name: "All · 9" })
  for (const name of [
    "Sites · 1",
    "Parcels · 1",
    "Assets · 1",
    "Issues · 1",
    "Documents · 1",
    "Records · 4",
  ]) {
    expect(screen.getByRole("radio", { name })).toBeOnTheScreen()
  }
})

test("Show all lists every matching record with the answer that matched", async () => {
  await renderApp(organization.members.viewer)
  await searchProject("north")

  await pressButton("Show all 4 records")

  expect(await screen.findAllByText(/^…on the north side is locked/)).toHaveLength(4)
})

test("a selected kind without matches does not hide the other kinds", async () => {
  await renderApp(organization.members.viewer)
  await searchProject("north")
  await pressControl("radio", "Issues · 1")

  await typeText("Search this project", "northcutt")

  expect(await screen.findByText("Parcel 14-220")).toBeOnTheScreen()
})
