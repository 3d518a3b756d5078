import { createWriteStream } from "node:fs"
import { mkdir, writeFile } from "node:fs/promises"
import { createInterface } from "node:readline"
import { mapValues, pick } from "es-toolkit"
import { execa } from "execa"
import productionConfig from "../../firebase.json" with { type: "json" }
import { BACKEND_PORTS, DEV_HOST, DEV_PROJECT_ID } from "../settings"

export const FUNCTIONS_DIRECTORY = "dev/backend/dist"

/** In the project root, because a config cannot refer to files above its own directory. */
const CONFIG_PATH = "firebase.dev.json"
const LOG_PATH = ".cache/emulators.log"

async function writeEmulatorConfig(): Promise<void> {
  const ports = pick(BACKEND_PORTS, ["auth", "firestore", "functions", "hub"])
  const config = {
    firestore: productionConfig.firestore,
    functions: { source: FUNCTIONS_DIRECTORY, runtime: productionConfig.functions.runtime },
    emulators: {
      ...mapValues(ports, (port) => ({ host: DEV_HOST, port })),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  }
  await writeFile(CONFIG_PATH, JSON.stringify(config, null, 2))
}

/** Starts the Auth, Firestore and Functions emulators. Returns a function that stops them. */
export async function startEmulators({
  isQuiet,
}: {
  isQuiet: boolean
}): Promise<() => Promise<void>> {
  await writeEmulatorConfig()
  await mkdir(".cache", { recursive: true })
  const emulators = execa(
    "firebase",
    [
      "emulators:start",
      "--only",
      "auth,firestore,functions",
      "--project",
      DEV_PROJECT_ID,
      "--config",
      CONFIG_PATH,
    ],
    {
      env: {
        METADATA_SERVER_DETECTION: "none",
        NO_UPDATE_NOTIFIER: "1",
        FUNCTIONS_DISCOVERY_TIMEOUT: "90",
        // With no network, the CLI's `npm view firebase-functions` would delay the start by 10 s.
        npm_config_offline: "true",
      },
      // Outside the terminal's process group: a second SIGINT would leave the Java process running.
      detached: true,
      all: true,
      buffer: false,
      reject: false,
    },
  )
  emulators.all.pipe(createWriteStream(LOG_PATH))

  async function stopEmulators(): Promise<void> {
    emulators.kill("SIGINT")
    await emulators
  }

  const isReady = await new Promise<boolean>((resolve) => {
    void emulators.then(() => resolve(false))
    createInterface(emulators.all).on("line", (line) => {
      // The emulators report that they are ready even when the functions did not load.
      if (line.includes("Failed to load function definition")) resolve(false)
      if (line.includes("All emulators ready")) resolve(true)
      // The Auth emulator logs verification and reset links instead of mailing them.
      if (line.includes("follow this link") && !isQuiet) console.log(line)
    })
  })
  if (isReady) return stopEmulators

  await stopEmulators()
  throw new Error(`The Firebase emulators did not start. See ${LOG_PATH}.`)
}
