// Counts with the filter of the Documents tab, so that dashboards and reports agree with it.
import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import { sumBy } from "es-toolkit"
import { type DocumentEntry, filterDocumentEntries } from "./document-entries"
import { formatCount } from "./format-number"

export const DOCUMENT_STATUS_ORDER: readonly DocumentStatus[] = [
  "approved",
  "in_review",
  "draft",
  "superseded",
]

export function filterByStatus(
  entries: readonly DocumentEntry[],
  status: DocumentStatus,
): DocumentEntry[] {
  return filterDocumentEntries(entries, { query: "", status, discipline: null })
}

export function countDocuments(entries: readonly DocumentEntry[], status: DocumentStatus): number {
  return filterByStatus(entries, status).length
}

/** Explains why the status counts exceed the document count, if they do. */
export function describeStatusOverlap(entries: readonly DocumentEntry[]): string | undefined {
  const overlapCount =
    sumBy(DOCUMENT_STATUS_ORDER, (status) => countDocuments(entries, status)) - entries.length
  if (overlapCount === 0) return undefined
  return `${formatCount(overlapCount, "approved document is", "approved documents are")} also counted under the status of a newer version.`
}
