import { expect } from "@playwright/test"
import sharp from "sharp"
import type { AppPage } from "./app-page"

/** The gallery, the upload sheets and the media viewer. */
export class MediaPage {
  constructor(readonly app: AppPage) {}

  async chooseFile(buttonName: string | RegExp, filePath: string) {
    const fileChooser = this.app.page.waitForEvent("filechooser")
    await this.app.page.getByRole("dialog").getByRole("button", { name: buttonName }).click()
    await (await fileChooser).setFiles(filePath)
  }

  async waitUntilModelLoaded() {
    await expect(this.app.getText("Drag to turn, pinch to zoom")).toBeVisible({ timeout: 100_000 })
  }

  /** An empty viewer has one colour. */
  async countCenterColors() {
    const clip = { x: 95, y: 250, width: 200, height: 250 }
    const pixels = await sharp(await this.app.page.screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer()
    return new Set(pixels).size
  }
}
