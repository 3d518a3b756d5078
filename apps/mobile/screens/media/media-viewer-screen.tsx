import { getDisplayType } from "@acrewatt/domain/documents/display-type"
import { DOCUMENT_STATUS_LABELS } from "@acrewatt/domain/documents/document"
import { parseViewerUrl } from "@acrewatt/domain/documents/viewer-url"
import { MEDIA_KIND_NOUNS, type MediaItem } from "@acrewatt/domain/media/media-item"
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { sortBy, upperFirst } from "es-toolkit"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { ShareMediaButton } from "@/components/share-media-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { FigureSkeleton } from "@/components/ui/skeleton"
import { useDocument, useDocuments, useProject } from "@/hooks/use-documents"
import { formatNumber } from "@/lib/format-number"
import { FileViewer } from "./file-viewer"
import { type GalleryFilter, listGalleryItems } from "./gallery-rows"
import { ImagePager } from "./image-pager"
import { MediaDetails } from "./media-details"
import { MediaMenu } from "./media-menu"

type ViewerParams = {
  projectId: string
  mediaId: string
  /** Pages through this selection of the gallery instead of the images of the same owner. */
  galleryFilter?: GalleryFilter
  /** Pages through the images of this drone flight instead. */
  flightId?: string
}

function ViewerHeader({ media, position }: { media: MediaItem; position?: string }): ReactNode {
  const project = useProject(media.projectId)
  const version = useDocument(media.projectId, "documentVersions", media.id)
  const document = useDocument(media.projectId, "documents", version?.documentId)
  const asset = useDocument(
    media.projectId,
    "assets",
    media.ownerType === "asset" ? media.ownerId : null,
  )
  const url = media.viewerUrl && parseViewerUrl(media.viewerUrl)

  function getSubtitle(): string | undefined {
    if (version) return `Version ${version.version} · ${DOCUMENT_STATUS_LABELS[version.status]}`
    return url ? new URL(url).hostname : (position ?? project?.name)
  }

  return (
    <ScreenHeader
      title={document?.title ?? asset?.label ?? upperFirst(MEDIA_KIND_NOUNS[media.kind])}
      subtitle={getSubtitle()}
      trailing={
        <>
          {media.viewerUrl === null && <ShareMediaButton media={media} />}
          <MediaMenu media={media} />
        </>
      }
    />
  )
}

function ImageViewer({
  media,
  galleryFilter,
  flightId,
}: { media: MediaItem } & Pick<ViewerParams, "galleryFilter" | "flightId">): ReactNode {
  const { projectId, ownerId, ownerType } = media
  const navigation = useNavigation()
  const mediaItems = useDocuments(projectId, "media")
  const flight = useDocument(projectId, "droneFlights", flightId)

  const imageIds = useMemo(() => {
    const flightImageIds = new Set(flight?.mediaIds)
    const isSibling = (item: MediaItem): boolean =>
      flight
        ? flightImageIds.has(item.id)
        : item.ownerType === ownerType && item.ownerId === ownerId
    const siblings = galleryFilter
      ? listGalleryItems(mediaItems, galleryFilter)
      : sortBy(mediaItems.filter(isSibling), ["capturedAt", "id"])
    return siblings.filter((item) => getDisplayType(item) === "image").map((item) => item.id)
  }, [mediaItems, galleryFilter, flight, ownerType, ownerId])
  // A swipe must not replace the approved version of a drawing with another.
  const pageIds = ownerType !== "document" && imageIds.includes(media.id) ? imageIds : [media.id]
  const index = pageIds.indexOf(media.id)

  function showPage(pageIndex: number): void {
    navigation.dispatch(CommonActions.setParams({ mediaId: pageIds[pageIndex] ?? media.id }))
  }

  return (
    <>
      <ViewerHeader
        media={media}
        position={
          pageIds.length > 1
            ? `${formatNumber(index + 1)} of ${formatNumber(pageIds.length)}`
            : undefined
        }
      />
      <ImagePager projectId={projectId} mediaIds={pageIds} index={index} onIndexChange={showPage} />
    </>
  )
}

export function MediaViewerScreen({ route }: StaticScreenProps<ViewerParams>): ReactNode {
  const { projectId, mediaId, galleryFilter, flightId } = route.params
  const media = useDocument(projectId, "media", mediaId)
  if (!media)
    return <MissingItemScreen scopeId={projectId} noun="file" skeleton={<FigureSkeleton />} />

  return (
    <Screen className="max-w-none">
      {getDisplayType(media) === "image" ? (
        <ImageViewer media={media} galleryFilter={galleryFilter} flightId={flightId} />
      ) : (
        <>
          <ViewerHeader media={media} />
          <View className="flex-1">
            <FileViewer key={media.id} media={media} />
          </View>
        </>
      )}
      <MediaDetails media={media} />
    </Screen>
  )
}
