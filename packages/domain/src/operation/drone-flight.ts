import type { CalendarDate } from "../calendar-date"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export interface DroneFlight extends ProjectChild, CreatedByUser {
  flownAt: CalendarDate
  notes: string
  mediaIds: string[]
}
