import { defineConfig } from "@playwright/test"
import which from "which"
import { exitWithMessage } from "../dev/scripts/prerequisites"
import { APP_PORT } from "../dev/settings"

/** The headless shell comes first, because it opens a page in much less time. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
]

function findChromium() {
  const executablePath = [process.env.CHROMIUM_PATH, ...CHROMIUM_COMMANDS]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean)
  return (
    executablePath || exitWithMessage("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.")
  )
}

const launchOptions = { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] }

/** In a page that is open for seconds, V8's optimising compilers use more CPU time than they save. */
const flowLaunchOptions = {
  ...launchOptions,
  args: [...launchOptions.args, "--js-flags=--no-turbofan --no-maglev"],
}

export default defineConfig({
  outputDir: "../test-results",
  reporter: "list",
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 40_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    {
      name: "flows",
      testDir: "flows",
      fullyParallel: true,
      use: { launchOptions: flowLaunchOptions },
    },
    { name: "benchmarks", testDir: "benchmarks", timeout: 600_000 },
    {
      name: "screenshots",
      testDir: "screenshots",
      timeout: 420_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: "tsx dev/scripts/serve-web-build.ts",
    cwd: "..",
    port: APP_PORT,
    reuseExistingServer: true,
    timeout: 900_000,
  },
})
