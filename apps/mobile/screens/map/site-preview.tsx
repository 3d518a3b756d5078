import { SITE_STATUS_LABELS } from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps, SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { AssessedSite } from "@/components/map/use-map-data"
import { Chip } from "@/components/ui/chip"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { SITE_STATUS_TONES } from "@/lib/tones"
import { formatArea, getAreaQuantity, getCapacityQuantity } from "@/lib/units"
import { PreviewPanel } from "./preview-panel"

function SiteFigures({ assessment }: { assessment: SiteAssessment }): ReactNode {
  const unitSystem = useUnitSystem()
  const { score, buildableHa, capacityMw, blockingFindings } = assessment
  return (
    <>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Stat label="Score" value={String(score ?? "–")} className="grow" />
        <Stat label="Buildable" {...getAreaQuantity(buildableHa, unitSystem)} className="grow" />
        <Stat label="Estimate" {...getCapacityQuantity(capacityMw)} className="grow" />
      </View>
      {blockingFindings.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {blockingFindings.map((finding) => (
            <Chip key={finding} tone="danger" icon={TriangleAlert} label={finding} />
          ))}
        </View>
      )}
      {listDataGaps(assessment).length > 0 && (
        <Text variant="secondary">
          Some constraints are not mapped here, so less may be buildable.
        </Text>
      )}
      {assessment.hasSparseSlopes && <Text variant="secondary">{SPARSE_SLOPES_MESSAGE}</Text>}
    </>
  )
}

export function SitePreview({
  site,
  onClose,
}: {
  site: AssessedSite
  onClose: () => void
}): ReactNode {
  const navigation = useNavigation()
  const unitSystem = useUnitSystem()
  const { assessment } = site
  const subtitle = compact([
    formatArea(site.areaHa, unitSystem),
    assessment && describeMetricCount(assessment),
    assessment?.score === null && "Not enough data",
  ]).join(" · ")

  return (
    <PreviewPanel
      collection="sites"
      document={site}
      title={site.name}
      subtitle={subtitle}
      status={
        <Chip label={SITE_STATUS_LABELS[site.status]} tone={SITE_STATUS_TONES[site.status]} />
      }
      onOpen={() => navigation.navigate("Site", { projectId: site.projectId, siteId: site.id })}
      onClose={onClose}
    >
      {assessment ? (
        <SiteFigures assessment={assessment} />
      ) : (
        <SkeletonGroup>
          <Skeleton className="h-13" />
        </SkeletonGroup>
      )}
    </PreviewPanel>
  )
}
