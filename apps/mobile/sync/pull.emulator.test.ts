import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { Timestamp } from "firebase-admin/firestore"
import { describe, expect, test, vi } from "vitest"
import { LISTENER_WINDOW_SIZE } from "@/services/remote-database"
import { RemoteError } from "@/services/remote-error"
import { startProjectClient } from "@/test-support/project-client"
import { waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { getCollection } from "../../backend/src/core/documents"
import { CURSOR_OVERLAP_MS } from "./pull-scope"

function buildComment(id: string) {
  return buildCreate("comments", id, { text: id })
}

/** By default, the comments share one `syncedAt`. */
function commitCommentBatch(scope, commentCount: number, getSyncedAt?) {
  const comments = getCollection(scope, "comments")
  const batch = comments.firestore.batch()
  const nowMs = Date.now()
  for (const index of range(commentCount)) {
    const syncedAt = Timestamp.fromMillis(getSyncedAt?.(index) ?? nowMs)
    batch.set(comments.doc(`comment-${index}`), { deletedAt: null, syncedAt })
  }
  return batch.commit()
}

test("a colleague's change appears without a refresh", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")

  await seedDocuments(scope, [buildComment("new")])

  await expect
    .poll(() => client.workspace.view.listDocuments(projectId, "comments"))
    .toHaveLength(1)
})

test("a burst of more changes than a listener covers arrives whole", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")

  await commitCommentBatch(scope, 250)

  await expect
    .poll(() => client.workspace.view.listDocuments(projectId, "comments"))
    .toHaveLength(250)
})

test("a write that commits after a full listener window of later ones arrives", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")
  const { view } = client.workspace
  const setTimer = vi.spyOn(globalThis, "setTimeout")
  await commitCommentBatch(scope, LISTENER_WINDOW_SIZE - 1)
  await waitUntil(() => view.getDocument(projectId, "comments", "comment-0"))
  await seedDocuments(scope, [buildComment("newest")])
  await waitUntil(() => view.getDocument(projectId, "comments", "newest"))
  const [endOverlap] = setTimer.mock.calls.find(([, delayMs]) => delayMs === CURSOR_OVERLAP_MS)
  setTimer.mockRestore()

  const syncedAt = Timestamp.fromMillis(Date.now() - 60_000)
  await getCollection(scope, "comments").doc("late").set({ deletedAt: null, syncedAt })
  endOverlap()

  await expect.poll(() => view.getDocument(projectId, "comments", "late")).toBeDefined()
})

describe("a first download of 150 comments that fails after its first page", () => {
  async function interruptDownload() {
    const { client, scope, projectId } = await startProjectClient("viewer")
    const { database } = client.services
    const { getChanges } = database
    await client.restartApp()
    await client.workspace.pull.clearProject(projectId)
    await commitCommentBatch(scope, 150, (index) => index + 1)
    const failRequest = () => Promise.reject(new RemoteError("unavailable", "No response"))
    const spy = vi.spyOn(database, "getChanges").mockImplementation(async (...args) => {
      const page = await getChanges(...args)
      return { ...page, getNextPage: page.getNextPage && failRequest }
    })
    await client.workspace.pull.downloadScope(projectId).catch(() => {})
    await client.restartApp()
    spy.mockReset()

    async function downloadAgain() {
      const { pull, cache, view } = client.workspace
      await pull.downloadScope(projectId)
      await cache.loadScope(projectId)
      const [, sinceMs] = spy.mock.calls.find(([path]) => path.endsWith("comments"))
      return { sinceMs, commentCount: view.listDocuments(projectId, "comments").length }
    }
    return { client, projectId, downloadAgain }
  }

  test("continues from that page after a restart", async () => {
    const { downloadAgain } = await interruptDownload()

    expect(await downloadAgain()).toEqual({ sinceMs: 100, commentCount: 150 })
  })

  test("starts again from zero if the project has been cleared", async () => {
    const { client, projectId, downloadAgain } = await interruptDownload()

    await client.workspace.pull.clearProject(projectId)

    expect(await downloadAgain()).toEqual({ sinceMs: 0, commentCount: 150 })
  })
})

test("pulls every document of a batch that shares one timestamp across pages", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")
  client.goOffline()
  await commitCommentBatch(scope, 250)

  client.goOnline()
  await client.openScope(projectId)

  expect(client.workspace.view.listDocuments(projectId, "comments")).toHaveLength(250)
})

test("pulls a write whose syncedAt precedes the cursor although it committed after it", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")
  client.goOffline()
  const syncedAt = Timestamp.fromMillis(
    client.workspace.cursors.getItem(projectId).pullStartedAt - 60_000,
  )
  await getCollection(scope, "comments").doc("late").set({ deletedAt: null, syncedAt })

  await client.workspace.pull.downloadScope(projectId)

  expect(client.workspace.view.getDocument(projectId, "comments", "late")).toBeDefined()
})

test("keeps the cursor when one collection fails to pull", async () => {
  const { client, projectId } = await startProjectClient("viewer")
  const cursor = client.workspace.cursors.getItem(projectId)
  vi.spyOn(client.services.database, "getChanges").mockRejectedValueOnce(
    new RemoteError("unavailable", "No response"),
  )

  await client.workspace.pull.downloadScope(projectId).catch(() => {})

  expect(client.workspace.cursors.getItem(projectId)).toEqual(cursor)
})

test("saves no cursor for a first download during which the project was cleared", async () => {
  const { client, projectId } = await startProjectClient("viewer")
  await client.restartApp()
  const { pull, cursors } = client.workspace
  await pull.clearProject(projectId)
  const { getChanges } = client.services.database
  vi.spyOn(client.services.database, "getChanges").mockImplementation(async (path, ...options) => {
    if (path.endsWith("comments")) await pull.clearProject(projectId)
    return getChanges(path, ...options)
  })

  await pull.downloadScope(projectId)

  expect(cursors.getItem(projectId)).toBeUndefined()
})

test("listens again after a listener has failed", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")
  const subscribeToChanges = vi.spyOn(client.services.database, "subscribeToChanges")
  await client.workspace.connection.refreshConnection()
  const [, , listener] = await waitUntil(() =>
    subscribeToChanges.mock.calls.find(([path]) => path.endsWith("comments")),
  )

  vi.useFakeTimers({ toFake: ["setTimeout"] })
  listener.onError(new RemoteError("unavailable", "The stream was closed"))
  vi.advanceTimersByTime(30_000)
  vi.useRealTimers()
  await seedDocuments(scope, [buildComment("new")])

  await expect
    .poll(() => client.workspace.view.listDocuments(projectId, "comments"))
    .toHaveLength(1)
})
