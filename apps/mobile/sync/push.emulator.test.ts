import { buildDelete, buildUpdate, buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { describe, expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { saveDraft } from "@/test-support/save-draft"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { listQueueItems } from "./queue-items"

test("sends work from a cold start offline on reconnection, without a tap", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("surveyor")
  client.goOffline()
  await client.restartApp()
  await queueRecord(client.workspace, projectId)

  client.goOnline()
  await client.waitUntilSynced()

  expect(await listServerDocuments("records")).toHaveLength(1)
})

test("a lost acknowledgement and a restart give one record, each photo once and no notice", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("surveyor")
  const { commitBatch } = client.services.database
  vi.spyOn(client.services.database, "commitBatch").mockImplementationOnce(async (writes) => {
    await commitBatch(writes)
    throw new RemoteError("unavailable", "The acknowledgement was lost")
  })
  const put = vi.spyOn(client.services.mediaStore, "put")
  await queueRecord(client.workspace, projectId, 2)
  await waitUntil(() => listQueueItems(client.workspace)[0].state.status === "retrying")

  await client.restartApp()
  await client.waitUntilSynced()

  expect(await listServerDocuments("records")).toHaveLength(1)
  expect(await listServerDocuments("media")).toHaveLength(2)
  expect(put).toHaveBeenCalledTimes(2)
  expect(client.workspace.notices.listItems()).toEqual([])
})

test("a confirmed record stays visible after a restart, although no pull has brought it", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  await client.restartApp()
  await queueRecord(client.workspace, projectId)
  await client.waitUntilSynced()

  client.goOffline()
  await client.restartApp()
  await client.workspace.cache.loadScope(projectId)

  expect(client.workspace.view.listDocuments(projectId, "records")).toHaveLength(1)
})

test("a refused mutation stays queued with a reason while later work is sent", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const writes = [buildUpdate("projects", projectId, { name: "Not mine" })]
  await client.workspace.writer.saveWrites({ projectId, label: "Rename", writes })

  await queueRecord(client.workspace, projectId)

  await expect
    .poll(() => listQueueItems(client.workspace))
    .toMatchObject([
      {
        label: "Rename",
        state: { status: "refused", reason: expect.stringContaining("permission") },
      },
    ])
})

test("refuses a document over the size limit before queueing it", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const writes = [buildUpdate("comments", "comment", { text: "é".repeat(500_000) })]

  const save = client.workspace.writer.saveWrites({ projectId, label: "Comment", writes })

  await expect(save).rejects.toThrow("too large to sync")
})

test(
  "200 records with 600 photos, and a form submitted meanwhile, arrive despite a stalled request and a restart",
  { timeout: 400_000 },
  async () => {
    const put = vi.fn(async () => {})
    const { client, projectId, listServerDocuments } = await startProjectClient("surveyor", {
      overrideServices: ({ mediaStore }) => ({ mediaStore: { ...mediaStore, put } }),
    })
    client.goOffline()
    // The project is then not followed, which saves the emulator 1,400 listener updates.
    await client.restartApp()
    for (const _ of range(200)) await queueRecord(client.workspace, projectId, 3)
    vi.spyOn(client.services.database, "commitBatch").mockReturnValueOnce(new Promise(() => {}))

    client.goOnline()
    await expect
      .poll(() => client.workspace.uploads.listItems().length, { timeout: 120_000 })
      .toBeGreaterThan(50)
    await (await saveDraft(client, projectId, "site-survey")).submit()
    await client.restartApp()
    await expect
      .poll(() => listQueueItems(client.workspace).length, { timeout: 270_000, interval: 500 })
      .toBe(0)

    const uploadedMedia = (await listServerDocuments("media")).filter(
      (media) => media.uploadState === "done",
    )
    expect(await listServerDocuments("records")).toHaveLength(201)
    expect(uploadedMedia).toHaveLength(600)
  },
)

describe("one user on two phones", () => {
  async function startTwoPhones(firstClockOffsetMs = 0) {
    const context = await startProjectClient("surveyor", {
      overrideServices: () => ({ getDeviceTimeMs: () => Date.now() + firstClockOffsetMs }),
    })
    const { client: first, members, projectId } = context
    const second = await startTestClient(members.surveyor)

    async function saveWrite(client, write) {
      await client.workspace.writer.saveWrites({ projectId, label: "Comment", writes: [write] })
    }

    const fields = {
      projectId,
      createdBy: members.surveyor.id,
      createdAt: 1,
      issueId: "issue",
      text: "Original",
    }
    await saveWrite(first, buildCreate("comments", "comment", fields))
    await first.waitUntilSynced()
    await second.openScope(projectId)
    return { ...context, first, second, saveWrite }
  }

  /** Two edits made offline. The server's clock is known only to a second, so they lie apart. */
  async function editInOrder({ saveWrite, listServerDocuments }, earlier, later) {
    earlier.goOffline()
    await saveWrite(earlier, buildUpdate("comments", "comment", { text: "Earlier" }))
    const earlierTimeMs = Date.now()
    await waitUntil(() => later.workspace.clock.getTimeMs() > earlierTimeMs)
    await saveWrite(later, buildUpdate("comments", "comment", { text: "Later" }))
    await later.waitUntilSynced()
    earlier.goOnline()
    await earlier.waitUntilSynced()
    return (await listServerDocuments("comments"))[0].text
  }

  test("the phone whose edit was superseded gets a notice", async () => {
    const phones = await startTwoPhones()

    await editInOrder(phones, phones.first, phones.second)

    expect(phones.first.workspace.notices.listItems()).toMatchObject([{ outcome: "superseded" }])
  })

  describe.each([
    ["next year", 365 * 86_400_000],
    ["1970", -Date.now()],
  ])("a phone whose clock says %s", (_, clockOffsetMs) => {
    test("loses with the earlier edit", async () => {
      const phones = await startTwoPhones(clockOffsetMs)

      expect(await editInOrder(phones, phones.first, phones.second)).toBe("Later")
    })

    test("wins with the later edit", async () => {
      const phones = await startTwoPhones(clockOffsetMs)

      expect(await editInOrder(phones, phones.second, phones.first)).toBe("Later")
    })
  })

  test("an edit to a document that was deleted meanwhile is reported", async () => {
    const { first, second, saveWrite } = await startTwoPhones()
    first.goOffline()
    await saveWrite(second, buildDelete("comments", "comment"))
    await second.waitUntilSynced()

    await saveWrite(first, buildUpdate("comments", "comment", { text: "Too late" }))
    first.goOnline()
    await first.waitUntilSynced()

    expect(first.workspace.notices.listItems()).toMatchObject([{ outcome: "deleted" }])
  })
})
