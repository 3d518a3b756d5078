import type { ScopeId } from "@acrewatt/domain/sync/collections"

// All paths are relative to the directory of one user in one organisation.

export const SCOPES_DIRECTORY = "scopes"

export function getScopeDirectory(scopeId: ScopeId): string {
  return `${SCOPES_DIRECTORY}/${scopeId}`
}

export function getCacheDirectory(scopeId: ScopeId): string {
  return `${getScopeDirectory(scopeId)}/cache`
}

export function getDownloadDirectory(scopeId: ScopeId): string {
  return `${getScopeDirectory(scopeId)}/downloads`
}

/** The name of each file in this directory is its media id, a dot and a suffix. */
export function getMediaDirectory(projectId: string): string {
  return `${getScopeDirectory(projectId)}/media`
}

export function getOriginalPath(projectId: string, storageKey: string): string {
  return `${getMediaDirectory(projectId)}/${storageKey.split("/").at(-1)}`
}

export function getPreviewPath(projectId: string, mediaId: string): string {
  return `${getMediaDirectory(projectId)}/${mediaId}.preview.jpg`
}
