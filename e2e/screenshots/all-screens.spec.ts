// Captures each screen in the states that SCREEN_STATES lists. `SCREENS=Site,Parcel` limits it.
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import type { Route } from "@playwright/test"
import { difference, kebabCase, noop } from "es-toolkit"
import { readFromLatestMessage } from "../../dev/fakes/sent-mail"
import { getDemoPaths } from "../../dev/seed/demo-paths"
import { getTimeDaysAgo } from "../../dev/seed/demo-values"
import { seedAccount } from "../../dev/seed/seed-account"
import { seedDemoData } from "../../dev/seed/seed-demo-data"
import { seedDocuments } from "../../dev/seed/seed-documents"
import type { SeededOrganization } from "../../dev/seed/seed-organization"
import { writeCache } from "../benchmarks/stored-files"
import type { AppPage } from "../support/app-page"
import { setFontScale } from "../support/large-text"
import { trackRequests } from "../support/pending-requests"
import { expect, test as base, waitForRepaint } from "../support/screenshot-fixtures"
import { listBrokenWords } from "../support/text-layout"
import { lengthenNames } from "./long-names"
import { SCREEN_STATES } from "./screen-states"

const ALL_SCREENS = Object.keys(SCREEN_STATES)
const SELECTED_SCREENS = process.env.SCREENS?.split(",") ?? ALL_SCREENS
const SIGNED_OUT_SCREENS = ["SignUp", "ResetPassword", "CodeSignIn", "SignIn"]
const ONBOARDING_SCREENS = ["Welcome", "Invitation"]
const MEMBER_SCREENS = difference(ALL_SCREENS, [...SIGNED_OUT_SCREENS, ...ONBOARDING_SCREENS])

const QUEUE_SCREENS = ["SyncQueue", "ExportUnsent"]

const TIMEOUT_PER_SCREEN_MS = 20_000
const NARROW_VIEWPORT = { width: 320, height: 692 }

/** Text that proves that a screen is in the state. */
const STATE_TEXTS = {
  offline: /on this phone|offline/,
  error: /did not download|could not be refreshed/,
  deleted: /is no longer here/,
}

interface Fixtures {
  /** Opens and captures those of `screenNames` to which `state` applies. */
  captureState: (
    state: string,
    organization: SeededOrganization,
    screenNames?: string[],
    pathOverrides?: Record<string, string>,
  ) => Promise<void>
}

