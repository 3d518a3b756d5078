import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Images from "lucide-react-native/icons/images"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactNode, useMemo, useState } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { GridSkeleton } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { AddMediaButton } from "./add-media-button"
import { GalleryList } from "./gallery-list"
import { GALLERY_FILTER_LABELS, type GalleryFilter, listGalleryItems } from "./gallery-rows"
import { UploadSettingsButton } from "./upload-settings-button"

const FILTER_OPTIONS = toPillOptions(GALLERY_FILTER_LABELS)

export function GalleryScreen({
  route,
}: StaticScreenProps<{ projectId: string; add?: "video" | "model3d" }>): ReactNode {
  const { projectId, add } = route.params
  const navigation = useNavigation()
  const { mediaStore } = useServices()
  const project = useProject(projectId)
  const allMediaItems = useDocuments(projectId, "media")
  const access = useAccess("addMedia")
  const [filter, setFilter] = useState<GalleryFilter>("all")
  const mediaItems = useMemo(() => listGalleryItems(allMediaItems, filter), [allMediaItems, filter])

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const emptyState =
    filter === "all" ? (
      <EmptyState
        icon={Images}
        title="No photos or video yet"
        message="Photos from the field appear here by date, with the project's video and 3D models."
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="Nothing of this kind yet"
        message="Choose another kind, or show everything."
        action={{ label: "Show everything", variant: "secondary", onPress: () => setFilter("all") }}
      />
    )

  return (
    <Screen>
      <ScreenHeader
        title="Gallery"
        subtitle={project.name}
        trailing={access.isAllowed && mediaStore && <UploadSettingsButton />}
      />
      <StatusBanners className="mx-4 mb-2" />
      <FilterPills label="Kind" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      {mediaItems.length > 0 ? (
        <GalleryList
          key={filter}
          project={project}
          mediaItems={mediaItems}
          onOpen={(mediaId) =>
            navigation.navigate("MediaViewer", { projectId, mediaId, galleryFilter: filter })
          }
        />
      ) : (
        <WhenLoaded scopeId={projectId} skeleton={<GridSkeleton />}>
          {emptyState}
        </WhenLoaded>
      )}
      {access.isAllowed && (
        <AddMediaButton project={project} initialSheet={add} onQueued={() => setFilter("all")} />
      )}
      <RoleNote access={access} actionText="add to the gallery" />
    </Screen>
  )
}
