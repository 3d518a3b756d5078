import { difference } from "es-toolkit"
import { useState } from "react"
import { useHardwareBack } from "./use-hardware-back"

export interface Selection {
  /** Null while the list is not in selection mode. */
  ids: ReadonlySet<string> | null
  startSelecting: () => void
  stopSelecting: () => void
  setSelected: (ids: string[], isSelected: boolean) => void
}

/** Holds the selected rows of a list. Android's back button ends the selection mode. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
  useHardwareBack(ids !== null, () => setIds(null))

  return {
    ids,
    startSelecting: () => setIds(new Set()),
    stopSelecting: () => setIds(null),
    setSelected: (changedIds, isSelected) =>
      setIds((previous) => {
        const previousIds = [...(previous ?? [])]
        return new Set(
          isSelected ? [...previousIds, ...changedIds] : difference(previousIds, changedIds),
        )
      }),
  }
}
