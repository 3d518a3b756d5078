import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { useServices } from "@/hooks/use-services"
import { ViewerError } from "./viewer-states"

export function PdfViewer({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const { PdfView } = useServices().viewers
  const [pageLabel, setPageLabel] = useState<string>()
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return (
      <ViewerError
        message="The PDF may be damaged or need a password. Share it to open it in another app."
        onRetry={onRetry}
      />
    )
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
