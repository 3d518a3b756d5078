import { groupBy, sortBy } from "es-toolkit"
import type { FieldRecord } from "../forms/field-record"
import { type Asset, ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES, type AssetHealth } from "./asset"
import { getZoneClock } from "./zone-clock"

type HealthFields = Pick<Asset, "health" | "healthSource">

type AssetRecord = Pick<
  FieldRecord,
  "id" | "assetId" | "values" | "createdAt" | "recordDate" | "correctsRecordId"
>

/** Returns null when the record is not an inspection. */
export function getInspectionResult({ values }: Pick<FieldRecord, "values">): AssetHealth | null {
  return (
    ASSET_HEALTH_STATES.find((health) => ASSET_HEALTH_LABELS[health] === values.condition) ?? null
  )
}

/** Replaces each corrected record with its latest correction, which takes the original's `createdAt`. */
function applyCorrections(records: AssetRecord[]): AssetRecord[] {
  const originalsById = new Map<string | null, AssetRecord>()
  const recordsByOriginalId = new Map<string, AssetRecord>()
  for (const record of sortBy(records, ["createdAt", "id"])) {
    const original = originalsById.get(record.correctsRecordId) ?? record
    originalsById.set(record.id, original)
    recordsByOriginalId.set(original.id, { ...record, createdAt: original.createdAt })
  }
  return [...recordsByOriginalId.values()]
}

/** A record for another day has no time of day, so it counts as the earliest of that day. */
export function getObservationTime(
  { createdAt, recordDate }: AssetRecord,
  timeZone: string,
): number {
  const { getDate, getDayStart } = getZoneClock(timeZone)
  return getDate(createdAt) === recordDate ? createdAt : getDayStart(recordDate)
}

/** Corrections are applied before grouping, because one can name another asset than its original. */
function groupInspectionsByAssetId(records: readonly AssetRecord[]): Record<string, AssetRecord[]> {
  const inspections = records.filter((record) => record.assetId && getInspectionResult(record))
  return groupBy(applyCorrections(inspections), ({ assetId }) => String(assetId))
}

function getLatestResult(inspections: AssetRecord[], timeZone: string): HealthFields {
  // Only the latest day's times are needed, and a time zone look-up is slow on a phone.
  const latestDate = sortBy(inspections, ["recordDate"]).at(-1)?.recordDate
  let latestResult: HealthFields = { health: "ok", healthSource: null }
  for (const record of inspections.filter(({ recordDate }) => recordDate === latestDate)) {
    const observedAt = getObservationTime(record, timeZone)
    const health = getInspectionResult(record)
    if (health !== null && observedAt >= (latestResult.healthSource?.observedAt ?? -Infinity)) {
      latestResult = { health, healthSource: { recordId: record.id, observedAt } }
    }
  }
  return latestResult
}

/**
 * Returns the result of the asset's inspection with the latest observation time, in whatever order
 * `records` were filed or uploaded. They must include corrections and originals on other assets.
 */
export function getAssetHealth(
  assetId: string,
  records: readonly AssetRecord[],
  timeZone: string,
): HealthFields {
  return getLatestResult(groupInspectionsByAssetId(records)[assetId] ?? [], timeZone)
}

/** Returns `assets` with the health that the server will compute once it has all of `records`. */
export function applyInspections(
  assets: readonly Asset[],
  records: readonly FieldRecord[],
  timeZone: string,
): Asset[] {
  const assetRecords = records.filter(({ assetId }) => assetId !== null)
  const recordIds = new Set(assetRecords.map(({ id }) => id))
  const inspectionsByAssetId = groupInspectionsByAssetId(assetRecords)
  return assets.map((asset) => {
    const inspections = inspectionsByAssetId[asset.id] ?? []
    // During a pull, the asset can arrive before the inspection that its health comes from.
    const canRecompute = asset.healthSource
      ? recordIds.has(asset.healthSource.recordId)
      : inspections.length > 0
    return canRecompute ? { ...asset, ...getLatestResult(inspections, timeZone) } : asset
  })
}
