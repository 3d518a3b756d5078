import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { getAuth } from "firebase-admin/auth"
import { describe, expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { waitUntil } from "@/test-support/test-client"
import { TEST_PASSWORD } from "../../../dev/test-logins"
import { listQueueItems } from "./queue-items"

test("opens on cached data while Auth is stalled", async () => {
  const { client } = await startProjectClient("surveyor")
  vi.spyOn(client.services.auth, "refreshUser").mockReturnValue(new Promise(() => {}))
  vi.spyOn(client.services.auth, "subscribeToSignIn").mockReturnValue(() => {})

  await client.restartApp()

  expect(client.workspace.view.listDocuments(ORG_SCOPE, "projects")).toHaveLength(1)
})

describe("after a sign-out while Auth is stalled", () => {
  async function startStalledSignOut() {
    const { client } = await startProjectClient("surveyor")
    vi.spyOn(client.services.auth, "signOut").mockReturnValue(new Promise(() => {}))
    void client.session.signOut()
    await waitUntil(() => client.session.getState().user === null)
    return client
  }

  test("the user whom Auth restores stays signed out", async () => {
    const client = await startStalledSignOut()

    await client.restartApp()
    await client.session.refreshUser()

    expect(client.session.getState().user).toBeNull()
  })

  test("the next start ends the session in Auth", async () => {
    const client = await startStalledSignOut()
    vi.mocked(client.services.auth.signOut).mockReset()

    await client.restartApp()
    await vi.waitFor(() => expect(client.services.auth.signOut).toHaveResolved())

    await expect(client.services.auth.refreshUser()).rejects.toThrow("currentUser is null")
  })
})

test("keeps the queue when Auth ends the session, and sends it after the next sign-in", async () => {
  const { client, members, projectId, listServerDocuments } = await startProjectClient("surveyor")
  client.goOffline()
  await queueRecord(client.workspace, projectId)
  await getAuth().updateUser(members.surveyor.id, { disabled: true })
  client.goOnline()
  await waitUntil(() => client.session.getState().expiredUser?.id === members.surveyor.id)

  await getAuth().updateUser(members.surveyor.id, { disabled: false })
  await client.signIn(members.surveyor)
  await client.waitUntilSynced()

  expect(await listServerDocuments("records")).toHaveLength(1)
})

test("accepts the same user's sign-in after their refresh token was refused", async () => {
  const { client, members } = await startProjectClient("surveyor")
  vi.spyOn(client.services.auth, "refreshUser").mockRejectedValueOnce(
    new RemoteError("unauthenticated", "auth/invalid-refresh-token"),
  )
  await client.workspace.connection.refreshConnection()
  await waitUntil(() => client.session.getState().expiredUser?.id === members.surveyor.id)

  await client.signIn(members.surveyor)

  expect(client.workspace.userId).toBe(members.surveyor.id)
})

test("stays signed out after a sign-out with full storage and a restart offline", async () => {
  const { client } = await startProjectClient("surveyor")
  client.goOffline()
  vi.spyOn(console, "warn").mockImplementationOnce(() => {})
  vi.spyOn(client.fileSystem, "writeFile").mockRejectedValue(new Error("ENOSPC"))

  await client.session.signOut()
  await client.restartApp()

  expect(client.session.getState().user).toBeNull()
})

test("a removed member still has their queue after a sign-out with full storage", async () => {
  const { client, members, projectId } = await startProjectClient("surveyor")
  client.goOffline()
  await queueRecord(client.workspace, projectId)
  await getAuth().setCustomUserClaims(members.surveyor.id, null)
  vi.spyOn(console, "warn").mockImplementationOnce(() => {})
  const writeFile = vi.spyOn(client.fileSystem, "writeFile").mockRejectedValue(new Error("ENOSPC"))
  await client.session.signOut()
  writeFile.mockRestore()
  await client.restartApp()

  await client.services.auth.signInWithPassword(members.surveyor.email, TEST_PASSWORD)
  await waitUntil(() => client.session.getState().user)

  expect(listQueueItems(client.workspace)).toHaveLength(1)
})

test("stays signed out after a power loss has emptied the files of the sign-out", async () => {
  const { client } = await startProjectClient("surveyor")
  const { contents } = client.fileSystem
  client.goOffline()
  const flushedPaths = new Set(contents.keys())
  await client.session.signOut()

  for (const path of contents.keys())
    if (!flushedPaths.has(path)) contents.set(path, new Uint8Array())
  await client.restartApp()

  expect(client.session.getState().user).toBeNull()
})

describe("a second user on a phone with the first user's queued work", () => {
  async function switchUserWithQueuedRecord() {
    const context = await startProjectClient("surveyor")
    const { client, members, projectId } = context
    client.goOffline()
    await queueRecord(client.workspace, projectId, 1)
    await client.session.signOut()
    client.goOnline()
    await client.signIn(members.contractor)
    await client.openScope(projectId)
    return context
  }

  test("sees none of it", async () => {
    const { client, projectId } = await switchUserWithQueuedRecord()

    expect(client.workspace.view.listDocuments(projectId, "records")).toEqual([])
    expect(listQueueItems(client.workspace)).toEqual([])
  })

  test("sends none of it", async () => {
    const { client, members, projectId, listServerDocuments } = await switchUserWithQueuedRecord()

    await queueRecord(client.workspace, projectId)
    await client.waitUntilSynced()

    expect(await listServerDocuments("records")).toMatchObject([
      { authorId: members.contractor.id },
    ])
  })

  test("leaves it to be sent in the first user's name when they return", async () => {
    const { client, members, listServerDocuments } = await switchUserWithQueuedRecord()

    await client.session.signOut()
    await client.signIn(members.surveyor)
    await client.waitUntilSynced()

    expect(await listServerDocuments("records")).toMatchObject([{ authorId: members.surveyor.id }])
  })
})
