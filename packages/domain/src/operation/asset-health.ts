import { groupBy, sortBy } from "es-toolkit"
import type { FieldRecord } from "../forms/field-record"
import { type Asset, ASSET_HEALTH_LABELS, ASSET_HEALTH_STATES, type AssetHealth } from "./asset"

type HealthFields = Pick<Asset, "health" | "healthSource">

type AssetRecord = Pick<FieldRecord, "id" | "values" | "createdAt" | "correctsRecordId">

/** Returns null when the record is not an inspection. */
export function getInspectionResult({ values }: Pick<FieldRecord, "values">): AssetHealth | null {
  return (
    ASSET_HEALTH_STATES.find((health) => ASSET_HEALTH_LABELS[health] === values.condition) ?? null
  )
}

/**
 * Returns the health that follows from all `records` of one asset: the result of the inspection with
 * the latest observation time, in whatever order they were uploaded. A correction replaces the record
 * that it corrects and keeps its observation time.
 */
export function getAssetHealth(records: AssetRecord[]): HealthFields {
  const observationTimes = new Map<string | null, number>()
  let latestResult: HealthFields = { health: "ok", healthSource: null }
  for (const record of sortBy(records, ["createdAt", "id"])) {
    const observedAt = observationTimes.get(record.correctsRecordId) ?? record.createdAt
    observationTimes.set(record.id, observedAt)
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
    const healthFields = getAssetHealth(assetRecords)
    return hasSourceRecord && healthFields.healthSource ? { ...asset, ...healthFields } : asset
  })
}
