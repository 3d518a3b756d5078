// Builds the dev app for the browser and serves it, for the browser tests.
import { availableParallelism } from "node:os"
import { build } from "esbuild"
import { execa } from "execa"
import { APP_PORT } from "../settings"
import { serveDirectory } from "./serve-directory"

const OUTPUT_DIRECTORY = "dev/app/dist"
const SCRIPT_DIRECTORY = `${OUTPUT_DIRECTORY}/_expo/static/js/web`

// By default, Metro uses only one of two cores.
const workerCount = String(availableParallelism())

await execa("expo", ["export", "--platform", "web", "--no-minify", "--max-workers", workerCount], {
  cwd: "dev/app",
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  preferLocal: true,
  stdio: "inherit",
})
// A minified bundle loads faster in each test. esbuild minifies faster than Metro's Terser.
await build({
  entryPoints: [`${SCRIPT_DIRECTORY}/*.js`],
  outdir: SCRIPT_DIRECTORY,
  allowOverwrite: true,
  minify: true,
  logLevel: "error",
})
await serveDirectory(OUTPUT_DIRECTORY, APP_PORT, true)
