import { useRoute } from "@react-navigation/native"
import { useState } from "react"
import type { MapPin } from "@/components/map/pin-clusters"
import { type MapItemKey, readItemKey } from "./map-selection"

/** Each mode except `browse` shows one panel. */
type MapMode =
  | { name: "browse" | "layers" | "views" | "measure" }
  | { name: "preview"; key: MapItemKey }
  | { name: "pinList"; pins: MapPin[] }

function readMode(params: object | undefined): MapMode {
  const key = readItemKey(params)
  return key ? { name: "preview", key } : { name: "browse" }
}

/** Navigating to the tab with the parameters `kind` and `id` opens the preview of that item. */
export function useMapMode(): [MapMode, (mode: MapMode) => void] {
  const { params } = useRoute()
  const [mode, setMode] = useState(readMode(params))
  const [appliedParams, setAppliedParams] = useState(params)
  if (params !== appliedParams) {
    setAppliedParams(params)
    setMode(readMode(params))
  }
  return [mode, setMode]
}
