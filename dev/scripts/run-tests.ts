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

/** Each cuts the CPU time of the Firestore emulator. */
const JAVA_OPTIONS = [
  // In a run of minutes, the optimising compiler costs more than it saves.
  "-XX:TieredStopAtLevel=1",
  "-XX:+UseSerialGC -Xmn256m",
  // Only Java for Linux has the second option.
  "-XX:+IgnoreUnrecognizedVMOptions -XX:+UseTransparentHugePages",
]

process.env.JAVA_TOOL_OPTIONS ??= JAVA_OPTIONS.join(" ")
// A larger young generation cuts the garbage collection time of Babel and React.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64"

for (const commands of STAGES) {
  const { result } = concurrently(commands, { raw: true, killOthersOn: "failure" })
  const closeEvents = await result.catch(() => process.exit(1))
  // After Ctrl-C, `result` resolves as if the commands had passed.
  if (closeEvents.some(({ killed }) => killed)) process.exit(1)
}
