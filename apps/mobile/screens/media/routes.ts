import { GalleryScreen } from "./gallery-screen"
import { MediaViewerScreen } from "./media-viewer-screen"

export const MEDIA_SCREENS = {
  Gallery: { screen: GalleryScreen, linking: "projects/:projectId/gallery" },
  MediaViewer: { screen: MediaViewerScreen, linking: "projects/:projectId/media/:mediaId" },
}
