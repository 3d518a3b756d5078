import { FORM_OPTIONS } from "@/lib/route-options"
import { ExportScreen } from "./export/export-screen"
import { ExportUnsentScreen } from "./export/export-unsent-screen"
import { ImportBoundaryScreen } from "./import/import-boundary-screen"
import { ImportScreen } from "./import/import-screen"
import { PROJECT_IMPORT_TARGETS } from "./import/import-targets"

export const TRANSFER_SCREENS = {
  Import: {
    screen: ImportScreen,
    linking: `projects/:projectId/import/:target(${PROJECT_IMPORT_TARGETS.join("|")})`,
    options: FORM_OPTIONS,
  },
  ImportBoundary: {
    screen: ImportBoundaryScreen,
    linking: "import-boundary",
    options: FORM_OPTIONS,
  },
  Export: { screen: ExportScreen, linking: "projects/:projectId/export", options: FORM_OPTIONS },
  ExportUnsent: { screen: ExportUnsentScreen, linking: "sync/export", options: FORM_OPTIONS },
}
