import {
  type CollectionName,
  type DocumentTypes,
  getCollectionPath,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

/** Returns the document, which may be a tombstone. It is not cached. */
export function fetchServerDocument<Collection extends CollectionName>(
  { services, orgId, requestTimeoutMs }: SyncContext,
  scopeId: ScopeId,
  collection: Collection,
  id: string,
): Promise<DocumentTypes[Collection] | undefined> {
  const path = `${getCollectionPath(orgId, scopeId, collection)}/${id}`
  const request = runWithTimeout(() => services.database.getDocument(path), requestTimeoutMs)
  return request as Promise<DocumentTypes[Collection] | undefined>
}
