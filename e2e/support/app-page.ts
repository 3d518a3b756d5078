import { expect, type Page } from "@playwright/test"
import { APP_PORT } from "../../dev/settings"
import { TEST_PASSWORD } from "../../dev/test-logins"

/** The app in one browser profile: one phone, with its own files and session. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay in the page, so text is matched only where it is visible. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** A row's name is all of its text, so match a row with a regular expression. */
  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true })
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true })
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click()
  }

  async chooseOption(name: string | RegExp) {
    await this.page.getByRole("radio", { name, exact: true }).click()
  }

  async openTab(name: string) {
    await this.page.getByRole("tab", { name }).click()
  }

  async openSignIn() {
    await this.page.goto("/")
    await expect(this.getField("Password")).toBeVisible()
  }

  async signIn({ email }: { email: string }) {
    if (this.page.url() === "about:blank") await this.openSignIn()
    await this.getField("Email").fill(email)
    await this.getField("Password").fill(TEST_PASSWORD)
    await this.pressButton("Sign in")
    await expect(this.getField("Password")).toBeHidden()
  }

  /** Follows a deep link without reloading the app. */
  async openPath(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, "", url)
      dispatchEvent(new PopStateEvent("popstate"))
    }, path)
  }

  /** Disconnects the network. The app's own code stays loadable, as it is on a phone. */
  async goOffline() {
    await this.page.route(`http://localhost:${APP_PORT}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    )
    // A fulfilled page has no address, so Chromium asks before it reaches the emulators.
    await this.page.context().grantPermissions(["local-network-access"])
    await this.page.context().setOffline(true)
  }

  async goOnline() {
    await this.page.context().setOffline(false)
    await this.page.unrouteAll({ behavior: "ignoreErrors" })
  }

  async toggleDevSwitch(name: string) {
    await this.pressButton("Developer menu")
    await this.page.getByRole("switch", { name }).click()
    await this.pressButton("Done")
  }

  async restartApp() {
    await this.page.goto("/")
  }
}
