import { screen, waitFor } from "@testing-library/react-native"
import * as WebBrowser from "expo-web-browser"
import * as NativePasskeys from "react-native-passkeys"
import { readAppConfig } from "@/lib/app-config"
import { createAccountServices } from "@/services/device/create-account-services"
import { createPlatformPasskeys } from "@/services/device/platform-passkeys"
import { RemoteError } from "@/services/remote-error"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { readLatestAuthLink, readLatestCode } from "../../../../dev/fakes/sent-mail"
import { createUnusedEmail, seedAccount } from "../../../../dev/seed/seed-account"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

jest.mock("expo-web-browser")
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  // As in a development or release build.
  makeRedirectUri: ({ native }: { native: string }) => native,
}))

function createUnconfiguredServices() {
  for (const name of ["FIREBASE_API_KEY", "FIREBASE_PROJECT_ID", "FIREBASE_APP_ID"]) {
    process.env[`EXPO_PUBLIC_${name}`] = "unused"
  }
  process.env.EXPO_PUBLIC_SALES_EMAIL = "sales@acrewatt.test"
  return createAccountServices(readAppConfig())
}

async function seedMembersWithoutPlan() {
  return (await seedOrganization({ planExpiresAt: null })).members
}

describe("signing in", () => {
  test("shows no method that is not configured", async () => {
    await renderApp(null, createUnconfiguredServices())
    await screen.findByLabelText("Password")

    expect(screen.queryByText(/Continue with/)).not.toBeOnTheScreen()
  })

  test("sends a password reset link", async () => {
    const { email } = await seedAccount()
    await renderApp(null)

    await typeText("Email", email)
    await pressButton("Forgot password?")
    await pressButton("Send link")
    await screen.findByText("Check your email")

    expect(await readLatestAuthLink(email)).toContain("mode=resetPassword")
  })

  test("an identity provider redirects to the app's reverse-DNS scheme", async () => {
    const openAuthSession = jest.mocked(WebBrowser.openAuthSessionAsync)
    openAuthSession.mockResolvedValue({ type: WebBrowser.WebBrowserResultType.CANCEL })
    await renderApp(null)

    await pressButton("Continue with Company SSO")

    await waitFor(() =>
      expect(openAuthSession.mock.lastCall?.[1]).toBe("com.acrewatt.app:/oauthredirect"),
    )
  })

  test.each(["User cancelled the passkey interaction", "UserCancelled"])(
    "the native passkey error %j is a cancellation",
    async (message) => {
      jest.mocked(NativePasskeys.get).mockRejectedValue(new Error(message))

      expect(await createPlatformPasskeys()!.getAssertion({ challenge: "AAAA" })).toBeNull()
    },
  )

  test("an invitation link that reaches the running app survives a sign-in by code", async () => {
    const email = createUnusedEmail()
    const { services } = await renderApp((await seedOrganization()).members.admin)
    const invitee = { email, role: "viewer" }
    const { code } = await services.functions.call<{ code: string }>("inviteMember", invitee)
    await pressButton("Settings")
    await pressButton("Sign out")
    await screen.findByLabelText("Password")

    await openPath(`/join/${code}`)
    await pressButton("I already have an account")
    await typeText("Email", email)
    await pressButton("Continue with a code")
    await pressButton("Send code")
    await screen.findByLabelText("Code")
    await typeText("Code", await readLatestCode(email))
    await pressButton("Confirm code")
    await typeText("Your name", "Ana Reyes")
    await pressButton("Join organisation")

    expect(await screen.findByText("No projects yet")).toBeOnTheScreen()
  })
})

describe("the paywall", () => {
  test("tells a member whom to ask, and offers no purchase", async () => {
    await renderApp((await seedMembersWithoutPlan()).admin)

    expect(await screen.findByText("Ask Maya Lindqvist")).toBeOnTheScreen()
    expect(screen.queryByText(/Subscribe|Restore/)).not.toBeOnTheScreen()
  })

  test("shows the contact address in a build with no billing vendor", async () => {
    await renderApp((await seedMembersWithoutPlan()).owner, createUnconfiguredServices())

    expect(await screen.findByText("sales@acrewatt.test")).toBeOnTheScreen()
  })

  test.each([
    ["cancelled", /Purchase cancelled/],
    ["refused", /payment was declined/],
  ] as const)("explains a %s purchase", async (outcome, expectedMessage) => {
    const { services } = await renderApp((await seedMembersWithoutPlan()).owner)
    jest.spyOn(services.billing!, "purchase").mockResolvedValue({ outcome })

    await pressButton(/^Subscribe for/)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  test("restores a purchase that the server could not confirm", async () => {
    const { services } = await renderApp((await seedMembersWithoutPlan()).owner)
    await screen.findByText(/^Subscribe for/)
    jest.spyOn(services.functions, "call").mockRejectedValueOnce(new RemoteError("unavailable", ""))
    await pressButton(/^Subscribe for/)
    await screen.findByText(/payment went through/)

    await pressButton("Restore purchase")

    expect(await screen.findByText("Create your first project")).toBeOnTheScreen()
  })
})

describe("settings", () => {
  test("warns about unsent work before signing out", async () => {
    await renderApp((await seedOrganization()).members.landman)
    await pressButton("Settings")
    await pressButton(/Ray Kowalski/)
    setAirplaneMode(true)
    await pressButton(/^Name/)
    await typeText("Your name", "Raymond Kowalski")
    await pressButton("Save")
    await pressButton("Back")
    await screen.findByText("1 waiting")

    await pressButton("Sign out")

    expect(await screen.findByText(/This phone has 1 unsent item/)).toBeOnTheScreen()
    await pressButton("Stay signed in")
  })

  test("clears a downloaded project", async () => {
    const organization = await seedOrganization()
    const { projectId } = await seedProject(organization, { name: "Cedar Ridge" })
    const { id: userId, orgId } = organization.members.viewer
    const { services } = await renderApp(organization.members.viewer)
    const cachePath = `users/${userId}/${orgId}/scopes/${projectId}/cache/segment.json`
    await services.fileSystem.writeFile(cachePath, "{}")
    await pressButton("Settings")
    await pressButton("Offline storage")

    await pressButton("Clear Cedar Ridge")
    await screen.findByText("Clear Cedar Ridge from this phone?")
    await pressButton("Clear")

    expect(await screen.findByText("Not downloaded")).toBeOnTheScreen()
  })

  test("an admin changes the role of a member", async () => {
    await renderApp((await seedOrganization()).members.admin)
    await pressButton("Settings")
    await pressButton(/Members and roles/)

    await pressButton(/Ray Kowalski/)
    await pressControl("radio", /^Viewer/)
    await pressButton("Save role")

    await waitFor(() => expect(screen.getAllByText("Viewer")).toHaveLength(2))
  })

  test("a member who leaves can start another organisation", async () => {
    await renderApp((await seedOrganization()).members.contractor)
    await pressButton("Settings")
    await pressButton("Tallgrass Renewables")

    await pressButton(/^Leave organisation/)
    await pressButton("Leave")

    expect(await screen.findByText("Create organisation")).toBeOnTheScreen()
  })
})
