import { useMemo } from "react"
import { createRecordSearch, type RecordSearch } from "@/lib/record-search"
import { useDocuments, useMembers } from "./use-documents"
import { useOrgTemplates } from "./use-templates"

export function useRecordSearch(projectId: string): RecordSearch {
  const templates = useOrgTemplates()
  const members = useMembers()
  const parcels = useDocuments(projectId, "parcels")
  const assets = useDocuments(projectId, "assets")
  return useMemo(
    () => createRecordSearch({ templates, members, parcels, assets }),
    [templates, members, parcels, assets],
  )
}
