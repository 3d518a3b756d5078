import path from "node:path"
import { AxeBuilder } from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import { asyncNoop } from "es-toolkit"
import { seedDemoData } from "../../dev/seed/seed-demo-data"
import { seedOrganization, type SeededOrganization } from "../../dev/seed/seed-organization"
import { expect, test as base } from "./fixtures"
import { trackRequests } from "./pending-requests"

/** For work that the browser does not report as pending, such as a debounce or a file read. */
const SETTLE_DELAY_MS = 250
const IDLE_TIMEOUT_MS = 2000

/** Caused by the test set-up: offline mode, software WebGL, reduced motion and init scripts. */
const EXPECTED_CONSOLE_MESSAGES =
  /Failed to load resource|@firebase\/firestore|GL Driver Message|rAF timed out|Reduced motion setting|Blocked script execution in .blob:/

export function waitForRepaint(page: Page) {
  return page.evaluate(async (timeout) => {
    await new Promise(requestAnimationFrame)
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout }))
    await new Promise(requestAnimationFrame)
  }, IDLE_TIMEOUT_MS)
}

async function waitForMaps(page: Page) {
  if ((await page.locator("[data-map-loading]:visible").count()) === 0) return
  // A map reports loading only after the app has read the style of the theme.
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await expect(page.locator("[data-map-loading=true]:visible")).toHaveCount(0)
}

async function listSeriousViolations(page: Page) {
  // AxeBuilder evaluates `axeSource` twice in each analysis, and the default one is 1.3 MB.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa"])
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
    )
}

interface Fixtures {
  /** Saves the current screen in the light and dark themes, and checks its accessibility. */
  captureScreen: (name: string) => Promise<void>
}

interface WorkerFixtures {
  /** An organisation with the demo data. `DEMO_PARTS=land,forms` limits what is created. */
  demo: SeededOrganization
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  demo: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const organization = await seedOrganization()
      await seedDemoData(organization, process.env.DEMO_PARTS?.split(","))
      await provide(organization)
    },
    { scope: "worker", timeout: 300_000 },
  ],

  captureScreen: async ({ page }, provide) => {
    const consoleMessages = new Set<string>()
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type())
      if (isProblem && !EXPECTED_CONSOLE_MESSAGES.test(message.text()))
        consoleMessages.add(message.text().slice(0, 300))
    })

    // Playwright then waits for the touch blocker to go. Its retry of a blocked click would scroll.
    const uncoveredScreen = page.locator("body:not(:has([role=dialog]))")
    const topmostSheet = page.locator("body > :has([role=dialog])").last()
    const touchBlocker = uncoveredScreen.or(topmostSheet).getByTestId("touch-blocker")
    await page.addLocatorHandler(touchBlocker, asyncNoop)

    const colorSchemes: ("dark" | "light")[] = ["dark", "light"]
    const waitForPreviews = trackRequests(page, /:(batchGet|runQuery).*mediaPreviews/s)
    await provide(async (name) => {
      await waitForRepaint(page)
      await waitForPreviews()
      await page.waitForTimeout(SETTLE_DELAY_MS)
      // Starting with the current scheme saves one render of the app and its maps.
      colorSchemes.reverse()
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme })
        await waitForRepaint(page)
        await waitForMaps(page)
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_DIRECTORY!, `${name}-${colorScheme}.png`),
          style: '[aria-label="Developer menu"] { display: none }',
        })
        if (colorScheme === "light")
          expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([])
      }
    })
    expect([...consoleMessages]).toEqual([])
  },
})

export { expect }
