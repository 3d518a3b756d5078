import type { Project } from "@acrewatt/domain/projects/project"
import {
  METRIC_LABELS,
  type MetricKey,
  type MetricSource,
} from "@acrewatt/domain/screening/candidate-site"
import {
  CONSTRAINT_KIND_LABELS,
  CONSTRAINT_KINDS,
} from "@acrewatt/domain/screening/constraint-layer"
import {
  getRasterLayers,
  getVectorLayers,
  RASTER_KINDS,
  type RasterKind,
} from "@acrewatt/domain/screening/constraints"
import { uniq } from "es-toolkit"
import CloudOff from "lucide-react-native/icons/cloud-off"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import type { ReactNode } from "react"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { formatDate } from "@/lib/format-date"
import { showToast } from "@/lib/toast"
import { downloadRegionData } from "@/sync/region-data"
import { CONSTRAINT_ICONS } from "./constraint-display"
import { METRIC_ICONS } from "./metric-display"

const RASTER_METRIC_KEYS: Record<RasterKind, MetricKey> = {
  elevation: "slopePct",
  windSpeed: "windSpeedMs",
  irradiance: "irradianceKwhM2",
}

const MISSING_SLOPES_MESSAGES = {
  incomplete:
    "Detailed terrain for some sites is not on this phone yet. It downloads when you have a connection.",
  full: "These sites cover too much land to keep all their detailed terrain on a phone. Delete some, or split the project.",
}

function describeSources(layers: { source: MetricSource }[]): string {
  const lines = layers.map(({ source }) => `${source.name}, ${formatDate(source.at)}`)
  return uniq(lines).join("\n") || "No data for this area"
}

/** The region data that the phone has for a project, by kind. */
export function RegionSources({ project }: { project: Project }): ReactNode {
  const workspace = useWorkspace()
  const { constraints, regionConstraints, downloadError, slopeStatus } = useProjectConstraints(
    project.id,
  )
  const refresh = useAction(async () => {
    await downloadRegionData(workspace, project)
    showToast("The data is up to date")
  })

  return (
    <Section
      title="Regional data"
      trailing={
        <Button
          label="Refresh data"
          icon={RefreshCw}
          variant="ghost"
          size="small"
          className="-mr-2 px-2"
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
      }
    >
      {!constraints && !regionConstraints && <ListSkeleton rowCount={3} />}
      {constraints && !regionConstraints && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            downloadError
              ? getErrorMessage(downloadError)
              : "Not on this phone yet. It downloads when you have a connection."
          }
        />
      )}
      {(slopeStatus === "incomplete" || slopeStatus === "full") && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            downloadError ? getErrorMessage(downloadError) : MISSING_SLOPES_MESSAGES[slopeStatus]
          }
          className="mb-3"
        />
      )}
      {regionConstraints && (
        <Panel>
          {CONSTRAINT_KINDS.map((kind) => {
            const layers = getVectorLayers(regionConstraints, kind)
            if (kind === "exclusions" && layers.length === 0) return null
            return (
              <ListRow
                key={kind}
                title={CONSTRAINT_KIND_LABELS[kind]}
                subtitle={describeSources(layers)}
                leading={<Icon as={CONSTRAINT_ICONS[kind]} className="text-muted-foreground" />}
              />
            )
          })}
          {RASTER_KINDS.map((kind) => (
            <ListRow
              key={kind}
              title={METRIC_LABELS[RASTER_METRIC_KEYS[kind]]}
              subtitle={describeSources(getRasterLayers(regionConstraints, kind))}
              leading={
                <Icon
                  as={METRIC_ICONS[RASTER_METRIC_KEYS[kind]]}
                  className="text-muted-foreground"
                />
              }
            />
          ))}
        </Panel>
      )}
    </Section>
  )
}
