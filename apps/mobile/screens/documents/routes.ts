import { DocumentScreen } from "./document-screen"
import { LinkRecordsScreen } from "./link-records-screen"

export const DOCUMENT_SCREENS = {
  Document: { screen: DocumentScreen, linking: "projects/:projectId/documents/:documentId" },
  LinkRecords: {
    screen: LinkRecordsScreen,
    linking: "projects/:projectId/documents/:documentId/records",
    options: { animation: "slide_from_bottom" as const },
  },
}
