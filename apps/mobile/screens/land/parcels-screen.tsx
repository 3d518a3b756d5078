import type { LeaseStatus } from "@acrewatt/domain/land/parcel"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import FileUp from "lucide-react-native/icons/file-up"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import type { ReactNode } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { StatusBanners } from "@/components/status-banners"
import type { ButtonProps } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useDocuments, useProject } from "@/hooks/use-documents"
import { ParcelList } from "./parcel-list"

export function ParcelsScreen({
  route,
}: StaticScreenProps<{
  projectId: string
  leaseStatus?: LeaseStatus
  assignee?: "me"
}>): ReactNode {
  const { projectId, leaseStatus = "all", assignee } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const parcels = useDocuments(projectId, "parcels")
  const access = useAccess("editParcels")

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const drawButton = access.isAllowed && (
    <FloatingButton
      label="Draw parcel"
      onPress={() => navigation.navigate("ParcelEditor", { projectId })}
    />
  )
  if (parcels.length > 0) {
    return (
      <ParcelList
        key={`${projectId}/${leaseStatus}/${assignee}`}
        project={project}
        initialStatus={leaseStatus}
        initialAssignee={assignee ?? "anyone"}
        floatingButton={drawButton || <RoleNote access={access} actionText="add parcels" />}
      />
    )
  }

  const importAction: ButtonProps = {
    label: "Import parcels",
    icon: FileUp,
    variant: "secondary",
    onPress: () => navigation.navigate("Import", { projectId, target: "parcels" }),
  }
  return (
    <Screen>
      <ScreenHeader title="Parcels" subtitle={project.name} />
      <StatusBanners className="mx-4 mt-2" />
      <WhenLoaded scopeId={projectId}>
        <EmptyState
          icon={Grid2x2}
          title="No parcels yet"
          message={
            access.isAllowed
              ? "Import parcels from the county or draw them, then follow each lease to signature."
              : `Parcels and their leases appear here once they are added. ${access.reason}`
          }
          action={access.isAllowed ? importAction : undefined}
        />
      </WhenLoaded>
      {drawButton}
    </Screen>
  )
}
