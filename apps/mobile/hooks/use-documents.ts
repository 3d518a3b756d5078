import type { User } from "@acrewatt/domain/accounts/user"
import type { Project } from "@acrewatt/domain/projects/project"
import {
  type CollectionName,
  type DocumentTypes,
  getScopeId,
  ORG_SCOPE,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import { useEffect, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { getDisplayName } from "@/stores/member-name"
import { useFocusedSubscription } from "./use-focused-subscription"
import { useWorkspace } from "./use-workspace"

/**
 * - `loading`: being read from disk or pulled for the first time. Some documents may be there.
 * - `ready`: the phone has a complete copy.
 * - `unavailable`: never pulled in full, and the server cannot be reached. Own work still shows.
 */
export type LoadStatus = "loading" | "ready" | "unavailable"

function useRetainedScope(scopeId: ScopeId): void {
  const { pull } = useWorkspace()
  useEffect(() => pull.retainScope(scopeId), [pull, scopeId])
}

export function useLoadStatus(scopeId: ScopeId): LoadStatus {
  const { cache, cursors, pull } = useWorkspace()
  const isInMemory = useStore(cache, (state) => scopeId in state.scopes)
  const isComplete = useStore(cursors, (state) => state.items.has(scopeId))
  const isStalled = useStore(pull, (state) => state.statuses[scopeId] === "stalled")
  const isNewProject = useIsPending(scopeId, "projects", scopeId)
  useRetainedScope(scopeId)

  if (!isInMemory) return "loading"
  if (isComplete || isNewProject) return "ready"
  return isStalled ? "unavailable" : "loading"
}

/** Returns a collection's live documents, unordered, with the user's unsent changes applied. */
export function useDocuments<Collection extends CollectionName>(
  projectId: ScopeId,
  collection: Collection,
): readonly DocumentTypes[Collection][] {
  const { view } = useWorkspace()
  useRetainedScope(getScopeId(projectId, collection))
  const subscribe = useFocusedSubscription(view.subscribe)
  return useSyncExternalStore(subscribe, () => view.listDocuments(projectId, collection))
}

/** Returns undefined while the document is loading, and if it is missing or deleted. */
export function useDocument<Collection extends CollectionName>(
  projectId: ScopeId,
  collection: Collection,
  id: string | null | undefined,
): DocumentTypes[Collection] | undefined {
  const { view } = useWorkspace()
  useRetainedScope(getScopeId(projectId, collection))
  const document = useSyncExternalStore(view.subscribe, () =>
    id ? view.getDocument(projectId, collection, id) : undefined,
  )
  return document?.deletedAt === null ? document : undefined
}

/** Returns true while the server has not confirmed a change to the document. */
export function useIsPending(projectId: ScopeId, collection: CollectionName, id: string): boolean {
  const { view } = useWorkspace()
  return useSyncExternalStore(view.subscribe, () =>
    view.getPendingMutations(projectId, collection).has(id),
  )
}

export function useProject(projectId: string): Project | undefined {
  return useDocument(ORG_SCOPE, "projects", projectId)
}

export function useMembers(): readonly User[] {
  return useDocuments(ORG_SCOPE, "users")
}

/** Returns the name of a present or former member. */
export function useMemberName(userId: string): string {
  const { view } = useWorkspace()
  return useSyncExternalStore(view.subscribe, () => getDisplayName(view, userId))
}
