import Joi from "joi"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { FLUSH_DELAY_MS, openItemStore } from "./item-store"
import { StorageError } from "./versioned-file"

const noteSchema = Joi.object({ id: Joi.string(), text: Joi.string() })

async function openSavedStore() {
  const files = createMemoryFileSystem()
  const store = await openItemStore(files, "notes", noteSchema)
  await store.saveItem({ id: "a", text: "first" })
  const reopenStore = () =>
    openItemStore(createMemoryFileSystem(files.contents), "notes", noteSchema)
  return { files, store, reopenStore }
}

const rejectAsFull = () => Promise.reject(new Error("ENOSPC"))

beforeEach(() => void vi.useFakeTimers({ toFake: ["performance"] }))
afterEach(() => void vi.useRealTimers())

test("loads the last saved version after a restart", async () => {
  const { store, reopenStore } = await openSavedStore()

  await store.saveItem({ id: "a", text: "second" })

  expect((await reopenStore()).listItems()).toEqual([{ id: "a", text: "second" }])
})

test("deletes a generation once the next one has been flushed", async () => {
  const { files, store } = await openSavedStore()
  await store.saveItem({ id: "a", text: "second" })
  vi.advanceTimersByTime(FLUSH_DELAY_MS)

  await store.saveItem({ id: "a", text: "third" })

  expect(await files.listNames("notes")).toEqual(["a.2.json", "a.3.json"])
})

test("loads the last flushed version after a power loss has emptied several saves", async () => {
  const { files, store, reopenStore } = await openSavedStore()
  vi.advanceTimersByTime(FLUSH_DELAY_MS)
  await store.saveItem({ id: "a", text: "second" })
  vi.advanceTimersByTime(FLUSH_DELAY_MS - 1)
  await store.saveItem({ id: "a", text: "third" })
  await (await reopenStore()).saveItem({ id: "a", text: "fourth" })

  for (const generation of [2, 3, 4]) await files.writeFile(`notes/a.${generation}.json`, "")

  expect((await reopenStore()).getItem("a").text).toBe("first")
})

test("does not restore a soft-removed item after a restart", async () => {
  const { store, reopenStore } = await openSavedStore()

  await store.softRemoveItem("a")

  expect((await reopenStore()).listItems()).toEqual([])
})

test("restores a soft-removed item after a power loss, and reports no damage", async () => {
  const { files, store, reopenStore } = await openSavedStore()
  await store.softRemoveItem("a")

  await files.writeFile("notes/a.2.removed", "")

  expect((await reopenStore()).getState()).toEqual({
    items: new Map([["a", { id: "a", text: "first" }]]),
    unreadablePaths: [],
  })
})

test("loads an item that was saved again after its soft removal", async () => {
  const { store, reopenStore } = await openSavedStore()
  await store.softRemoveItem("a")

  await store.saveItem({ id: "a", text: "second" })

  expect((await reopenStore()).getItem("a").text).toBe("second")
})

test("purges the files of an item that an earlier run soft-removed", async () => {
  const { files, store, reopenStore } = await openSavedStore()
  await store.softRemoveItem("a")
  const reopenedStore = await reopenStore()
  vi.advanceTimersByTime(FLUSH_DELAY_MS)

  await reopenedStore.purgeObsoleteFiles()

  expect(await files.listNames("notes")).toEqual([])
})

test("soft-removes an item when storage is full", async () => {
  const { files, store, reopenStore } = await openSavedStore()
  files.writeFile = rejectAsFull

  await store.softRemoveItem("a")

  expect((await reopenStore()).listItems()).toEqual([])
})

test("does not restore an item whose removal followed an unfinished save", async () => {
  const { store, reopenStore } = await openSavedStore()

  await Promise.all([store.saveItem({ id: "a", text: "second" }), store.removeItem("a")])

  expect((await reopenStore()).listItems()).toEqual([])
})

test("loads the earlier version when the process ended during a write", async () => {
  const { files, reopenStore } = await openSavedStore()

  await files.writeFile("notes/a.2.json", '{"formatVersion":1,"cont')

  expect((await reopenStore()).getItem("a").text).toBe("first")
})

test("keeps and reports an unreadable file through later saves", async () => {
  const { files, reopenStore } = await openSavedStore()
  await files.writeFile("notes/a.2.json", "")

  await (await reopenStore()).saveItem({ id: "a", text: "third" })

  expect((await reopenStore()).getState().unreadablePaths).toEqual(["notes/a.2.json"])
})

test("reports a file of a later format version instead of loading it", async () => {
  const { files, reopenStore } = await openSavedStore()

  await files.writeFile("notes/b.2.json", '{"formatVersion":2,"content":{"id":"b","text":"new"}}')

  expect((await reopenStore()).getState().unreadablePaths).toEqual(["notes/b.2.json"])
})

test("loads the newer version when the process ended before the older was removed", async () => {
  const { files, reopenStore } = await openSavedStore()

  await files.writeFile(
    "notes/a.10.json",
    '{"formatVersion":1,"content":{"id":"a","text":"tenth"}}',
  )

  expect((await reopenStore()).getItem("a").text).toBe("tenth")
})

test("rejects with a message for the user when storage is full", async () => {
  const { files, store } = await openSavedStore()
  files.writeFile = rejectAsFull

  await expect(store.saveItem({ id: "a", text: "second" })).rejects.toThrow(StorageError)
})

test("keeps the earlier version when storage is full", async () => {
  const { files, store, reopenStore } = await openSavedStore()
  files.writeFile = rejectAsFull

  await store.saveItem({ id: "a", text: "second" }).catch(() => {})

  expect([store.getItem("a").text, (await reopenStore()).getItem("a").text]).toEqual([
    "first",
    "first",
  ])
})

test("refuses to save an item that could not be loaded again", async () => {
  const { store } = await openSavedStore()

  await expect(store.saveItem({ id: "b" })).rejects.toThrow('"text" is required')
})
