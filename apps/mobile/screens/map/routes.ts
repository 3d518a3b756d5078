import { OfflineDownloadScreen } from "./offline-download-screen"

export const MAP_SCREENS = {
  OfflineDownload: { screen: OfflineDownloadScreen, linking: "projects/:projectId/offline" },
}
