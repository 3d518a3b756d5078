import type { Project } from "@acrewatt/domain/projects/project"
import {
  type CandidateSite,
  type MetricKey,
  SITE_STATUS_LABELS,
  type SiteStatus,
} from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps } from "@acrewatt/domain/screening/data-gaps"
import {
  getScreeningSettings,
  listGenerationTypes,
} from "@acrewatt/domain/screening/default-settings"
import { scoreSite } from "@acrewatt/domain/screening/score"
import {
  ARRAY_TYPE_LABELS,
  type GenerationType,
  type ScreeningSettings,
} from "@acrewatt/domain/screening/screening-settings"
import { resolveMetrics, type SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { maxBy } from "es-toolkit"
import CircleDot from "lucide-react-native/icons/circle-dot"
import Scale from "lucide-react-native/icons/scale"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { MapCard } from "@/components/map/map-card"
import { RoleNote } from "@/components/role-note"
import { ReadOnlyBanner } from "@/components/status-banners"
import { SyncBadge } from "@/components/sync-badge"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useSiteAssessment } from "@/hooks/use-site-assessments"
import { formatCount } from "@/lib/format-number"
import { SITE_STATUS_TONES } from "@/lib/tones"
import { formatCapacity } from "@/lib/units"
import { MetricRow } from "./metric-row"
import { MetricSheet } from "./metric-sheet"
import { NearbyConstraints } from "./nearby-constraints"
import { SiteMenu } from "./site-menu"
import { SiteNotices } from "./site-notices"
import { SITE_MAP_PADDING } from "./site-overlays"
import { SiteStatusButtons } from "./site-status-buttons"
import { SiteSummary } from "./site-summary"
import { useScoreCheck } from "./use-score-check"
import { useSiteOverlays } from "./use-site-overlays"

export function SiteScreen({
  route,
}: StaticScreenProps<{ projectId: string; siteId: string }>): ReactNode {
  const { projectId, siteId } = route.params
  const project = useProject(projectId)
  const site = useDocument(projectId, "sites", siteId)
  if (!project || !site) return <MissingItemScreen scopeId={projectId} noun="site" />
  return <SiteScreening key={siteId} project={project} site={site} />
}

