import type { Project } from "@acrewatt/domain/projects/project"
import { getCacheDirectory, getScopeDirectory } from "@/stores/local-paths"
import { listQueueItems } from "@/sync/queue-items"
import type { Workspace } from "@/sync/workspace"

export interface ProjectStorage {
  project: Project
  /** Cached documents, downloads, media files and map tiles. */
  sizeBytes: number
  /** Whether the phone holds anything that can be downloaded again. */
  isClearable: boolean
  hasUnsentWork: boolean
}

export async function measureProjectStorage(
  workspace: Workspace,
  project: Project,
): Promise<ProjectStorage> {
  const { files, drafts, services } = workspace
  const scopeBytes = (await files.getSizeBytes(getScopeDirectory(project.id))) ?? 0
  const cacheBytes = (await files.getSizeBytes(getCacheDirectory(project.id))) ?? 0
  const tileBytes = (await services.map.offlineMaps?.getStatus(project.id))?.sizeBytes ?? 0
  const unsentItems = [...drafts.listItems(), ...listQueueItems(workspace)]
  return {
    project,
    sizeBytes: scopeBytes + tileBytes,
    isClearable: cacheBytes + tileBytes > 0,
    hasUnsentWork: unsentItems.some(({ projectId }) => projectId === project.id),
  }
}
