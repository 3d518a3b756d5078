import Joi from "joi"
import { expect, test } from "vitest"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { openItemStore } from "./item-store"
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

test("loads the last saved version after a restart", async () => {
  const { store, reopenStore } = await openSavedStore()

  await store.saveItem({ id: "a", text: "second" })

  expect((await reopenStore()).listItems()).toEqual([{ id: "a", text: "second" }])
})

test("keeps one file for an item that was saved twice", async () => {
  const { files, store } = await openSavedStore()

  await store.saveItem({ id: "a", text: "second" })

  expect(await files.listNames("notes")).toHaveLength(1)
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
