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

/** An organisation has one owner, who changes only by a transfer. */
export const ASSIGNABLE_ROLES = ROLES.filter((role) => role !== "owner")

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  landman: "Landman",
  surveyor: "Surveyor",
  contractor: "Contractor",
  operator: "Operator",
  viewer: "Viewer",
}

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: "Holds the subscription and advances phases",
  admin: "Manages projects, members and reviews",
  landman: "Works parcels, leases and candidate sites",
  surveyor: "Surveys sites, parcels and constraints",
  contractor: "Files daily reports, issues and assets",
  operator: "Logs inspections, readings and flights",
  viewer: "Reads and exports, but cannot edit",
}

/** A member of an organisation. Its id is the Auth user id; a removed member is a tombstone. */
export interface User extends SyncedDocument {
  orgId: string
  displayName: string
  email: string
  role: Role
}

export type Actor = Pick<User, "id" | "role">
