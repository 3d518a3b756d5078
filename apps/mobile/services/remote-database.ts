import type { CollectionName, DocumentTypes } from "@acrewatt/domain/sync/collections"

export type RemoteDocument = DocumentTypes[CollectionName]

export interface RemoteWrite {
  path: string
  isCreate: boolean
  fields: Record<string, unknown>
}

export type QueryFilter = [field: string, operator: "==" | ">=" | "<=" | "in", value: unknown]

export interface ChangePage {
  documents: RemoteDocument[]
  /** Null on the last page. */
  getNextPage: ((pageSize: number) => Promise<ChangePage>) | null
}

/** The SDK processes a snapshot in one task, so a listener covers only this many newest changes. */
export const LISTENER_WINDOW_SIZE = 100

export interface ChangeListener {
  onDocuments: (documents: RemoteDocument[]) => void
  /** The subscription has ended when this is called. */
  onError: (error: unknown) => void
}

/** The shared database. Methods reject with `RemoteError`, and never retry or time out. */
export interface RemoteDatabase {
  getDocument: (path: string) => Promise<RemoteDocument | undefined>
  queryDocuments: (collectionPath: string, filters: QueryFilter[]) => Promise<RemoteDocument[]>
  /** Stores all `writes` or none, without reading first. */
  commitBatch: (writes: RemoteWrite[]) => Promise<void>
  /** Reads `paths` and stores the writes of the resulting plan, unless one of them changed. */
  runTransaction: <Plan extends { writes: RemoteWrite[] }>(
    paths: string[],
    buildPlan: (stored: (RemoteDocument | undefined)[]) => Plan,
  ) => Promise<Plan>
  /** Returns the first page of the documents whose `syncedAt` is at least `sinceMs`. */
  getChanges: (collectionPath: string, sinceMs: number, pageSize: number) => Promise<ChangePage>
  /** Of more than `LISTENER_WINDOW_SIZE` changes at once, the older ones are left out. */
  subscribeToChanges: (
    collectionPath: string,
    sinceMs: number,
    listener: ChangeListener,
  ) => () => void
  subscribeToDocument: (path: string, listener: ChangeListener) => () => void
}
