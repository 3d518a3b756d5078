import { FORM_OPTIONS } from "@/lib/route-options"
import { AssetEditorScreen } from "./asset-editor-screen"
import { AssetListScreen } from "./asset-list-screen"
import { AssetScreen } from "./asset-screen"
import { FlightComparisonScreen } from "./flights/flight-comparison-screen"
import { FlightEditorScreen } from "./flights/flight-editor-screen"
import { FlightListScreen } from "./flights/flight-list-screen"
import { FlightScreen } from "./flights/flight-screen"
import { ReadingEditorScreen } from "./readings/reading-editor-screen"
import { ReadingImportScreen } from "./readings/reading-import-screen"
import { SiteTurbinesScreen } from "./site-turbines-screen"

export const OPERATION_SCREENS = {
  Assets: { screen: AssetListScreen, linking: "projects/:projectId/assets" },
  Asset: { screen: AssetScreen, linking: "projects/:projectId/assets/:assetId" },
  AssetEditor: {
    screen: AssetEditorScreen,
    linking: "projects/:projectId/edit-asset",
    options: FORM_OPTIONS,
  },
  SiteTurbines: {
    screen: SiteTurbinesScreen,
    linking: "projects/:projectId/site-turbines",
    options: FORM_OPTIONS,
  },
  ReadingEditor: {
    screen: ReadingEditorScreen,
    linking: "projects/:projectId/assets/:assetId/new-reading",
    options: FORM_OPTIONS,
  },
  ReadingImport: {
    screen: ReadingImportScreen,
    linking: "projects/:projectId/import-readings",
    options: FORM_OPTIONS,
  },
  DroneFlights: { screen: FlightListScreen, linking: "projects/:projectId/flights" },
  DroneFlight: { screen: FlightScreen, linking: "projects/:projectId/flights/:flightId" },
  FlightEditor: {
    screen: FlightEditorScreen,
    linking: "projects/:projectId/edit-flight",
    options: FORM_OPTIONS,
  },
  FlightComparison: {
    screen: FlightComparisonScreen,
    linking: "projects/:projectId/assets/:assetId/compare",
  },
}
