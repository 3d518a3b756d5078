// Builds the dev app for the browser and serves it, for the browser tests.
import { availableParallelism } from "node:os"
import { execa } from "execa"
import { APP_PORT } from "../settings"
import { serveDirectory } from "./serve-directory"

// By default, Metro uses only one of two cores.
const workerCount = String(availableParallelism())

await execa("expo", ["export", "--platform", "web", "--no-minify", "--max-workers", workerCount], {
  cwd: "dev/app",
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  preferLocal: true,
  stdio: "inherit",
})
await serveDirectory("dev/app/dist", APP_PORT, true)
