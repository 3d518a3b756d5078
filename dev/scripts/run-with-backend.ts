// Runs the command in the arguments against the dev backend, which it starts unless it is running.
import { exitWithMessage, isBackendRunning } from "./prerequisites"
import { runCommand } from "./run-command"

const [command = exitWithMessage("Usage: run-with-backend <command>"), ...commandArguments] =
  process.argv.slice(2)

if (await isBackendRunning()) process.exit(await runCommand(command, commandArguments))

const { runWithBackend } = await import("./backend")
await runWithBackend((signal) => runCommand(command, commandArguments, signal), { isQuiet: true })
