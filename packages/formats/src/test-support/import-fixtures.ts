import { mergeFields } from "@acrewatt/domain/sync/document-write"
import { buildSquare } from "./sample-files"

let lastId = 0

export const PLAN_CONTEXT = {
  projectId: "project",
  userId: "dana",
  timeMs: 1000,
  createId: () => `id-${++lastId}`,
  getUserName: () => "Luis Ortega",
}

export const BOUNDARY = buildArea(0, 0, 0.1)

export function buildArea(west, south, size = 0.01) {
  return { type: "Polygon", coordinates: [buildSquare(west, south, size)] }
}

export function buildFeature(geometry, properties = {}) {
  return { type: "Feature", id: "Feature 1", geometry, properties }
}

/** Returns the documents that result from saving `batches` over `documents`. */
export function applyBatches(batches, documents = []) {
  const documentsById = new Map(documents.map((document) => [document.id, document]))
  for (const { operation, documentId, fields } of batches.flat()) {
    if (operation === "delete") documentsById.delete(documentId)
    else
      documentsById.set(documentId, mergeFields(documentId, documentsById.get(documentId), fields))
  }
  return [...documentsById.values()]
}
