import type { Asset } from "@acrewatt/domain/operation/asset"
import { listMonths } from "@acrewatt/domain/operation/date-range"
import { METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import { decodeMonthValues, type ReadingBlock } from "@acrewatt/domain/operation/reading-block"
import { getCollectionPath } from "@acrewatt/domain/sync/collections"
import type { FeatureProperties } from "@acrewatt/formats/features/feature-layer"
import { mapInSteps, scaleProgress } from "@acrewatt/formats/progress"
import { toSafeFileName } from "@/services/file-sharing"
import { runWithTimeout } from "@/sync/timeout"
import { type ArchiveStep, createTableStep } from "./archive-steps"
import { type ExportContext, formatInstant } from "./export-context"

/** Reads one metric and year at a time, so that a long history does not exceed the request timeout. */
async function fetchMonthBlocks(
  { workspace, projectId }: ExportContext,
  asset: Asset,
): Promise<ReadingBlock[]> {
  const path = getCollectionPath(workspace.orgId, projectId, "readingBlocks")
  const blocks: ReadingBlock[] = []
  for (const [metric, lastDates] of Object.entries(asset.readingSummary?.lastDates ?? {})) {
    for (const year of Object.keys(lastDates)) {
      const months = listMonths({ startDate: `${year}-01-01`, endDate: `${year}-12-31` })
      const documents = await runWithTimeout(() =>
        workspace.services.database.queryDocuments(path, [
          ["assetId", "==", asset.id],
          ["metric", "==", metric],
          ["period", "in", months],
        ]),
      )
      blocks.push(...(documents as ReadingBlock[]))
    }
  }
  return blocks
}

/** Adds one row for each timestamp. Readings are not kept on the phone, so this needs a connection. */
export function createReadingsStep(context: ExportContext, asset: Asset): ArchiveStep {
  return async (zip, onProgress) => {
    const monthBlocks = await fetchMonthBlocks(context, asset)

    const rowsByTime = new Map<number, FeatureProperties>()
    await mapInSteps(monthBlocks, scaleProgress(onProgress, 0, 0.3), (block) => {
      const { label, units } = METRIC_DEFINITIONS[block.metric]
      for (const { at, value } of decodeMonthValues(block.values)) {
        const row = rowsByTime.get(at) ?? { Asset: asset.label, Time: formatInstant(at) }
        row[`${label} (${units[0].symbol})`] = value
        rowsByTime.set(at, row)
      }
    })
    const rows = [...rowsByTime]
      .sort(([firstAt], [secondAt]) => firstAt - secondAt)
      .map(([, row]) => row)
    const name = `${toSafeFileName(asset.label)} ${asset.id}`
    await createTableStep("Readings/", name, rows)(zip, scaleProgress(onProgress, 0.3, 1))
  }
}
