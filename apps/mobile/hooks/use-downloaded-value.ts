import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { useEffect, useEffectEvent, useState } from "react"
import { useStore } from "zustand"
import { isRemoteError } from "@/services/remote-error"
import { runWithTimeout } from "@/sync/timeout"
import { useWorkspace } from "./use-workspace"

interface DownloadOptions<Value> {
  scopeId: ScopeId
  /** Names the copy in `workspace.downloads`. Null reads nothing. */
  key: string | null
  /** Returns a JSON value from the server, or undefined if the server has none yet. */
  fetchValue: () => Promise<Value | undefined>
  /** Whether a stored copy needs no request. By default it is shown and then refreshed. */
  isCurrent?: (stored: Value) => boolean
  /** The value is read again when this changes. */
  revision?: unknown
}

interface DownloadedValue<Value> {
  value: Value | undefined
  /** When false with no `value`, the phone has no copy and the server gave none. */
  isLoading: boolean
  reload: () => void
}

/** Reads server data that is not synced in full, and keeps a copy for use offline. */
export function useDownloadedValue<Value>(options: DownloadOptions<Value>): DownloadedValue<Value> {
  const { scopeId, key, revision } = options
  const { downloads, connection } = useWorkspace()
  const connectionStatus = useStore(connection, (state) => state.status)
  const [result, setResult] = useState<{
    key: string
    value: Value | undefined
    isLoading: boolean
  }>()
  const [reloadCount, setReloadCount] = useState(0)
  const getOptions = useEffectEvent(() => options)

  useEffect(() => {
    const { fetchValue, isCurrent } = getOptions()
    let isCancelled = false

    async function loadValue(key: string): Promise<void> {
      let value = await downloads.readValue<Value>(scopeId, key)
      const needsFetch =
        connectionStatus !== "offline" && (value === undefined || !isCurrent?.(value))
      if (isCancelled) return
      setResult({ key, value, isLoading: needsFetch })
      if (!needsFetch || connectionStatus === "connecting") return
      try {
        value = await runWithTimeout(fetchValue)
        if (value !== undefined && !isCancelled) await downloads.writeValue(scopeId, key, value)
      } catch (error) {
        if (!isRemoteError(error, "unavailable")) console.warn(`Cannot download ${key}`, error)
      }
      if (!isCancelled) setResult({ key, value, isLoading: false })
    }

    if (key !== null) void loadValue(key)
    return () => {
      isCancelled = true
    }
  }, [downloads, scopeId, key, connectionStatus, revision, reloadCount])

  const current = result?.key === key ? result : undefined
  return {
    value: current?.value,
    isLoading: current?.isLoading ?? key !== null,
    reload: () => setReloadCount((count) => count + 1),
  }
}