function SiteScreening({ project, site }: { project: Project; site: CandidateSite }): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("shortlistSites")
  const assessment = useSiteAssessment(site)
  const largestLayout = maxBy(assessment?.layouts ?? [], (layout) => layout.buildableArea.areaHa)
  const overlays = useSiteOverlays(site, largestLayout?.buildableArea, assessment?.turbinePositions)
  const [openMetricKey, setOpenMetricKey] = useState<MetricKey | null>(null)
  useScoreCheck(site, assessment)

  const routeParams = { projectId: project.id, siteId: site.id }
  const settings = getScreeningSettings(project)
  // The stored metrics are the fallback while `assessment` is null.
  const { metrics, metricSources } = assessment ?? resolveMetrics(site)
  const siteScore = scoreSite(metrics, site.weights ?? settings.weights, project.technology)
  const turbineCount = assessment?.turbinePositions.length
  const openMetric = siteScore.breakdown.find(({ key }) => key === openMetricKey)

  function handleStatusSaved(status: SiteStatus): void {
    if (status === "candidate") return
    navigation.navigate("ProjectHome", { projectId: project.id, screen: "Map" }, { pop: true })
  }

  function openBuildableArea(): void {
    navigation.navigate("BuildableArea", routeParams)
  }

  return (
    <Screen>
      <ScreenHeader title={site.name} subtitle={project.name} trailing={<SiteMenu site={site} />} />
      <ScreenScrollView>
        <View className="gap-4">
          <ReadOnlyBanner />
          <View>
            <MapCard
              label="Map of the buildable area"
              bounds={getBoundingBox(site.geometry)}
              overlays={overlays}
              onPress={openBuildableArea}
              padding={SITE_MAP_PADDING}
              className="h-52 md:h-80"
            />
            <View className="pointer-events-none absolute top-2 left-2 items-start gap-1.5">
              {site.status !== "candidate" && (
                <Chip
                  label={SITE_STATUS_LABELS[site.status]}
                  tone={SITE_STATUS_TONES[site.status]}
                  className="bg-card"
                />
              )}
              <View className="rounded-full bg-card">
                <SyncBadge projectId={project.id} collection="sites" id={site.id} />
              </View>
            </View>
            {turbineCount ? (
              <Chip
                label={formatCount(turbineCount, "turbine")}
                icon={CircleDot}
                className="pointer-events-none absolute bottom-2 left-2 bg-card"
              />
            ) : null}
          </View>
          {assessment || siteScore.score !== null ? (
            <>
              <SiteSummary
                site={site}
                siteScore={siteScore}
                assessment={assessment}
                onOpenAssumptions={openBuildableArea}
              />
              {assessment && <SiteNotices assessment={assessment} />}
              <View className="-my-2">
                {siteScore.breakdown.map((metric) => (
                  <MetricRow
                    key={metric.key}
                    metric={metric}
                    onPress={() => setOpenMetricKey(metric.key)}
                  />
                ))}
              </View>
            </>
          ) : (
            <SkeletonGroup>
              <Skeleton className="h-19" />
              {siteScore.breakdown.map(({ key }) => (
                <Skeleton key={key} className="h-10" />
              ))}
            </SkeletonGroup>
          )}
        </View>
        <Panel>
          <ListRow
            title="Weights"
            subtitle={site.weights ? "Set for this site" : "Project defaults"}
            leading={<IconTile icon={Scale} />}
            onPress={() => navigation.navigate("SiteWeights", routeParams)}
          />
          {listGenerationTypes(project.technology).map((type) => (
            <ListRow
              key={type}
              title={type === "wind" ? "Setbacks and turbines" : "Setbacks and array"}
              subtitle={describeAssumptions(type, settings, turbineCount)}
              leading={<IconTile icon={TECHNOLOGY_ICONS[type]} />}
              trailing={
                project.technology === "hybrid" &&
                assessment && <LayoutCapacity assessment={assessment} type={type} />
              }
              hasChevron
              onPress={() => navigation.navigate("BuildableArea", { ...routeParams, type })}
            />
          ))}
        </Panel>
        {assessment && <NearbyConstraints assessment={assessment} />}
      </ScreenScrollView>
      {access.isAllowed && (
        <BottomBar>
          <SiteStatusButtons projectId={project.id} sites={[site]} onSaved={handleStatusSaved} />
        </BottomBar>
      )}
      <RoleNote access={access} actionText="shortlist or reject sites" />
      {openMetric && (
        <MetricSheet
          site={site}
          metric={openMetric}
          source={metricSources[openMetric.key]}
          onClose={() => setOpenMetricKey(null)}
        />
      )}
    </Screen>
  )
}

/** The wind or solar part of a hybrid site's estimate. */
function LayoutCapacity({
  assessment,
  type,
}: {
  assessment: SiteAssessment
  type: GenerationType
}): ReactNode {
  const capacityMw = assessment.layouts.find((layout) => layout.type === type)?.capacityMw ?? 0
  const prefix = capacityMw > 0 && listDataGaps(assessment).length > 0 ? "≤" : ""
  return <Text variant="label">{prefix + formatCapacity(capacityMw)}</Text>
}

function describeAssumptions(
  type: GenerationType,
  { wind, solar }: ScreeningSettings,
  turbineCount: number | undefined,
): string {
  if (type === "solar") return ARRAY_TYPE_LABELS[solar.arrayType]
  const turbines = turbineCount === undefined ? "Turbines" : formatCount(turbineCount, "turbine")
  return `${turbines} of ${formatCapacity(wind.ratedPowerMw)}`
}
