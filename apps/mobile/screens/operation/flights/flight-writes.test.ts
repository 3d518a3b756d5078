import { expect, test } from "vitest"
import { buildFlightWrites } from "./flight-writes"

const CREATION = { projectId: "project", createdBy: "operator", createdAt: 1 }
const SAVED_IMAGE = { id: "saved", ownerType: "asset", ownerId: "t01" }
const SAVED_FLIGHT = { id: "flight", mediaIds: ["saved"], images: [SAVED_IMAGE] }

function buildWrites(overrides) {
  const draft = {
    id: "flight",
    flownAt: "2025-01-01",
    notes: "",
    images: [],
    removedImageIds: [],
    ...overrides,
  }
  const [flightWrite, ...imageWrites] = buildFlightWrites(draft, SAVED_FLIGHT, CREATION)
  return { mediaIds: flightWrite.fields.mediaIds, imageWrites }
}

test("files a new image with no asset under the project", () => {
  const { imageWrites } = buildWrites({ images: [{ attachment: { id: "new" }, assetId: null }] })

  expect(imageWrites).toMatchObject([
    { operation: "create", fields: { ownerType: "project", ownerId: "project" } },
  ])
})

test("moves a saved image to another asset", () => {
  const { imageWrites } = buildWrites({ images: [{ attachment: SAVED_IMAGE, assetId: "t02" }] })

  expect(imageWrites).toMatchObject([{ operation: "update", fields: { ownerId: "t02" } }])
})

test("deletes a removed image", () => {
  expect(buildWrites({ removedImageIds: ["saved"] })).toMatchObject({
    mediaIds: [],
    imageWrites: [{ operation: "delete", documentId: "saved" }],
  })
})

test("keeps an image that arrived while the editor was open", () => {
  expect(buildWrites({})).toEqual({ mediaIds: ["saved"], imageWrites: [] })
})
