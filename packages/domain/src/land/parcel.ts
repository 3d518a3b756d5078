import type { CalendarDate } from "../calendar-date"
import type { AreaGeometry } from "../geometry"
import type { FieldEdits } from "../sync/field-edits"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

/** firestore.rules repeats these limits. */
export const MAX_PARCEL_NUMBER_LENGTH = 80
export const MAX_OWNER_REF_LENGTH = 500

export const LEASE_STATUSES = ["unknown", "contacted", "negotiating", "signed", "declined"] as const

export type LeaseStatus = (typeof LEASE_STATUSES)[number]

export const LEASE_STATUS_LABELS: Record<LeaseStatus, string> = {
  unknown: "Not contacted",
  contacted: "Contacted",
  negotiating: "Negotiating",
  signed: "Signed",
  declined: "Declined",
}

export interface LandownerContact {
  name: string
  phone: string
  email: string
}

export interface LeaseFields {
  leaseStatus: LeaseStatus
  contact: LandownerContact | null
  accessNotes: string
  followUpDate: CalendarDate | null
}

export interface Parcel extends ProjectChild, CreatedByUser, LeaseFields {
  parcelNumber: string
  geometry: AreaGeometry
  /** The landowner of record. */
  ownerRef: string
  assigneeId: string | null
  fieldEdits: FieldEdits
}

/** The values that the rules require of a new parcel in the fields that the server writes. */
export const NEW_PARCEL_STATE = {
  leaseStatus: "unknown",
  contact: null,
  accessNotes: "",
  followUpDate: null,
  assigneeId: null,
  fieldEdits: {},
} satisfies Partial<Parcel>

export function matchesLeaseStatus(parcel: Parcel, filter: LeaseStatus | "all"): boolean {
  return filter === "all" || parcel.leaseStatus === filter
}

export function getParcelTitle({ parcelNumber }: Pick<Parcel, "parcelNumber">): string {
  return `Parcel ${parcelNumber}`
}
