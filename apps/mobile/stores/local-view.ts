import {
  type CollectionName,
  type DocumentTypes,
  getScopeId,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import {
  getOwnerWriteFields,
  getServerWriteFields,
  mergeFields,
} from "@acrewatt/domain/sync/document-write"
import { isEmptyObject, once } from "es-toolkit"
import { shallow } from "zustand/vanilla/shallow"
import type { DocumentCache, DocumentsById } from "./document-cache"
import type { ItemStore } from "./item-store"
import { listInQueueOrder, type Mutation } from "./mutation-store"
import { subscribeToAll } from "./subscribe-to-all"

/**
 * The cached server documents with the queued mutations applied. Screens read from it. A result
 * keeps its identity until its collection changes, so it can be a dependency of `useMemo`.
 */
export interface LocalView {
  /** Returns the documents that are not deleted, in no particular order. */
  listDocuments: <Collection extends CollectionName>(
    projectId: ScopeId,
    collection: Collection,
  ) => readonly DocumentTypes[Collection][]
  /** Returns the document, which may be a tombstone. */
  getDocument: <Collection extends CollectionName>(
    projectId: ScopeId,
    collection: Collection,
    id: string,
  ) => DocumentTypes[Collection] | undefined
  /** Returns the first queued mutation of each document in `collection`, by document id. */
  getPendingMutations: (
    projectId: ScopeId,
    collection: CollectionName,
  ) => ReadonlyMap<string, Mutation>
  subscribe: (listener: () => void) => () => void
}

interface CollectionView {
  cached: DocumentsById | undefined
  mutations: Mutation[]
  edited: DocumentsById
  pendingMutations: Map<string, Mutation>
  listDocuments: () => DocumentTypes[CollectionName][]
}

const NO_MUTATIONS: Mutation[] = []

/** Continues from `previous` if mutations have only been appended since, as in an import. */
function buildCollectionView(
  collection: CollectionName,
  cached: DocumentsById | undefined,
  mutations: Mutation[],
  previous: CollectionView | undefined,
): CollectionView {
  const isAppended =
    previous?.cached === cached &&
    previous?.mutations.every((mutation, index) => mutation === mutations[index])
  const base = isAppended ? previous : undefined
  const edited: DocumentsById = new Map(base?.edited)
  const pendingMutations = new Map(base?.pendingMutations)
  let hasChanged = false

  for (const mutation of mutations.slice(base?.mutations.length)) {
    const getFields = mutation.call ? getServerWriteFields : getOwnerWriteFields
    const stamp = { mutationId: mutation.id, editedAt: mutation.editedAt }
    for (const write of mutation.writes) {
      if (write.collection !== collection) continue
      const id = write.documentId
      if (!pendingMutations.has(id)) pendingMutations.set(id, mutation)
      const current = edited.get(id) ?? cached?.get(id)
      const isApplicable = write.operation === "create" ? !current : Boolean(current)
      const fields = getFields(write, stamp)
      // A call such as `importReadings` only marks its document as pending.
      if (!isApplicable || isEmptyObject(fields)) continue
      edited.set(id, mergeFields(id, current, fields))
      hasChanged = true
    }
  }
  if (base && !hasChanged) return { ...base, mutations, pendingMutations }

  const listDocuments = once(() => {
    const documents: DocumentTypes[CollectionName][] = []
    for (const document of cached?.values() ?? [])
      if (document.deletedAt === null && !edited.has(document.id)) documents.push(document)
    for (const document of edited.values())
      if (document.deletedAt === null) documents.push(document)
    return documents
  })

  return { cached, mutations, edited, pendingMutations, listDocuments }
}

export function createLocalView(
  cache: DocumentCache,
  mutationStore: ItemStore<Mutation>,
): LocalView {
  const viewsByScope = new Map<ScopeId, Partial<Record<CollectionName, CollectionView>>>()
  let mutationsByKey = groupMutations(new Map())

  /** An unchanged group keeps its identity, so that a read need not compare its mutations. */
  function groupMutations(previousGroups: Map<string, Mutation[]>): Map<string, Mutation[]> {
    const groups = new Map<string, Mutation[]>()
    for (const mutation of listInQueueOrder(mutationStore)) {
      for (const collection of new Set(mutation.writes.map((write) => write.collection))) {
        const key = `${getScopeId(mutation.projectId, collection)}/${collection}`
        if (!groups.has(key)) groups.set(key, [])
        groups.get(key)?.push(mutation)
      }
    }
    for (const [key, previousGroup] of previousGroups) {
      if (shallow(previousGroup, groups.get(key))) groups.set(key, previousGroup)
    }
    return groups
  }

  function getView(projectId: ScopeId, collection: CollectionName): CollectionView {
    const scopeId = getScopeId(projectId, collection)
    const cached = cache.getState().scopes[scopeId]?.[collection]
    const mutations = mutationsByKey.get(`${scopeId}/${collection}`) ?? NO_MUTATIONS
    const views = viewsByScope.get(scopeId)
    const previous = views?.[collection]
    if (previous && previous.cached === cached && previous.mutations === mutations) return previous

    const view = buildCollectionView(collection, cached, mutations, previous)
    viewsByScope.set(scopeId, { ...views, [collection]: view })
    return view
  }

  mutationStore.subscribe(() => {
    mutationsByKey = groupMutations(mutationsByKey)
  })

  cache.subscribe(({ scopes }, previous) => {
    for (const scopeId of Object.keys(previous.scopes)) {
      if (!scopes[scopeId]) viewsByScope.delete(scopeId)
    }
  })

  return {
    listDocuments: (projectId, collection) =>
      getView(projectId, collection).listDocuments() as DocumentTypes[typeof collection][],

    getDocument(projectId, collection, id) {
      const { edited, cached } = getView(projectId, collection)
      return (edited.get(id) ?? cached?.get(id)) as DocumentTypes[typeof collection] | undefined
    },

    getPendingMutations: (projectId, collection) => getView(projectId, collection).pendingMutations,

    subscribe: (listener) => subscribeToAll([cache, mutationStore], listener),
  }
}
