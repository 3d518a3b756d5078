import type { Asset } from "@acrewatt/domain/operation/asset"
import type { DailyAggregates } from "@acrewatt/domain/operation/daily-aggregate"
import { type DateRange, listYears } from "@acrewatt/domain/operation/date-range"
import { getDailyEnergy } from "@acrewatt/domain/operation/energy"
import type { Metric } from "@acrewatt/domain/operation/metric"
import { decodeYearValues } from "@acrewatt/domain/operation/reading-block"
import { useMemo } from "react"
import { useDownloadedValue } from "@/hooks/use-downloaded-value"
import { useWorkspace } from "@/hooks/use-workspace"
import {
  arePeriodBlocksCurrent,
  fetchPeriodBlocks,
  getPeriodKey,
  type PeriodBlocks,
} from "@/sync/reading-downloads"

interface PeriodDownload {
  blocks: PeriodBlocks | undefined
  /** True when the server has readings for the period and the phone has no copy. */
  isMissing: boolean
  isStale: boolean
  isLoading: boolean
  reload: () => void
}

export interface AssetReadings {
  status: "ready" | "stale" | "loading" | "unavailable"
  dailyValues: DailyAggregates
  /** Null until the phone has every year of the range, since a partial total would mislead. */
  dailyEnergy: DailyAggregates | null
  /** Every reading of the month. Read only for a range of one day. */
  monthBlocks: PeriodBlocks | undefined
  reload: () => void
}

function usePeriodDownload(asset: Asset, period: string | undefined): PeriodDownload {
  const workspace = useWorkspace()
  const key = period === undefined ? null : getPeriodKey(asset, period)
  const { value, isLoading, reload } = useDownloadedValue<PeriodBlocks>({
    scopeId: asset.projectId,
    key,
    fetchValue: () => fetchPeriodBlocks(workspace, asset, period ?? ""),
    isCurrent: (stored) => arePeriodBlocksCurrent(asset, stored),
    revision: asset.readingSummary?.revision,
  })
  const isStale = value !== undefined && !isLoading && !arePeriodBlocksCurrent(asset, value)
  return {
    blocks: value,
    isMissing: key !== null && value === undefined,
    isStale,
    isLoading,
    reload,
  }
}

function getStatus(downloads: PeriodDownload[]): AssetReadings["status"] {
  if (downloads.some(({ isMissing, isLoading }) => isMissing && isLoading)) return "loading"
  if (downloads.some(({ isMissing }) => isMissing)) return "unavailable"
  return downloads.some(({ isStale }) => isStale) ? "stale" : "ready"
}

/** `dateRange` is at most a year long, so it touches at most two year blocks. */
export function useAssetReadings(
  asset: Asset,
  metric: Metric,
  dateRange: DateRange,
): AssetReadings {
  const [firstYear, secondYear] = listYears(dateRange)
  const isOneDay = dateRange.startDate === dateRange.endDate
  const first = usePeriodDownload(asset, firstYear)
  const second = usePeriodDownload(asset, secondYear)
  const month = usePeriodDownload(asset, isOneDay ? dateRange.endDate.slice(0, 7) : undefined)

  const aggregates = useMemo(() => {
    const decodeMetric = (name: Metric): DailyAggregates => ({
      ...decodeYearValues(first.blocks?.valuesByMetric[name]),
      ...decodeYearValues(second.blocks?.valuesByMetric[name]),
    })
    const dailyEnergy = getDailyEnergy(decodeMetric("energy"), decodeMetric("power"))
    return { dailyEnergy, dailyValues: metric === "energy" ? dailyEnergy : decodeMetric(metric) }
  }, [first.blocks, second.blocks, metric])

  const downloads = [first, second, month]
  return {
    dailyValues: aggregates.dailyValues,
    dailyEnergy: first.isMissing || second.isMissing ? null : aggregates.dailyEnergy,
    status: getStatus(downloads),
    monthBlocks: month.blocks,
    reload: () => downloads.forEach(({ reload }) => reload()),
  }
}
