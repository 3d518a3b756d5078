import { encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import {
  collection,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from "firebase/firestore/lite"
import type { ChangePage, RemoteDatabase, RemoteWrite } from "@/services/remote-database"
import { throwConvertedError } from "./convert-error"
import { decodeSnapshots } from "./decode-snapshots"
import type { DatabaseListeners } from "./firestore-listeners"

function toFirestoreData({ fields }: RemoteWrite): Record<string, unknown> {
  return { ...encodeFields(fields), syncedAt: serverTimestamp() }
}

async function getPage(changes: Query, pageSize: number): Promise<ChangePage> {
  const { docs } = await getDocs(query(changes, limit(pageSize))).catch(throwConvertedError)
  const lastOfFullPage = docs[pageSize - 1]
  return {
    documents: decodeSnapshots(docs),
    // A snapshot cursor includes the document id, which separates writes that share a timestamp.
    getNextPage: lastOfFullPage
      ? (nextPageSize) => getPage(query(changes, startAfter(lastOfFullPage)), nextPageSize)
      : null,
  }
}

/**
 * Reads and writes use the lite client: it needs far less CPU, and it fails when offline instead of
 * holding a write in memory and committing it later.
 */
export function createFirestoreDatabase(
  firestore: Firestore,
  listeners: DatabaseListeners,
): RemoteDatabase {
  return {
    ...listeners,

    async getDocument(path) {
      const snapshot = await getDoc(doc(firestore, path)).catch(throwConvertedError)
      return decodeSnapshots([snapshot])[0]
    },

    async queryDocuments(collectionPath, filters) {
      const constraints = filters.map((filter) => where(...filter))
      const matches = query(collection(firestore, collectionPath), ...constraints)
      const { docs } = await getDocs(matches).catch(throwConvertedError)
      return decodeSnapshots(docs)
    },

    async commitBatch(writes) {
      const batch = writeBatch(firestore)
      for (const write of writes) {
        if (write.isCreate) batch.set(doc(firestore, write.path), toFirestoreData(write))
        else batch.update(doc(firestore, write.path), toFirestoreData(write))
      }
      await batch.commit().catch(throwConvertedError)
    },

    runTransaction: (paths, buildPlan) =>
      runTransaction(
        firestore,
        async (transaction) => {
          const snapshots = await Promise.all(
            paths.map((path) => transaction.get(doc(firestore, path))),
          )
          const plan = buildPlan(snapshots.map((snapshot) => decodeSnapshots([snapshot])[0]))
          for (const write of plan.writes) {
            if (write.isCreate) transaction.set(doc(firestore, write.path), toFirestoreData(write))
            else transaction.update(doc(firestore, write.path), toFirestoreData(write))
          }
          return plan
        },
        { maxAttempts: 1 },
      ).catch(throwConvertedError),

    getChanges: (collectionPath, sinceMs, pageSize) =>
      getPage(
        query(
          collection(firestore, collectionPath),
          where("syncedAt", ">=", Timestamp.fromMillis(sinceMs)),
          orderBy("syncedAt"),
        ),
        pageSize,
      ),
  }
}
