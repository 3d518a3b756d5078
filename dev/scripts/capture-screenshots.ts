import path from "node:path"
import { execa } from "execa"
import { exitWithMessage } from "./prerequisites"

const [
  outputDirectory = exitWithMessage(
    "Usage: npm run screenshots -- <output directory> [file filter]",
  ),
  ...playwrightArguments
] = process.argv.slice(2)

const { exitCode } = await execa(
  "playwright",
  ["test", "--config", "e2e/playwright.config.ts", "--project=screenshots", ...playwrightArguments],
  {
    env: { SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    preferLocal: true,
    reject: false,
    stdio: "inherit",
  },
)
process.exit(exitCode ?? 1)
