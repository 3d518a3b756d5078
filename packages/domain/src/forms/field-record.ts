import { type CalendarDate, toCalendarDate } from "../calendar-date"
import type { GeoPoint } from "../geometry"
import type { ProjectChild, SyncedDocument } from "../sync/synced-document"

export const RECORD_STATUSES = ["draft", "queued", "submitted", "reviewed"] as const

/** `draft` and `queued` exist only on the author's phone. */
export type RecordStatus = (typeof RECORD_STATUSES)[number]

export const RECORD_STATUS_LABELS: Record<RecordStatus, string> = {
  draft: "Draft",
  queued: "Waiting to sync",
  submitted: "Submitted",
  reviewed: "Reviewed",
}

export interface RecordLocation extends GeoPoint {
  source: "gps" | "manual"
  accuracyM: number | null
}

export function toManualLocation({ latitude, longitude }: GeoPoint): RecordLocation {
  return { latitude, longitude, source: "manual", accuracyM: null }
}

/** Strokes as SVG path data in a box of `width` by `height`. */
export interface Signature {
  path: string
  width: number
  height: number
}

/** A list holds the chosen options of a multiple choice, or the media ids of a file field. */
export type FieldValue = string | number | boolean | string[] | RecordLocation | Signature

/** Answers by field key. An unanswered field is absent. */
export type FieldValues = Record<string, FieldValue>

export interface RecordReview {
  outcome: "accepted" | "correction_requested"
  comment: string
  reviewerId: string
  reviewedAt: number
}

export interface FieldRecord extends ProjectChild {
  templateId: string
  templateVersion: number
  parcelId: string | null
  assetId: string | null
  correctsRecordId: string | null
  location: RecordLocation | null
  values: FieldValues
  /** A record is `reviewed` whatever the outcome of its review. */
  status: "submitted" | "reviewed"
  review: RecordReview | null
  authorId: string
  /** When the form was opened. */
  createdAt: number
  /** The day that the record counts for: that of `createdAt` in the project's time zone, or earlier. */
  recordDate: CalendarDate
}

/** A record as lists show it: one on the server, or a draft or queued one on this phone. */
export interface RecordEntry extends Omit<FieldRecord, keyof SyncedDocument | "status"> {
  id: string
  status: RecordStatus
}

/** Returns the latest date that a correction of `original` counts for: the day `original` was filed. */
export function getMaxCorrectionDate(original: RecordEntry, timeZone: string): CalendarDate {
  const filingDate = toCalendarDate(original.createdAt, timeZone)
  return filingDate > original.recordDate ? filingDate : original.recordDate
}

/** Orders records newest first: by `recordDate`, and within a day by `createdAt`. */
export function compareRecordRecency(first: RecordEntry, second: RecordEntry): number {
  if (first.recordDate === second.recordDate) return second.createdAt - first.createdAt
  return first.recordDate < second.recordDate ? 1 : -1
}
