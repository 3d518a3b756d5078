import { type ComponentType, type ReactNode, useState } from "react"
import { Chip } from "@/components/ui/chip"
import type { PdfViewProps } from "@/services/viewers"

interface PagedPdfViewProps extends Pick<PdfViewProps, "uri" | "onError"> {
  PdfView: ComponentType<PdfViewProps>
}

/** Fills its parent with `PdfView`, and shows the current page number over it. */
export function PagedPdfView({ PdfView, uri, onError }: PagedPdfViewProps): ReactNode {
  const [pageLabel, setPageLabel] = useState<string>()
  return (
    <>
      <PdfView
        uri={uri}
        onPageChange={(pageIndex, pageCount) =>
          setPageLabel(`Page ${pageIndex + 1} of ${pageCount}`)
        }
        onError={onError}
      />
      {pageLabel ? (
        <Chip
          label={pageLabel}
          className="pointer-events-none absolute bottom-3 self-center bg-card shadow-md"
        />
      ) : null}
    </>
  )
}
