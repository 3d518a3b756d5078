import { existsSync } from "node:fs"
import path from "node:path"
import { execa } from "execa"

const [dataDirectory, ...vitestArguments] = process.argv.slice(2)

if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error(`data directory must exist, received ${String(dataDirectory)}`)
  console.error("Usage: npm run test:reference -- <data directory>")
  process.exit(1)
}

const { exitCode } = await execa("vitest", ["run", "--project", "reference", ...vitestArguments], {
  env: { REFERENCE_DATA_DIRECTORY: path.resolve(dataDirectory) },
  preferLocal: true,
  reject: false,
  stdio: "inherit",
})
process.exit(exitCode ?? 1)
