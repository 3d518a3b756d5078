import { getServerWriteFields, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { chunk } from "es-toolkit"
import { getApps, initializeApp } from "firebase-admin/app"
import { getFirestore } from "firebase-admin/firestore"
import { createServerStamp } from "../../apps/backend/src/core/audit"
import { getCollection, type Scope, toFirestoreData } from "../../apps/backend/src/core/documents"
import { BACKEND_PORTS, DEV_HOST, DEV_PROJECT_ID } from "../settings"

const WRITES_PER_BATCH = 100

/** Points the Admin SDK of this process at the emulators. */
export function connectAdminToEmulators(): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${DEV_HOST}:${BACKEND_PORTS.firestore}`
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${DEV_HOST}:${BACKEND_PORTS.auth}`
  process.env.METADATA_SERVER_DETECTION = "none"
  if (getApps().length === 0) initializeApp({ projectId: DEV_PROJECT_ID })
}

/** Stores `writes` with the Admin SDK, to which the rules do not apply. Triggers run as usual. */
export async function seedDocuments(scope: Scope, writes: DocumentWrite[]): Promise<void> {
  connectAdminToEmulators()
  const stamp = createServerStamp()
  for (const batchWrites of chunk(writes, WRITES_PER_BATCH)) {
    const batch = getFirestore().batch()
    for (const write of batchWrites) {
      const reference = getCollection(scope, write.collection).doc(write.documentId)
      const editedAt = Number(write.fields.createdAt ?? stamp.editedAt)
      const data = toFirestoreData(getServerWriteFields(write, { ...stamp, editedAt }))
      if (write.operation === "create") batch.set(reference, data)
      else batch.update(reference, data)
    }
    await batch.commit()
  }
}
