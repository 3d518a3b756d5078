import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import type { RemoteDocument } from "@/services/remote-database"

/** What the snapshots of the full and the lite Firestore client have in common. */
interface Snapshot {
  id: string
  data: () => Record<string, unknown> | undefined
}

/** Omits missing documents, and malformed ones so that they cannot stop a colleague's sync. */
export function decodeSnapshots(snapshots: Snapshot[]): RemoteDocument[] {
  return snapshots.flatMap((snapshot) => {
    const data = snapshot.data()
    try {
      return data ? [decodeDocument(snapshot.id, data)] : []
    } catch (error) {
      console.error(`Cannot decode document ${snapshot.id}`, error)
      return []
    }
  })
}
