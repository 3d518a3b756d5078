import { difference } from "es-toolkit"
import { useState } from "react"
import { useHardwareBack } from "@/hooks/use-hardware-back"

export interface ParcelSelection {
  /** Null while the list is not in selection mode. */
  ids: ReadonlySet<string> | null
  startSelecting: () => void
  stopSelecting: () => void
  setSelected: (parcelIds: string[], isSelected: boolean) => void
}

export function useParcelSelection(): ParcelSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
  useHardwareBack(ids !== null, () => setIds(null))

  return {
    ids,
    startSelecting: () => setIds(new Set()),
    stopSelecting: () => setIds(null),
    setSelected: (parcelIds, isSelected) =>
      setIds((previous) => {
        const previousIds = [...(previous ?? [])]
        return new Set(
          isSelected ? [...previousIds, ...parcelIds] : difference(previousIds, parcelIds),
        )
      }),
  }
}
