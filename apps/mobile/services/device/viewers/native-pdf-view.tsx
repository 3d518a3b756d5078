import { isPdfEncrypted } from "@acrewatt/domain/documents/pdf-encryption"
import { attempt } from "es-toolkit"
import { File } from "expo-file-system"
import { type ReactNode, useEffect, useMemo } from "react"
import { Platform } from "react-native"
import PdfRendererView from "react-native-pdf-renderer"
import { readFileRange } from "@/services/device/device-file-system"
import type { PdfViewProps } from "@/services/viewers"

const MAX_ZOOM = 8
/** The longer side of a page's bitmap on Android. The default, 2048, is 57 dpi on a 36-inch sheet. */
const PAGE_RESOLUTION_PX = 3072
const THUMBNAIL_RESOLUTION_PX = 1024

/** Android throws a SecurityException for a PDF with a password, which the library does not catch. */
function canRenderPdf(uri: string): boolean {
  if (Platform.OS !== "android") return true
  const file = new File(uri)
  const [, isEncrypted] = attempt(() =>
    isPdfEncrypted((offset, length) => readFileRange(file, offset, length), file.size),
  )
  return isEncrypted === false
}

/** Draws with PDFKit on iOS and PdfRenderer on Android, whose WebView shows no PDF. */
export function NativePdfView({
  uri,
  isThumbnail = false,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const canRender = useMemo(() => canRenderPdf(uri), [uri])

  useEffect(() => {
    if (!canRender) onError()
  }, [canRender, onError])

  if (!canRender) return null
  return (
    <PdfRendererView
      source={uri}
      singlePage={isThumbnail}
      maxZoom={isThumbnail ? 1 : MAX_ZOOM}
      maxPageResolution={isThumbnail ? THUMBNAIL_RESOLUTION_PX : PAGE_RESOLUTION_PX}
      onPageChange={onPageChange}
      onError={onError}
      style={{ backgroundColor: "transparent" }}
    />
  )
}
