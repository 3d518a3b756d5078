import {
  type CollectionDocument,
  type CollectionName,
  type DocumentTypes,
  getCollectionPath,
  ORG_SCOPE,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import {
  type DocumentWrite,
  getServerWriteFields,
  type WriteStamp,
} from "@acrewatt/domain/sync/document-write"
import { decodeDocument, encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import { chunk, zip } from "es-toolkit"
import {
  type CollectionReference,
  type FieldPath,
  FieldValue,
  getFirestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore"

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30

/** An organisation, and within it a project id or `ORG_SCOPE`. */
export interface Scope {
  orgId: string
  projectId: ScopeId
}

export function getOrganizationScope(orgId: string): Scope {
  return { orgId, projectId: ORG_SCOPE }
}

export function getCollection(
  { orgId, projectId }: Scope,
  collection: CollectionName,
): CollectionReference {
  return getFirestore().collection(getCollectionPath(orgId, projectId, collection))
}

/** Returns the queries that together match each document whose `field` is one of `values`. */
export function buildInQueries(query: Query, field: string | FieldPath, values: string[]): Query[] {
  return chunk(values, MAX_IN_VALUE_COUNT).map((valueChunk) => query.where(field, "in", valueChunk))
}

/** Every server write goes through this, since phones pull only what has a newer `syncedAt`. */
export function toFirestoreData(fields: Record<string, unknown>): Record<string, unknown> {
  return { ...encodeFields(fields), syncedAt: FieldValue.serverTimestamp() }
}

/** Returns the document, which may be a tombstone. */
export async function readDocument<Collection extends CollectionName>(
  scope: Scope,
  collection: Collection,
  id: string,
  transaction?: Transaction,
): Promise<DocumentTypes[Collection] | undefined> {
  const reference = getCollection(scope, collection).doc(id)
  const data = (await (transaction ? transaction.get(reference) : reference.get())).data()
  return data && decodeDocument<Collection>(id, data)
}

/** Reads `keys` in one request, and returns the documents that exist, with tombstones. */
export async function readDocuments(
  scope: Scope,
  keys: { collection: CollectionName; id: string }[],
  transaction: Transaction,
): Promise<CollectionDocument[]> {
  if (keys.length === 0) return []
  const references = keys.map(({ collection, id }) => getCollection(scope, collection).doc(id))
  const snapshots = await transaction.getAll(...references)
  return zip(keys, snapshots).flatMap(([{ collection, id }, snapshot]) => {
    const data = snapshot.data()
    return data ? [{ collection, document: decodeDocument(id, data) }] : []
  })
}

/** Returns the documents whose `field` equals `value`, with tombstones. */
export async function queryDocuments<Collection extends CollectionName>(
  scope: Scope,
  collection: Collection,
  { field, value }: { field: string; value: unknown },
  transaction?: Transaction,
): Promise<DocumentTypes[Collection][]> {
  const query = getCollection(scope, collection).where(field, "==", value)
  const { docs } = await (transaction ? transaction.get(query) : query.get())
  return docs.map((snapshot) => decodeDocument<Collection>(snapshot.id, snapshot.data()))
}

/** `transaction` must have read each existing document, so that its `syncedAt` only ever rises. */
export function addWrites(
  transaction: Transaction,
  scope: Scope,
  writes: DocumentWrite[],
  stamp: WriteStamp,
): void {
  for (const write of writes) {
    const reference = getCollection(scope, write.collection).doc(write.documentId)
    const data = toFirestoreData(getServerWriteFields(write, stamp))
    if (write.operation === "create") transaction.set(reference, data)
    else transaction.update(reference, data)
  }
}
