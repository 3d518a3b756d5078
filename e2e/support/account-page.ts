import { expect } from "@playwright/test"
import { readLatestAuthLink, readLatestCode } from "../../dev/fakes/sent-mail"
import { backdateSignIn } from "../../dev/seed/seed-account"
import { TEST_PASSWORD } from "../../dev/test-logins"
import type { AppPage } from "./app-page"

export class AccountPage {
  constructor(private readonly app: AppPage) {}

  /** Starts on the sign-up screen. */
  async signUp(email: string) {
    await expect(this.app.getText("Create your account")).toBeVisible()
    await this.app.getField("Email").fill(email)
    await this.app.getField("Password").fill(TEST_PASSWORD)
    await this.app.pressButton("Create account")
    await expect(this.app.getText("Verify your email")).toBeVisible()
  }

  async verifyEmail(email: string) {
    await expect(async () => fetch(await readLatestAuthLink(email))).toPass()
    await this.app.pressButton("I have opened the link")
    await expect(this.app.getField("Your name")).toBeVisible()
  }

  /** Enters the latest code that `recipient` has received by SMTP. */
  async enterCode(recipient: string) {
    await expect(this.app.getField("Code")).toBeVisible()
    await this.app.getField("Code").fill(await readLatestCode(recipient))
    await expect(this.app.getField("Code")).toBeHidden()
  }

  /** Makes the sign-in too old for a sensitive change, and restarts the app at `path`. */
  async expireRecentSignIn(userId: string, path: string) {
    await backdateSignIn(userId)
    const tokenRefresh = this.app.page.waitForResponse(/securetoken/)
    await this.app.page.goto(path)
    await tokenRefresh
  }

  async signOut() {
    await this.app.openPath("/settings")
    await this.app.pressButton("Sign out")
    await expect(this.app.getButton("Sign in")).toBeVisible()
  }

  /** Gives the browser a passkey authenticator that approves every prompt. */
  async addVirtualAuthenticator() {
    const session = await this.app.page.context().newCDPSession(this.app.page)
    await session.send("WebAuthn.enable")
    await session.send("WebAuthn.addVirtualAuthenticator", {
      options: {
        protocol: "ctap2",
        transport: "internal",
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    })
  }
}
