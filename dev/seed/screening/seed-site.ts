import { randomUUID } from "node:crypto"
import { NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import { buildCreate, type DocumentFields } from "@acrewatt/domain/sync/document-write"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { getAreaHa } from "@acrewatt/geo/measurement"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { toCountyPolygon } from "../demo-projects"
import { seedDocuments } from "../seed-documents"

/** A square of 100 ha in Cedar Ridge. */
// oxfmt-ignore
export const DEFAULT_OUTLINE = toCountyPolygon([[1, 0.4], [2, 0.4], [2, 1.4], [1, 1.4]])

/** An outline that no region dataset covers. */
export const UNCOVERED_OUTLINE = getBoundingBoxPolygon([-101.02, 35, -101, 35.012])

/** Creates an unscreened site and returns its id. */
export async function seedSite(
  scope: Scope,
  createdBy: string,
  fields: Partial<DocumentFields<"sites">> = {},
): Promise<string> {
  const siteId = randomUUID()
  const geometry = fields.geometry ?? DEFAULT_OUTLINE
  await seedDocuments(scope, [
    buildCreate("sites", siteId, {
      ...NEW_SITE_STATE,
      projectId: scope.projectId,
      name: "East Bench",
      geometry,
      areaHa: getAreaHa(geometry),
      createdBy,
      createdAt: Date.now(),
      ...fields,
    }),
  ])
  return siteId
}
