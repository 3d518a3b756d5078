import { RemoteError } from "@/services/remote-error"

export const REQUEST_TIMEOUT_MS = 30_000

/**
 * Rejects with an `unavailable` RemoteError if `run` neither settles nor calls `restartTimeout`
 * within `timeoutMs`. The request is not cancelled, so its outcome is then unknown.
 */
export function runWithTimeout<Result>(
  run: (restartTimeout: () => void) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>
  return new Promise<Result>((resolve, reject) => {
    function restartTimeout(): void {
      clearTimeout(timer)
      timer = setTimeout(
        () => reject(new RemoteError("unavailable", `No response within timeoutMs ${timeoutMs}`)),
        timeoutMs,
      )
    }
    restartTimeout()
    run(restartTimeout).then(resolve, reject)
  }).finally(() => clearTimeout(timer))
}
