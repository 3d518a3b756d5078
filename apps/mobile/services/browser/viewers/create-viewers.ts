import { MODEL_VIEWER_PATH } from "@acrewatt/domain/documents/model-viewer-protocol"
import type { Viewers } from "@/services/viewers"
import { BrowserPdfView } from "./browser-pdf-view"
import { BrowserWebFrame } from "./browser-web-frame"

export function createViewers(functionsUrl: string): Viewers {
  return {
    PdfView: BrowserPdfView,
    WebFrame: BrowserWebFrame,
    modelViewerUrl: functionsUrl + MODEL_VIEWER_PATH,
  }
}
