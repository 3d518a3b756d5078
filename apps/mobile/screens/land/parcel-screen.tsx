import { getParcelTitle, type Parcel } from "@acrewatt/domain/land/parcel"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ParcelChips } from "@/components/land/parcel-row"
import { ParcelStats } from "@/components/land/parcel-stats"
import { MissingItemScreen } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { Button } from "@/components/ui/button"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import { LandownerSection } from "./landowner-section"
import { LeasePanel } from "./lease-panel"
import { ParcelMapCard } from "./parcel-map-card"
import { ParcelMenu } from "./parcel-menu"
import { StatusHistory } from "./status-history"
import { useLeaseAccess } from "./use-parcel-actions"
import { VisitsSection } from "./visits-section"

function ParcelDetail({ project, parcel }: { project: Project; parcel: Parcel }): ReactNode {
  const navigation = useNavigation()
  const today = useToday(project.timeZone)
  const canAddRecords = useAccess("addRecords").isAllowed
  const canUpdateLease = useLeaseAccess(parcel).isAllowed

  function openForm(templateId: string): void {
    navigation.navigate("FormFill", { projectId: project.id, templateId, parcelId: parcel.id })
  }

  return (
    <Screen>
      <ScreenHeader
        title={getParcelTitle(parcel)}
        subtitle={project.name}
        trailing={<ParcelMenu parcel={parcel} />}
      />
      <StatusBanners className="mx-4 mb-2" />
      <ScreenScrollView>
        <View className="gap-3">
          <ParcelMapCard parcel={parcel} />
          <ParcelChips parcel={parcel} today={today} />
          <ParcelStats parcel={parcel} />
        </View>
        <LeasePanel parcel={parcel} today={today} />
        <LandownerSection parcel={parcel} />
        <VisitsSection parcel={parcel} />
        <StatusHistory parcel={parcel} />
      </ScreenScrollView>
      {canAddRecords && (
        <BottomBar>
          {canUpdateLease && (
            <Button
              label="Lease form"
              variant="secondary"
              onPress={() => openForm("lease")}
              className="flex-1"
            />
          )}
          <Button
            label="Log a visit"
            onPress={() => openForm("landowner-visit")}
            className="flex-1"
          />
        </BottomBar>
      )}
    </Screen>
  )
}

export function ParcelScreen({
  route,
}: StaticScreenProps<{ projectId: string; parcelId: string }>): ReactNode {
  const { projectId, parcelId } = route.params
  const project = useProject(projectId)
  const parcel = useDocument(projectId, "parcels", parcelId)

  if (!project || !parcel) return <MissingItemScreen scopeId={projectId} noun="parcel" />
  return <ParcelDetail key={parcelId} project={project} parcel={parcel} />
}
