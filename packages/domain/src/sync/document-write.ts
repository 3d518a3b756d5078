import type { CollectionName, DocumentTypes } from "./collections"
import type { SyncedDocument } from "./synced-document"

/** The fields of a document that its writer supplies. The sync layer adds the rest. */
export type DocumentFields<Collection extends CollectionName> = Omit<
  DocumentTypes[Collection],
  keyof SyncedDocument
>

export interface DocumentWrite {
  operation: "create" | "update" | "delete"
  collection: CollectionName
  documentId: string
  /** All fields for a create, the changed fields for an update, none for a delete. */
  fields: Record<string, unknown>
}

export interface WriteStamp {
  mutationId: string
  editedAt: number
}

export function buildCreate<Collection extends CollectionName>(
  collection: Collection,
  documentId: string,
  fields: DocumentFields<Collection>,
): DocumentWrite {
  return { operation: "create", collection, documentId, fields }
}

export function buildUpdate<Collection extends CollectionName>(
  collection: Collection,
  documentId: string,
  fields: Partial<DocumentFields<Collection>>,
): DocumentWrite {
  return { operation: "update", collection, documentId, fields }
}

export function buildDelete(collection: CollectionName, documentId: string): DocumentWrite {
  return { operation: "delete", collection, documentId, fields: {} }
}

/**
 * Returns the fields that a function stores for `write`, except `syncedAt`. An update leaves
 * `mutationId` and `updatedAt` alone, so that it does not make the owner's queued edit stale.
 */
export function getServerWriteFields(
  write: DocumentWrite,
  { mutationId, editedAt }: WriteStamp,
): Record<string, unknown> {
  switch (write.operation) {
    case "create":
      return { ...write.fields, mutationId, updatedAt: editedAt, deletedAt: null }
    case "update":
      return write.fields
    case "delete":
      return { deletedAt: editedAt }
  }
}

/** Returns the fields that a document's owner stores for `write`, except `syncedAt`. */
export function getOwnerWriteFields(
  write: DocumentWrite,
  stamp: WriteStamp,
): Record<string, unknown> {
  return {
    ...getServerWriteFields(write, stamp),
    mutationId: stamp.mutationId,
    updatedAt: stamp.editedAt,
  }
}

/**
 * Returns the document that results from storing `fields` over `stored`. Its `syncedAt` is a lower
 * bound of the commit time: later than `stored`, and earlier than the version that a pull brings.
 */
export function mergeFields(
  documentId: string,
  stored: SyncedDocument | undefined,
  fields: Record<string, unknown>,
): DocumentTypes[CollectionName] {
  const syncedAt = (stored?.syncedAt ?? 0) + 1
  return { ...stored, ...fields, id: documentId, syncedAt } as DocumentTypes[CollectionName]
}
