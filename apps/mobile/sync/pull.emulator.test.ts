import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { Timestamp } from "firebase-admin/firestore"
import { expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { startProjectClient } from "@/test-support/project-client"
import { waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { getCollection } from "../../backend/src/core/documents"

function buildComment(id: string) {
  return buildCreate("comments", id, { text: id })
}

/** Stores comments that share one `syncedAt`. */
function commitCommentBatch(scope, commentCount: number) {
  const comments = getCollection(scope, "comments")
  const batch = comments.firestore.batch()
  const data = { deletedAt: null, syncedAt: Timestamp.now() }
  for (const index of range(commentCount)) batch.set(comments.doc(`comment-${index}`), data)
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
