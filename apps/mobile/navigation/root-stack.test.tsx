import { screen, waitFor } from "@testing-library/react-native"
import { getAuth } from "firebase-admin/auth"
import { openPath, renderApp } from "@/test-support/render-app"
import { seedDemoData } from "../../../dev/seed/seed-demo-data"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { getCollection } from "../../backend/src/core/documents"
import { RootStack } from "./root-stack"

const { SignedOut, Onboarding, Projects, Settings, Invitation } = RootStack.config.groups

const PROJECT_ID = "prairie-gate"
const TAB_PATHS = ["overview", "map", "field", "documents", "dashboard"]

const COLLECTIONS_BY_PARAMETER = {
  siteId: "sites",
  parcelId: "parcels",
  recordId: "records",
  issueId: "issues",
  documentId: "documents",
  mediaId: "media",
  assetId: "assets",
  flightId: "droneFlights",
} as const

/** The paths of the screens that need more than ids. */
const PATHS_BY_ROUTE = {
  ProjectHome: TAB_PATHS.map((tab) => `projects/:projectId/${tab}`),
  ChecklistItem: ["projects/:projectId/checklist/operation/item"],
  ConstraintSketch: ["projects/:projectId/constraints/new/dwellings"],
  FormFill: ["projects/:projectId/form?templateId=site-survey"],
  Import: ["projects/:projectId/import/parcels"],
  Report: ["projects/:projectId/reports/status"],
  WidgetPreview: ["projects/:projectId/widgets/preview?kind=counter&source=records"],
  WidgetRecords: ["projects/:projectId/widgets/records?kind=timeseries&source=records"],
}

async function expectScreensToMount(screens: object, parameters: Record<string, string> = {}) {
  for (const [name, { screen: component, linking }] of Object.entries(screens)) {
    for (const pattern of PATHS_BY_ROUTE[name] ?? [linking.path ?? linking]) {
      await openPath(`/${pattern.replace(/:(\w+)\??/g, (_, parameter) => parameters[parameter])}`)
      await waitFor(() => {
        const isMounted = screen.UNSAFE_queryAllByType(component).length > 0
        const isLoading = screen.queryAllByLabelText("Loading").length > 0
        expect({ name, isMounted, isLoading }).toEqual({ name, isMounted: true, isLoading: false })
      })
    }
  }
}

test("every screen of a signed-out user opens from its link", async () => {
  await renderApp(null)
  await screen.findByLabelText("Password")

  await expectScreensToMount({ ...SignedOut.screens, ...Invitation.screens }, { code: "ABCD" })
})

test("every screen of a user with no organisation opens from its link", async () => {
  const { members } = await seedOrganization()
  await getAuth().setCustomUserClaims(members.viewer.id, null)
  await renderApp(members.viewer)

  await expectScreensToMount(Onboarding.screens)
})

test("every screen of a member opens from its link on the demo data", async () => {
  const organization = await seedOrganization()
  await seedDemoData(organization)
  const parameters = {
    projectId: PROJECT_ID,
    userId: organization.members.landman.id,
    templateId: "site-survey",
  }
  for (const [parameter, collection] of Object.entries(COLLECTIONS_BY_PARAMETER)) {
    const { docs } = await getCollection(
      { orgId: organization.orgId, projectId: PROJECT_ID },
      collection,
    )
      .limit(1)
      .get()
    parameters[parameter] = docs[0].id
  }
  await renderApp(organization.members.owner)

  await expectScreensToMount({ ...Projects.screens, ...Settings.screens }, parameters)
}, 600_000)
