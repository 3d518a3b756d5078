import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { createStore } from "zustand/vanilla"

/** Carries the result back to the editor: an outline is too large for a route parameter. */
const importedBoundaryStore = createStore<{ boundary: AreaGeometry | null }>(() => ({
  boundary: null,
}))

export function publishImportedBoundary(boundary: AreaGeometry): void {
  importedBoundaryStore.setState({ boundary })
}

/** Returns a function that opens the import screen. `onImport` receives the confirmed outline. */
export function useBoundaryImport(onImport: (boundary: AreaGeometry) => void): () => void {
  const navigation = useNavigation()
  const handleImport = useEffectEvent(onImport)

  useEffect(
    () =>
      importedBoundaryStore.subscribe(({ boundary }) => {
        if (boundary) handleImport(boundary)
      }),
    [],
  )

  return () => navigation.navigate("ImportBoundary")
}
