import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Project } from "@acrewatt/domain/projects/project"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Columns2 from "lucide-react-native/icons/columns-2"
import Images from "lucide-react-native/icons/images"
import MapIcon from "lucide-react-native/icons/map"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { UploadBadge, UploadPanel } from "@/components/media/upload-status"
import { OperationGate } from "@/components/operation/operation-gate"
import {
  type FlightWithImages,
  getImageAssetId,
  listFlightDates,
  useFlights,
} from "@/components/operation/use-flights"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { IconButton } from "@/components/ui/icon-button"
import { List } from "@/components/ui/list"
import { FilterPills } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { GridSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDocument, useDocuments, useMemberName } from "@/hooks/use-documents"
import { formatDate, formatSiteTime } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { FlightMap } from "./flight-map"
import { FlightMenu } from "./flight-menu"

export function FlightScreen({
  route,
}: StaticScreenProps<{ projectId: string; flightId: string; assetId?: string }>): ReactNode {
  const { projectId, flightId, assetId } = route.params
  const flight = useFlights(projectId).find(({ id }) => id === flightId)
  if (!flight)
    return <MissingItemScreen scopeId={projectId} noun="flight" skeleton={<GridSkeleton />} />
  return (
    <OperationGate projectId={projectId} title="Flight">
      {(project) => <FlightDetail project={project} flight={flight} initialAssetId={assetId} />}
    </OperationGate>
  )
}

interface FlightDetailProps {
  project: Project
  flight: FlightWithImages
  initialAssetId: string | undefined
}

function FlightDetail({ project, flight, initialAssetId }: FlightDetailProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const assets = useDocuments(projectId, "assets")
  const creatorName = useMemberName(flight.createdBy)
  const editAccess = useCreatorAccess("addDroneFlights", flight.createdBy)
  const [chosenAssetId, setChosenAssetId] = useState(initialAssetId)
  const [showsMap, setShowsMap] = useState(false)
  const flownAssetIds = new Set(flight.images.map(getImageAssetId))
  // An edit can move the chosen asset's last image to another asset.
  const assetId = chosenAssetId && flownAssetIds.has(chosenAssetId) ? chosenAssetId : undefined
  const images = useMemo(
    () =>
      flight.images.filter((image) => assetId === undefined || getImageAssetId(image) === assetId),
    [flight.images, assetId],
  )
  const hasOtherDates = listFlightDates(useFlights(projectId, assetId)).length > 1
  const assetOptions = sortByLabel(
    assets.filter(({ id }) => flownAssetIds.has(id)),
    ({ label }) => label,
  ).map(({ id, label }) => ({ value: id, label }))

  function openImage({ id: mediaId }: MediaItem): void {
    navigation.navigate("MediaViewer", { projectId, mediaId, flightId: flight.id })
  }

  function openEditor(): void {
    navigation.navigate("FlightEditor", { projectId, flightId: flight.id })
  }

  const summary = (
    <View className="gap-2 px-1 pb-2">
      {flight.notes ? <Text>{flight.notes}</Text> : null}
      <Text variant="secondary">
        {formatCount(images.length, "image")}
        {editAccess.isAllowed ? " · added by you" : `. ${editAccess.reason}`}
      </Text>
      {flight.images.some(({ uploadState }) => uploadState !== "done") && (
        <UploadPanel mediaItems={flight.images} />
      )}
    </View>
  )

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(flight.flownAt)}
        subtitle="Drone flight"
        trailing={
          <>
            <IconButton
              icon={showsMap ? Images : MapIcon}
              label={showsMap ? "Show images" : "Show on map"}
              onPress={() => setShowsMap(!showsMap)}
            />
            {editAccess.isAllowed && <FlightMenu flight={flight} />}
          </>
        }
      />
      {assetOptions.length > 0 && (
        <View className="pb-2">
          <FilterPills
            label="Asset"
            options={[{ value: undefined, label: "All" }, ...assetOptions]}
            value={assetId}
            onChange={setChosenAssetId}
          />
        </View>
      )}
      {showsMap ? (
        <FlightMap project={project} images={images} onImagePress={openImage} />
      ) : (
        <View className="flex-1 px-3">
          <List
            data={images}
            numColumns={3}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={null}
            ListHeaderComponent={summary}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title="No images yet"
                message={`They appear here once ${editAccess.isAllowed ? "you add" : `${creatorName} adds`} them.`}
                action={
                  editAccess.isAllowed ? { label: "Add images", onPress: openEditor } : undefined
                }
              />
            }
            renderItem={({ item }) => (
              <ImageTile image={item} timeZone={project.timeZone} onPress={() => openImage(item)} />
            )}
          />
        </View>
      )}
      {assetId !== undefined && hasOtherDates && !showsMap && (
        <FloatingButton
          label="Compare flights"
          icon={Columns2}
          onPress={() => navigation.navigate("FlightComparison", { projectId, assetId })}
        />
      )}
    </Screen>
  )
}

function ImageTile({
  image,
  timeZone,
  onPress,
}: {
  image: MediaItem
  timeZone: string
  onPress: () => void
}): ReactNode {
  const asset = useDocument(image.projectId, "assets", getImageAssetId(image))
  return (
    <View className="gap-1 px-1 pb-3">
      <MediaThumbnail
        projectId={image.projectId}
        media={image}
        onPress={onPress}
        className="aspect-square h-auto w-full"
      >
        <UploadBadge media={image} />
      </MediaThumbnail>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {`${asset?.label ?? "No asset"} · ${formatSiteTime(image.capturedAt, timeZone)}`}
      </Text>
    </View>
  )
}
