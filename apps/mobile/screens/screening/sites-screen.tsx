import type { SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import FileUp from "lucide-react-native/icons/file-up"
import LandPlot from "lucide-react-native/icons/land-plot"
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
import { SiteList } from "./site-list"
import { SitesActions } from "./sites-actions"

export function SitesScreen({
  route,
}: StaticScreenProps<{ projectId: string; status?: SiteStatus }>): ReactNode {
  const { projectId, status = "all" } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const sites = useDocuments(projectId, "sites")
  const access = useAccess("editSites")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const drawButton = access.isAllowed && (
    <FloatingButton
      label="Draw a site"
      onPress={() => navigation.navigate("SiteEditor", { projectId })}
    />
  )
  if (sites.length > 0) {
    return (
      <SiteList
        key={`${projectId}/${status}`}
        project={project}
        initialStatus={status}
        floatingButton={drawButton || <RoleNote access={access} actionText="add sites" />}
      />
    )
  }

  const importAction: ButtonProps = {
    label: "Import sites",
    icon: FileUp,
    variant: "secondary",
    onPress: () => navigation.navigate("Import", { projectId, target: "sites" }),
  }
  return (
    <Screen>
      <ScreenHeader
        title="Sites"
        subtitle={project.name}
        trailing={<SitesActions projectId={projectId} sites={sites} />}
      />
      <StatusBanners className="mx-4 mt-2" />
      <WhenLoaded scopeId={projectId}>
        <EmptyState
          icon={LandPlot}
          title="No candidate sites yet"
          message={
            access.isAllowed
              ? "Draw or import sites to see their scores, their buildable land and how many MW fit."
              : `Sites appear here once they are drawn. ${access.reason}`
          }
          action={access.isAllowed ? importAction : undefined}
        />
      </WhenLoaded>
      {drawButton}
    </Screen>
  )
}
