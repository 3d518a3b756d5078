import type { BaseStyle } from "@acrewatt/domain/maps/map-view"
import type { StyleSpecification } from "@maplibre/maplibre-react-native"
import { compact } from "es-toolkit"
import { useEffect, useEffectEvent, useMemo, useState } from "react"
import { useStore } from "zustand"
import { useServices } from "@/hooks/use-services"
import { useIsDarkTheme, useThemeColors } from "@/hooks/use-theme-colors"
import { useWorkspace } from "@/hooks/use-workspace"
import { createFallbackStyle } from "./fallback-style"

/** MapLibre draws nothing before its style loads, and reports no error on a stalled connection. */
const STYLE_TIMEOUT_MS = 8000

interface MapStyleState {
  mapStyle: string | StyleSpecification
  /** Changes with `mapStyle`. */
  styleKey: string
  isFallback: boolean
  isLoaded: boolean
  markLoaded: () => void
  markFailed: () => void
}

/** Selects the best configured style that has not failed. Failed styles are retried on reconnection. */
export function useMapStyle(baseStyle: BaseStyle): MapStyleState {
  const { styleUrls } = useServices().map
  const colors = useThemeColors()
  const isDark = useIsDarkTheme()
  const connectionCount = useStore(useWorkspace().connection, (state) => state.connectionCount)
  const [failures, setFailures] = useState<{ url: string; connectionCount: number }[]>([])

  const url = compact([
    baseStyle === "satellite" && styleUrls.satellite,
    isDark && styleUrls.streetDark ? styleUrls.streetDark : styleUrls.street,
  ]).find(
    (candidate) =>
      !failures.some(
        (failure) => failure.url === candidate && failure.connectionCount === connectionCount,
      ),
  )
  const styleKey = url ?? `fallback-${colors.mapLand}`
  const mapStyle = useMemo(() => url ?? createFallbackStyle(colors), [url, colors])

  const [loadState, setLoadState] = useState({ styleKey, isLoaded: false })
  if (loadState.styleKey !== styleKey) setLoadState({ styleKey, isLoaded: false })

  function markFailed(): void {
    if (url) setFailures([...failures, { url, connectionCount }])
  }

  const handleTimeout = useEffectEvent(markFailed)
  useEffect(() => {
    if (loadState.isLoaded) return undefined
    const timer = setTimeout(() => handleTimeout(), STYLE_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [loadState])

  return {
    mapStyle,
    styleKey,
    isFallback: url === undefined,
    isLoaded: loadState.isLoaded,
    markLoaded: () => setLoadState({ styleKey, isLoaded: true }),
    markFailed,
  }
}
