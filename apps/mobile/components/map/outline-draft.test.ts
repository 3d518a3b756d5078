import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { expect, test } from "vitest"
import {
  createOutlineDraft,
  findNearestEdge,
  findNearestVertex,
  insertVertex,
  listVertices,
  moveVertex,
  removeVertex,
  toDraftGeometry,
} from "./outline-draft"

// oxfmt-ignore
const { square, hole, triangle } = {
  square: [[0, 0], [4, 0], [4, 4], [0, 4], [0, 0]],
  hole: [[1, 1], [1, 2], [2, 1], [1, 1]],
  triangle: [[6, 0], [8, 0], [7, 2], [6, 0]],
}
const multiPolygon: AreaGeometry = {
  type: "MultiPolygon",
  coordinates: [[square, hole], [triangle]],
}
const draft = createOutlineDraft(multiPolygon)

function getVertexAt(longitude: number, latitude: number) {
  return findNearestVertex(draft, { longitude, latitude }, 1)!
}

test("keeps the parts and holes of an unedited outline", () => {
  expect(toDraftGeometry(draft)).toEqual(multiPolygon)
})

test("inserts a point into the nearest edge", () => {
  const point = { longitude: 4.2, latitude: 3 }

  const nextDraft = insertVertex(draft, findNearestEdge(draft, point), point)

  expect(nextDraft[0]!.points[2]).toEqual(point)
})

test("ignores a point that the outline already has", () => {
  const nextDraft = insertVertex(draft, listVertices(draft).at(-1), { longitude: 7, latitude: 2 })

  expect(nextDraft).toBe(draft)
})

test("keeps a ring closed when its first vertex moves", () => {
  const nextDraft = moveVertex(draft, getVertexAt(6, 0), { longitude: 5, latitude: 0 })

  expect(toDraftGeometry(nextDraft).coordinates[1]).toEqual([
    [[5, 0], ...triangle.slice(1, 3), [5, 0]],
  ])
})

test("removes a hole that is left with two points", () => {
  const nextDraft = removeVertex(draft, getVertexAt(1, 2))

  expect(toDraftGeometry(nextDraft).coordinates).toEqual([[square], [triangle]])
})

test("removes a part that is left with two points", () => {
  const nextDraft = removeVertex(draft, getVertexAt(8, 0))

  expect(toDraftGeometry(nextDraft)).toEqual({ type: "Polygon", coordinates: [square, hole] })
})

test("keeps the remaining points of the only ring", () => {
  const triangleDraft = createOutlineDraft({ type: "Polygon", coordinates: [triangle] })

  const nextDraft = removeVertex(triangleDraft, listVertices(triangleDraft)[0]!)

  expect(listVertices(nextDraft)).toHaveLength(2)
})

test("finds no vertex beyond maxDistanceM", () => {
  expect(findNearestVertex(draft, { longitude: 0, latitude: 0.001 }, 100)).toBeUndefined()
})
