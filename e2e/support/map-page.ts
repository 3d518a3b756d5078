import type { GeoPoint } from "@acrewatt/domain/geometry"
import { expect } from "@playwright/test"
import type { Position } from "geojson"
import type { AppPage } from "./app-page"

/** The interactive map on the current screen. Pixels count from its top left corner. */
export class MapPage {
  constructor(private readonly app: AppPage) {}

  async waitUntilIdle() {
    const canvas = this.app.page.getByRole("region", { name: "Map", exact: true })
    await expect(this.app.page.locator("[data-map-loading=false]", { has: canvas })).toBeVisible()
    return canvas
  }

  async tap(x: number, y: number) {
    const canvas = await this.waitUntilIdle()
    await canvas.click({ position: { x, y } })
  }

  /** Holds the press until the sheet that it opens is shown. */
  async longPress(x: number, y: number) {
    const canvas = await this.waitUntilIdle()
    await canvas.hover({ position: { x, y } })
    const box = (await canvas.boundingBox())!
    // Playwright's touchscreen can only tap.
    const session = await this.app.page.context().newCDPSession(this.app.page)
    const touchPoints = [{ x: box.x + x, y: box.y + y }]
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints })
    const sheet = this.app.page.locator("body > :has([role=dialog])")
    await expect(sheet).toBeVisible()
    await expect(sheet.getByTestId("touch-blocker")).toBeHidden()
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  }

  /** Moves the crosshair of the outline editor or the pin picker. */
  async goToCoordinates({ latitude, longitude }: GeoPoint) {
    await this.app.pressButton("Go to coordinates")
    const field = this.app.getField("Latitude and longitude")
    await field.fill(`${latitude}, ${longitude}`)
    await this.app.pressButton("Go")
    await expect(field).toBeHidden()
  }

  /** Adds vertices in the outline editor at exact positions. */
  async addPoints(positions: Position[]) {
    for (const [longitude = 0, latitude = 0] of positions) {
      await this.goToCoordinates({ latitude, longitude })
      await this.app.pressButton("Add point")
    }
  }
}
