import type { DocumentVersion, ProjectDocument } from "@acrewatt/domain/documents/document"
import type { Issue } from "@acrewatt/domain/issues/issue"
import { sortIssues } from "@acrewatt/domain/issues/issue-order"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Asset } from "@acrewatt/domain/operation/asset"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import { once } from "es-toolkit"
import { buildDocumentEntries, type DocumentEntry } from "@/lib/document-entries"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { getAssetSearchText, getIssueSearchText, getParcelSearchText } from "@/lib/search-texts"

type ListSearch<Item> = (query: string) => Item[]

/** The returned search sorts and indexes the items on its first use. */
function createListSearch<Item>(
  listItems: () => Item[],
  getSearchText: (item: Item) => string,
): ListSearch<Item> {
  const getIndex = once(() => listItems().map((item) => ({ item, text: getSearchText(item) })))
  return function searchItems(query) {
    const matchesQuery = createSearchMatcher(query)
    return getIndex()
      .filter(({ text }) => matchesQuery(text))
      .map(({ item }) => item)
  }
}

export function createSiteSearch(sites: readonly CandidateSite[]): ListSearch<CandidateSite> {
  return createListSearch(
    () => sortByLabel(sites, (site) => site.name),
    (site) => normalizeSearchText(site.name),
  )
}

export function createParcelSearch(parcels: readonly Parcel[]): ListSearch<Parcel> {
  return createListSearch(
    () => sortByLabel(parcels, (parcel) => parcel.parcelNumber),
    getParcelSearchText,
  )
}

export function createAssetSearch(assets: readonly Asset[]): ListSearch<Asset> {
  return createListSearch(() => sortByLabel(assets, (asset) => asset.label), getAssetSearchText)
}

/** An issue also matches the label of its asset, as a record does. */
export function createIssueSearch(
  issues: readonly Issue[],
  assets: readonly Asset[],
): ListSearch<Issue> {
  const assetLabels = new Map<string | null, string>(
    assets.map(({ id, label }) => [id, normalizeSearchText(label)]),
  )
  return createListSearch(
    () => sortIssues(issues),
    (issue) => `${getIssueSearchText(issue)} ${assetLabels.get(issue.assetId) ?? ""}`,
  )
}

export function createDocumentSearch(
  documents: readonly ProjectDocument[],
  versions: readonly DocumentVersion[],
): ListSearch<DocumentEntry> {
  return createListSearch(
    () => buildDocumentEntries(documents, versions),
    (entry) => entry.searchText,
  )
}
