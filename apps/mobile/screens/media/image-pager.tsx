import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useRef, useState } from "react"
import { type LayoutRectangle, View } from "react-native"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"
import { MediaImage } from "@/components/media-image"
import { IconButton } from "@/components/ui/icon-button"
import { useDocument } from "@/hooks/use-documents"

function ImagePage({ projectId, mediaId }: { projectId: string; mediaId: string }): ReactNode {
  const media = useDocument(projectId, "media", mediaId)
  return media && <MediaImage media={media} />
}

interface ImagePagerProps {
  projectId: string
  /** Ids rather than documents, because `Gallery` copies its data to the UI thread. */
  mediaIds: string[]
  index: number
  onIndexChange: (index: number) => void
}

/** Swipes between images. A pinch or a double tap zooms. */
export function ImagePager({
  projectId,
  mediaIds,
  index,
  onIndexChange,
}: ImagePagerProps): ReactNode {
  const gallery = useRef<GalleryRefType>(null)
  const [layout, setLayout] = useState<LayoutRectangle>()

  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      className="flex-1 overflow-hidden bg-black"
    >
      {layout && (
        <Gallery
          // It keeps its own index, which shifts when an image is added or removed.
          key={mediaIds.length}
          ref={gallery}
          data={mediaIds}
          initialIndex={index}
          onIndexChange={onIndexChange}
          keyExtractor={(mediaId) => mediaId}
          windowSize={3}
          tapOnEdgeToItem={false}
          renderItem={(mediaId) => (
            <View style={{ width: layout.width, height: layout.height }}>
              <ImagePage projectId={projectId} mediaId={mediaId} />
            </View>
          )}
        />
      )}
      {index > 0 && (
        <IconButton
          icon={ChevronLeft}
          label="Previous image"
          variant="floating"
          isRepeatable
          onPress={() => gallery.current?.setIndex(index - 1)}
          className="absolute bottom-3 left-3"
        />
      )}
      {index < mediaIds.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label="Next image"
          variant="floating"
          isRepeatable
          onPress={() => gallery.current?.setIndex(index + 1)}
          className="absolute right-3 bottom-3"
        />
      )}
    </View>
  )
}
