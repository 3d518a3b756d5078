import { NEW_ASSET_STATE } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { getScreeningSettings } from "@acrewatt/domain/screening/default-settings"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Wind from "lucide-react-native/icons/wind"
import { type ReactNode, useMemo, useState } from "react"
import { GoBackState } from "@/components/go-back-state"
import { WhenLoaded } from "@/components/load-states"
import { MapCard } from "@/components/map/map-card"
import { createAssetOverlay } from "@/components/map/overlays/asset-overlay"
import { createSiteOverlay } from "@/components/map/overlays/site-overlay"
import { planNewTurbines } from "@/components/operation/asset-placement"
import { OperationGate } from "@/components/operation/operation-gate"
import { saveInBatches } from "@/components/operation/save-in-batches"
import { Button } from "@/components/ui/button"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { FigureSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { useDocuments } from "@/hooks/use-documents"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { showToast } from "@/lib/toast"
import { formatCapacity } from "@/lib/units"

const TITLE = "Use a site’s layout"

export function SiteTurbinesScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  return (
    <OperationGate projectId={route.params.projectId} title={TITLE} action="editAssets">
      {(project) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={project.name} leading={<CloseButton />} />
          <SiteChoice project={project} />
        </Screen>
      )}
    </OperationGate>
  )
}

function SiteChoice({ project }: { project: Project }): ReactNode {
  const [chosenSiteId, setChosenSiteId] = useState<string>()
  const layouts = useSiteAssessments(project.id)?.filter(
    ({ site, turbinePositions }) => site.status !== "rejected" && turbinePositions.length > 0,
  )
  if (!layouts) return <FigureSkeleton />

  const layout = layouts.find(({ site }) => site.id === chosenSiteId) ?? layouts[0]
  if (!layout) {
    return (
      <WhenLoaded scopeId={project.id} skeleton={<FigureSkeleton />}>
        <GoBackState
          icon={Wind}
          title="No site has turbine positions"
          message="Positions come from screening a candidate site. You can also drop a pin or import a file."
        />
      </WhenLoaded>
    )
  }

  return (
    <LayoutPreview project={project} layout={layout}>
      <Panel>
        {layouts.map(({ site, turbinePositions }) => (
          <CheckRow
            key={site.id}
            role="radio"
            title={site.name}
            subtitle={formatCount(turbinePositions.length, "position")}
            isChecked={site.id === layout.site.id}
            onChange={() => setChosenSiteId(site.id)}
          />
        ))}
      </Panel>
    </LayoutPreview>
  )
}

interface LayoutPreviewProps {
  project: Project
  layout: SiteAssessment
  children: ReactNode
}

function LayoutPreview({
  project,
  layout: { site, turbinePositions },
  children,
}: LayoutPreviewProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const colors = useThemeColors()
  const newTurbines = planNewTurbines(turbinePositions, useDocuments(projectId, "assets"))
  const { ratedPowerMw } = getScreeningSettings(project).wind
  const occupiedCount = turbinePositions.length - newTurbines.length
  const countText = formatCount(newTurbines.length, "turbine")
  const overlays = useMemo(() => {
    const markers = turbinePositions.map((location, index) => ({
      ...NEW_ASSET_STATE,
      id: String(index),
      location,
    }))
    return [createSiteOverlay([site], colors), createAssetOverlay(markers, colors)]
  }, [site, turbinePositions, colors])

  const addTurbines = useAction(async () => {
    const writes = newTurbines.map((turbine) =>
      buildCreate("assets", workspace.services.createId(), {
        ...turbine,
        ...NEW_ASSET_STATE,
        projectId,
        type: "turbine",
        ratedPowerKw: Math.round(ratedPowerMw * 1000),
        createdBy: workspace.userId,
        createdAt: workspace.clock.getTimeMs(),
      }),
    )
    await saveInBatches(workspace, { projectId, label: `${countText} from ${site.name}`, writes })
    showToast(`Added ${countText}`)
    navigation.goBack()
  })

  return (
    <>
      <ScreenScrollView className="gap-4">
        <MapCard
          label={`Turbine positions in ${site.name}`}
          bounds={getBoundingBox(site.geometry)}
          overlays={overlays}
          className="h-60"
        />
        {children}
        <Text variant="secondary">
          {occupiedCount > 0 &&
            `${formatCount(occupiedCount, "position already has", "positions already have")} a turbine. `}
          {newTurbines.length > 0 &&
            `Each free position gets a turbine of ${formatCapacity(ratedPowerMw)}. You can then move it to where it was built.`}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={`Add ${countText}`}
          onPress={addTurbines.run}
          isDisabled={newTurbines.length === 0}
          isLoading={addTurbines.isPending}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}
