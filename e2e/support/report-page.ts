import { expect } from "@playwright/test"
import type { AppPage } from "./app-page"

export class ReportPage {
  constructor(readonly app: AppPage) {}

  getPreview() {
    return this.app.page.getByTitle("Report preview").filter({ visible: true }).contentFrame()
  }

  /** `kindAndQuery` is "status" or "record?recordId=…", for example. */
  async openReport(projectId: string, kindAndQuery: string) {
    await this.app.openPath(`/projects/${projectId}/reports`)
    await expect(this.app.getButton(/^Punch list/)).toBeVisible()
    await this.app.openPath(`/projects/${projectId}/reports/${kindAndQuery}`)
    await expect(this.getPreview().getByRole("heading", { level: 1 })).toBeVisible()
  }

  /** Saves the PDF that the print dialog would make of the preview. */
  async printToPdf(path: string) {
    const html = await this.getPreview()
      .locator("html")
      .evaluate((root) => root.outerHTML)
    const page = await this.app.page.context().newPage()
    await page.setContent(`<!doctype html>${html}`)
    await page.pdf({ path, preferCSSPageSize: true })
    await page.close()
  }
}
