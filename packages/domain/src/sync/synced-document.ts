/** The fields of every synced entity. All instants in the data model are epoch milliseconds. */
export interface SyncedDocument {
  id: string
  /** When the owner made the last direct write. The later one wins a conflict. */
  updatedAt: number
  /** Server time of the last write. It orders versions of a document and is not for display. */
  syncedAt: number
  /** The last direct write. A retry that finds its own id here was already applied. */
  mutationId: string
  deletedAt: number | null
}

export interface ProjectChild extends SyncedDocument {
  projectId: string
}

export interface CreatedByUser {
  createdBy: string
  createdAt: number
}
