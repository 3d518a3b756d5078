import type { Technology } from "@acrewatt/domain/projects/project"
import {
  METRIC_LABELS,
  type MetricKey,
  SITE_STATUS_LABELS,
} from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps, SPARSE_SLOPES_MESSAGE } from "@acrewatt/domain/screening/data-gaps"
import { listMetricKeys, METRIC_SCALES } from "@acrewatt/domain/screening/score"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { useNavigation } from "@react-navigation/native"
import { compact, maxBy } from "es-toolkit"
import Check from "lucide-react-native/icons/check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { ScoreBadge } from "@/components/screening/score-badge"
import { Banner } from "@/components/ui/banner"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { cn } from "@/lib/cn"
import { getMetricUnit } from "@/lib/format-metric"
import { formatNumber } from "@/lib/format-number"
import { formatArea, formatCapacity } from "@/lib/units"

export const MAX_COMPARED_SITE_COUNT = 3

/** A word must fit a third of a phone's width. */
const COLUMN_MAX_FONT_SCALE = 1.3

interface ComparisonCell {
  text: string
  /** The cell with the highest value is marked as the best. */
  rankValue?: number | null
}

function ComparisonRow({ label, cells }: { label: string; cells: ComparisonCell[] }): ReactNode {
  const bestCell = maxBy(
    cells.filter(({ rankValue }) => typeof rankValue === "number"),
    ({ rankValue }) => rankValue ?? 0,
  )
  const isTied = cells.every(({ text }) => text === bestCell?.text)
  return (
    <View className="gap-1 border-t border-border py-2.5">
      <Text variant="secondary">{label}</Text>
      <View className="flex-row gap-3">
        {cells.map(({ text }, index) => {
          const isBest = !isTied && text === bestCell?.text
          return (
            <View key={index} className="flex-1 flex-row items-center gap-1">
              <Text
                maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
                className={cn(
                  "shrink font-medium tabular-nums",
                  isBest && "font-bold text-success-text",
                )}
              >
                {text}
              </Text>
              {isBest && (
                <View accessible role="img" aria-label="Best">
                  <Icon as={Check} size={14} className="text-success-text" />
                </View>
              )}
            </View>
          )
        })}
      </View>
    </View>
  )
}

export function ComparisonHeader({ assessments }: { assessments: SiteAssessment[] }): ReactNode {
  const navigation = useNavigation()
  return (
    <View className="flex-row gap-3 px-4 py-3">
      {assessments.map((assessment) => {
        const { id: siteId, projectId, name, geometry } = assessment.site
        return (
          <Pressable
            key={siteId}
            role="button"
            onPress={guardAgainstDoubleTap(() =>
              navigation.navigate("Site", { projectId, siteId }),
            )}
            className="flex-1 gap-0.5 active:opacity-60"
          >
            <View className="mb-1.5 flex-row flex-wrap gap-1.5">
              <OutlineThumbnail geometry={geometry} size={44} />
              <ScoreBadge assessment={assessment} />
            </View>
            <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
              {name}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
              {assessment.score === null ? "Not enough data" : describeMetricCount(assessment)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

export function ComparisonTable({
  assessments,
  technology,
}: {
  assessments: SiteAssessment[]
  technology: Technology
}): ReactNode {
  const unitSystem = useUnitSystem()
  const sparseSlopeSiteNames = assessments
    .filter(({ hasSparseSlopes }) => hasSparseSlopes)
    .map(({ site }) => site.name)

  /** An upper bound cannot be compared, so it is never the best. */
  function buildYieldCell(
    assessment: SiteAssessment,
    text: string,
    rankValue: number,
  ): ComparisonCell {
    return listDataGaps(assessment).length > 0 ? { text: `Up to ${text}` } : { text, rankValue }
  }

  function buildMetricCell({ breakdown }: SiteAssessment, key: MetricKey): ComparisonCell {
    const value = breakdown.find((metric) => metric.key === key)?.value ?? null
    const { best, worst } = METRIC_SCALES[key]
    const { factor, fractionDigitCount } = getMetricUnit(key, unitSystem)
    return {
      text: value === null ? "No data" : formatNumber(value * factor, fractionDigitCount),
      rankValue: value && value * Math.sign(best - worst),
    }
  }

  return (
    <View>
      <ComparisonRow
        label="Blocking findings"
        cells={assessments.map(({ blockingFindings }) => ({
          text: blockingFindings.join("\n") || "None",
          rankValue: blockingFindings.length === 0 ? 1 : null,
        }))}
      />
      <ComparisonRow
        label="Estimated capacity"
        cells={assessments.map((assessment) =>
          buildYieldCell(assessment, formatCapacity(assessment.capacityMw), assessment.capacityMw),
        )}
      />
      <ComparisonRow
        label="Buildable area"
        cells={assessments.map((assessment) =>
          buildYieldCell(
            assessment,
            formatArea(assessment.buildableHa, unitSystem),
            assessment.buildableHa,
          ),
        )}
      />
      {sparseSlopeSiteNames.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${sparseSlopeSiteNames.join(", ")}: ${SPARSE_SLOPES_MESSAGE}`}
          className="mb-2.5"
        />
      )}
      {listMetricKeys(technology).map((key) => (
        <ComparisonRow
          key={key}
          label={compact([METRIC_LABELS[key], getMetricUnit(key, unitSystem).symbol]).join(", ")}
          cells={assessments.map((assessment) => buildMetricCell(assessment, key))}
        />
      ))}
      <ComparisonRow
        label="Site area"
        cells={assessments.map(({ site }) => ({ text: formatArea(site.areaHa, unitSystem) }))}
      />
      <ComparisonRow
        label="Weights"
        cells={assessments.map(({ site }) => ({ text: site.weights ? "Its own" : "Default" }))}
      />
      <ComparisonRow
        label="Status"
        cells={assessments.map(({ site }) => ({ text: SITE_STATUS_LABELS[site.status] }))}
      />
    </View>
  )
}
