import { ASSET_HEALTH_STATES, type AssetHealth } from "@acrewatt/domain/operation/asset"
import { without } from "es-toolkit"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import { onDocumentWritten } from "firebase-functions/v2/firestore"
import { getCollection, type Scope } from "../core/documents"
import { countDocuments, saveTotals } from "./save-totals"

/** Returns null for a missing or deleted asset. */
function getHealth(snapshot: DocumentSnapshot | undefined): AssetHealth | null {
  return snapshot?.get("deletedAt") === null ? snapshot.get("health") : null
}

export function saveAssetTotals(scope: Scope): Promise<void> {
  const assets = getCollection(scope, "assets").where("deletedAt", "==", null)
  const unhealthyAssets = assets.where("health", "in", without(ASSET_HEALTH_STATES, "ok"))
  return saveTotals(scope, async () => ({
    assetCount: await countDocuments(assets),
    unhealthyAssetCount: await countDocuments(unhealthyAssets),
  }))
}

export const countAssets = onDocumentWritten(
  { document: "orgs/{orgId}/projects/{projectId}/assets/{assetId}", retry: true },
  async ({ data, params: scope }) => {
    if (getHealth(data?.before) === getHealth(data?.after)) return
    await saveAssetTotals(scope)
  },
)
