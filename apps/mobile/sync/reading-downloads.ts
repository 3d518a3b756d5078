import type { Asset } from "@acrewatt/domain/operation/asset"
import { getRangeEndingOn, listYears } from "@acrewatt/domain/operation/date-range"
import { type Metric, METRICS } from "@acrewatt/domain/operation/metric"
import { getBlockId, type ReadingBlock } from "@acrewatt/domain/operation/reading-block"
import { getLastReadingDate } from "@acrewatt/domain/operation/reading-summary"
import { getCollectionPath } from "@acrewatt/domain/sync/collections"
import { compact } from "es-toolkit"
import pLimit from "p-limit"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

const CONCURRENT_REQUEST_COUNT = 3
const OFFLINE_DAY_COUNT = 365

/** The blocks of one asset for one month or year, as they are kept on the phone. */
export interface PeriodBlocks {
  /** The asset's `readingSummary.revision` when they were requested. */
  revision: number
  valuesByMetric: Partial<Record<Metric, string>>
}

/** Returns the metrics that have readings in the year of `period`. */
function listMetricsOfYear({ readingSummary }: Asset, period: string): Metric[] {
  return METRICS.filter((metric) => readingSummary?.lastDates[metric]?.[period.slice(0, 4)])
}

/** Returns the key in `workspace.downloads`, or null if the asset has no readings in that year. */
export function getPeriodKey(asset: Asset, period: string): string | null {
  return listMetricsOfYear(asset, period).length > 0 ? `readings-${asset.id}-${period}` : null
}

export function arePeriodBlocksCurrent(asset: Asset, { revision }: PeriodBlocks): boolean {
  return revision === asset.readingSummary?.revision
}

/** Reads one document for each metric that has readings in `period`. */
export async function fetchPeriodBlocks(
  { services, orgId }: { services: Pick<SyncContext["services"], "database">; orgId: string },
  asset: Asset,
  period: string,
): Promise<PeriodBlocks> {
  const collectionPath = getCollectionPath(orgId, asset.projectId, "readingBlocks")
  const documents = await Promise.all(
    listMetricsOfYear(asset, period).map((metric) =>
      services.database.getDocument(
        `${collectionPath}/${getBlockId({ assetId: asset.id, metric, period })}`,
      ),
    ),
  )
  const blocks = compact(documents) as ReadingBlock[]
  return {
    revision: asset.readingSummary?.revision ?? 0,
    valuesByMetric: Object.fromEntries(blocks.map(({ metric, values }) => [metric, values])),
  }
}

/** Stores each asset's last year of daily values on the phone, so that its charts open offline. */
export async function downloadRecentReadings(
  context: SyncContext,
  projectId: string,
  signal?: AbortSignal,
): Promise<void> {
  async function downloadYear(asset: Asset, year: string): Promise<void> {
    const key = getPeriodKey(asset, year)
    if (key === null || signal?.aborted) return
    const stored = await context.downloads.readValue<PeriodBlocks>(projectId, key)
    if (stored && arePeriodBlocksCurrent(asset, stored)) return
    const blocks = await runWithTimeout(() => fetchPeriodBlocks(context, asset, year))
    await context.downloads.writeValue(projectId, key, blocks)
  }

  await pLimit(CONCURRENT_REQUEST_COUNT).map(
    context.view.listDocuments(projectId, "assets"),
    async (asset) => {
      const lastDate = getLastReadingDate([asset])
      const years = lastDate ? listYears(getRangeEndingOn(lastDate, OFFLINE_DAY_COUNT)) : []
      for (const year of years) await downloadYear(asset, year)
    },
  )
}
