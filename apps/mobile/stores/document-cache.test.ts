import { randomUUID } from "node:crypto"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { getCacheDirectory } from "./local-paths"
import { openUserStores } from "./user-stores"

function buildSite(id: string, syncedAt: number) {
  return { collection: "sites", document: { id, syncedAt, deletedAt: null } }
}

async function openLoadedStores(files = createMemoryFileSystem()) {
  const stores = await openUserStores(files, randomUUID)
  await stores.cache.loadScope("project")
  return stores
}

test("keeps the later version when an earlier one arrives after it", async () => {
  const { cache, view } = await openLoadedStores()

  await cache.mergeDocuments("project", [buildSite("a", 20)])
  await cache.mergeDocuments("project", [buildSite("a", 10)])

  expect(view.getDocument("project", "sites", "a").syncedAt).toBe(20)
})

test("stores documents of a scope that is not loaded", async () => {
  const { cache, view } = await openUserStores(createMemoryFileSystem(), randomUUID)

  await cache.mergeDocuments("project", [buildSite("a", 10)])
  await cache.loadScope("project")

  expect(view.listDocuments("project", "sites")).toHaveLength(1)
})

test("writes no file for documents that it already has", async () => {
  const { cache, files } = await openLoadedStores()

  await cache.mergeDocuments("project", [buildSite("a", 10)])
  await cache.mergeDocuments("project", [buildSite("a", 10)])

  expect(await files.listNames(getCacheDirectory("project"))).toHaveLength(1)
})

test("keeps the identity of a list when another collection changes", async () => {
  const { cache, view } = await openLoadedStores()
  await cache.mergeDocuments("project", [buildSite("a", 10)])
  const sites = view.listDocuments("project", "sites")

  await cache.mergeDocuments("project", [{ ...buildSite("b", 10), collection: "parcels" }])

  expect(view.listDocuments("project", "sites")).toBe(sites)
})

test("compacts many segments into one that holds every document", async () => {
  const { cache, files } = await openLoadedStores()
  for (const index of range(50)) await cache.mergeDocuments("project", [buildSite(`s${index}`, 10)])

  await openLoadedStores(files)

  expect(await files.listNames(getCacheDirectory("project"))).toHaveLength(1)
  expect((await openLoadedStores(files)).view.listDocuments("project", "sites")).toHaveLength(50)
})

test("drops the cursor when a segment is truncated, so that the scope is pulled in full", async () => {
  const { cursors, files } = await openLoadedStores()
  await cursors.saveItem({ id: "project", pullStartedAt: 10, lastSyncedAt: 10 })
  await files.writeFile(`${getCacheDirectory("project")}/segment.json`, '{"formatVersion":1,"con')

  const reopened = await openLoadedStores(files)

  expect(reopened.cursors.getItem("project")).toBeUndefined()
})
