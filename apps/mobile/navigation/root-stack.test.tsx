import { screen, waitFor, within } from "@testing-library/react-native"
import { chunk } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { Linking } from "react-native"
import { openPath, pressButton, renderApp, signIn, typeText } from "@/test-support/render-app"
import { DEV_CONFIG } from "../../../dev/app/dev-config"
import { getDemoPaths } from "../../../dev/seed/demo-paths"
import { seedDemoData } from "../../../dev/seed/seed-demo-data"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { RootStack } from "./root-stack"

const { SignedOut, Onboarding, Projects, Settings, Invitation } = RootStack.config.groups

/** Each link adds a screen to the stack, and each query of the test searches all of them. */
const ROUTES_PER_APP_START = 10

/** React Native reports these as an error. The test renderer and a browser accept them. */
function listStringsOutsideText(nodes) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === "string") return [node]
    return node.type === "Text" ? [] : listStringsOutsideText(node.children)
  })
}

async function expectScreensToMount(routes: object, organization) {
  const paths = getDemoPaths(organization)
  for (const [routeName, { screen: component, linking }] of Object.entries(routes)) {
    for (const name of linking.screens ? Object.keys(linking.screens) : [routeName]) {
      expect(paths).toHaveProperty(name)
      await openPath(paths[name])
      await waitFor(() => {
        const instance = screen.UNSAFE_queryAllByType(component).at(-1)
        const isMounted = instance !== undefined
        const isLoading = isMounted && within(instance).queryAllByLabelText("Loading").length > 0
        expect({ name, isMounted, isLoading }).toEqual({ name, isMounted: true, isLoading: false })
      })
      const stringsOutsideText = listStringsOutsideText(screen.toJSON())
      expect({ name, stringsOutsideText }).toEqual({ name, stringsOutsideText: [] })
    }
  }
}

test("every screen of a signed-out user opens from its link", async () => {
  const organization = await seedOrganization()
  await renderApp(null)
  await screen.findByLabelText("Password")

  await expectScreensToMount({ ...SignedOut.screens, ...Invitation.screens }, organization)
})

test("every screen of a user with no organisation opens from its link", async () => {
  const organization = await seedOrganization()
  await getAuth().setCustomUserClaims(organization.members.viewer.id, null)
  await renderApp(organization.members.viewer)

  await expectScreensToMount(Onboarding.screens, organization)
})

test("every screen of a member opens from its link on the demo data", async () => {
  const organization = await seedOrganization()
  await seedDemoData(organization)
  const { restartApp } = await renderApp(organization.members.owner)
  const routes = Object.entries({ ...Projects.screens, ...Settings.screens })

  for (const routeChunk of chunk(routes, ROUTES_PER_APP_START)) {
    await restartApp()
    await expectScreensToMount(Object.fromEntries(routeChunk), organization)
  }
}, 600_000)

describe("a deep link", () => {
  afterEach(() => jest.mocked(Linking).getInitialURL.mockResolvedValue(null))

  test("that launched the app opens for the first user only", async () => {
    const { members } = await seedOrganization()
    jest.mocked(Linking).getInitialURL.mockResolvedValue(`${DEV_CONFIG.urlSchemes.link}://settings`)
    await renderApp(members.viewer)
    await pressButton("Sign out")

    await signIn(members.landman)

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen()
    expect(screen.queryAllByText("Sign out").length).toBe(0)
  })

  test("closes an open sheet, after asking about its typed text", async () => {
    await renderApp((await seedOrganization()).members.viewer)
    await openPath("/settings/profile")
    await pressButton(/^Name/)
    await typeText("Your name", "Renamed")

    await openPath("/members")
    await pressButton("Discard")

    expect(await screen.findByRole("heading", { name: "Members" })).toBeOnTheScreen()
    expect(screen.queryAllByLabelText("Your name").length).toBe(0)
  })
})
