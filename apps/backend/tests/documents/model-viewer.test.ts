import { expect, test } from "vitest"
import { DEV_CONFIG } from "../../../../dev/app/dev-config"

function fetchViewerFile(fileName) {
  return fetch(`${DEV_CONFIG.functionsUrl}/modelViewer/${fileName}`)
}

test("the page may load only its own files and local data", async () => {
  const response = await fetchViewerFile("index.html")

  expect(response.headers.get("Content-Security-Policy")).toContain(
    "default-src 'self' blob: data:;",
  )
})

test.each(["draco_decoder.wasm", "basis_transcoder.wasm"])(
  "serves the decoder %s",
  async (fileName) => {
    const response = await fetchViewerFile(fileName)

    expect(WebAssembly.validate(await response.arrayBuffer())).toBe(true)
  },
)

test("answers 404 for an unlisted file", async () => {
  expect((await fetchViewerFile("missing.js")).status).toBe(404)
})
