import { FORM_OPTIONS } from "@/lib/route-options"
import { DocumentAnalyticsScreen } from "./document-analytics-screen"
import { WidgetPickerScreen } from "./widget-picker-screen"
import { WidgetPreviewScreen } from "./widget-preview-screen"
import { WidgetRecordsScreen } from "./widget-records-screen"

export const DASHBOARD_SCREENS = {
  WidgetPicker: {
    screen: WidgetPickerScreen,
    linking: "projects/:projectId/widgets/new",
    options: FORM_OPTIONS,
  },
  WidgetPreview: { screen: WidgetPreviewScreen, linking: "projects/:projectId/widgets/preview" },
  WidgetRecords: { screen: WidgetRecordsScreen, linking: "projects/:projectId/widgets/records" },
  DocumentAnalytics: {
    screen: DocumentAnalyticsScreen,
    linking: "projects/:projectId/document-analytics",
  },
}
