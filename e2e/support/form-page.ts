import { expect } from "@playwright/test"
import { range } from "es-toolkit"
import { COUNTY_CENTER } from "../../dev/seed/demo-projects"
import { renderDemoPhoto } from "../../dev/seed/photos/demo-photos"
import type { AppPage } from "./app-page"

interface PickerFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** The Field tab and Form fill. */
export class FormPage {
  constructor(readonly app: AppPage) {}

  /** From the project list. */
  async openFieldTab(projectName = "Cedar Ridge") {
    await this.app.pressButton(new RegExp(projectName))
    await this.app.openTab("Field")
  }

  /** From the Field tab. */
  async startRecord(templateName: string) {
    await this.app.pressButton("New record")
    await expect(this.app.page.getByRole("heading", { name: "New record" })).toBeVisible()
    await this.app.pressButton(new RegExp(`^${templateName}`))
    await expect(this.app.getButton("Submit")).toBeVisible()
  }

  /** A fix is stale after 30 s, so call this once the form is open. */
  async setGpsPosition({ latitude, longitude } = COUNTY_CENTER, accuracy = 4) {
    const context = this.app.page.context()
    await context.setGeolocation({ latitude, longitude, accuracy })
    await context.grantPermissions(["geolocation"])
    await expect(this.app.getText(new RegExp(`± ${accuracy} m`))).toBeVisible()
  }

  async dropPin(label = "Location") {
    await this.app.pressButton(`Drop a pin: ${label}`)
    await this.app.pressButton("Use this location")
  }

  async chooseAnswer(label: string, option: string) {
    const group = this.app.page.getByRole("radiogroup", { name: label, exact: true })
    await group.getByRole("radio", { name: option, exact: true }).click()
  }

  async pickFromLibrary(label: string, files: PickerFile[]) {
    await this.app.pressButton(`Add: ${label}`)
    const fileChooser = this.app.page.waitForEvent("filechooser")
    await this.app.pressButton("Choose from library")
    await (await fileChooser).setFiles(files)
    await expect(this.app.getButton("Submit")).toBeEnabled()
  }

  async addPhotos(label: string, photoCount: number) {
    const files = range(photoCount).map(async (index) => ({
      name: `IMG_${index + 1}.jpg`,
      mimeType: "image/jpeg",
      buffer: (await renderDemoPhoto(index % 2 ? "landscape" : "survey")).original,
    }))
    await this.pickFromLibrary(label, await Promise.all(files))
  }

  async drawSignature(label = "Signature") {
    const { page } = this.app
    await this.app.pressButton(`Tap to sign: ${label}`)
    const pad = page.getByRole("img", { name: "Signature pad" })
    await pad.hover({ position: { x: 60, y: 130 } })
    const { x, y } = (await pad.boundingBox())!
    await page.mouse.down()
    for (const angle of range(1, 40).map((step) => step / 2)) {
      await page.mouse.move(
        x + 60 + 11 * angle + 22 * Math.sin(angle),
        y + 95 + (38 - angle) * Math.cos(angle),
      )
    }
    await page.mouse.up()
  }

  async sign(label = "Signature") {
    await this.drawSignature(label)
    await this.app.pressButton("Done")
  }

  /** From the Field tab. Gives every required answer of a site survey except its photos. */
  async answerSurvey() {
    await this.startRecord("Site survey")
    await this.setGpsPosition()
    await this.chooseAnswer("Ground condition", "Firm")
    await this.app.getField("Access road width").pressSequentially("12,05")
    await this.sign()
  }

  /** Resolves once the form has closed. */
  async submit() {
    await this.app.pressButton("Submit")
    await expect(this.app.getButton("Submit")).toBeHidden()
  }
}
