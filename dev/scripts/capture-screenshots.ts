import path from "node:path"
import { exitWithMessage } from "./prerequisites"
import { runCommand } from "./run-command"

const [
  outputDirectory = exitWithMessage(
    "Usage: npm run screenshots -- <output directory> [file filter]",
  ),
  ...playwrightArguments
] = process.argv.slice(2)

process.env.SCREENSHOT_DIRECTORY = path.resolve(outputDirectory)
const testArguments = ["test", "--config", "e2e/playwright.config.ts", "--project=screenshots"]
process.exit(await runCommand("playwright", [...testArguments, ...playwrightArguments]))
