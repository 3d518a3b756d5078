import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Asset } from "@acrewatt/domain/operation/asset"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { DocumentEntry } from "@/lib/document-entries"

interface ResultTypes {
  sites: CandidateSite
  parcels: Parcel
  assets: Asset
  issues: Issue
  documents: DocumentEntry
  records: RecordEntry
}

export type ResultKind = keyof ResultTypes

export type SearchResults = { [Kind in ResultKind]: readonly ResultTypes[Kind][] }

export type SearchResult = {
  [Kind in ResultKind]: { kind: Kind; item: ResultTypes[Kind] }
}[ResultKind]

export interface ResultHeading {
  kind: "heading"
  resultKind: ResultKind
  resultCount: number
  /** True if the list shows fewer than `resultCount` rows under this heading. */
  isTruncated: boolean
}

/** A named item comes before the issues, documents and records that mention it. */
const RESULT_KINDS: ResultKind[] = ["sites", "parcels", "assets", "issues", "documents", "records"]

export const RESULT_KIND_LABELS: Record<ResultKind, string> = {
  sites: "Sites",
  parcels: "Parcels",
  assets: "Assets",
  issues: "Issues",
  documents: "Documents",
  records: "Records",
}

const PREVIEW_ROW_COUNT = 3

export function listMatchedKinds(results: SearchResults): ResultKind[] {
  return RESULT_KINDS.filter((kind) => results[kind].length > 0)
}

/** Returns a heading and the results of each of `kinds`. Of several kinds, each shows a preview. */
export function listResultRows(
  results: SearchResults,
  kinds: readonly ResultKind[],
): (ResultHeading | SearchResult)[] {
  const maxRowCount = kinds.length > 1 ? PREVIEW_ROW_COUNT : Infinity
  return kinds.flatMap((kind) => {
    const resultCount = results[kind].length
    return [
      { kind: "heading", resultKind: kind, resultCount, isTruncated: resultCount > maxRowCount },
      ...results[kind].slice(0, maxRowCount).map((item) => ({ kind, item }) as SearchResult),
    ]
  })
}

/** Includes the kind, because an issue can have the id of the record that raised it. */
export function getRowKey(row: ResultHeading | SearchResult): string {
  if (row.kind === "heading") return row.resultKind
  return `${row.kind}/${row.kind === "documents" ? row.item.document.id : row.item.id}`
}
