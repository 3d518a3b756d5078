import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { compact, uniq } from "es-toolkit"
import Drone from "lucide-react-native/icons/drone"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { View } from "react-native"
import { WhenLoaded } from "@/components/load-states"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { UploadChip } from "@/components/media/upload-status"
import { OperationGate } from "@/components/operation/operation-gate"
import {
  type FlightWithImages,
  getImageAssetId,
  useFlights,
} from "@/components/operation/use-flights"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import { SyncBadge } from "@/components/sync-badge"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { IconTile } from "@/components/ui/icon"
import { List } from "@/components/ui/list"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useIsPending } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { FlightSchedulePanel } from "./flight-schedule-panel"

const TITLE = "Drone flights"

export function FlightListScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  return (
    <OperationGate projectId={route.params.projectId} title={TITLE}>
      {(project) => <FlightList project={project} />}
    </OperationGate>
  )
}

function FlightList({ project }: { project: Project }): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const flights = useFlights(projectId)
  const access = useAccess("addDroneFlights")
  const addAction = {
    label: "New flight",
    icon: Plus,
    onPress: () => navigation.navigate("FlightEditor", { projectId }),
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={project.name} />
      <StatusBanners className="mx-4 mb-2" />
      {flights.length > 0 ? (
        <List
          data={flights}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<FlightSchedulePanel project={project} />}
          renderItem={({ item }) => <FlightRow flight={item} />}
        />
      ) : (
        <WhenLoaded scopeId={projectId}>
          <FlightSchedulePanel project={project} />
          <EmptyState
            icon={Drone}
            title="No flights yet"
            message="Drone images appear here, each matched to the nearest asset by its GPS position."
            action={access.isAllowed ? addAction : undefined}
          />
        </WhenLoaded>
      )}
      {flights.length > 0 && access.isAllowed && <FloatingButton {...addAction} />}
      <RoleNote access={access} actionText="add flights" />
    </Screen>
  )
}

function FlightRow({
  flight: { id: flightId, projectId, flownAt, images },
}: {
  flight: FlightWithImages
}): ReactNode {
  const navigation = useNavigation()
  const isPending = useIsPending(projectId, "droneFlights", flightId)
  const assetCount = uniq(compact(images.map(getImageAssetId))).length
  return (
    <ListRow
      title={formatDate(flownAt)}
      subtitle={`${formatCount(images.length, "image")} · ${formatCount(assetCount, "asset")}`}
      leading={
        images[0] ? (
          <MediaThumbnail projectId={projectId} media={images[0]} className="size-16" />
        ) : (
          <IconTile icon={Drone} />
        )
      }
      onPress={() => navigation.navigate("DroneFlight", { projectId, flightId })}
    >
      <View className="flex-row">
        {isPending ? (
          <SyncBadge projectId={projectId} collection="droneFlights" id={flightId} />
        ) : (
          <UploadChip mediaItems={images} />
        )}
      </View>
    </ListRow>
  )
}
