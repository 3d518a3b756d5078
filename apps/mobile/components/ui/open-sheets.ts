import { without } from "es-toolkit"
import { useEffect, useId } from "react"
import { createStore, useStore } from "zustand"

/** The ids of the open sheets, from the lowest to the topmost. */
const openSheetStore = createStore<{ ids: string[] }>(() => ({ ids: [] }))

export function useHasOpenSheet(): boolean {
  return useStore(openSheetStore, ({ ids }) => ids.length > 0)
}

/** Registers the calling component as an open sheet, and returns true while another covers it. */
export function useIsSheetCovered(): boolean {
  const id = useId()

  useEffect(() => {
    openSheetStore.setState(({ ids }) => ({ ids: [...ids, id] }))
    return () => openSheetStore.setState(({ ids }) => ({ ids: without(ids, id) }))
  }, [id])

  return useStore(openSheetStore, ({ ids }) => ids.slice(0, -1).includes(id))
}
