import {
  collection,
  doc,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
} from "firebase/firestore"
import { LISTENER_WINDOW_SIZE, type RemoteDatabase } from "@/services/remote-database"
import { convertError } from "./convert-error"
import { decodeSnapshots } from "./decode-snapshots"

export type DatabaseListeners = Pick<RemoteDatabase, "subscribeToChanges" | "subscribeToDocument">

/**
 * Nothing is written through this client, so even a `fromCache` snapshot holds server data. It is
 * passed on, because `docChanges` does not repeat it later.
 */
export function createFirestoreListeners(firestore: Firestore): DatabaseListeners {
  return {
    subscribeToChanges: (collectionPath, sinceMs, { onDocuments, onError }) =>
      onSnapshot(
        query(
          collection(firestore, collectionPath),
          where("syncedAt", ">=", Timestamp.fromMillis(sinceMs)),
          orderBy("syncedAt", "desc"),
          limit(LISTENER_WINDOW_SIZE),
        ),
        (snapshot) => {
          // A removal is a document that has left the window. A deletion arrives as a tombstone.
          const changes = snapshot.docChanges().filter((change) => change.type !== "removed")
          onDocuments(decodeSnapshots(changes.map((change) => change.doc)))
        },
        (error) => onError(convertError(error)),
      ),
    subscribeToDocument: (path, { onDocuments, onError }) =>
      onSnapshot(
        doc(firestore, path),
        (snapshot) => onDocuments(decodeSnapshots([snapshot])),
        (error) => onError(convertError(error)),
      ),
  }
}
