import { groupBy, sortBy } from "es-toolkit"
import type { FieldRecord } from "../forms/field-record"
import { type Asset, ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES, type AssetHealth } from "./asset"
import { getZoneClock } from "./zone-clock"

type HealthFields = Pick<Asset, "health" | "healthSource">

type AssetRecord = Pick<
  FieldRecord,
  "id" | "values" | "createdAt" | "recordDate" | "correctsRecordId"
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

/**
 * Returns the health that follows from all `records` of one asset: the result of the inspection with
 * the latest observation time, in whatever order they were filed or uploaded.
 */
export function getAssetHealth(records: AssetRecord[], timeZone: string): HealthFields {
  const inspections = applyCorrections(records.filter(getInspectionResult))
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

/** Returns `assets` with the health that the server will compute once it has all of `records`. */
export function applyInspections(
  assets: readonly Asset[],
  records: readonly FieldRecord[],
  timeZone: string,
): Asset[] {
  const recordsByAssetId = groupBy(
    records.filter(({ assetId }) => assetId !== null),
    ({ assetId }) => String(assetId),
  )
  return assets.map((asset) => {
    const assetRecords = recordsByAssetId[asset.id] ?? []
    // During a pull, the asset can arrive before the inspection that its health comes from.
    const hasSourceRecord =
      asset.healthSource === null ||
      assetRecords.some(({ id }) => id === asset.healthSource?.recordId)
    const healthFields = getAssetHealth(assetRecords, timeZone)
    return hasSourceRecord && healthFields.healthSource ? { ...asset, ...healthFields } : asset
  })
}
