// Runs the checks and every test suite, and stops at the first that fails.
import { concurrently } from "concurrently"

/**
 * The scripts of a stage run together: the first needs no backend, and the second waits for one.
 * Each stage has new emulators, because Firestore's slows down with each document and listener.
 */
const STAGES = [
  ["npm run check", "npm run test:emulator"],
  ["npm run test:unit", "npm run test:screens"],
]

// In a run of minutes, Java's optimising compiler uses more CPU time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1"
// A larger young generation cuts the garbage collection time of Babel and React.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64"

for (const commands of STAGES) {
  const { result } = concurrently(commands, { raw: true, killOthersOn: "failure" })
  const closeEvents = await result.catch(() => process.exit(1))
  // After Ctrl-C, `result` resolves as if the commands had passed.
  if (closeEvents.some(({ killed }) => killed)) process.exit(1)
}
