import { AppPage } from "../support/app-page"
import { expect, test } from "../support/fixtures"

test("a second tab starts only after the first has closed", async ({ app, context }) => {
  await app.page.goto("/")
  await expect(app.getField("Email")).toBeVisible()
  const secondTab = new AppPage(await context.newPage())

  await secondTab.page.goto("/")
  await expect(secondTab.getText("Acrewatt is open in another tab")).toBeVisible()
  await app.page.goto("about:blank")
  await secondTab.pressButton("Try again")

  await expect(secondTab.getField("Email")).toBeVisible()
})
