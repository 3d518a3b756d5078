import { type BrowserContext, expect, type Page, test as base } from "@playwright/test"
import { seedOrganization, type SeededOrganization } from "../../dev/seed/seed-organization"
import { AppPage } from "./app-page"

async function createAppPage(page: Page, uncaughtErrors: Error[]) {
  page.on("pageerror", (error) => uncaughtErrors.push(error))
  // Against `npm run dev`, a saved source file would otherwise reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {})
  return new AppPage(page)
}

interface Fixtures {
  /** A new organisation with an active plan, one member in each role and no projects. */
  organization: SeededOrganization
  app: AppPage
  /** Opens the app on another phone. */
  openSecondApp: () => Promise<AppPage>
  uncaughtErrors: Error[]
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  organization: async ({}, provide) => provide(await seedOrganization()),

  // oxlint-disable-next-line no-empty-pattern
  uncaughtErrors: async ({}, provide) => {
    const errors: Error[] = []
    await provide(errors)
    expect(errors).toEqual([])
  },

  app: async ({ page, uncaughtErrors }, provide) => {
    await provide(await createAppPage(page, uncaughtErrors))
    await page.unrouteAll({ behavior: "ignoreErrors" })
  },

  openSecondApp: async ({ browser, uncaughtErrors }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      return createAppPage(await context.newPage(), uncaughtErrors)
    })
    for (const context of contexts) await context.close()
  },
})

export { expect }
