import { compareRecordRecency, type FieldRecord } from "@acrewatt/domain/forms/field-record"
import { difference } from "es-toolkit"

interface SortResult {
  records: readonly FieldRecord[]
  sortedRecords: readonly FieldRecord[]
}

/** Keyed by the first record of a list, so that a result is released with its project. */
const lastResults = new WeakMap<FieldRecord, SortResult>()

/**
 * Returns `records` newest first. A save changes only the end of the list, so the prefix that it
 * shares with the last list keeps its order, and only the rest is sorted.
 */
export function sortRecords(records: readonly FieldRecord[]): readonly FieldRecord[] {
  const [firstRecord] = records
  if (!firstRecord) return records
  const last = lastResults.get(firstRecord) ?? { records: [], sortedRecords: [] }
  if (last.records === records) return last.sortedRecords

  let prefixLength = 0
  while (prefixLength < records.length && records[prefixLength] === last.records[prefixLength])
    prefixLength++
  const sortedRecords = mergeRecords(
    difference(last.sortedRecords, last.records.slice(prefixLength)),
    records.slice(prefixLength).sort(compareRecordRecency),
  )
  lastResults.set(firstRecord, { records, sortedRecords })
  return sortedRecords
}

/** Both lists are sorted. Of two records with equal times, the one from `first` comes first. */
function mergeRecords(first: FieldRecord[], second: FieldRecord[]): FieldRecord[] {
  const merged: FieldRecord[] = []
  let index = 0
  for (const record of second) {
    let next = first[index]
    while (next && compareRecordRecency(next, record) <= 0) {
      merged.push(next)
      next = first[++index]
    }
    merged.push(record)
  }
  return merged.concat(first.slice(index))
}
