import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { screen, waitFor } from "@testing-library/react-native"
import { subDays } from "date-fns"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { seedWidgets } from "../../../../dev/seed/dashboard/seed-widgets"
import { seedIssue } from "../../../../dev/seed/issues/seed-issue"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../../../dev/seed/survey-record"
import { queryDocuments } from "../../../backend/src/core/documents"
import { ASSET_WIDGETS } from "./catalog/asset-widgets"
import { DOCUMENT_WIDGETS } from "./catalog/document-widgets"
import { ISSUE_WIDGETS } from "./catalog/issue-widgets"
import { RECORD_WIDGETS } from "./catalog/record-widgets"

const OPEN_ISSUES = { kind: "counter", source: "issues/open" }
const SIGNED_PARCELS = { kind: "counter", source: "parcels/signed" }

async function openDashboard(keys, organizationOptions) {
  const organization = await seedOrganization(organizationOptions)
  const { viewer, surveyor } = organization.members
  const scope = await seedProject(organization)
  await seedWidgets(scope, viewer.id, keys)
  const { restartApp } = await renderApp(viewer)
  const path = `/projects/${scope.projectId}/dashboard`
  await openPath(path)
  return { scope, path, restartApp, createdBy: surveyor.id }
}

test("lists exactly the issues that the open-issue counter counts", async () => {
  const { scope, createdBy } = await openDashboard([OPEN_ISSUES])
  for (const status of ["closed", "open", "ready_for_review"]) {
    await seedIssue(scope, { createdBy, status, title: `Gate ${status}` })
  }
  await screen.findByText("2")

  await pressButton("Open issues")

  expect(await screen.findByText("Gate open")).toBeOnTheScreen()
  expect(screen.getByText("Gate ready_for_review")).toBeOnTheScreen()
  expect(screen.queryByText("Gate closed")).toBeNull()
})

test("adds the statistic that was chosen in the preview", async () => {
  const { scope, createdBy } = await openDashboard([])
  const record = buildSurveyRecord(scope.projectId, createdBy)
  await seedDocuments(
    scope,
    ["first", "second"].map((id) => buildCreate("records", id, record)),
  )
  await pressButton("Add widget")
  await typeText("Search widgets", "road width")
  await pressButton("Access road width")
  await screen.findByText("Average of 2 records")

  await pressControl("radio", "Total")
  await pressButton("Add to dashboard")

  await screen.findByRole("button", { name: "Edit dashboard" })
  expect(screen.getByText("13 m")).toBeOnTheScreen()
})

test("sends a move and a removal that were made offline before a restart", async () => {
  const { scope, path, restartApp } = await openDashboard([
    OPEN_ISSUES,
    SIGNED_PARCELS,
    { kind: "counter", source: "checklist" },
  ])
  await pressButton("Edit dashboard")
  setAirplaneMode(true)
  await pressButton("Move up: Parcels signed")
  await screen.findByRole("button", { name: "Move up: Parcels signed", disabled: true })
  await pressButton("Remove: Checklist done")
  await pressButton("Remove widget")
  await waitFor(() => expect(screen.queryAllByText("Checklist done").length).toBe(0))

  await restartApp()
  await screen.findByText("Cedar Ridge")
  await openPath(path)
  setAirplaneMode(false)

  await waitFor(async () => {
    const widgets = await queryDocuments(scope, "widgets", {
      field: "projectId",
      value: scope.projectId,
    })
    expect(widgets.filter(({ deletedAt }) => deletedAt === null)).toMatchObject([
      { ...OPEN_ISSUES, position: 1 },
      { ...SIGNED_PARCELS, position: 0 },
    ])
  })
})

test("recomputes no other widget when a parcel and the project's name change", async () => {
  const definitions = [...RECORD_WIDGETS, ...ISSUE_WIDGETS, ...DOCUMENT_WIDGETS, ...ASSET_WIDGETS]
  const spies = definitions.map((definition) => jest.spyOn(definition, "computeContent"))
  const listCallCounts = () => spies.map((spy) => spy.mock.calls.length)
  const { scope, createdBy } = await openDashboard([...definitions, SIGNED_PARCELS])
  await screen.findByText("Parcels signed")
  const initialCallCounts = listCallCounts()

  await seedParcel(scope, { createdBy, leaseStatus: "signed" })
  await seedDocuments(scope, [buildUpdate("projects", scope.projectId, { name: "Cedar North" })])
  await screen.findByText("1 of 1")
  await screen.findByRole("heading", { name: "Cedar North" })

  expect(initialCallCounts).not.toContain(0)
  expect(listCallCounts()).toEqual(initialCallCounts)
})

test("shows widgets but no edit button once the plan has expired", async () => {
  await openDashboard([OPEN_ISSUES], { planExpiresAt: subDays(Date.now(), 8).getTime() })

  expect(await screen.findByText("Open issues")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Edit dashboard" })).toBeNull()
})
