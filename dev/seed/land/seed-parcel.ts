import { randomUUID } from "node:crypto"
import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { buildCreate, type DocumentFields } from "@acrewatt/domain/sync/document-write"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { createRectangle } from "../../county/county-geometry"
import { seedDocuments } from "../seed-documents"

/** Creates a parcel, by default 14-220 near the centre of Cedar Ridge, and returns its id. */
export async function seedParcel(
  scope: Scope,
  fields: Partial<DocumentFields<"parcels">> & { createdBy: string },
): Promise<string> {
  const id = randomUUID()
  await seedDocuments(scope, [
    buildCreate("parcels", id, {
      ...NEW_PARCEL_STATE,
      projectId: scope.projectId,
      createdAt: Date.now(),
      parcelNumber: "14-220",
      ownerRef: "Novak Family Trust",
      geometry: createRectangle([0.4, 0.4], 0.8, 0.8),
      ...fields,
    }),
  ])
  return id
}
