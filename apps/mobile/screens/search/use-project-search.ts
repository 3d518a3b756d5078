import { isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { useMemo } from "react"
import { useAssets } from "@/hooks/use-assets"
import { useDocuments } from "@/hooks/use-documents"
import { useRecordSearch } from "@/hooks/use-record-search"
import { useRecordEntries } from "@/hooks/use-records"
import {
  createAssetSearch,
  createDocumentSearch,
  createIssueSearch,
  createParcelSearch,
  createSiteSearch,
} from "./list-searches"
import type { SearchResults } from "./search-results"

/** Searches the phone's copy of a project, with unsent work. Returns null for a blank `query`. */
export function useProjectSearch({ id, phase }: Project, query: string): SearchResults | null {
  const sites = useDocuments(id, "sites")
  const parcels = useDocuments(id, "parcels")
  const assets = useAssets(id)
  const issues = useDocuments(id, "issues")
  const documents = useDocuments(id, "documents")
  const versions = useDocuments(id, "documentVersions")
  const records = useRecordEntries(id)

  const searchSites = useMemo(() => createSiteSearch(sites), [sites])
  const searchParcels = useMemo(() => createParcelSearch(parcels), [parcels])
  const searchAssets = useMemo(() => createAssetSearch(assets), [assets])
  const searchIssues = useMemo(() => createIssueSearch(issues, assets), [issues, assets])
  const searchDocuments = useMemo(
    () => createDocumentSearch(documents, versions),
    [documents, versions],
  )
  const searchRecords = useRecordSearch(id, records)

  if (query.trim() === "") return null
  return {
    sites: searchSites(query),
    parcels: searchParcels(query),
    assets: isAssetPhase(phase) ? searchAssets(query) : [],
    issues: searchIssues(query),
    documents: searchDocuments(query),
    records: searchRecords(records, query),
  }
}
