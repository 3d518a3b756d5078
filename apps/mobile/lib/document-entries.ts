import {
  type DocumentStatus,
  type DocumentVersion,
  MAX_DOCUMENT_TITLE_LENGTH,
  type ProjectDocument,
} from "@acrewatt/domain/documents/document"
import type { Discipline } from "@acrewatt/domain/forms/template"
import { groupBy, maxBy } from "es-toolkit"
import { createSearchMatcher, normalizeSearchText } from "./search"

export interface DocumentEntry {
  document: ProjectDocument
  latestVersion: DocumentVersion | undefined
  approvedVersion: DocumentVersion | undefined
  changedAt: number
  searchText: string
}

export interface DocumentFilter {
  query: string
  status: DocumentStatus | "all"
  discipline: Discipline | null
}

/** Returns the entries with the most recently changed first. */
export function buildDocumentEntries(
  documents: readonly ProjectDocument[],
  allVersions: readonly DocumentVersion[],
): DocumentEntry[] {
  const versionsByDocumentId = new Map(
    Object.entries(groupBy(allVersions, (version) => version.documentId)),
  )
  const entries = documents.map((document) => {
    const versions = versionsByDocumentId.get(document.id) ?? []
    return {
      document,
      latestVersion: maxBy(versions, (version) => version.version),
      approvedVersion: versions.find((version) => version.status === "approved"),
      changedAt: Math.max(
        document.createdAt,
        ...versions.map((version) => version.statusChangedAt),
      ),
      searchText: normalizeSearchText(document.title),
    }
  })
  return entries.sort((first, second) => second.changedAt - first.changedAt)
}

/** "Approved" also matches a document whose approved version has a newer draft. */
export function filterDocumentEntries(
  entries: readonly DocumentEntry[],
  { query, status, discipline }: DocumentFilter,
): DocumentEntry[] {
  const matchesQuery = createSearchMatcher(query)
  return entries.filter(
    ({ document, approvedVersion, searchText }) =>
      (status === "all" || document.status === status || approvedVersion?.status === status) &&
      (discipline === null || document.discipline === discipline) &&
      matchesQuery(searchText),
  )
}

export function suggestTitle(fileName: string): string {
  return fileName
    .replace(/\.\w{1,5}$/, "")
    .replace(/[_\s]+/g, " ")
    .trim()
    .slice(0, MAX_DOCUMENT_TITLE_LENGTH)
}
