// Jest loads the whole app again for each test file, which takes longer than the file's tests. So
// every *.test.tsx runs from this one. Select one by its path: `-t dashboard-tab`.
import { readdirSync } from "node:fs"
import path from "node:path"
import { sortBy } from "es-toolkit"

const APP_DIRECTORY = path.dirname(__dirname)

/** It runs last, because its demo data slows each later query of the emulator. */
const DEMO_DATA_TEST = "root-stack.test.tsx"

const testPaths = readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((filePath) => filePath.endsWith(".test.tsx") && !filePath.includes("node_modules"))
  .sort()

for (const testPath of sortBy(testPaths, [(filePath) => filePath.endsWith(DEMO_DATA_TEST)])) {
  describe(testPath, () => {
    require(path.join(APP_DIRECTORY, testPath))
  })
}
