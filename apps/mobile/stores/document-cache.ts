import type {
  CollectionDocument,
  CollectionName,
  DocumentTypes,
  ScopeId,
} from "@acrewatt/domain/sync/collections"
import { chunk, omit, sumBy } from "es-toolkit"
import Joi from "joi"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { FileSystem } from "@/services/file-system"
import type { ItemStore } from "./item-store"
import { getCacheDirectory } from "./local-paths"
import { readVersionedFile, writeVersionedFile } from "./versioned-file"

const DOCUMENTS_PER_SEGMENT = 1000
/** A scope is rewritten on load when it has this many more segments than its documents need. */
const MAX_SURPLUS_SEGMENTS = 40
/** Lets the next files be read while one is parsed. */
const READ_CONCURRENCY = 8

const segmentSchema = Joi.array<CollectionDocument[]>()

export type DocumentsById = Map<string, DocumentTypes[CollectionName]>

type ScopeDocuments = Partial<Record<CollectionName, DocumentsById>>

export interface DocumentCacheState {
  /** Only the loaded scopes. A collection's map is replaced whenever one of its documents is. */
  scopes: Record<ScopeId, ScopeDocuments>
}

/** The replaceable local copy of server documents, with tombstones. */
export interface DocumentCache extends StoreApi<DocumentCacheState> {
  loadScope: (scopeId: ScopeId) => Promise<void>
  unloadScope: (scopeId: ScopeId) => Promise<void>
  /** Stores `entries`. The scope need not be loaded. */
  mergeDocuments: (scopeId: ScopeId, entries: CollectionDocument[]) => Promise<void>
  clearScope: (scopeId: ScopeId) => Promise<void>
  /** Resolves to a signal that aborts when the scope is next cleared or found to be damaged. */
  getInvalidationSignal: (scopeId: ScopeId) => Promise<AbortSignal>
}

function isNewer(scope: ScopeDocuments, { collection, document }: CollectionDocument): boolean {
  return document.syncedAt > (scope[collection]?.get(document.id)?.syncedAt ?? 0)
}

function insertEntries(scope: ScopeDocuments, entries: CollectionDocument[]): void {
  for (const entry of entries) {
    const documents = (scope[entry.collection] ??= new Map())
    if (isNewer(scope, entry)) documents.set(entry.document.id, entry.document)
  }
}

/** Returns a copy of `scope` with `entries`. The other collections keep their identity. */
function addEntries(scope: ScopeDocuments, entries: CollectionDocument[]): ScopeDocuments {
  const result = { ...scope }
  for (const collection of new Set(entries.map((entry) => entry.collection)))
    result[collection] = new Map(scope[collection])
  insertEntries(result, entries)
  return result
}

/**
 * Each merge writes one new segment file, so its cost does not depend on the size of the project.
 * Segments need no order: of several versions of a document, the latest `syncedAt` counts.
 * `progressStores` record by scope id what has been pulled, and are reset when documents are lost.
 */
export function createDocumentCache(
  files: FileSystem,
  progressStores: Pick<ItemStore<unknown>, "removeItem">[],
  createId: () => string,
): DocumentCache {
  const store = createStore<DocumentCacheState>(() => ({ scopes: {} }))
  const runSerially = pLimit(1)
  const invalidationControllers = new Map<ScopeId, AbortController>()

  function getInvalidationSignal(scopeId: ScopeId): AbortSignal {
    const controller = invalidationControllers.get(scopeId) ?? new AbortController()
    invalidationControllers.set(scopeId, controller)
    return controller.signal
  }

  /** Makes the next pull of the scope a full one. */
  async function invalidateScope(scopeId: ScopeId): Promise<void> {
    invalidationControllers.get(scopeId)?.abort()
    invalidationControllers.delete(scopeId)
    for (const progressStore of progressStores) await progressStore.removeItem(scopeId)
  }

  function setScope(scopeId: ScopeId, scope: ScopeDocuments): void {
    store.setState(({ scopes }) => ({ scopes: { ...scopes, [scopeId]: scope } }))
  }

  async function writeSegments(scopeId: ScopeId, entries: CollectionDocument[]): Promise<void> {
    for (const segment of chunk(entries, DOCUMENTS_PER_SEGMENT)) {
      await writeVersionedFile(files, `${getCacheDirectory(scopeId)}/${createId()}.json`, segment)
    }
  }

  async function readSegment(scopeId: ScopeId, path: string): Promise<CollectionDocument[]> {
    try {
      return await readVersionedFile(files, path, segmentSchema)
    } catch {
      await invalidateScope(scopeId)
      await files.removePath(path)
      return []
    }
  }

  async function replaceSegments(
    scopeId: ScopeId,
    paths: string[],
    entries: CollectionDocument[],
  ): Promise<void> {
    try {
      await writeSegments(scopeId, entries)
      for (const path of paths) await files.removePath(path)
    } catch (error) {
      console.warn(`Cannot compact the cache of scope ${scopeId}`, error)
    }
  }

  async function loadScope(scopeId: ScopeId): Promise<void> {
    if (store.getState().scopes[scopeId]) return
    const directory = getCacheDirectory(scopeId)
    const paths = (await files.listNames(directory)).map((name) => `${directory}/${name}`)
    const scope: ScopeDocuments = {}
    // Each segment is indexed as it arrives, so that no task grows with the size of the project.
    const segments = await pLimit(READ_CONCURRENCY).map(paths, async (path) => {
      const entries = await readSegment(scopeId, path)
      insertEntries(scope, entries)
      return entries
    })
    setScope(scopeId, scope)

    const documentCount = sumBy(Object.values(scope), (documents) => documents.size)
    if (paths.length > documentCount / DOCUMENTS_PER_SEGMENT + MAX_SURPLUS_SEGMENTS) {
      const latestEntries = segments
        .flat()
        .filter(({ collection, document }) => scope[collection]?.get(document.id) === document)
      await replaceSegments(scopeId, paths, latestEntries)
    }
  }

  async function mergeDocuments(scopeId: ScopeId, entries: CollectionDocument[]): Promise<void> {
    const scope = store.getState().scopes[scopeId]
    const newEntries = entries.filter((entry) => isNewer(scope ?? {}, entry))
    await writeSegments(scopeId, newEntries)
    if (scope && newEntries.length > 0) setScope(scopeId, addEntries(scope, newEntries))
  }

  async function clearScope(scopeId: ScopeId): Promise<void> {
    await invalidateScope(scopeId)
    await files.removePath(getCacheDirectory(scopeId))
    if (store.getState().scopes[scopeId]) setScope(scopeId, {})
  }

  function unloadScope(scopeId: ScopeId): void {
    store.setState(({ scopes }) => ({ scopes: omit(scopes, [scopeId]) }))
  }

  return {
    ...store,
    loadScope: (scopeId) => runSerially(loadScope, scopeId),
    unloadScope: (scopeId) => runSerially(unloadScope, scopeId),
    mergeDocuments: (scopeId, entries) => runSerially(mergeDocuments, scopeId, entries),
    clearScope: (scopeId) => runSerially(clearScope, scopeId),
    getInvalidationSignal: (scopeId) => runSerially(getInvalidationSignal, scopeId),
  }
}
