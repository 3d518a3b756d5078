import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type {
  FieldRecord,
  FieldValues,
  RecordReview,
  Signature,
} from "@acrewatt/domain/forms/field-record"
import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { DocumentFields } from "@acrewatt/domain/sync/document-write"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { tz } from "@date-fns/tz"
import { addMinutes, startOfDay } from "date-fns"
import { millisecondsInHour } from "date-fns/constants"
import { COUNTY_TIME_ZONE } from "../demo-projects"
import { getTimeDaysAgo, type SeededRandom } from "../demo-values"
import type { DemoParcel } from "../land/demo-parcels"
import type { PhotoScene } from "../photos/scenes"

/** Every record that is older than this is seeded as reviewed. */
const REVIEW_DELAY_DAYS = 7

export const DEMO_SIGNATURE: Signature = {
  path: "M90 250C120 150 150 70 130 90S100 200 190 130C230 90 150 90 170 190S230 170 245 185S240 235 275 195S300 160 305 205S350 150 360 180S370 230 410 175S440 215 520 150M140 265L470 235",
  width: 600,
  height: 340,
}

export interface DemoRecord extends Pick<
  FieldRecord,
  "id" | "projectId" | "templateId" | "parcelId" | "authorId" | "createdAt"
> {
  point: GeoPoint
  values: FieldValues
  /** The answer to the template's `photos` field. */
  photos: { scene: PhotoScene; caption?: string }[]
  correctionRequest?: string
}

/** Returns a time in the working day on which `epochMs` falls. */
export function getWorkingTime(epochMs: number, random: SeededRandom): number {
  const midnight = startOfDay(epochMs, { in: tz(COUNTY_TIME_ZONE) })
  return addMinutes(midnight, random.getInteger(8 * 60, 17 * 60)).getTime()
}

export function pickParcelPosition(
  parcel: DemoParcel,
  random: SeededRandom,
): Pick<DemoRecord, "projectId" | "parcelId" | "point"> {
  const [west, south, east, north] = getBoundingBox(parcel.geometry)
  const point = {
    longitude: random.getNumber(west, east),
    latitude: random.getNumber(south, north),
  }
  return isPointInArea(point, parcel.geometry)
    ? { projectId: parcel.projectId, parcelId: parcel.id, point }
    : pickParcelPosition(parcel, random)
}

export function getDemoPhotoId(record: DemoRecord, index: number): string {
  return `${record.id}-photo-${index}`
}

function buildReview(
  { createdAt, correctionRequest }: DemoRecord,
  reviewerId: string,
): RecordReview | null {
  const review = { reviewerId, reviewedAt: createdAt + 20 * millisecondsInHour }
  if (correctionRequest)
    return { ...review, outcome: "correction_requested", comment: correctionRequest }
  return createdAt < getTimeDaysAgo(REVIEW_DELAY_DAYS)
    ? { ...review, outcome: "accepted", comment: "" }
    : null
}

export function buildRecordFields(
  record: DemoRecord,
  reviewerId: string,
): DocumentFields<"records"> {
  const { projectId, templateId, parcelId, authorId, createdAt, point, values } = record
  const photos = record.photos.map((_photo, index) => getDemoPhotoId(record, index))
  const review = buildReview(record, reviewerId)
  return {
    projectId,
    templateId,
    templateVersion: 1,
    parcelId,
    assetId: null,
    correctsRecordId: null,
    location: { ...point, source: "gps", accuracyM: 4 },
    values: photos.length > 0 ? { ...values, photos } : values,
    status: review ? "reviewed" : "submitted",
    review,
    authorId,
    createdAt,
    recordDate: toCalendarDate(createdAt, COUNTY_TIME_ZONE),
  }
}
