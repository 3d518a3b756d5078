import { type CandidateSite, SITE_STATUS_LABELS } from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps, SPARSE_SLOPES_LABEL } from "@acrewatt/domain/screening/data-gaps"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { useNavigation } from "@react-navigation/native"
import OctagonAlert from "lucide-react-native/icons/octagon-alert"
import Scale from "lucide-react-native/icons/scale"
import Star from "lucide-react-native/icons/star"
import type { ReactNode } from "react"
import { View } from "react-native"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { ListRow } from "@/components/ui/list-row"
import { Skeleton } from "@/components/ui/skeleton"
import { CheckRow } from "@/components/ui/toggle-rows"
import type { Selection } from "@/hooks/use-selection"
import { useUnitSystem } from "@/hooks/use-workspace"
import { SITE_STATUS_TONES } from "@/lib/tones"
import { formatArea, formatCapacity, type UnitSystem } from "@/lib/units"
import { ScoreBadge } from "./score-badge"

interface SiteRowProps {
  site: CandidateSite
  /** Null while the project's sites are being assessed. */
  assessment: SiteAssessment | null
  selection?: Selection
}

function describeYield(assessment: SiteAssessment, unitSystem: UnitSystem): string {
  const area = formatArea(assessment.buildableHa, unitSystem)
  const capacity = formatCapacity(assessment.capacityMw)
  return listDataGaps(assessment).length > 0
    ? `Up to ${area} · up to ${capacity}`
    : `${area} buildable · est. ${capacity}`
}

export function SiteRow({ site, assessment, selection }: SiteRowProps): ReactNode {
  const navigation = useNavigation()
  const unitSystem = useUnitSystem()
  const { projectId, id: siteId, status } = site

  const rowProps = {
    title: site.name,
    subtitle: assessment
      ? describeYield(assessment, unitSystem)
      : formatArea(site.areaHa, unitSystem),
    trailing: assessment ? (
      <ScoreBadge assessment={assessment} />
    ) : (
      <Skeleton className="size-11 rounded-full" />
    ),
  }
  const chips = (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Chip label={assessment ? describeMetricCount(assessment) : "Screening…"} />
      {assessment?.score === null && <Chip label="Not enough data" tone="warning" />}
      {status !== "candidate" && (
        <Chip
          label={SITE_STATUS_LABELS[status]}
          tone={SITE_STATUS_TONES[status]}
          icon={status === "shortlisted" ? Star : undefined}
        />
      )}
      {assessment?.blockingFindings.map((finding) => (
        <Chip key={finding} label={finding} tone="danger" icon={OctagonAlert} />
      ))}
      {assessment?.hasSparseSlopes && <Chip label={SPARSE_SLOPES_LABEL} tone="warning" />}
      {site.weights && <Chip label="Own weights" icon={Scale} />}
      <SyncBadge projectId={projectId} collection="sites" id={siteId} />
    </View>
  )

  if (selection?.ids) {
    return (
      <CheckRow
        {...rowProps}
        isChecked={selection.ids.has(siteId)}
        onChange={(isChecked) => selection.setSelected([siteId], isChecked)}
      >
        {chips}
      </CheckRow>
    )
  }
  return (
    <ListRow
      {...rowProps}
      leading={<OutlineThumbnail geometry={site.geometry} size={52} />}
      onPress={() => navigation.navigate("Site", { projectId, siteId })}
    >
      {chips}
    </ListRow>
  )
}
