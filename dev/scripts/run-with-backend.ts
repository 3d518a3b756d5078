// Runs the command in the arguments against the dev backend, which it starts unless it is running.
import { execa } from "execa"
import { BACKEND_PORTS, DEV_PROJECT_ID, getDevUrl } from "../settings"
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

/** The documents of an earlier suite would slow each query of the emulator. */
async function clearFirestore(): Promise<void> {
  const documentsPath = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`
  await fetch(`${getDevUrl("firestore")}/emulator/v1/${documentsPath}`, { method: "DELETE" })
}

if ((await isPortInUse(BACKEND_PORTS.hub)) && (await isPortInUse(BACKEND_PORTS.demoFiles))) {
  if (process.env.IS_BACKEND_DISPOSABLE) await clearFirestore()
  process.exit(await runCommand())
}

// Tells a nested call that the backend is not that of `npm run dev`, whose data must stay.
process.env.IS_BACKEND_DISPOSABLE = "1"
const { runWithBackend } = await import("./backend")
await runWithBackend(runCommand, { isQuiet: true })
