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
}
