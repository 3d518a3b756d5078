import { existsSync } from "node:fs"
import path from "node:path"
import { runCommand } from "./run-command"

const [dataDirectory, ...vitestArguments] = process.argv.slice(2)

if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error(`data directory must exist, received ${String(dataDirectory)}`)
  console.error("Usage: npm run test:reference -- <data directory>")
  process.exit(1)
}

process.env.REFERENCE_DATA_DIRECTORY = path.resolve(dataDirectory)
process.exit(await runCommand("vitest", ["run", "--project", "reference", ...vitestArguments]))
