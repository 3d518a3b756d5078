import type { Project } from "@acrewatt/domain/projects/project"
import type { OfflineMaps } from "@/services/map-services"
import { getCacheDirectory, getScopeDirectory } from "@/stores/local-paths"
import type { UserStores } from "@/stores/user-stores"

export interface ProjectStorage {
  project: Project
  /** Cached documents, downloads, media files and map tiles. */
  sizeBytes: number
  /** Whether the phone holds anything that can be downloaded again. */
  isClearable: boolean
  hasLocalOnlyWork: boolean
}

export async function measureProjectStorage(
  { files, drafts, mutations, uploads }: UserStores,
  offlineMaps: OfflineMaps | null,
  project: Project,
): Promise<ProjectStorage> {
  const scopeBytes = (await files.getSizeBytes(getScopeDirectory(project.id))) ?? 0
  const cacheBytes = (await files.getSizeBytes(getCacheDirectory(project.id))) ?? 0
  const tileBytes = (await offlineMaps?.getStatus(project.id))?.sizeBytes ?? 0
  return {
    project,
    sizeBytes: scopeBytes + tileBytes,
    isClearable: cacheBytes + tileBytes > 0,
    hasLocalOnlyWork: [drafts, mutations, uploads].some((store) =>
      store.listItems().some((item) => item.projectId === project.id),
    ),
  }
}
