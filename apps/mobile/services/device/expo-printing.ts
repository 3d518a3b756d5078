import { withTimeout } from "es-toolkit"
import { File } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"
import { addPageRule, PAGE_MARGIN_PT, PAPER_SIZES, type Printing } from "@/services/printing"
import { createExpoFileSharing } from "./expo-file-sharing"
import { NativePdfView } from "./viewers/native-pdf-view"

/** expo-print never settles if the system terminates the process of its web view. */
const RENDER_TIMEOUT_MS = 90_000

const IOS_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
}

export const expoPrinting: Printing = {
  Preview: NativePdfView,
  shareLabel: "Share PDF",

  async renderDocument(document) {
    // Android has no `margins` option, and scales text by the system font size without `textZoom`.
    const platformOptions =
      Platform.OS === "ios"
        ? { html: document.html, margins: IOS_MARGINS }
        : { html: addPageRule(document), textZoom: 100 }
    const { uri } = await withTimeout(
      () => printToFileAsync({ ...PAPER_SIZES[document.paper], ...platformOptions }),
      RENDER_TIMEOUT_MS,
    )
    return uri
  },

  releaseDocument(uri) {
    const file = new File(uri)
    // The system may already have cleared the cache directory.
    if (file.exists) file.delete()
  },

  shareDocument: (uri, baseName) =>
    createExpoFileSharing().shareFile({
      uri,
      fileName: `${baseName}.pdf`,
      mimeType: "application/pdf",
    }),
}
