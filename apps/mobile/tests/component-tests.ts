// Jest loads the whole app again for each test file, which takes longer than the file's tests. So
// every *.test.tsx runs from this one. Select one by its path: `-t dashboard-tab`.
import { readdirSync } from "node:fs"
import path from "node:path"
import { sortBy } from "es-toolkit"
import { Platform } from "react-native"

const APP_DIRECTORY = path.dirname(__dirname)

/** It mounts every screen. It runs last, because its demo data slows each later query. */
const ALL_SCREENS_TEST = "root-stack.test.tsx"

/** These hold an acceptance check, or cover code that differs by platform. */
const BOTH_PLATFORM_TESTS = new Set([
  ALL_SCREENS_TEST,
  "form-fill-screen.test.tsx",
  "media-viewer-screen.test.tsx",
  "native-date-input.test.tsx",
  "number-field.test.tsx",
  "project-editor.test.tsx",
  "report-screen.test.tsx",
  "sheet.test.tsx",
])

/** Any other file runs once: on iOS, except these, which even out the two workers. */
const ANDROID_ONLY_TESTS = new Set(["accounts.test.tsx", "sync-queue-screen.test.tsx"])

function isForThisPlatform(filePath: string) {
  const fileName = path.basename(filePath)
  if (BOTH_PLATFORM_TESTS.has(fileName)) return true
  return Platform.OS === (ANDROID_ONLY_TESTS.has(fileName) ? "android" : "ios")
}

const testPaths = readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((filePath) => filePath.endsWith(".test.tsx") && !filePath.includes("node_modules"))
  .filter(isForThisPlatform)
  .sort()

for (const testPath of sortBy(testPaths, [(filePath) => filePath.endsWith(ALL_SCREENS_TEST)])) {
  describe(testPath, () => {
    require(path.join(APP_DIRECTORY, testPath))
  })
}
