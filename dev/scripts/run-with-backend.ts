// Runs the command in the arguments against the dev backend, which it starts unless it is running.
import { execa } from "execa"
import { BACKEND_PORTS } from "../settings"
import { exitWithMessage, isPortInUse } from "./prerequisites"

const [command = exitWithMessage("Usage: run-with-backend <command>"), ...commandArguments] =
  process.argv.slice(2)

async function runCommand(cancelSignal?: AbortSignal): Promise<number> {
  const { exitCode } = await execa(command, commandArguments, {
    cancelSignal,
    preferLocal: true,
    reject: false,
    stdio: "inherit",
  })
  return exitCode ?? 1
}

if ((await isPortInUse(BACKEND_PORTS.hub)) && (await isPortInUse(BACKEND_PORTS.demoFiles))) {
  process.exit(await runCommand())
}

const { runWithBackend } = await import("./backend")
await runWithBackend(runCommand, { isQuiet: true })
