import type { Page } from "@playwright/test"

/** Matches the entry bundle of an export and of the dev server. */
const APP_BUNDLE_URL = /\/index[^/]*\.(js|bundle)(\?|$)/

/** Runs in the page. react-native-web drops the props that limit scaling, so React's are read. */
function scaleText(fontScale: number) {
  function getTextScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"))
    let fiber = fiberKey && element[fiberKey].return
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (!allowFontScaling) return 1
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    }
    return fontScale
  }

  new MutationObserver(() => {
    const selector = ":is([dir=auto], input, textarea):not([style*=text-size-adjust])"
    for (const element of document.querySelectorAll<HTMLElement>(selector))
      element.style.setProperty("text-size-adjust", `${getTextScale(element) * 100}%`)
  }).observe(document, { childList: true, subtree: true })
}

/**
 * Scales font sizes and line heights but not spacing, as a phone's text size setting does. Call it
 * before the app loads. Chromium applies `text-size-adjust` only with the `isMobile` option.
 */
export async function setFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleText, fontScale)
  // A fulfilled script has no address, so Chromium asks before it reaches the emulators.
  await page.context().grantPermissions(["local-network-access"])
  // The `fontScale` of react-native-web's Dimensions is a constant.
  await page.route(APP_BUNDLE_URL, async (route) => {
    const response = await route.fetch()
    const source = await response.text()
    await route.fulfill({
      response,
      body: source.replaceAll(/fontScale: ?1,/g, `fontScale: ${fontScale},`),
    })
  })
}
