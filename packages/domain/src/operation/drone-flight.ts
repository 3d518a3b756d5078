import type { CalendarDate } from "../calendar-date"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

/** firestore.rules repeats these limits. */
export const MAX_FLIGHT_IMAGE_COUNT = 5000
export const MAX_FLIGHT_NOTES_LENGTH = 10_000

export interface DroneFlight extends ProjectChild, CreatedByUser {
  flownAt: CalendarDate
  notes: string
  mediaIds: string[]
}
