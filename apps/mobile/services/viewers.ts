import type { ComponentType } from "react"

export interface PdfViewProps {
  /** A local file, from `FileSystem.getUri`. */
  uri: string
  /** Shows only the first page, fitted to the view and without gestures. */
  isThumbnail?: boolean
  onPageChange?: (pageIndex: number, pageCount: number) => void
  onError: () => void
}

export interface WebFrameProps {
  /** The frame never leaves the origin of this URL. */
  url: string
  /** The accessible name. */
  title: string
  onMessage?: (text: string, sendReply: (text: string) => void) => void
  onLoad?: () => void
  /** A browser does not report that a frame failed to load, so callers also need a timeout. */
  onError: () => void
}

/** Each view fills its parent. */
export interface Viewers {
  PdfView: ComponentType<PdfViewProps>
  WebFrame: ComponentType<WebFrameProps>
  modelViewerUrl: string
}
