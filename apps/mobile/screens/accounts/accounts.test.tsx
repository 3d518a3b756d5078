import { fireEventAsync, render, screen, waitFor } from "@testing-library/react-native"
import * as WebBrowser from "expo-web-browser"
import * as NativePasskeys from "react-native-passkeys"
import { createApp } from "@/create-app"
import { readAppConfig } from "@/lib/app-config"
import { createAccountServices } from "@/services/device/create-account-services"
import { createPlatformPasskeys } from "@/services/device/platform-passkeys"
import { RemoteError } from "@/services/remote-error"
import type { Services } from "@/services/services"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import {
  readFromLatestMessage,
  readLatestAuthLink,
  readLatestCode,
} from "../../../../dev/fakes/sent-mail"
import { createUnusedEmail, seedAccount } from "../../../../dev/seed/seed-account"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { readDocument } from "../../../backend/src/core/documents"

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "unused",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "unused",
  EXPO_PUBLIC_FIREBASE_APP_ID: "unused",
  EXPO_PUBLIC_SALES_EMAIL: "sales@acrewatt.test",
}

function createUnconfiguredServices(variables = {}) {
  Object.assign(process.env, REQUIRED_VARIABLES, variables)
  return createAccountServices(readAppConfig())
}

/** Signs an admin in and invites a new address. */
async function renderAppWithInvitation() {
  const email = createUnusedEmail()
  const { services } = await renderApp((await seedOrganization()).members.admin)
  const invitee = { email, role: "viewer" }
  const { code } = await services.functions.call<{ code: string }>("inviteMember", invitee)
  await pressButton("Settings")
  return { email, code }
}

async function seedMembersWithoutPlan() {
  return (await seedOrganization({ planExpiresAt: null })).members
}

test.each(Object.keys(REQUIRED_VARIABLES))(
  "a build without %s shows the missing variable at start",
  async (name) => {
    const logError = jest.spyOn(console, "error").mockImplementation(() => {})
    const App = createApp(() => createUnconfiguredServices({ [name]: "" }) as Services)

    render(<App />)

    expect(await screen.findByText(new RegExp(`^${name} is not set`))).toBeOnTheScreen()
    logError.mockRestore()
  },
)

describe("signing in", () => {
  test("shows no method or legal link that is not configured", async () => {
    await renderApp(null, createUnconfiguredServices())
    await screen.findByLabelText("Password")

    expect(screen.queryByText(/Continue with|Terms|Privacy/)).not.toBeOnTheScreen()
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
      expect(openAuthSession.mock.lastCall?.[1]).toBe("com.acrewatt.app.dev:/oauthredirect"),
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
    const { email, code } = await renderAppWithInvitation()
    await pressButton("Sign out")
    await screen.findByLabelText("Password")

    await openPath(`/join/${code}`)
    await pressButton("I already have an account")
    await pressButton("Continue with a code")
    await pressButton("Send code")
    await screen.findByLabelText("Code")
    await typeText("Code", await readLatestCode(email))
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
    await pressButton("Cancel")
  })

  test("warns before signing out while offline", async () => {
    await renderApp((await seedOrganization()).members.landman)
    await pressButton("Settings")
    setAirplaneMode(true)

    await pressButton("Sign out")

    expect(await screen.findByText("Sign out while offline?")).toBeOnTheScreen()
    await pressButton("Cancel")
  })

  test("cancels an open confirmation when the session expires", async () => {
    const { services } = await renderApp((await seedOrganization()).members.landman)
    await pressButton("Settings")
    setAirplaneMode(true)
    await pressButton("Sign out")
    await screen.findByText("Sign out while offline?")

    await services.auth.signOut()
    setAirplaneMode(false)

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen()
    expect(screen.queryAllByText("Sign out while offline?").length).toBe(0)
  })

  test("keeps the preferences after a restart", async () => {
    const { restartApp } = await renderApp((await seedOrganization()).members.viewer)
    await pressButton("Settings")
    await pressControl("radio", "US")
    await pressControl("radio", "Dark")
    await fireEventAsync(screen.getByLabelText(/Wi-Fi only/), "valueChange", true)

    await restartApp()
    await pressButton("Settings")

    expect(screen.getByRole("radio", { name: "US" })).toBeChecked()
    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked()
    // The native switch has `value` on iOS and `on` on Android.
    const { value, on } = screen.getByLabelText(/Wi-Fi only/).props
    expect(value ?? on).toBe(true)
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
})

describe("members", () => {
  test("sending an invitation again shows the code of the new message", async () => {
    const { email } = await renderAppWithInvitation()
    await pressButton(/Members and roles/)

    await pressButton(/Invited/)
    await pressButton(/^Send again/)
    await screen.findByText("Invitation sent")

    const mailedCode = await readFromLatestMessage(email, /\w{4}-\w{4}-\w{4}/)
    expect(screen.getByText(mailedCode)).toBeOnTheScreen()
  })

  test("a withdrawn invitation leaves the list", async () => {
    const { email } = await renderAppWithInvitation()
    await pressButton(/Members and roles/)

    await pressButton(/Invited/)
    await pressButton("Withdraw invitation")
    await pressButton("Withdraw")

    await waitFor(() => expect(screen.queryAllByText(email).length).toBe(0))
  })

  test("an admin takes over the owner's project", async () => {
    const organization = await seedOrganization()
    const scope = await seedProject(organization)
    const { owner, admin } = organization.members
    await renderApp(admin)
    await openPath(`/members/${owner.id}`)

    await pressButton("Hand over work")
    await pressButton("Hand over")
    await screen.findByText("Handed over to Daniel Okafor")

    expect(await readDocument(scope, "projects", scope.projectId)).toHaveProperty(
      "createdBy",
      admin.id,
    )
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
