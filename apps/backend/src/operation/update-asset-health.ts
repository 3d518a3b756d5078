import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import { getAssetHealth } from "@acrewatt/domain/operation/asset-health"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { isEqual, pick } from "es-toolkit"
import { getFirestore, type Query, type Transaction } from "firebase-admin/firestore"
import { onDocumentCreated } from "firebase-functions/v2/firestore"
import { createServerStamp } from "../core/audit"
import { addWrites, getCollection, readDocument, type Scope } from "../core/documents"

const SELECTED_FIELDS = [
  "syncedAt",
  "deletedAt",
  "assetId",
  "createdAt",
  "recordDate",
  "correctsRecordId",
  "values.condition",
]

async function queryRecords(query: Query, transaction: Transaction): Promise<FieldRecord[]> {
  const { docs } = await transaction.get(query.select(...SELECTED_FIELDS))
  return docs.map((record) =>
    decodeDocument<"records">(record.id, { values: {}, ...record.data() }),
  )
}

/** Returns the asset's records, their originals and the project's corrections, on whichever asset. */
async function readHealthRecords(
  scope: Scope,
  assetId: string,
  transaction: Transaction,
): Promise<FieldRecord[]> {
  const collection = getCollection(scope, "records")
  const assetRecords = await queryRecords(collection.where("assetId", "==", assetId), transaction)
  const corrections = await queryRecords(
    collection.where("correctsRecordId", "!=", null),
    transaction,
  )
  const recordsById = new Map(
    [...assetRecords, ...corrections].map((record) => [record.id, record]),
  )

  // The loop also visits each id that it adds, and so follows a correction of a correction.
  const correctedIds = new Set(assetRecords.map((record) => record.correctsRecordId))
  for (const id of correctedIds) {
    const record =
      id && (recordsById.get(id) ?? (await readDocument(scope, "records", id, transaction)))
    if (!record) continue
    recordsById.set(record.id, record)
    correctedIds.add(record.correctsRecordId)
  }
  return [...recordsById.values()].filter(({ deletedAt }) => deletedAt === null)
}

/** Recomputes from all of the asset's records, so repeated and unordered events give one result. */
async function recomputeHealth(scope: Scope, assetId: string): Promise<void> {
  const project = await readDocument(scope, "projects", scope.projectId)
  if (!project) return
  await getFirestore().runTransaction(async (transaction) => {
    const asset = await readDocument(scope, "assets", assetId, transaction)
    if (asset?.deletedAt !== null) return
    const records = await readHealthRecords(scope, assetId, transaction)
    const healthFields = getAssetHealth(assetId, records, project.timeZone)
    if (isEqual(healthFields, pick(asset, ["health", "healthSource"]))) return
    addWrites(
      transaction,
      scope,
      [buildUpdate("assets", assetId, healthFields)],
      createServerStamp(),
    )
  })
}

export const updateAssetHealth = onDocumentCreated(
  { document: "orgs/{orgId}/projects/{projectId}/records/{recordId}", retry: true },
  async ({ data, params: { orgId, projectId } }) => {
    const scope = { orgId, projectId }
    const record = data && decodeDocument<"records">(data.id, data.data())
    if (!record?.assetId || record.values.condition === undefined) return
    await recomputeHealth(scope, record.assetId)

    if (record.correctsRecordId === null) return
    const corrected = await readDocument(scope, "records", record.correctsRecordId)
    if (corrected?.assetId && corrected.assetId !== record.assetId)
      await recomputeHealth(scope, corrected.assetId)
  },
)
