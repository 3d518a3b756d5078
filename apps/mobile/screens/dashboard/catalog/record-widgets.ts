import {
  aggregateRecordsByDay,
  listRecentRecords,
  SERIES_DAY_COUNT,
} from "@acrewatt/domain/dashboard/daily-series"
import { RECORD_STATUS_LABELS, type RecordStatus } from "@acrewatt/domain/forms/field-record"
import { formatNumber } from "@/lib/format-number"
import { countRecordsByStatus } from "@/lib/record-entries"
import { RECORD_STATUS_TONES } from "@/lib/tones"
import { buildBreakdown, buildCounter, type StatusScheme } from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Field records"

const RECORD_SCHEME: StatusScheme<RecordStatus> = {
  statuses: ["reviewed", "submitted", "queued", "draft"],
  labels: RECORD_STATUS_LABELS,
  tones: RECORD_STATUS_TONES,
  getLink: (status) => ({ route: "Field", status }),
  emptyMessage: "No field records yet. They are counted here as the team files them.",
}

export const RECORD_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "records",
    title: "All field records",
    group: GROUP,
    inputNames: ["recordEntries"],
    computeContent: ({ recordEntries }) =>
      buildCounter(recordEntries.length, RECORD_SCHEME.getLink()),
  }),
  defineWidget({
    kind: "counter",
    source: "records/submitted",
    title: "Records to review",
    group: GROUP,
    inputNames: ["recordEntries"],
    computeContent: ({ recordEntries }) =>
      buildCounter(
        countRecordsByStatus(recordEntries).submitted,
        RECORD_SCHEME.getLink("submitted"),
      ),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "records",
    title: "Field records by status",
    group: GROUP,
    inputNames: ["recordEntries"],
    computeContent({ recordEntries }) {
      const counts = countRecordsByStatus(recordEntries)
      return buildBreakdown(RECORD_SCHEME, recordEntries.length, (status) => counts[status])
    },
  }),
  defineWidget({
    kind: "timeseries",
    source: "records",
    title: "Field records a day",
    group: GROUP,
    inputNames: ["recordEntries", "today"],
    listRecords: ({ recordEntries, today }) => listRecentRecords(recordEntries, today),
    computeContent({ recordEntries, today }) {
      const records = listRecentRecords(recordEntries, today)
      return {
        type: "series",
        variant: "columns",
        axisTitle: `${formatNumber(records.length)} in the last ${SERIES_DAY_COUNT} days`,
        days: aggregateRecordsByDay(records, today, (dayRecords) => dayRecords.length),
        link: { route: "WidgetRecords", kind: "timeseries", source: "records" },
      }
    },
  }),
]
