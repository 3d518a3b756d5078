import { ExportScreen } from "./export-screen"
import { ExportUnsentScreen } from "./export-unsent-screen"
import { ImportBoundaryScreen } from "./import-boundary-screen"
import { ImportScreen } from "./import-screen"
import { PROJECT_IMPORT_TARGETS } from "./import-targets"

const options = { animation: "slide_from_bottom" as const }

export const TRANSFER_SCREENS = {
  Import: {
    screen: ImportScreen,
    linking: `projects/:projectId/import/:target(${PROJECT_IMPORT_TARGETS.join("|")})`,
    options,
  },
  ImportBoundary: { screen: ImportBoundaryScreen, linking: "import-boundary", options },
  Export: { screen: ExportScreen, linking: "projects/:projectId/export", options },
  ExportUnsent: { screen: ExportUnsentScreen, linking: "sync/export", options },
}
