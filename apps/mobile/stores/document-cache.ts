import type {
  CollectionDocument,
  CollectionName,
  DocumentTypes,
  ScopeId,
} from "@acrewatt/domain/sync/collections"
import { chunk, omit } from "es-toolkit"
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

function addEntries(scope: ScopeDocuments, entries: CollectionDocument[]): ScopeDocuments {
  const result = { ...scope }
  for (const entry of entries) {
    if (!isNewer(result, entry)) continue
    const { collection, document } = entry
    if (result[collection] === scope[collection]) result[collection] = new Map(scope[collection])
    result[collection]?.set(document.id, document)
  }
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
    const segments = await pLimit(READ_CONCURRENCY).map(paths, (path) => readSegment(scopeId, path))
    const entries = segments.flat()
    const scope = addEntries({}, entries)
    setScope(scopeId, scope)

    const latestEntries = entries.filter(
      ({ collection, document }) => scope[collection]?.get(document.id) === document,
    )
    if (paths.length > latestEntries.length / DOCUMENTS_PER_SEGMENT + MAX_SURPLUS_SEGMENTS) {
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
