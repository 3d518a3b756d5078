import { getAssetHealth } from "@acrewatt/domain/operation/asset-health"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { compact, isEqual, pick, uniq } from "es-toolkit"
import { getFirestore } from "firebase-admin/firestore"
import { onDocumentCreated } from "firebase-functions/v2/firestore"
import { createServerStamp } from "../core/audit"
import { addWrites, readDocument, type Scope } from "../core/documents"
import { readCorrectionChains, readHealthRecords } from "./health-records"

/** Recomputes from all of the asset's records, so repeated and unordered events give one result. */
async function recomputeHealth(scope: Scope, assetId: string): Promise<void> {
  const project = await readDocument(scope, "projects", scope.projectId)
  if (!project) return
  await getFirestore().runTransaction(async (transaction) => {
    const asset = await readDocument(scope, "assets", assetId, transaction)
    if (asset?.deletedAt !== null) return
    const records = await readHealthRecords(scope, assetId, transaction)
    const healthFields = getAssetHealth(assetId, records, project.timeZone)
    if (isEqual(healthFields, pick(asset, ["health", "healthSource"]))) return
    addWrites(
      transaction,
      scope,
      [buildUpdate("assets", assetId, healthFields)],
      createServerStamp(),
    )
  })
}

export const updateAssetHealth = onDocumentCreated(
  { document: "orgs/{orgId}/projects/{projectId}/records/{recordId}", retry: true },
  async ({ data, params: { orgId, projectId } }) => {
    const scope = { orgId, projectId }
    const record = data && decodeDocument<"records">(data.id, data.data())
    if (!record?.assetId || record.values.condition === undefined) return

    // A correction can take the result from the asset of its original or of another correction.
    const linkedRecords = await readCorrectionChains(scope, [record])
    const assetIds = uniq(compact(linkedRecords.map(({ assetId }) => assetId)))
    for (const assetId of assetIds) await recomputeHealth(scope, assetId)
  },
)
