import { MODEL_VIEWER_PATH } from "@acrewatt/domain/documents/model-viewer-protocol"
import type { Viewers } from "@/services/viewers"
import { NativePdfView } from "./native-pdf-view"
import { NativeWebFrame } from "./native-web-frame"

export function createViewers(functionsUrl: string): Viewers {
  return {
    PdfView: NativePdfView,
    WebFrame: NativeWebFrame,
    modelViewerUrl: functionsUrl + MODEL_VIEWER_PATH,
  }
}
