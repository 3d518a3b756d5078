import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import { buildCreate, buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { describe, expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { getOriginalPath } from "@/stores/local-paths"
import { attachFile } from "@/test-support/attach-file"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { listQueueItems } from "./queue-items"
import { REQUEST_TIMEOUT_MS } from "./timeout"

function saveWrites({ client, projectId }, ...writes) {
  return client.workspace.writer.saveWrites({ projectId, label: "Change", writes })
}

function buildComment({ client, projectId }, id, text) {
  const createdBy = client.workspace.userId
  return buildCreate("comments", id, { projectId, createdBy, createdAt: 1, issueId: "issue", text })
}

/** Stores what the user's other phone would for an edit that is later than every queued one. */
function seedLaterEdit({ scope }, collection, id, fields) {
  const stamp = { mutationId: "other-phone", updatedAt: Date.now() + 1 }
  return seedDocuments(scope, [buildUpdate(collection, id, { ...fields, ...stamp })])
}

function listStatuses({ client }) {
  return listQueueItems(client.workspace).map(({ state }) => state.status)
}

test("full storage marks a record as waiting for storage, and not as refused", async () => {
  const phone = await startProjectClient("surveyor")
  const { client, projectId } = phone
  client.goOffline()
  await queueRecord(client.workspace, projectId, 1)
  vi.spyOn(console, "warn").mockImplementation(() => {})
  vi.spyOn(client.fileSystem, "writeFile").mockRejectedValue(new Error("ENOSPC"))

  client.goOnline()

  await expect.poll(() => listStatuses(phone)).toEqual(["waitingForStorage"])
})

test("a mutation that depends on a refused one is marked as blocked", async () => {
  const phone = await startProjectClient("surveyor")

  await saveWrites(phone, buildUpdate("projects", phone.projectId, { name: "First" }))
  await saveWrites(phone, buildUpdate("projects", phone.projectId, { name: "Second" }))

  await expect.poll(() => listStatuses(phone)).toEqual(["refused", "blocked"])
})

describe("a stalled request", () => {
  async function startStalledPhone() {
    const phone = await startProjectClient("surveyor")
    vi.spyOn(phone.client.services.database, "commitBatch").mockReturnValueOnce(
      new Promise(() => {}),
    )
    return phone
  }

  async function listStatusesAfterTimeout(phone, writes) {
    vi.useFakeTimers({ toFake: ["setTimeout"] })
    await saveWrites(phone, ...writes)
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1000)
    vi.useRealTimers()
    return listStatuses(phone)
  }

  test("times out", async () => {
    const phone = await startStalledPhone()
    const writes = [buildComment(phone, "comment", "Short")]

    expect(await listStatusesAfterTimeout(phone, writes)).toEqual(["retrying"])
  })

  test("is given longer if it carries 1 MB", async () => {
    const phone = await startStalledPhone()
    const writes = range(100).map((index) =>
      buildComment(phone, `comment-${index}`, "x".repeat(10_000)),
    )

    expect(await listStatusesAfterTimeout(phone, writes)).toEqual(["sending"])
  })

  test("does not delay a later record", async () => {
    const { client, projectId, listServerDocuments } = await startStalledPhone()
    await queueRecord(client.workspace, projectId)

    const { recordId } = await queueRecord(client.workspace, projectId)

    await expect.poll(() => listServerDocuments("records")).toMatchObject([{ id: recordId }])
  })
})

test("the retry of an edit that was dated by its arrival does not overwrite a later edit", async () => {
  let clockErrorMs = 0
  const phone = await startProjectClient("surveyor", {
    overrideServices: () => ({ getDeviceTimeMs: () => Date.now() + clockErrorMs }),
  })
  const { client } = phone
  await saveWrites(phone, buildComment(phone, "comment", "Original"))
  await client.waitUntilSynced()
  client.goOffline()
  clockErrorMs = -Date.now()
  await saveWrites(phone, buildUpdate("comments", "comment", { text: "Earlier" }))
  clockErrorMs = 0
  const { runTransaction } = client.services.database
  vi.spyOn(client.services.database, "runTransaction").mockImplementationOnce(async (...args) => {
    await runTransaction(...args)
    throw new RemoteError("unavailable", "The acknowledgement was lost")
  })
  client.goOnline()
  await waitUntil(() => listStatuses(phone).includes("retrying"))
  await seedLaterEdit(phone, "comments", "comment", { text: "Later" })

  await client.workspace.connection.refreshConnection()
  await client.waitUntilSynced()

  expect(await phone.listServerDocuments("comments")).toMatchObject([{ text: "Later" }])
})

describe("a photo that the user's other phone edits before its upload has finished", () => {
  async function startUpload() {
    let finishUpload
    const put = () => new Promise((resolve) => (finishUpload = resolve))
    const phone = await startProjectClient("surveyor", {
      overrideServices: ({ mediaStore }) => ({ mediaStore: { ...mediaStore, put } }),
    })
    const { client, projectId } = phone
    const photo = await attachFile(client, projectId, "photo")
    const createdBy = client.workspace.userId
    const owner = { projectId, ownerType: "project", ownerId: projectId, createdBy, createdAt: 1 }
    await saveWrites(phone, buildMediaCreate(photo, owner))
    await waitUntil(() => finishUpload)
    client.goOffline()
    return { ...phone, photo, finishUpload }
  }

  async function syncAfterLaterEdit(phone) {
    await seedLaterEdit(phone, "media", phone.photo.id, { caption: "North gate" })
    phone.client.goOnline()
    await waitUntil(() => phone.client.workspace.mutations.listItems().length === 0)
  }

  test("keeps its only copy when its deletion is superseded", async () => {
    const phone = await startUpload()
    const { client, projectId, photo } = phone
    await saveWrites(phone, buildDelete("media", photo.id))

    await syncAfterLaterEdit(phone)

    const path = getOriginalPath(projectId, photo.storageKey)
    expect(await client.workspace.files.getSizeBytes(path)).toBe(photo.sizeBytes)
  })

  test("is still marked as uploaded", async () => {
    const phone = await startUpload()
    phone.finishUpload()
    await waitUntil(() => phone.client.workspace.uploads.listItems().length === 0)

    await syncAfterLaterEdit(phone)

    expect(await phone.listServerDocuments("media")).toMatchObject([
      { uploadState: "done", caption: "North gate" },
    ])
  })
})
