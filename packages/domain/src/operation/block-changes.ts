import { uniq } from "es-toolkit"
import { buildCreate, buildUpdate, type DocumentWrite } from "../sync/document-write"
import type { DocumentQuery, TransitionContext } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { aggregateByDay, replacePeriod } from "./daily-aggregate"
import type { Metric } from "./metric"
import type { Reading } from "./reading"
import {
  decodeMonthValues,
  decodeYearValues,
  encodeMonthValues,
  encodeYearValues,
  getBlockId,
  MAX_BLOCK_VALUES_LENGTH,
} from "./reading-block"
import { EMPTY_READING_SUMMARY, updateReadingSummary } from "./reading-summary"

interface BlockScope {
  assetId: string
  metric: Metric
  /** `YYYY-MM` */
  months: string[]
}

function listYearsOf(months: string[]): string[] {
  return uniq(months.map((month) => month.slice(0, 4)))
}

export function listBlockQueries({ assetId, metric, months }: BlockScope): DocumentQuery[] {
  const blockQueries = [...months, ...listYearsOf(months)].map((period): DocumentQuery => ({
    collection: "readingBlocks",
    id: getBlockId({ assetId, metric, period }),
  }))
  return [{ collection: "assets", id: assetId }, ...blockQueries]
}

/**
 * Returns the writes that apply `changeMonth` to each month, recompute its daily aggregates and update
 * the asset's summary. There are none if nothing changes. `context` must hold `listBlockQueries`.
 */
export function buildBlockWrites(
  { assetId, metric, months }: BlockScope,
  changeMonth: (stored: Reading[], month: string) => Reading[],
  { project, getDocument, listDocuments }: TransitionContext,
): DocumentWrite[] {
  const asset = getDocument("assets", assetId)
  const storedValues = new Map(
    listDocuments("readingBlocks").map(({ period, values }) => [period, values]),
  )
  const writes: DocumentWrite[] = []

  function writeBlock(period: string, values: string, emptyValues: string): void {
    if (values === (storedValues.get(period) ?? emptyValues)) return
    if (values.length > MAX_BLOCK_VALUES_LENGTH) {
      throw new UserFacingError(
        `${asset.label} would have too many readings in one month. Import 5- or 10-minute averages.`,
      )
    }
    const id = getBlockId({ assetId, metric, period })
    writes.push(
      storedValues.has(period)
        ? buildUpdate("readingBlocks", id, { values })
        : buildCreate("readingBlocks", id, {
            projectId: project.id,
            assetId,
            metric,
            period,
            values,
          }),
    )
  }

  let summary = asset.readingSummary ?? EMPTY_READING_SUMMARY
  for (const year of listYearsOf(months)) {
    let aggregates = decodeYearValues(storedValues.get(year))
    for (const month of months.filter((candidate) => candidate.startsWith(year))) {
      const readings = changeMonth(decodeMonthValues(storedValues.get(month)), month)
      writeBlock(month, encodeMonthValues(readings), encodeMonthValues([]))
      const context = { metric, assetType: asset.type, timeZone: project.timeZone }
      aggregates = replacePeriod(aggregates, month, aggregateByDay(readings, context))
    }
    writeBlock(year, encodeYearValues(aggregates), encodeYearValues({}))
    summary = updateReadingSummary(summary, { metric, year, aggregates })
  }
  if (writes.length === 0) return []
  return [...writes, buildUpdate("assets", assetId, { readingSummary: summary })]
}
