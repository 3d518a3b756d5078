import { range } from "es-toolkit"
import { type ReactNode, type UIEvent, useEffect, useEffectEvent, useState } from "react"
import type { PDFDocumentProxy } from "unpdf/pdfjs"
import type { PdfViewProps } from "@/services/viewers"
import { PdfPageCanvas } from "./pdf-page-canvas"

/** Pages further than this from the current one are not drawn. */
const DRAWN_PAGE_DISTANCE = 3
const ZOOMED_WIDTH = "250%"

interface OpenPdf {
  pdf: PDFDocumentProxy
  /** Of the first page. A page of another shape is fitted into the same box. */
  aspectRatio: number
}

/** Draws with PDF.js, because mobile browsers show no PDF inside a page. A double tap zooms. */
export function BrowserPdfView({
  uri,
  isThumbnail = false,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const [openPdf, setOpenPdf] = useState<OpenPdf>()
  const [currentIndex, setCurrentIndex] = useState(0)
  const [isZoomed, setIsZoomed] = useState(false)
  const reportError = useEffectEvent(onError)
  const reportPageCount = useEffectEvent((pageCount: number) => onPageChange?.(0, pageCount))

  useEffect(() => {
    let isCancelled = false
    const loadingTask = import("unpdf/pdfjs").then(({ getDocument, VerbosityLevel }) =>
      getDocument({ url: uri, useSystemFonts: true, verbosity: VerbosityLevel.ERRORS }),
    )

    async function loadPdf(): Promise<void> {
      const pdf = await (await loadingTask).promise
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 })
      if (isCancelled) return
      setOpenPdf({ pdf, aspectRatio: width / height })
      reportPageCount(pdf.numPages)
    }

    loadPdf().catch(() => {
      if (!isCancelled) reportError()
    })
    return () => {
      isCancelled = true
      loadingTask
        .then((task) => task.destroy())
        .catch((error) => console.warn("Cannot release the PDF", error))
    }
  }, [uri])

  if (!openPdf) return null
  const { pdf, aspectRatio } = openPdf
  const pageProps = { pdf, isThumbnail, onError }

  function handleScroll({ currentTarget }: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget
    const pageIndex = Math.round(
      (scrollTop / Math.max(scrollHeight - clientHeight, 1)) * (pdf.numPages - 1),
    )
    setCurrentIndex(pageIndex)
    onPageChange?.(pageIndex, pdf.numPages)
  }

  if (isThumbnail) {
    return (
      <div style={{ position: "absolute", inset: 0 }}>
        <PdfPageCanvas {...pageProps} pageIndex={0} />
      </div>
    )
  }
  return (
    <div
      tabIndex={0}
      onScroll={handleScroll}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
      style={{ position: "absolute", inset: 0, overflow: "auto" }}
    >
      {range(pdf.numPages).map((pageIndex) => (
        <div
          key={pageIndex}
          style={{
            aspectRatio,
            width: isZoomed ? ZOOMED_WIDTH : "100%",
            marginBottom: 12,
            overflow: "hidden",
          }}
        >
          {Math.abs(pageIndex - currentIndex) <= DRAWN_PAGE_DISTANCE && (
            <PdfPageCanvas {...pageProps} pageIndex={pageIndex} />
          )}
        </div>
      ))}
    </div>
  )
}
