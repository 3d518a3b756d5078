import { without } from "es-toolkit"
import { createContext, use, useEffect, useEffectEvent, useId } from "react"
import { createStore, useStore } from "zustand"

interface OpenSheet {
  id: string
  /** Resolves with false if the user keeps the sheet open. */
  requestClose: () => Promise<boolean>
}

/** The open sheets, from the topmost to the lowest. */
const openSheetStore = createStore<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }))

/** The ids of the enclosing sheet's fields that hold unsaved text. Null outside a sheet. */
export const UnsavedFieldsContext = createContext<Set<string> | null>(null)

/** Makes the enclosing sheet, if any, ask before it closes while `isUnsaved` is true. */
export function useUnsavedSheetText(isUnsaved: boolean): void {
  const fieldIds = use(UnsavedFieldsContext)
  const id = useId()

  useEffect(() => {
    if (isUnsaved) fieldIds?.add(id)
    return () => void fieldIds?.delete(id)
  }, [fieldIds, id, isUnsaved])
}

export function useHasOpenSheet(): boolean {
  return useStore(openSheetStore, ({ sheets }) => sheets.length > 0)
}

/** Registers the calling component as an open sheet, and returns true while another covers it. */
export function useIsSheetCovered(requestClose: OpenSheet["requestClose"]): boolean {
  const id = useId()
  const requestLatestClose = useEffectEvent(requestClose)

  useEffect(() => {
    const sheet = { id, requestClose: () => requestLatestClose() }
    openSheetStore.setState(({ sheets }) => ({ sheets: [sheet, ...sheets] }))
    return () => openSheetStore.setState(({ sheets }) => ({ sheets: without(sheets, sheet) }))
  }, [id])

  return useStore(openSheetStore, ({ sheets }) => sheets.findIndex((sheet) => sheet.id === id) > 0)
}

/** Closes the sheets from the topmost down. Resolves with false if the user keeps one open. */
export async function closeSheets(): Promise<boolean> {
  for (const sheet of openSheetStore.getState().sheets) {
    if (!(await sheet.requestClose())) return false
  }
  return true
}
