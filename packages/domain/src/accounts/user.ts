import type { SyncedDocument } from "../sync/synced-document"

export const ROLES = [
  "owner",
  "admin",
  "landman",
  "surveyor",
  "contractor",
  "operator",
  "viewer",
] as const

export type Role = (typeof ROLES)[number]

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  landman: "Landman",
  surveyor: "Surveyor",
  contractor: "Contractor",
  operator: "Operator",
  viewer: "Viewer",
}

/** A member of an organisation. Its id is the Auth user id; a removed member is a tombstone. */
export interface User extends SyncedDocument {
  orgId: string
  displayName: string
  email: string
  role: Role
}

export type Actor = Pick<User, "id" | "role">
