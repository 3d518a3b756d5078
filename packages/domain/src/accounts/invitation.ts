import type { CreatedByUser, SyncedDocument } from "../sync/synced-document"
import type { Role } from "./user"

export interface Invitation extends SyncedDocument, CreatedByUser {
  email: string
  role: Role
  expiresAt: number
  status: "pending" | "accepted" | "revoked"
}
