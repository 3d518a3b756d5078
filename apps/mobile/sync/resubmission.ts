// A power loss can restore a draft whose record the server already has. The server ignores a repeated
// create, and with it whatever the user has changed in that draft since.
import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { CollectionDocument } from "@acrewatt/domain/sync/collections"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { isEqual } from "es-toolkit"
import type { DraftInputField } from "@/stores/draft-store"
import type { Mutation } from "@/stores/mutation-store"
import type { SyncContext } from "./sync-context"
import type { Writer } from "./writer"

/** The field of a record or of its MediaItems that stores each input of a draft. */
const INPUT_FIELDS: Record<DraftInputField, keyof FieldRecord | keyof MediaItem> = {
  answers: "values",
  attachments: "caption",
  parcelId: "parcelId",
  assetId: "assetId",
  location: "location",
  recordDate: "recordDate",
}

/** Returns true if `write` differs from `stored` in one of `INPUT_FIELDS`. */
export function hasNewInput(write: DocumentWrite, stored: object = {}): boolean {
  return Object.values(INPUT_FIELDS).some(
    (name) => !isEqual(write.fields[name], Reflect.get(stored, name)),
  )
}

/**
 * Queues a correction if the server kept another version of the record in `mutation`. A caption
 * cannot be corrected, so it becomes a notice. `documents` holds the server's result for each write.
 */
export async function saveIgnoredInput(
  { notices }: SyncContext,
  writer: Writer,
  mutation: Mutation,
  documents: CollectionDocument[],
): Promise<void> {
  if (mutation.call || mutation.writes[0]?.collection !== "records") return
  const { projectId, groupId, label, editedAt } = mutation

  for (const [index, write] of mutation.writes.entries()) {
    if (!hasNewInput(write, documents[index]?.document)) continue
    // The same for each attempt, so that a retry adds nothing.
    const id = `${write.documentId}-${mutation.deviceTimeMs}`
    if (write.collection === "records") {
      const fields = { ...write.fields, correctsRecordId: write.documentId }
      const writes = [{ ...write, documentId: id, fields }]
      await writer.saveWrites({ mutationId: id, projectId, groupId, label, writes })
    } else if (write.collection === "media") {
      const captionLabel = `Caption “${String(write.fields.caption)}”`
      await notices.saveItem({ id, projectId, label: captionLabel, editedAt, outcome: "locked" })
    }
  }
}
