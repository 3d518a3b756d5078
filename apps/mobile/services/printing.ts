import type { ComponentType } from "react"
import type { PdfViewProps } from "./viewers"

/** Whole points (1/72 inch): expo-print takes integers on Android. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
}

export const PAGE_MARGIN_PT = 42

export interface PrintDocument {
  /** A complete page with a `head`. Images must be data URIs: iOS prints no local file. */
  html: string
  paper: keyof typeof PAPER_SIZES
}

/** Makes a PDF for the share sheet on a phone, and a page for the print dialog in a browser. */
export interface Printing {
  /** Returns the URI of a temporary file, which the caller passes to `releaseDocument`. */
  renderDocument: (document: PrintDocument) => Promise<string>
  releaseDocument: (uri: string) => void
  /** Fills its parent. */
  Preview: ComponentType<Omit<PdfViewProps, "isThumbnail">>
  /** `baseName` is the file name without an extension. */
  shareDocument: (uri: string, baseName: string) => Promise<void>
  /** The label of the button that calls `shareDocument`. */
  shareLabel: string
}

/** Returns `html` with the `@page` rule from which Chromium takes size, margins and page numbers. */
export function addPageRule({ html, paper }: PrintDocument): string {
  const { width, height } = PAPER_SIZES[paper]
  const pageRule = `@page {
    size: ${width}pt ${height}pt;
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font-size: 9px }
  }`
  return html.replace("</head>", `<style>${pageRule}</style></head>`)
}
