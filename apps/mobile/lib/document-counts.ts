// A document counts once, under the status of its latest version, so that the counts sum to the total.
import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import type { DocumentEntry } from "./document-entries"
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
  return entries.filter(({ document }) => document.status === status)
}

export function countDocuments(entries: readonly DocumentEntry[], status: DocumentStatus): number {
  return filterByStatus(entries, status).length
}

/** Describes the documents that have an approved version but count under a newer one, if any. */
export function describeRevisions(entries: readonly DocumentEntry[]): string | undefined {
  const revisionCount = entries.filter(
    ({ document, approvedVersion }) => approvedVersion && document.status !== "approved",
  ).length
  if (revisionCount === 0) return undefined
  return `${formatCount(revisionCount, "document in review or draft has", "documents in review or draft have")} an earlier approved version.`
}
