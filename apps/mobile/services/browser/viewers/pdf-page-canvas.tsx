import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react"
import type { PDFDocumentProxy } from "unpdf/pdfjs"

/** The longer side of a drawn page in pixels, which keeps a drawing sharp when it is zoomed. */
const FULL_PAGE_SIZE = 2600
const THUMBNAIL_SIZE = 1100

interface PdfPageCanvasProps {
  pdf: PDFDocumentProxy
  pageIndex: number
  isThumbnail: boolean
  onError: () => void
}

export function PdfPageCanvas({
  pdf,
  pageIndex,
  isThumbnail,
  onError,
}: PdfPageCanvasProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const [isDrawn, setIsDrawn] = useState(false)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    let isCancelled = false

    async function drawPage(canvas: HTMLCanvasElement): Promise<void> {
      const page = await pdf.getPage(pageIndex + 1)
      if (isCancelled) return
      const { width, height } = page.getViewport({ scale: 1 })
      const scale = (isThumbnail ? THUMBNAIL_SIZE : FULL_PAGE_SIZE) / Math.max(width, height)
      const viewport = page.getViewport({ scale })
      canvas.width = viewport.width
      canvas.height = viewport.height
      await page.render({ canvas, viewport }).promise
      setIsDrawn(true)
    }

    if (canvasRef.current)
      drawPage(canvasRef.current).catch(() => {
        if (!isCancelled) reportError()
      })
    return () => {
      isCancelled = true
    }
  }, [pdf, pageIndex, isThumbnail])

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageIndex + 1}`}
      style={{
        width: "100%",
        height: "100%",
        objectFit: "contain",
        visibility: isDrawn ? "inherit" : "hidden",
      }}
    />
  )
}
