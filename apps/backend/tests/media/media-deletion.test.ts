import { randomUUID } from "node:crypto"
import { buildCreate, buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { beforeAll, describe, expect, test, vi } from "vitest"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { getCollection, readDocument } from "../../src/core/documents"
import { createMediaFunctions } from "../../src/media/functions"

const removeMediaFile = vi.fn(async () => {})
const { deleteMediaFiles, deleteIssueMedia, deleteDocumentMedia } = createMediaFunctions({
  removeMediaFile,
})

let scope

beforeAll(async () => {
  scope = await seedProject(await seedOrganization())
})

async function seedImage(owner = {}) {
  const id = randomUUID()
  await seedDocuments(scope, [
    buildCreate("media", id, { ...owner, storageKey: `${id}.jpg` }),
    buildCreate("mediaPreviews", id, { jpegBase64: "/9j/" }),
  ])
  return id
}

/** Stores `write` and delivers its event twice, as an at-least-once trigger can. */
async function deliverWrite(trigger, parameterName, write) {
  await seedDocuments(scope, [write])
  const after = await getCollection(scope, write.collection).doc(write.documentId).get()
  const event = { params: { ...scope, [parameterName]: after.id }, data: { after } }
  await Promise.all([trigger.run(event), trigger.run(event)])
}

test("deletes the preview and the original of a deleted image", async () => {
  const id = await seedImage()

  await deliverWrite(deleteMediaFiles, "mediaId", buildDelete("media", id))

  expect(await readDocument(scope, "mediaPreviews", id)).toBeUndefined()
  expect(removeMediaFile).toHaveBeenCalledWith(`${id}.jpg`)
})

test("keeps the preview and the original of an edited image", async () => {
  const id = await seedImage()

  await deliverWrite(deleteMediaFiles, "mediaId", buildUpdate("media", id, { caption: "Pad" }))

  expect(await readDocument(scope, "mediaPreviews", id)).toBeDefined()
  expect(removeMediaFile).not.toHaveBeenCalledWith(`${id}.jpg`)
})

describe.each([
  { ownerType: "issue", collection: "issues", trigger: deleteIssueMedia },
  { ownerType: "document", collection: "documents", trigger: deleteDocumentMedia },
])("the media of one $ownerType", ({ ownerType, collection, trigger }) => {
  async function seedParent() {
    const ownerId = randomUUID()
    await seedDocuments(scope, [buildCreate(collection, ownerId, {})])
    const mediaId = await seedImage({ ownerType, ownerId })
    const readDeletedAt = async () => (await readDocument(scope, "media", mediaId)).deletedAt
    return { ownerId, readDeletedAt }
  }

  test("are the only ones deleted with it", async () => {
    const [parent, other] = await Promise.all([seedParent(), seedParent()])

    await deliverWrite(trigger, "ownerId", buildDelete(collection, parent.ownerId))

    expect(await parent.readDeletedAt()).toEqual(expect.any(Number))
    expect(await other.readDeletedAt()).toBeNull()
  })

  test("stay when it is edited", async () => {
    const { ownerId, readDeletedAt } = await seedParent()

    await deliverWrite(trigger, "ownerId", buildUpdate(collection, ownerId, { title: "Pad 4" }))

    expect(await readDeletedAt()).toBeNull()
  })
})
