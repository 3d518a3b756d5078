import { subDays } from "date-fns"
import { readFromLatestMessage, readLatestAuthLink } from "../../dev/fakes/sent-mail"
import { createUnusedEmail, createUnusedPhoneNumber } from "../../dev/seed/seed-account"
import { seedOrganization } from "../../dev/seed/seed-organization"
import { seedProject } from "../../dev/seed/seed-project"
import { AccountPage } from "../support/account-page"
import type { AppPage } from "../support/app-page"
import { expect, test } from "../support/fixtures"
import { MapPage } from "../support/map-page"

async function createProject(app: AppPage, name: string) {
  const map = new MapPage(app)
  await app.pressButton("New project")
  await app.getField("Name").fill(name)
  await app.chooseOption("Wind")
  await app.getField("Capacity target").fill("180")
  await app.pressButton("Draw boundary")
  await map.goToCoordinates({ latitude: 41.14, longitude: -98.42 })
  await map.tap(80, 220)
  await map.tap(300, 220)
  await map.tap(300, 450)
  await app.pressButton("Finish")
  await app.pressButton("Create project")
  await expect(app.page.getByRole("tab", { name: "Overview" })).toBeVisible()
  await app.pressButton("Back")
}

test("a new company subscribes, and its invited landman sees the project", async ({
  app,
  openSecondApp,
}) => {
  const ownerEmail = createUnusedEmail()
  const landmanEmail = createUnusedEmail()

  await test.step("the owner signs up, subscribes and creates a project", async () => {
    await app.page.goto("/")
    await app.pressButton("Create an account")
    await new AccountPage(app).signUp(ownerEmail)
    await new AccountPage(app).verifyEmail(ownerEmail)
    await app.getField("Your name").fill("Ana Reyes")
    await app.getField("Organisation name").fill("Sandhill Energy")
    await app.pressButton("Create organisation")
    await app.pressButton(/^Subscribe for/)
    await expect(app.getText("Create your first project")).toBeVisible()
    await createProject(app, "Cedar Ridge")
  })

  await test.step("the owner invites a landman", async () => {
    await app.pressButton("Settings")
    await app.pressButton(/^Members and roles/)
    await app.pressButton("Invite")
    await app.getField("Email").fill(landmanEmail)
    await app.chooseOption(/^Landman/)
    await app.pressButton("Send invitation")
    await expect(app.getText("Invitation sent")).toBeVisible()
  })

  await test.step("the landman follows the link, signs up, restarts and joins", async () => {
    const landmanApp = await openSecondApp()
    await landmanApp.page.goto(await readFromLatestMessage(landmanEmail, /http\S+/))
    await landmanApp.pressButton("Create an account")
    await new AccountPage(landmanApp).signUp(landmanEmail)
    await new AccountPage(landmanApp).verifyEmail(landmanEmail)
    await landmanApp.restartApp()
    await landmanApp.getField("Your name").fill("Ray Kowalski")
    await landmanApp.pressButton("Join organisation")
    await expect(landmanApp.getButton(/Cedar Ridge/)).toBeVisible()
  })
})

test(
  "a project is read-only and offers the paywall 8 days after expiry",
  { tag: "@acceptance-09" },
  async ({ app }) => {
    const organization = await seedOrganization({ planExpiresAt: subDays(Date.now(), 8).getTime() })
    await seedProject(organization, { name: "Cedar Ridge" })
    await app.signIn(organization.members.owner)
    const editButtonsByTab = { Overview: "Advance phase", Field: "New record", Documents: "Upload" }

    await app.pressButton(/Cedar Ridge/)
    for (const [tab, editButton] of Object.entries(editButtonsByTab)) {
      await app.openTab(tab)
      await expect(app.getButton(/^Read-only/)).toBeVisible()
      await expect(app.page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0)
      await expect(app.getButton(editButton)).toBeHidden()
    }

    await app.pressButton(/^Read-only/)
    await app.pressButton(/^Subscribe for/)

    await app.pressButton(/Cedar Ridge/)
    for (const [tab, editButton] of Object.entries(editButtonsByTab)) {
      await app.openTab(tab)
      await expect(app.getButton(editButton)).toBeVisible()
    }
  },
)

test("a member adds a passkey and signs in with it", async ({ app, organization }) => {
  const account = new AccountPage(app)
  await account.addVirtualAuthenticator()
  await app.signIn(organization.members.surveyor)
  await app.openPath("/settings/profile")
  await app.pressButton(/^Add a passkey/)
  await expect(app.getButton("Remove passkey")).toBeVisible()
  await account.signOut()

  await app.pressButton("Continue with a passkey")

  await expect(app.getText("No projects yet")).toBeVisible()
})

test("a member verifies a phone number and signs in with a code", async ({ app, organization }) => {
  const account = new AccountPage(app)
  const phoneNumber = createUnusedPhoneNumber()
  await app.signIn(organization.members.contractor)
  await app.openPath("/settings/profile")
  await app.pressButton(/^Add a phone number/)
  await app.getField("Phone number").fill(phoneNumber)
  await app.pressButton("Send code")
  await account.enterCode(phoneNumber)
  await account.signOut()

  await app.pressButton("Continue with a code")
  await app.chooseOption("By text")
  await app.getField("Phone number").fill(phoneNumber)
  await app.pressButton("Send code")
  await account.enterCode(phoneNumber)

  await expect(app.getText("No projects yet")).toBeVisible()
})

test("a changed email appears in the member list", async ({ app, organization }) => {
  const { viewer } = organization.members
  const newEmail = createUnusedEmail()
  await app.signIn(viewer)
  await app.openPath("/settings/profile")
  await app.pressButton(/^Email/)
  await app.getField("New email").fill(newEmail)
  await app.pressButton("Send link")
  await app.pressButton("Done")

  await fetch(await readLatestAuthLink(viewer.email))
  await new AccountPage(app).signOut()
  await app.signIn({ email: newEmail })
  await app.openPath("/members")

  await expect(app.getText(newEmail)).toBeVisible()
})

test("a member signs in through each identity provider", async ({ app, organization }) => {
  await app.page.goto("/")

  for (const provider of ["Google", "Company SSO"]) {
    const popupEvent = app.page.waitForEvent("popup")
    await app.pressButton(`Continue with ${provider}`)
    const popup = await popupEvent
    await popup.getByLabel("Email").fill(organization.members.viewer.email)
    await popup.getByRole("button", { name: "Continue", exact: true }).click({ noWaitAfter: true })

    await expect(app.getText("No projects yet")).toBeVisible()
    await new AccountPage(app).signOut()
  }
})
