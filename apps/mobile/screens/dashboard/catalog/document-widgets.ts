import { countDocuments, describeStatusOverlap } from "@/lib/document-counts"
import { formatNumber } from "@/lib/format-number"
import {
  buildReviewRow,
  DOCUMENT_SCHEME,
  listDisciplineRows,
  listPendingReviews,
  NO_REVIEWS_MESSAGE,
} from "./document-analytics"
import {
  buildBreakdown,
  buildCounter,
  buildProgressCounter,
  type WidgetLink,
} from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Documents"
const MAX_REVIEW_ROW_COUNT = 3
const ANALYTICS_LINK: WidgetLink = { route: "DocumentAnalytics" }

export const DOCUMENT_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "documents/in-review",
    title: "In review",
    group: GROUP,
    inputNames: ["documentEntries"],
    computeContent: ({ documentEntries }) =>
      buildCounter(
        countDocuments(documentEntries, "in_review"),
        DOCUMENT_SCHEME.getLink("in_review"),
        "document",
      ),
  }),
  defineWidget({
    kind: "counter",
    source: "documents/approved",
    title: "Approved",
    group: GROUP,
    inputNames: ["documentEntries"],
    computeContent: ({ documentEntries }) =>
      buildProgressCounter(
        countDocuments(documentEntries, "approved"),
        documentEntries.length,
        DOCUMENT_SCHEME.getLink("approved"),
        "document",
      ),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "documents",
    title: "Documents by status",
    group: GROUP,
    inputNames: ["documentEntries"],
    computeContent: ({ documentEntries }) => ({
      ...buildBreakdown(DOCUMENT_SCHEME, documentEntries.length, (status) =>
        countDocuments(documentEntries, status),
      ),
      caption: describeStatusOverlap(documentEntries),
    }),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "documents/discipline",
    title: "Documents by discipline",
    group: GROUP,
    inputNames: ["documentEntries"],
    computeContent({ documentEntries }) {
      const rows = listDisciplineRows(documentEntries)
      return rows.length === 0
        ? { type: "empty", message: DOCUMENT_SCHEME.emptyMessage, link: DOCUMENT_SCHEME.getLink() }
        : {
            type: "bars",
            rows,
            caption: describeStatusOverlap(documentEntries),
            link: ANALYTICS_LINK,
          }
    },
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "documents/review-time",
    title: "Longest in review",
    group: GROUP,
    inputNames: ["documentEntries", "today", "timeZone"],
    computeContent({ documentEntries, today, timeZone }) {
      const reviews = listPendingReviews(documentEntries)
      if (reviews.length === 0)
        return { type: "empty", message: NO_REVIEWS_MESSAGE, link: ANALYTICS_LINK }
      const hiddenCount = reviews.length - MAX_REVIEW_ROW_COUNT
      return {
        type: "bars",
        rows: reviews
          .slice(0, MAX_REVIEW_ROW_COUNT)
          .map((review) => buildReviewRow(review, today, timeZone)),
        caption: hiddenCount > 0 ? `${formatNumber(hiddenCount)} more in review` : undefined,
        link: ANALYTICS_LINK,
      }
    },
  }),
]
