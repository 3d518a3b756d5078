import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { runInSlices } from "@acrewatt/geo/computation"
import { noop } from "es-toolkit"
import { useEffect, useMemo } from "react"
import { createRecordSearch, indexRecords, type RecordSearch } from "@/lib/record-search"
import { useDocuments, useMembers } from "./use-documents"
import { useOrgTemplates } from "./use-templates"
import { useUnitSystem } from "./use-workspace"

/** Indexes `entries` between frames, so that the first keystroke does not have to. */
export function useRecordSearch(projectId: string, entries: readonly RecordEntry[]): RecordSearch {
  const templates = useOrgTemplates()
  const members = useMembers()
  const parcels = useDocuments(projectId, "parcels")
  const assets = useDocuments(projectId, "assets")
  const unitSystem = useUnitSystem()
  const searchRecords = useMemo(
    () => createRecordSearch({ templates, members, parcels, assets }, unitSystem),
    [templates, members, parcels, assets, unitSystem],
  )

  useEffect(() => {
    const controller = new AbortController()
    // A search indexes whatever is left, and throws again what was thrown here.
    runInSlices(indexRecords(searchRecords, entries), controller.signal).catch(noop)
    return () => controller.abort()
  }, [searchRecords, entries])

  return searchRecords
}
