import type { Phase } from "../projects/project"
import type { WidgetKey } from "./widget"

/**
 * The widgets that an empty dashboard suggests. Small counters come in pairs, since two share a
 * row.
 */
export const SUGGESTED_WIDGETS: Record<Phase, readonly WidgetKey[]> = {
  screening: [
    { kind: "counter", source: "sites/shortlisted" },
    { kind: "counter", source: "checklist" },
    { kind: "status_breakdown", source: "sites" },
    { kind: "map_snapshot", source: "project" },
    { kind: "status_breakdown", source: "records" },
  ],
  development: [
    { kind: "counter", source: "secured-capacity" },
    { kind: "counter", source: "issues/open" },
    { kind: "counter", source: "documents/in-review" },
    { kind: "status_breakdown", source: "records" },
    { kind: "timeseries", source: "answers/site-survey/surveyedHa/sum" },
    { kind: "status_breakdown", source: "parcels" },
    { kind: "map_snapshot", source: "project" },
  ],
  permitting: [
    { kind: "counter", source: "checklist" },
    { kind: "counter", source: "documents/approved" },
    { kind: "status_breakdown", source: "documents/review-time" },
    { kind: "status_breakdown", source: "documents/discipline" },
    { kind: "counter", source: "secured-capacity" },
    { kind: "status_breakdown", source: "answers/environmental-observation/category" },
  ],
  construction: [
    { kind: "counter", source: "issues/open" },
    { kind: "counter", source: "records/submitted" },
    { kind: "timeseries", source: "answers/daily-construction-report/crewCount/sum" },
    { kind: "status_breakdown", source: "issues" },
    { kind: "counter", source: "checklist" },
    { kind: "counter", source: "answers/daily-construction-report/delayHours/sum" },
    { kind: "map_snapshot", source: "project" },
  ],
  operation: [
    { kind: "counter", source: "readings/energy" },
    { kind: "counter", source: "assets/ok" },
    { kind: "timeseries", source: "readings/energy" },
    { kind: "status_breakdown", source: "assets" },
    { kind: "counter", source: "issues/open" },
    { kind: "counter", source: "records/submitted" },
    { kind: "map_snapshot", source: "project" },
  ],
  decommissioned: [
    { kind: "counter", source: "issues/open" },
    { kind: "counter", source: "documents/in-review" },
    { kind: "status_breakdown", source: "documents/discipline" },
    { kind: "status_breakdown", source: "records" },
  ],
}
