import { range, uniq } from "es-toolkit"
import { expect, test } from "vitest"
import { buildDelete } from "../sync/document-write"
import { splitLayerWrites } from "./constraint-layer"
import { addProjectLayers, EMPTY_CONSTRAINTS } from "./constraints"

const PART = { name: "Homes", kind: "dwellings", origin: "import", createdBy: "ana", createdAt: 1 }

function listCoverages(parts) {
  const { vectorLayers } = addProjectLayers(EMPTY_CONSTRAINTS, parts)
  return uniq(vectorLayers.map((layer) => layer.coverage))
}

function buildDeletions(partCount) {
  return range(partCount).map((index) => buildDelete("constraintLayers", `part-${index}`))
}

test("one partial part removes the coverage of its whole layer, even during a rename", () => {
  expect(listCoverages([PART, { ...PART, name: "Farms", origin: "partial" }])).toEqual(["nowhere"])
})

test("a layer keeps its coverage while its replacement is imported", () => {
  const replacement = { ...PART, createdAt: 2, origin: "partial" }

  expect(listCoverages([PART, replacement])).toEqual(["everywhere", "nowhere"])
})

test("a deletion of 12 parts is one batch", () => {
  const writes = buildDeletions(12)

  expect(splitLayerWrites(writes)).toEqual([writes])
})

test("a deletion of 13 parts first marks the part that it deletes last as partial", () => {
  const writes = buildDeletions(13)

  expect(splitLayerWrites(writes)).toMatchObject([
    [{ documentId: "part-12", fields: { origin: "partial" } }],
    writes.slice(0, 12),
    writes.slice(12),
  ])
})
