import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { type Asset, getLabelSortKey } from "@acrewatt/domain/operation/asset"
import { METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import type { Project } from "@acrewatt/domain/projects/project"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import type {
  PlannedSeries,
  ReadingImportPlan,
  SkipCause,
} from "@acrewatt/formats/readings/plan-import"
import { millisecondsInHour } from "date-fns/constants"
import { compact, groupBy, sumBy } from "es-toolkit"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { FormStep } from "@/components/import/form-step"
import { describeDateRange } from "@/components/operation/asset-display"
import { ASSET_TYPE_ICONS } from "@/components/operation/asset-type-icons"
import { Banner } from "@/components/ui/banner"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocuments } from "@/hooks/use-documents"
import { formatCount, formatNumber } from "@/lib/format-number"
import { MAX_RATED_POWER_RATIO } from "./reading-form"

const SKIP_DESCRIPTIONS: Record<SkipCause, (count: number) => string> = {
  duplicate: (count) => `${formatCount(count, "duplicate timestamp")} (the first value is kept)`,
  missing: (count) => formatCount(count, "missing value"),
  unreadable: (count) =>
    formatCount(count, "value that is not a number", "values that are not numbers"),
  impossible_value: (count) => formatCount(count, "impossible value"),
  no_asset: (count) => `${formatCount(count, "value")} with no matching asset`,
  undated: (count) => `${formatCount(count, "row")} with no readable date`,
  impossible_date: (count) => `${formatCount(count, "row")} dated before 1990 or in the future`,
}

function exceedsRatedPower({ metric, readings }: PlannedSeries, { ratedPowerKw }: Asset): boolean {
  if (ratedPowerKw === null || (metric !== "power" && metric !== "energy")) return false
  return readings.some(({ value, durationMs }) => {
    const powerKw = metric === "energy" ? (value * millisecondsInHour) / durationMs : value
    return powerKw > ratedPowerKw * MAX_RATED_POWER_RATIO
  })
}

function describeSeries({ metric, isMeterTotal }: PlannedSeries): string {
  return isMeterTotal ? "Energy, from meter totals" : METRIC_DEFINITIONS[metric].label
}

export function countReadings(series: PlannedSeries[]): number {
  return sumBy(series, ({ readings }) => readings.length)
}

interface ReadingReviewStepProps {
  project: Project
  plan: ReadingImportPlan
  onImport: () => void
}

export function ReadingReviewStep({ project, plan, onImport }: ReadingReviewStepProps): ReactNode {
  const seriesByAssetId = groupBy(plan.series, ({ assetId }) => assetId)
  const rows = sortByKeys(useDocuments(project.id, "assets"), (asset) => [getLabelSortKey(asset)])
    .map((asset) => ({ asset, series: seriesByAssetId[asset.id] ?? [] }))
    .filter(({ series }) => series.length > 0)
  const assetOverRatedPower = rows.find(({ asset, series }) =>
    series.some((entry) => exceedsRatedPower(entry, asset)),
  )?.asset
  const endTimes = plan.series.flatMap(({ readings }) =>
    compact([readings[0]?.at, readings.at(-1)?.at]),
  )
  const dateRange = {
    startDate: toCalendarDate(Math.min(...endTimes), project.timeZone),
    endDate: toCalendarDate(Math.max(...endTimes), project.timeZone),
  }
  const countText = formatCount(countReadings(plan.series), "reading")
  const skipped = Object.entries(plan.skipped)

  return (
    <FormStep
      title={countText}
      message={`For ${formatCount(rows.length, "asset")}, ${describeDateRange(dateRange)}. They replace any stored readings for the same times.`}
      submitLabel={`Import ${countText}`}
      onSubmit={onImport}
    >
      {assetOverRatedPower && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`Some values are far above the rated power of ${assetOverRatedPower.label}. Go back and check the unit.`}
        />
      )}
      {skipped.length > 0 && (
        <Section title="Left out">
          <Panel>
            {skipped.map(([cause, { count, firstRowNumber }]) => (
              <ListRow
                key={cause}
                title={SKIP_DESCRIPTIONS[cause as SkipCause](count)}
                subtitle={firstRowNumber === undefined ? undefined : `See row ${firstRowNumber}`}
              />
            ))}
          </Panel>
        </Section>
      )}
      <Section title="To import">
        <Panel>
          {rows.map(({ asset, series }) => (
            <ListRow
              key={asset.id}
              title={asset.label}
              subtitle={series.map(describeSeries).join(" · ")}
              leading={<IconTile icon={ASSET_TYPE_ICONS[asset.type]} />}
              trailing={
                <Text className="font-semibold tabular-nums">
                  {formatNumber(countReadings(series))}
                </Text>
              }
            />
          ))}
        </Panel>
      </Section>
    </FormStep>
  )
}
