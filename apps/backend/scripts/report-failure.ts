/** Prints the message without a stack trace, and sets the exit code to 1. */
export function reportFailure(error: Error): void {
  console.error(error.message)
  process.exitCode = 1
}
