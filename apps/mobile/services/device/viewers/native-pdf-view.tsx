import type { ReactNode } from "react"
import PdfRendererView from "react-native-pdf-renderer"
import type { PdfViewProps } from "@/services/viewers"

const MAX_ZOOM = 8

/** Draws with PDFKit on iOS and PdfRenderer on Android, whose WebView shows no PDF. */
export function NativePdfView({
  uri,
  isThumbnail = false,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <PdfRendererView
      source={uri}
      singlePage={isThumbnail}
      maxZoom={isThumbnail ? 1 : MAX_ZOOM}
      onPageChange={onPageChange}
      onError={onError}
      style={{ backgroundColor: "transparent" }}
    />
  )
}
