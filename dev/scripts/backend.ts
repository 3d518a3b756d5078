import { rm } from "node:fs/promises"
import { createFunctionsBundler } from "../../apps/backend/scripts/bundle-functions"
import { startBaseMapServer } from "../county/base-map-server"
import { startIdentityProvider } from "../fakes/identity-provider"
import { startMailInbox } from "../fakes/mail-inbox"
import { buildDemoRegion } from "../regions/build-demo-region"
import { DEMO_FILES_DIRECTORY } from "../seed/demo-values"
import { BACKEND_PORTS, DEV_HOST } from "../settings"
import { FUNCTIONS_DIRECTORY, startEmulators } from "./emulators"
import { requireCommand, requireFreePorts } from "./prerequisites"
import { serveDirectory } from "./serve-directory"

/**
 * Starts everything that the app talks to, runs `runCommand`, and ends the process with the exit
 * code that it returns. `signal` aborts on Ctrl-C, and the emulators stop on every path.
 * `isQuiet` keeps emails off the console.
 */
export async function runWithBackend(
  runCommand: (signal: AbortSignal) => Promise<number>,
  { isQuiet = false } = {},
): Promise<never> {
  requireCommand(
    "firebase",
    'Install the Firebase CLI with "npm install --global firebase-tools@14".',
  )
  requireCommand("java", "The Firestore emulator needs Java 17 or later.")
  await requireFreePorts(BACKEND_PORTS)

  await buildDemoRegion()
  const bundler = await createFunctionsBundler("dev/backend/index.ts", FUNCTIONS_DIRECTORY)
  await bundler.rebuild()
  await rm(DEMO_FILES_DIRECTORY, { recursive: true, force: true })
  await serveDirectory(DEMO_FILES_DIRECTORY, BACKEND_PORTS.demoFiles)
  await startMailInbox({ isQuiet })
  await startIdentityProvider()
  await startBaseMapServer(DEV_HOST, BACKEND_PORTS.baseMap)

  const interruption = new AbortController()
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => interruption.abort())

  console.log("Starting the Firebase emulators")
  const stopEmulators = await startEmulators({ isQuiet })
  await bundler.watch()
  const exitCode = await runCommand(interruption.signal).finally(() =>
    Promise.allSettled([bundler.dispose(), stopEmulators()]),
  )
  process.exit(exitCode)
}
