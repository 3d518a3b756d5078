import { DocumentAnalyticsScreen } from "./document-analytics-screen"
import { WidgetPickerScreen } from "./widget-picker-screen"
import { WidgetPreviewScreen } from "./widget-preview-screen"
import { WidgetRecordsScreen } from "./widget-records-screen"

export const DASHBOARD_SCREENS = {
  WidgetPicker: {
    screen: WidgetPickerScreen,
    linking: "projects/:projectId/widgets/new",
    options: { animation: "slide_from_bottom" as const },
  },
  WidgetPreview: { screen: WidgetPreviewScreen, linking: "projects/:projectId/widgets/preview" },
  WidgetRecords: { screen: WidgetRecordsScreen, linking: "projects/:projectId/widgets/records" },
  DocumentAnalytics: {
    screen: DocumentAnalyticsScreen,
    linking: "projects/:projectId/document-analytics",
  },
}
