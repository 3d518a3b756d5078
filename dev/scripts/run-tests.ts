// Runs the checks and every test suite against one backend, and stops at the first that fails.
import { DEV_PROJECT_ID, getDevUrl } from "../settings"
import { runWithBackend } from "./backend"
import { isBackendRunning } from "./prerequisites"
import { runCommand } from "./run-command"

/** The browser tests come last, because the emulator is slower after them. */
const SUITES = ["test:unit", "test:emulator", "test:components", "test:e2e"]

// In a run of minutes, Java's optimising compiler uses more CPU time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC"
// A larger young generation cuts the garbage collection time of Babel and React.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64"

const isDevRunning = await isBackendRunning()
// The checks run while the emulators start, since each uses only one core.
const checkExitCode = runCommand("npm", ["run", "check"])

/** The documents of an earlier suite would slow each query of the emulator. */
async function clearFirestore(): Promise<void> {
  const documentsPath = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`
  await fetch(`${getDevUrl("firestore")}/emulator/v1/${documentsPath}`, { method: "DELETE" })
}

async function runSuites(signal?: AbortSignal): Promise<number> {
  let exitCode = await checkExitCode
  for (const suite of SUITES) {
    if (exitCode !== 0) break
    // The data of a running `npm run dev` must stay.
    if (!isDevRunning) await clearFirestore()
    exitCode = await runCommand("npm", ["run", suite], signal)
  }
  return exitCode
}

if (isDevRunning) process.exit(await runSuites())
await runWithBackend(runSuites, { isQuiet: true })
