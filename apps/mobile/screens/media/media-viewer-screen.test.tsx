import { readFileSync } from "node:fs"
import { act, screen, waitFor } from "@testing-library/react-native"
import { openBrowserAsync } from "expo-web-browser"
import { Platform } from "react-native"
import { buildTestPhoto, nativePickers } from "@/test-support/native-modules/pickers"
import { postMessage } from "@/test-support/native-modules/webview"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { suspendCalls } from "@/test-support/suspend-calls"
import { SAMPLE_MEDIA_DIRECTORY } from "../../../../dev/seed/lifecycle/demo-project-media"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function openProjectPath(path) {
  const organization = await seedOrganization()
  const { projectId } = await seedProject(organization)
  const { services } = await renderApp(organization.members.surveyor)
  await screen.findByText("Cedar Ridge")
  await openPath(`/projects/${projectId}/${path}`)
  return services
}

async function openViewerLink() {
  await openProjectPath("gallery")
  await pressButton("Add")
  await pressButton(/^Viewer link/)
  await typeText("Name", "Point cloud")
  await typeText("Link", "viewer.test/models/7")
  await pressButton("Add link")
  await pressButton("3D model: Point cloud")
}

if (Platform.OS === "ios") {
  test("the web view of a viewer link stays on the link's origin", async () => {
    await openViewerLink()

    const { onShouldStartLoadWithRequest } = (await screen.findByLabelText("Point cloud")).props
    expect(onShouldStartLoadWithRequest({ url: "https://viewer.test/help" })).toBe(true)
    expect(onShouldStartLoadWithRequest({ url: "https://other.test/" })).toBe(false)
  })
} else {
  test("a viewer link opens in a Custom Tab, without the app's permissions", async () => {
    await openViewerLink()

    await pressButton("Open the viewer")

    expect(openBrowserAsync).toHaveBeenCalledWith("https://viewer.test/models/7")
  })
}

test("passes a local model to the viewer page by message", async () => {
  const content = readFileSync(`${SAMPLE_MEDIA_DIRECTORY}/solar-layout.glb`)
  await openProjectPath("gallery")
  nativePickers.nextFiles = [{ name: "layout.glb", mimeType: "", content: new Uint8Array(content) }]
  await pressButton("Add")
  await pressButton(/A GLB file/)
  await pressButton("3D model: layout.glb")
  const { source, onMessage } = (await screen.findByLabelText("3D model")).props

  await act(async () =>
    onMessage({ nativeEvent: { url: source.uri, data: '{"type":"read","offset":0}' } }),
  )

  await waitFor(() =>
    expect(postMessage).toHaveBeenCalledWith(
      JSON.stringify({ base64: content.toString("base64"), isLast: true }),
    ),
  )
})

async function openPdfDocument(content) {
  await openProjectPath("documents")
  nativePickers.nextFiles = [{ name: "Grading_plan.pdf", mimeType: "application/pdf", content }]
  await pressButton("Upload")
  await pressButton(/^Choose a file/)
  await pressControl("radio", "Civil")
  await pressButton("Add document")
  await pressButton(/^Grading plan/)
}

test("draws a PDF document with the native renderer from a local file", async () => {
  await openPdfDocument("%PDF-1.7")

  await waitFor(() =>
    expect(screen.UNSAFE_getByType("PdfRendererView").props.source).toMatch(/^file:.*\.pdf$/),
  )
})

test("passes an encrypted PDF to the native renderer only on iOS", async () => {
  const isIos = Platform.OS === "ios"

  await openPdfDocument("%PDF-1.7 trailer << /Encrypt 9 0 R >>")

  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByType("PdfRendererView")).toHaveLength(isIos ? 1 : 0)
    expect(screen.queryAllByText(/may be protected/)).toHaveLength(isIos ? 0 : 1)
  })
})

test("asks before leaving the project while a document is being copied", async () => {
  const { fileSystem } = await openProjectPath("documents")
  nativePickers.nextFiles = [buildTestPhoto()]
  const resumeCopy = suspendCalls(fileSystem, "copyFromUri")
  await pressButton("Upload")
  await pressButton(/^Choose a file/)

  await pressButton("Back")
  await pressButton("Keep editing")
  await resumeCopy()

  expect(await screen.findByRole("button", { name: "Add document" })).toBeOnTheScreen()
})
