import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { useServices } from "@/hooks/use-services"
import { UnsupportedFile } from "./unsupported-file"

export function PdfViewer({ media, uri }: { media: MediaItem; uri: string }): ReactNode {
  const { PdfView } = useServices().viewers
  const [pageLabel, setPageLabel] = useState<string>()
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return <UnsupportedFile media={media} message="This PDF may be protected or damaged." />
  }
  return (
    <View className="flex-1 bg-muted">
      <PdfView
        uri={uri}
        onPageChange={(pageIndex, pageCount) =>
          setPageLabel(`Page ${pageIndex + 1} of ${pageCount}`)
        }
        onError={() => setHasFailed(true)}
      />
      {pageLabel ? (
        <Chip
          label={pageLabel}
          className="pointer-events-none absolute bottom-3 self-center bg-card shadow-md"
        />
      ) : null}
    </View>
  )
}
