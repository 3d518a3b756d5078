import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PagedPdfView } from "@/components/media/paged-pdf-view"
import { useServices } from "@/hooks/use-services"
import { UnsupportedFile } from "./unsupported-file"

export function PdfViewer({ media, uri }: { media: MediaItem; uri: string }): ReactNode {
  const { PdfView } = useServices().viewers
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return <UnsupportedFile media={media} message="This PDF may be protected or damaged." />
  }
  return (
    <View className="flex-1 bg-muted">
      <PagedPdfView PdfView={PdfView} uri={uri} onError={() => setHasFailed(true)} />
    </View>
  )
}
