import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { compact, flatMapAsync } from "es-toolkit"
import { FieldPath, type Query, type Transaction } from "firebase-admin/firestore"
import { buildInQueries, getCollection, type Scope } from "../core/documents"

const SELECTED_FIELDS = [
  "syncedAt",
  "deletedAt",
  "assetId",
  "createdAt",
  "recordDate",
  "correctsRecordId",
  "values.condition",
]

async function queryRecords(query: Query, transaction?: Transaction): Promise<FieldRecord[]> {
  const selection = query.select(...SELECTED_FIELDS)
  const { docs } = await (transaction ? transaction.get(selection) : selection.get())
  return docs.map((record) =>
    decodeDocument<"records">(record.id, { values: {}, ...record.data() }),
  )
}

/** Returns `records` and every record that a chain of corrections links to one of them. */
export async function readCorrectionChains(
  scope: Scope,
  records: FieldRecord[],
  transaction?: Transaction,
): Promise<FieldRecord[]> {
  function queryMatches(field: string | FieldPath, values: string[]): Promise<FieldRecord[]> {
    const queries = buildInQueries(getCollection(scope, "records"), field, values)
    return flatMapAsync(queries, (query) => queryRecords(query, transaction))
  }

  const recordsById = new Map<string, FieldRecord>()
  let newRecords = records
  while (newRecords.length > 0) {
    for (const record of newRecords) recordsById.set(record.id, record)
    const ids = newRecords.map(({ id }) => id)
    const originalIds = compact(newRecords.map(({ correctsRecordId }) => correctsRecordId))
    const unreadIds = originalIds.filter((id) => !recordsById.has(id))
    const corrections = await queryMatches("correctsRecordId", ids)
    const originals = await queryMatches(FieldPath.documentId(), unreadIds)
    newRecords = [...corrections, ...originals].filter(({ id }) => !recordsById.has(id))
  }
  return [...recordsById.values()]
}

/** Returns the asset's records with their originals and corrections, on whichever asset. */
export async function readHealthRecords(
  scope: Scope,
  assetId: string,
  transaction: Transaction,
): Promise<FieldRecord[]> {
  const assetQuery = getCollection(scope, "records").where("assetId", "==", assetId)
  const assetRecords = await queryRecords(assetQuery, transaction)
  const records = await readCorrectionChains(scope, assetRecords, transaction)
  return records.filter(({ deletedAt }) => deletedAt === null)
}
