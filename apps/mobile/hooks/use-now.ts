import { useEffect, useState } from "react"
import { useWorkspace } from "./use-workspace"

const REFRESH_INTERVAL_MS = 60_000

/** Returns the server-corrected time, refreshed every minute and on each connection. */
export function useNow(): number {
  const { clock, connection } = useWorkspace()
  const [nowMs, setNowMs] = useState(clock.getTimeMs)

  useEffect(() => {
    const refreshTime = (): void => setNowMs(clock.getTimeMs())
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS)
    const unsubscribe = connection.subscribe(refreshTime)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [clock, connection])

  return nowMs
}
