import { FORM_OPTIONS } from "@/lib/route-options"
import { DocumentScreen } from "./document-screen"
import { LinkRecordsScreen } from "./link-records-screen"

export const DOCUMENT_SCREENS = {
  Document: { screen: DocumentScreen, linking: "projects/:projectId/documents/:documentId" },
  LinkRecords: {
    screen: LinkRecordsScreen,
    linking: "projects/:projectId/documents/:documentId/records",
    options: FORM_OPTIONS,
  },
}