const test = base.extend<Fixtures>({
  captureState: async ({ app, captureScreen }, provide, testInfo) => {
    const skeletons = app.page
      .getByRole("progressbar", { name: "Loading" })
      .or(app.getText(/^(Screening…|Loading the project…|Loading the preview)$/))
    const waitForResponses = trackRequests(app.page, /:runQuery|:batchGet|\/us-central1\//)

    async function waitUntilLoaded(name: string) {
      await expect.soft(skeletons, `skeletons of ${name}`).toHaveCount(0)
      await waitForResponses()
    }

    await provide(async (state, organization, screenNames = MEMBER_SCREENS, pathOverrides = {}) => {
      const paths = { ...getDemoPaths(organization), ...pathOverrides }
      for (const name of screenNames) {
        const hasState = state === "large-text" || SCREEN_STATES[name].includes(state)
        if (!hasState || !SELECTED_SCREENS.includes(name)) continue
        testInfo.setTimeout(testInfo.timeout + TIMEOUT_PER_SCREEN_MS)
        await app.openPath(paths[name])
        await waitForRepaint(app.page)
        if (!state.endsWith("loading")) await waitUntilLoaded(name)
        const stateText = STATE_TEXTS[state.replace("first-", "")]
        if (stateText) await expect.soft(app.getText(stateText), name).not.toHaveCount(0)
        await captureScreen(`${kebabCase(name)}--${state}`)
        expect.soft(await listBrokenWords(app.page), `broken words of ${name}`).toEqual([])
      }
    })
  },
})

test.describe.configure({ mode: "parallel" })

test("the table of states has every screen", ({ organization }) => {
  expect(ALL_SCREENS.toSorted()).toEqual(Object.keys(getDemoPaths(organization)).toSorted())
})

function failRequest(route: Route) {
  return route.fulfill({ status: 503, json: { error: { status: "UNAVAILABLE" } } })
}

for (const [prefix, pullUrl] of [
  ["first-", /:(runQuery|batchGet)/],
  ["", /\/orgs\/\w+\/projects\/[\w-]+:runQuery|listMyWork/],
] as const) {
  test(`${prefix}loading`, async ({ app, demo, captureState }) => {
    // Without long timers, a request that is never answered does not time out.
    await app.page.addInitScript(() => {
      const startTimer = setTimeout
      window.setTimeout = (handler, delayMs = 0, ...parameters) =>
        delayMs < 10_000 ? startTimer(handler, delayMs, ...parameters) : 0
    })
    await app.page.route(pullUrl, noop)
    await app.signIn(demo.members.owner)
    await captureState(`${prefix}loading`, demo)
  })

  test(`${prefix}offline`, async ({ app, demo, captureState }) => {
    await app.page.route(pullUrl, (route) => route.abort())
    await app.signIn(demo.members.owner)
    await expect(app.getButton(/^(Cedar Ridge|Try again)/)).toBeVisible()
    await app.goOffline()
    await captureState(`${prefix}offline`, demo)
  })

  test(`${prefix}error`, async ({ app, demo, captureState }) => {
    await app.page.route(pullUrl, failRequest)
    await app.signIn(demo.members.owner)
    await captureState(`${prefix}error`, demo)
  })
}

test("no projects, empty and deleted", async ({ app, organization, captureState }) => {
  await app.signIn(organization.members.owner)
  await captureState("no-projects", organization)

  await seedDemoData(organization, [])
  await app.openPath("/")
  await expect(app.getText("Prairie Gate")).toBeVisible()
  await captureState("empty", organization)
  await captureState("deleted", organization)
})

test("viewer", async ({ app, demo, captureState }) => {
  await app.signIn(demo.members.viewer)
  await captureState("viewer", demo)
})

test("expired", async ({ app, organization, captureState }) => {
  const { orgId, members } = organization
  await seedDemoData(organization)
  await seedDocuments({ orgId, projectId: ORG_SCOPE }, [
    buildUpdate("orgs", orgId, { planStatus: "expired", planExpiresAt: getTimeDaysAgo(30) }),
  ])
  await app.signIn(members.owner)
  await captureState("expired", organization)
})

test("many rows: 10,000 records", async ({ app, organization, captureState }) => {
  const { owner } = organization.members
  await seedDemoData(organization, [])
  await app.signIn(owner)
  await app.openPath("/projects/cedar-ridge/field")
  await expect(app.getText("No field records yet")).toBeVisible()
  await writeCache(app.page, {
    orgId: owner.orgId,
    projectId: "cedar-ridge",
    userId: owner.id,
    scale: 10,
  })
  await app.restartApp()
  await expect(app.getField("Search projects")).toBeVisible()
  await captureState("many-rows", organization, difference(MEMBER_SCREENS, ["MyWork"]))
  // The rows are only in the cache. Online, My work would list what the server has.
  await app.goOffline()
  await captureState("many-rows", organization, ["MyWork"])
})

/** Leaves the app offline, so that the changes never reach the shared demo organisation. */
async function queueParcelChanges(app: AppPage) {
  await app.openPath("/projects/cedar-ridge/parcels")
  await app.pressButton("Select parcels")
  await app.goOffline()
  for (const name of ["Select all", "Follow up"]) await app.pressButton(name)
  await app.chooseOption("In a week")
  await app.pressButton("Replace")
  await app.pressButton(/items waiting to sync/)
  await expect(app.getText(/^Follow-up set for/)).toBeHidden()
}

test.describe("narrow", () => {
  test.use({ viewport: NARROW_VIEWPORT })

  test("before joining", async ({ app, organization, captureState }) => {
    await app.openSignIn()
    await captureState("narrow", organization, SIGNED_OUT_SCREENS)
    await app.signIn(await seedAccount())
    await captureState("narrow", organization, ONBOARDING_SCREENS)
  })

  test("with 80-character names", async ({ app, organization, captureState }) => {
    await seedDemoData(organization)
    await lengthenNames(organization.orgId)
    await app.signIn(organization.members.owner)
    await captureState("narrow", organization, difference(MEMBER_SCREENS, QUEUE_SCREENS))
    await queueParcelChanges(app)
    await captureState("narrow", organization, QUEUE_SCREENS)
  })
})

test.describe("large text", () => {
  test.use({ isMobile: true })
  test.beforeEach(({ page }) => setFontScale(page, 2))

  test("before joining", async ({ app, openSecondApp, organization, captureState }) => {
    const invitee = await seedAccount()
    await app.openSignIn()
    await captureState("large-text", organization, SIGNED_OUT_SCREENS)
    await app.signIn(invitee)
    await captureState("large-text", organization, ["Welcome"])

    const ownerApp = await openSecondApp()
    await ownerApp.signIn(organization.members.owner)
    await ownerApp.openPath("/invite")
    await ownerApp.getField("Email").fill(invitee.email)
    await ownerApp.pressButton("Send invitation")
    await expect(ownerApp.getText("Invitation sent")).toBeVisible()
    await captureState("large-text", organization, ["Invitation"], {
      Invitation: await readFromLatestMessage(invitee.email, /\/join\/\w+/),
    })
  })

  test("as a member", async ({ app, demo, captureState }) => {
    await app.signIn(demo.members.owner)
    await captureState("large-text", demo, difference(MEMBER_SCREENS, QUEUE_SCREENS))
    await queueParcelChanges(app)
    await captureState("large-text", demo, QUEUE_SCREENS)
  })
})

for (const [state, viewport] of Object.entries({
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
})) {
  test.describe(() => {
    test.use({ viewport, deviceScaleFactor: 1 })

    test(state, async ({ app, demo, captureState }) => {
      await app.openSignIn()
      await captureState(state, demo, SIGNED_OUT_SCREENS)
      await app.signIn(demo.members.owner)
      await captureState(state, demo)
    })
  })
}
