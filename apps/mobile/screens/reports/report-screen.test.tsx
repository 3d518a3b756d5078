import { screen, waitFor } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { expoPrinting } from "@/services/device/expo-printing"
import { openPath, pressButton, renderApp } from "@/test-support/render-app"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function openStatusReport() {
  const organization = await seedOrganization()
  const { projectId } = await seedProject(organization)
  await renderApp(organization.members.viewer)
  await openPath(`/projects/${projectId}/reports`)
  await pressButton(/^Project status/)
}

test("the margins are passed in the one form that the platform supports", async () => {
  const html = "<head></head>"
  const expectedOptions = Platform.select({
    ios: { html, margins: { top: 42, right: 42, bottom: 42, left: 42 } },
    android: { html: expect.stringMatching(/@page {[^}]*margin: 42pt/), textZoom: 100 },
  })

  expoPrinting.releaseDocument(await expoPrinting.renderDocument({ html, paper: "a4" }))

  expect(printToFileAsync).toHaveBeenLastCalledWith({ width: 595, height: 842, ...expectedOptions })
})

test("a viewer shares the status report as a PDF that is named after the project", async () => {
  await openStatusReport()

  await pressButton("Share PDF")

  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  expect(decodeURI(uri)).toMatch(/\/Cedar Ridge project status \d{4}-\d\d-\d\d\.pdf$/)
  expect(mimeType).toBe("application/pdf")
})

test("leaving the preview removes its temporary PDF", async () => {
  await openStatusReport()
  await screen.findByRole("button", { name: "Share PDF" })
  const { uri } = await printToFileAsync.mock.results.at(-1).value

  await pressButton("Back")

  await waitFor(() => expect(new File(uri).exists).toBe(false))
})

test("a report that failed to print can be retried", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {})
  const writePrintedFile = printToFileAsync.getMockImplementation()
  printToFileAsync.mockRejectedValue(new Error("The PDF could not be written"))
  await openStatusReport()
  await screen.findByText("The report could not be made")
  printToFileAsync.mockImplementation(writePrintedFile)

  await pressButton("Try again")

  expect(await screen.findByRole("button", { name: "Share PDF" })).toBeTruthy()
  logError.mockRestore()
})
