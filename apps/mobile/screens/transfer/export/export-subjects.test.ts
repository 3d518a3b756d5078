import { expect, test } from "vitest"
import { buildExportLayer } from "./export-subjects"

function buildContext(subject, labels) {
  const documents = labels.map((label) => ({
    id: label,
    label,
    parcelNumber: label,
    location: { latitude: 0, longitude: 0 },
    geometry: { type: "MultiPolygon", coordinates: [] },
  }))
  const view = {
    listDocuments: (_projectId, collection) => (collection === subject ? documents : []),
    getDocument: () => undefined,
    getPendingMutations: () => new Map(),
  }
  return { workspace: { view }, getColor: () => "#22c55e" }
}

test.each(["parcels", "assets"] as const)("exports %s with 2 before 10", async (subject) => {
  const layer = await buildExportLayer(buildContext(subject, ["T10", "T2", "T1"]), subject)

  expect(layer.features.map(({ name }) => name)).toEqual(["T1", "T2", "T10"])
})
