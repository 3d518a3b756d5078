import { RecordChoiceScreen } from "./record-choice-screen"
import { ReportScreen } from "./report-screen"
import { ReportsScreen } from "./reports-screen"

export const REPORT_SCREENS = {
  Reports: { screen: ReportsScreen, linking: "projects/:projectId/reports" },
  Report: { screen: ReportScreen, linking: "projects/:projectId/reports/:kind" },
  ReportRecords: { screen: RecordChoiceScreen, linking: "projects/:projectId/report-records" },
}
