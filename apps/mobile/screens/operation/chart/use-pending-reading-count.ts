import type { ImportReadingsInput } from "@acrewatt/domain/operation/reading-call"
import { countReadings, importReadings } from "@acrewatt/domain/operation/reading-transitions"
import { sumBy } from "es-toolkit"
import { useStore } from "zustand"
import { useWorkspace } from "@/hooks/use-workspace"

/** Counts the asset's queued readings. No chart has them yet, because the server merges readings. */
export function usePendingReadingCount(assetId: string): number {
  return useStore(useWorkspace().mutations, ({ items }) =>
    sumBy([...items.values()], ({ call }) => {
      if (call?.name !== importReadings.name) return 0
      const input = call.input as ImportReadingsInput
      return input.assetId === assetId ? countReadings(input) : 0
    }),
  )
}
