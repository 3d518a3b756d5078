import { randomUUID } from "node:crypto"
import { updateLease } from "@acrewatt/domain/land/update-lease"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate, buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { describe, expect, test } from "vitest"
import { openUserStores } from "@/stores/user-stores"
import { StorageError } from "@/stores/versioned-file"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { openServerClock } from "./server-clock"
import { createWriter } from "./writer"

const PARCEL_IDS = ["a", "b", "c"]

function buildEntry(collection, id, fields) {
  return { collection, document: { id, syncedAt: 1, deletedAt: null, ...fields } }
}

/** Opens a project with three parcels. Pass the `contents` of an earlier call for a restart. */
async function openProject(contents) {
  const files = createMemoryFileSystem(contents)
  const stores = await openUserStores(files, randomUUID)
  const { cache, view, mutations } = stores
  const parcels = PARCEL_IDS.map((id) => buildEntry("parcels", id, { fieldEdits: {} }))
  for (const scopeId of [ORG_SCOPE, "cedar"]) await cache.loadScope(scopeId)
  await cache.mergeDocuments(ORG_SCOPE, [buildEntry("projects", "cedar", { timeZone: "UTC" })])
  await cache.mergeDocuments("cedar", parcels)
  const clock = await openServerClock(files, Date.now)
  const context = { ...stores, clock, services: { createId: randomUUID } }
  const writer = createWriter(context, { getState: () => ({ role: "admin" }) })

  function signLeases(parcelIds, options) {
    const changes = { leaseStatus: "signed" }
    const inputs = parcelIds.map((parcelId) => ({ parcelId, recordId: null, changes }))
    return writer.saveTransitions(updateLease, "cedar", inputs, options)
  }

  const listSignedIds = () =>
    PARCEL_IDS.filter((id) => view.getDocument("cedar", "parcels", id).leaseStatus === "signed")

  return { files, view, mutations, writer, signLeases, listSignedIds }
}

/** Replaces every write after the first two with `onWrite`. */
function limitWrites(files, onWrite) {
  const { writeFile } = files
  let writeCount = 0
  files.writeFile = (path, content) => (++writeCount > 2 ? onWrite() : writeFile(path, content))
}

async function restartDuringBulkChange() {
  const { files, signLeases } = await openProject()
  await new Promise((reportTermination) => {
    limitWrites(files, () => new Promise(() => reportTermination()))
    void signLeases(PARCEL_IDS)
  })
  return openProject(files.contents)
}

describe("a write with a call", () => {
  function createSignedParcel(writer) {
    const writes = [buildCreate("parcels", "new", { fieldEdits: {} })]
    const request = { projectId: "cedar", label: "Parcel", writes }
    const input = { parcelId: "new", recordId: null, changes: { leaseStatus: "signed" } }
    return writer.saveWritesAndTransition(request, updateLease, input)
  }

  test("applies the call to the document that the write creates", async () => {
    const { view, writer } = await openProject()

    await createSignedParcel(writer)

    expect(view.getDocument("cedar", "parcels", "new").leaseStatus).toBe("signed")
  })

  test("queues neither if storage fills between the two", async () => {
    const { files, mutations, writer } = await openProject()
    limitWrites(files, () => Promise.reject(new Error("ENOSPC")))

    await expect(createSignedParcel(writer)).rejects.toThrow(StorageError)

    expect(mutations.listItems()).toEqual([])
  })
})

describe("a bulk change", () => {
  test("is complete after a restart", async () => {
    const { files, signLeases } = await openProject()

    await signLeases(PARCEL_IDS)

    expect((await openProject(files.contents)).listSignedIds()).toEqual(PARCEL_IDS)
  })

  test("changes nothing if the process ends during its save", async () => {
    const { listSignedIds } = await restartDuringBulkChange()

    expect(listSignedIds()).toEqual([])
  })

  test("is reported as interrupted if the process ends during its save", async () => {
    const { mutations } = await restartDuringBulkChange()

    expect(mutations.getState().unreadablePaths).toHaveLength(1)
  })

  test("does not hide the changes that follow its interruption", async () => {
    const { files, signLeases } = await restartDuringBulkChange()

    await signLeases(["c"])

    expect((await openProject(files.contents)).listSignedIds()).toEqual(["c"])
  })

  test("leaves no file if storage fills during its save", async () => {
    const { files, signLeases } = await openProject()
    limitWrites(files, () => Promise.reject(new Error("ENOSPC")))

    await expect(signLeases(PARCEL_IDS)).rejects.toThrow(StorageError)

    expect(await files.listNames("mutations")).toEqual([])
  })

  test("leaves no file if it is cancelled before its last item", async () => {
    const { files, signLeases } = await openProject()
    const onProgress = (fraction) => fraction > 0.8 && Promise.reject(new Error("cancelled"))

    await expect(signLeases(PARCEL_IDS, { onProgress })).rejects.toThrow("cancelled")

    expect(await files.listNames("mutations")).toEqual([])
  })

  test("bases its second write of a document on its first", async () => {
    const { mutations, writer } = await openProject()
    const batches = [[buildUpdate("parcels", "a", { ownerRef: "" })], [buildDelete("parcels", "a")]]

    await writer.saveBatches({ projectId: "cedar", label: "Parcels", batches })

    const [first, second] = mutations.listItems()
    expect(second.writes[0].baseMutationId).toBe(first.id)
  })

  test("changes nothing if the transition refuses one of its inputs", async () => {
    const { signLeases, listSignedIds } = await openProject()

    await expect(signLeases(["a", "missing"])).rejects.toThrow("could not be found")

    expect(listSignedIds()).toEqual([])
  })
})
