import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from "@acrewatt/domain/documents/document"
import { DISCIPLINE_LABELS, DISCIPLINES } from "@acrewatt/domain/forms/template"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { millisecondsInDay } from "date-fns/constants"
import { sortBy } from "es-toolkit"
import { countDocuments, DOCUMENT_STATUS_ORDER, filterByStatus } from "@/lib/document-counts"
import { type DocumentEntry, filterDocumentEntries } from "@/lib/document-entries"
import { formatDate } from "@/lib/format-date"
import { formatCount, formatNumber } from "@/lib/format-number"
import { DOCUMENT_STATUS_TONES } from "@/lib/tones"
import { type BarRow, listStatusCounts, type StatusScheme } from "./widget-content"

export const NO_REVIEWS_MESSAGE = "Nothing is waiting for review."

export const DOCUMENT_SCHEME: StatusScheme<DocumentStatus> = {
  statuses: DOCUMENT_STATUS_ORDER,
  labels: DOCUMENT_STATUS_LABELS,
  tones: DOCUMENT_STATUS_TONES,
  getLink: (status) => ({ route: "Documents", status }),
  emptyMessage: "Documents are counted here once the team uploads them.",
}

interface PendingReview {
  entry: DocumentEntry
  startedAt: number
}

/** Returns one row for each discipline that has documents. */
export function listDisciplineRows(allEntries: readonly DocumentEntry[]): BarRow[] {
  return DISCIPLINES.flatMap((discipline): BarRow[] => {
    const entries = filterDocumentEntries(allEntries, { query: "", status: "all", discipline })
    if (entries.length === 0) return []
    const counts = listStatusCounts(DOCUMENT_SCHEME, (status) => countDocuments(entries, status))
    return [
      {
        id: discipline,
        label: DISCIPLINE_LABELS[discipline],
        valueText: formatNumber(entries.length),
        caption: counts
          .map(({ count, label }) => `${formatNumber(count)} ${label.toLowerCase()}`)
          .join(" · "),
        segments: counts.map(({ count, tone }) => ({ value: count, tone })),
        link: { route: "Documents", discipline },
      },
    ]
  })
}

/** Returns the documents in review, earliest start of the review first. */
export function listPendingReviews(entries: readonly DocumentEntry[]): PendingReview[] {
  const reviews = filterByStatus(entries, "in_review").map((entry) => ({
    entry,
    startedAt: entry.latestVersion?.statusChangedAt ?? entry.changedAt,
  }))
  return sortBy(reviews, ["startedAt"])
}

/** The duration is in calendar days of `timeZone`. */
export function buildReviewRow(
  { entry: { document }, startedAt }: PendingReview,
  today: CalendarDate,
  timeZone: string,
): BarRow {
  const startDate = getZoneClock(timeZone).getDate(startedAt)
  const dayCount = Math.max(0, (Date.parse(today) - Date.parse(startDate)) / millisecondsInDay)
  return {
    id: document.id,
    label: document.title,
    valueText: dayCount === 0 ? "Today" : formatCount(dayCount, "day"),
    caption: `${DISCIPLINE_LABELS[document.discipline]} · version ${document.currentVersion} · since ${formatDate(startDate)}`,
    segments: [{ value: dayCount, tone: DOCUMENT_STATUS_TONES.in_review }],
    link: { route: "Document", documentId: document.id },
  }
}
