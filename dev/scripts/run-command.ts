import { execa } from "execa"

/** Runs `command` in this terminal, and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  cancelSignal?: AbortSignal,
): Promise<number> {
  const { exitCode } = await execa(command, commandArguments, {
    cancelSignal,
    preferLocal: true,
    reject: false,
    stdio: "inherit",
  })
  return exitCode ?? 1
}
