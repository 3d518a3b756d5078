import { once } from "node:events"
import { readdirSync, readFileSync } from "node:fs"
import { createServer } from "node:http"
import path from "node:path"
import { findModelProblem } from "@acrewatt/domain/documents/model-file"
import { chromium } from "@playwright/test"
import sharp from "sharp"
import { expect, onTestFinished, test, vi } from "vitest"
import { createMemoryFileSystem } from "../../../../dev/fakes/memory-file-system"
import playwrightConfig from "../../../../e2e/playwright.config"
import { serveViewerFile } from "../../../backend/src/documents/model-viewer"
import { readModelChunk } from "./model-chunks"

const MODEL_DIRECTORY = path.join(process.env.REFERENCE_DATA_DIRECTORY, "imports/models")

/** Opens the viewer page and passes `content` to it as react-native-webview does on Android. */
async function showModel(content) {
  const server = createServer(serveViewerFile).listen(0, "127.0.0.1")
  await once(server, "listening")
  const browser = await chromium.launch(playwrightConfig.use.launchOptions)
  onTestFinished(async () => {
    await browser.close()
    server.close()
  })

  const files = createMemoryFileSystem(new Map([["scopes/cedar/media/model", content]]))
  const media = { projectId: "cedar", storageKey: "model", sizeBytes: content.length }
  const page = await browser.newPage({
    viewport: { width: 390, height: 600 },
    reducedMotion: "reduce",
  })
  let outcome
  await page.exposeFunction("sendToApp", async (text) => {
    const message = JSON.parse(text)
    if (message.type !== "read") {
      outcome = message.type
      return
    }
    const reply = JSON.stringify(await readModelChunk(files, media, message.offset))
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent("message", { data })),
      reply,
    )
  })
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (text) => sendToApp(text) }")
  await page.goto(`http://127.0.0.1:${server.address().port}/index.html`)
  return { page, outcome: await vi.waitUntil(() => outcome, { timeout: 50_000 }) }
}

test.each(readdirSync(MODEL_DIRECTORY))("the viewer draws %s", async (fileName) => {
  const { page, outcome } = await showModel(readFileSync(path.join(MODEL_DIRECTORY, fileName)))

  expect(outcome).toBe("loaded")
  // An image of one colour has an entropy of 0.
  expect((await sharp(await page.screenshot()).stats()).entropy).toBeGreaterThan(0.1)
})

test.each(readdirSync(MODEL_DIRECTORY))("%s passes model validation", (fileName) => {
  const content = readFileSync(path.join(MODEL_DIRECTORY, fileName))

  expect(findModelProblem(content, content.length)).toBeNull()
})
