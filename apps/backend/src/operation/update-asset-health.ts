import { getAssetHealth } from "@acrewatt/domain/operation/asset-health"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { isEqual, pick } from "es-toolkit"
import { getFirestore } from "firebase-admin/firestore"
import { onDocumentCreated } from "firebase-functions/v2/firestore"
import { createServerStamp } from "../core/audit"
import { addWrites, getCollection, readDocument, type Scope } from "../core/documents"

/** Recomputes from all of the asset's records, so repeated and unordered events give one result. */
async function recomputeHealth(scope: Scope, assetId: string): Promise<void> {
  const project = await readDocument(scope, "projects", scope.projectId)
  if (!project) return
  await getFirestore().runTransaction(async (transaction) => {
    const asset = await readDocument(scope, "assets", assetId, transaction)
    if (asset?.deletedAt !== null) return
    const { docs } = await transaction.get(
      getCollection(scope, "records")
        .where("assetId", "==", assetId)
        .where("deletedAt", "==", null)
        .select("syncedAt", "createdAt", "recordDate", "correctsRecordId", "values.condition"),
    )
    const healthFields = getAssetHealth(
      docs.map((record) => decodeDocument<"records">(record.id, { values: {}, ...record.data() })),
      project.timeZone,
    )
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
    const assetId: unknown = data?.get("assetId")
    const isInspection = typeof assetId === "string" && data?.get("values.condition") !== undefined
    if (isInspection) await recomputeHealth({ orgId, projectId }, assetId)
  },
)
